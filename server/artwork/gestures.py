"""Hands and body language."""

from artwork.canvas import (
    BLUE,
    INK,
    LIME,
    ORANGE,
    RED,
    WHITE,
    YELLOW,
    Canvas,
    compute_arc,
    compute_wave,
)
from artwork.celebrations import draw_heart_shape, draw_sparkles
from artwork.faces import draw_eyes, draw_head
from artwork.moods import draw_closed_eyes
from artwork.symbols import draw_thumb


def draw_open_hand(hand: Canvas, color: str = YELLOW, thumb_side: int = -1) -> None:
    """The origin is the wrist, and the fingers point up."""
    hand.draw_box(0, -30, 60, 62, color, 22)
    for x, length in [(-22, 88), (-7, 100), (8, 98), (23, 84)]:
        hand.draw_line([(x * 0.95, -40), (x * 1.3, -length)], 15, color)
    hand.draw_line([(18 * thumb_side, -16), (50 * thumb_side, -48)], 17, color)


def draw_impact(canvas: Canvas, strength: float) -> None:
    for degrees in (-40, 0, 40):
        ray = canvas.transform(degrees=degrees)
        if strength > 0.5:
            ray.draw_line([(0, -14), (0, -14 - 14 * strength)], 5, WHITE)


def draw_wave(canvas: Canvas, phase: float) -> None:
    hand = canvas.transform(y=52, degrees=22 * compute_wave(2 * phase))
    draw_open_hand(hand)
    hand.draw_box(0, 6, 54, 20, BLUE, 6)


def draw_clap(canvas: Canvas, phase: float) -> None:
    gap = abs(compute_wave(1.5 * phase))
    draw_open_hand(canvas.transform(30 + 16 * gap, 56, degrees=-24 + 26 * gap), ORANGE)
    draw_open_hand(canvas.transform(12 - 20 * gap, 64, degrees=-26 - 16 * gap))
    draw_impact(canvas.transform(-30, -44, degrees=-28), 1 - gap)


def draw_high_five(canvas: Canvas, phase: float) -> None:
    gap = abs(compute_wave(phase / 2)) ** 2
    for side, color, sleeve_color in [(1, ORANGE, LIME), (-1, YELLOW, BLUE)]:
        hand = canvas.transform(side * (40 + 30 * gap), 50, degrees=side * (26 * gap - 18))
        draw_open_hand(hand.transform(scale=0.9), color, thumb_side=side)
        hand.draw_box(0, 6, 48, 20, sleeve_color, 6)
    draw_impact(canvas.transform(y=-46), 1 - gap)


def draw_thumb_down(canvas: Canvas, phase: float) -> None:
    draw_thumb(canvas.transform(degrees=180), phase)


def draw_folded_hands(canvas: Canvas, phase: float) -> None:
    hands = canvas.transform(y=4 * compute_wave(2 * phase))
    for side in (-1, 1):
        hands.draw_line([(10 * side, -56), (15 * side, 22)], 19, YELLOW)
        hands.draw_line([(17 * side, -20), (27 * side, 14), (42 * side, 40)], 22, YELLOW)
        hands.draw_line([(12 * side, 26), (30 * side, 46)], 22, YELLOW)
        hands.transform(46 * side, 52, degrees=-40 * side).draw_box(0, 0, 42, 20, BLUE, 5)
    hands.draw_line([(0, -56), (0, 28)], 3, ORANGE)
    draw_sparkles(canvas, phase)


def draw_shrug(canvas: Canvas, phase: float) -> None:
    lift = 9 * compute_wave(phase)
    canvas.draw_box(0, 46, 76, 48, RED, 16)
    for side in (-1, 1):
        arm = [(30 * side, 30 - lift / 2), (62 * side, 50 - lift), (82 * side, 18 - lift)]
        canvas.draw_line(arm, 17, RED)
        canvas.draw_line([(80 * side, 8 - lift), (108 * side, 3 - lift)], 13, YELLOW)
    head = draw_head(canvas.transform(y=-18, scale=0.72), phase, tilt=12)
    draw_eyes(head)
    head.draw_line([(-14, 26), (18, 21)], 7)


def draw_facepalm(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=6)
    for x in (-21, 21):
        head.draw_line(compute_arc(x, -12, 10, 20, 160), 5)
    head.draw_line(compute_arc(-8, 50, 20, 230, 305), 6)
    reach = min(1, 2 * abs(compute_wave(phase / 2)))
    hand = head.transform(76 - 30 * reach, 46 - 22 * reach, degrees=-38 * reach, scale=0.8)
    draw_open_hand(hand, ORANGE, thumb_side=1)
    hand.draw_box(0, 8, 54, 22, BLUE, 6)


def draw_hug(canvas: Canvas, phase: float) -> None:
    squeeze = compute_wave(phase)
    head = draw_head(canvas.transform(y=-12), phase, tilt=5)
    draw_closed_eyes(head)
    head.draw_line(compute_arc(0, 2, 18, 35, 145), 6)
    draw_heart_shape(canvas.transform(y=50, scale=0.55 + 0.04 * squeeze))
    for side in (-1, 1):
        arm = [(54 * side, 14), (62 * side, 40), (side * (30 + 5 * squeeze), 52)]
        canvas.draw_line(arm, 16, ORANGE)


def draw_salute(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas.transform(x=10), phase, tilt=2)
    draw_eyes(head)
    head.draw_line(compute_arc(0, 4, 24, 50, 130), 6)
    hand = canvas.transform(-78, -4, degrees=-30 - 12 * max(0, compute_wave(phase)))
    hand.draw_line([(0, 0), (66, 0)], 22, ORANGE)
    hand.draw_line([(10, 6), (34, 15)], 13, ORANGE)
    hand.draw_box(-10, 0, 18, 32, BLUE, 5)


def draw_dancer(canvas: Canvas, phase: float) -> None:
    sway = compute_wave(phase)
    body = canvas.transform(10 * sway, 10 + 3 * compute_wave(2 * phase), degrees=-10 * sway)
    for side in (-1, 1):
        knee_x = side * (16 + 8 * side * sway)
        body.draw_line([(0, 0), (knee_x, 28), (24 * side - 16 * sway, 54)], 12)
        arm = body.transform(y=-34, degrees=-90 + side * (75 + 45 * side * sway))
        arm.draw_line([(0, 0), (26, 0), (44, -16 * side)], 10)
    body.draw_line([(0, -4), (0, -34)], 21, RED)
    body.draw_circle(0, -62, 14, INK)
    for side in (-1, 1):
        note = canvas.transform(96 * side, -6 + 12 * side * sway, degrees=12 * sway)
        note.draw_circle(-8, 0, 10, WHITE)
        note.draw_line([(0, 0), (0, -34), (14, -26)], 5, WHITE)


def draw_shush(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas.transform(y=-8), phase, tilt=3)
    draw_eyes(head)
    head.draw_box(0, 24, 30, 14, INK, 7)
    hand = head.transform(y=62, degrees=6 * compute_wave(2 * phase))
    hand.draw_line([(0, 0), (0, -54)], 13, ORANGE)
    hand.draw_box(10, -2, 40, 34, ORANGE, 12)
