"""Faces that show a mood."""

from artwork.canvas import (
    BLUE,
    INK,
    LIME,
    ORANGE,
    PINK,
    RED,
    WHITE,
    YELLOW,
    Canvas,
    compute_arc,
    compute_wave,
)
from artwork.celebrations import draw_heart_shape, draw_sparkles
from artwork.faces import draw_eyes, draw_head


def draw_closed_eyes(head: Canvas) -> None:
    for x in (-21, 21):
        head.draw_line(compute_arc(x, -8, 10, 190, 350), 6)


def draw_drop(canvas: Canvas) -> None:
    canvas.draw_polygon([(0, -17), *compute_arc(0, 0, 9, -20, 200)], BLUE)


def draw_smile(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase)
    draw_closed_eyes(head)
    for x in (-39, 39):
        head.draw_circle(x, 8, 9, PINK)
    head.draw_line(compute_arc(0, 8, 26, 25, 155), 6)


def draw_star_eyes(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, 2 * phase, tilt=5)
    for x in (-23, 23):
        head.transform(x, -14, degrees=72 * phase).draw_star(19, RED)
    head.draw_polygon(compute_arc(0, 14, 28, 0, 180), INK)
    head.draw_box(0, 19, 44, 8, WHITE, 3)
    draw_sparkles(canvas, phase)


def draw_anger(canvas: Canvas, phase: float) -> None:
    head = canvas.transform(x=3 * compute_wave(6 * phase))
    head.draw_circle(0, 0, 58, RED)
    for side in (-1, 1):
        head.draw_circle(20 * side, -2, 7, INK)
        head.draw_line([(34 * side, -24), (9 * side, -12)], 6)
        canvas.draw_circle(side * (62 + 34 * phase), -20 - 30 * phase, 14 * (1 - phase) + 1, WHITE)
    head.draw_line(compute_arc(0, 48, 24, 220, 320), 6)


def draw_sobbing(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, 2 * phase, tilt=2)
    for x in (-27, 27):
        head.draw_line([(x, -6), (x, 56)], 15, BLUE)
        head.draw_circle(x, -4 + 58 * (2 * phase % 1), 4, WHITE)
        head.draw_line([(x - 12, -13), (x + 12, -13)], 7)
    head.draw_box(0, 22, 24, 28 + 4 * compute_wave(2 * phase), INK, 11)


def draw_confusion(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=12)
    draw_eyes(head)
    head.draw_line(compute_arc(21, -22, 14, 220, 320), 5)
    head.draw_line([(-31, -26), (-11, -24)], 5)
    head.draw_line([(-16, 30), (20, 21)], 6)
    for side in (-1, 1):
        scale = 1 + 0.25 * side * compute_wave(phase)
        canvas.transform(88 * side, -26, degrees=14 * side, scale=scale).draw_text("?", 46)


def draw_eye_roll(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=3)
    for x in (-23, 23):
        head.draw_circle(x, -10, 17, WHITE)
        head.transform(x, -10, degrees=70 * compute_wave(phase)).draw_circle(0, -9, 7, INK)
    head.draw_line([(-15, 29), (15, 29)], 6)


def draw_grimace(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas.transform(x=2 * compute_wave(6 * phase)), phase, tilt=0)
    draw_eyes(head)
    head.draw_box(0, 24, 68, 30, INK, 14)
    head.draw_box(0, 24, 60, 22, WHITE, 10)
    for x in (-15, 0, 15):
        head.draw_line([(x, 12), (x, 36)], 2)
    draw_drop(head.transform(46, -34 + 18 * phase))


def draw_relief(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=4)
    draw_closed_eyes(head)
    head.draw_polygon(compute_arc(0, 14, 24, 0, 180), INK)
    draw_drop(head.transform(44, -36 + 26 * phase, scale=1.3))


def draw_calm(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=10)
    for x in (-21, 21):
        head.draw_line(compute_arc(x, -14, 11, 20, 160), 5)
    head.draw_line(compute_arc(0, 10, 22, 35, 145), 6)


def draw_fever(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=4)
    draw_eyes(head, 6)
    for side in (-1, 1):
        head.draw_line([(33 * side, -22), (14 * side, -30)], 4)
        head.draw_circle(38 * side, 6, 9, ORANGE)
    head.draw_line(compute_arc(0, 44, 20, 225, 315), 6)
    thermometer = head.transform(6, 27, degrees=14 + 5 * compute_wave(2 * phase))
    thermometer.draw_line([(0, 0), (72, 0)], 13, WHITE)
    thermometer.draw_line([(0, 0), (48 + 14 * compute_wave(phase), 0)], 5, RED)


def draw_disgust(canvas: Canvas, phase: float) -> None:
    head = canvas.transform(degrees=7 * compute_wave(2 * phase))
    head.draw_circle(0, 0, 58, LIME)
    for side in (-1, 1):
        head.draw_line([(31 * side, -23), (13 * side, -13), (31 * side, -4)], 6)
    head.draw_line([(x, 26 + 4 * compute_wave(x / 24 + phase)) for x in range(-24, 25, 2)], 6)


def draw_tongue(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=14)
    head.draw_circle(-21, -14, 14, WHITE)
    head.draw_circle(-21, -14, 7, INK)
    head.draw_line(compute_arc(21, -8, 10, 200, 340), 6)
    head.draw_polygon(compute_arc(0, 14, 27, 0, 180), INK)
    head.transform(y=32, degrees=14 * compute_wave(2 * phase)).draw_line([(0, 2), (0, 18)], 24, RED)


def draw_lip_lick(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase)
    draw_closed_eyes(head)
    head.transform(y=4, degrees=-28 + 12 * compute_wave(phase)).draw_circle(0, 36, 10, RED)
    head.draw_line(compute_arc(0, 4, 29, 20, 160), 6)


def draw_kiss(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas.transform(x=-12), phase, tilt=5)
    head.draw_circle(-20, -12, 7, INK)
    head.draw_line(compute_arc(20, -6, 10, 200, 340), 6)
    for y in (18, 31):
        head.draw_line(compute_arc(4, y, 6.5, -100, 100), 5)
    draw_heart_shape(canvas.transform(24 + 66 * phase, 26 - 50 * phase, scale=0.2 + 0.3 * phase))


def draw_head_shake(canvas: Canvas, phase: float) -> None:
    canvas.draw_circle(0, 0, 58, YELLOW)
    features = canvas.transform(x=17 * compute_wave(2 * phase))
    for x in (-19, 19):
        features.draw_line([(x - 9, -10), (x + 9, -10)], 6)
    features.draw_line(compute_arc(0, 50, 26, 240, 300), 6)
    for start in (-20, 160):
        canvas.draw_line(compute_arc(0, 0, 72, start, start + 40), 5, WHITE)


def draw_melting(canvas: Canvas, phase: float) -> None:
    head = canvas.transform(y=2 * compute_wave(4 * phase))
    head.draw_circle(0, 0, 58, ORANGE)
    for side in (-1, 1):
        head.draw_line([(30 * side, -8), (13 * side, -15)], 6)
        draw_drop(head.transform(47 * side, -30 + 44 * ((phase + side / 4) % 1)))
    head.draw_box(0, 22, 40, 20, INK, 9)
    head.draw_line([(0, 31), (0, 42 + 3 * compute_wave(4 * phase))], 20, RED)
