"""Wins, parties and thanks."""

from artwork.canvas import (
    BLUE,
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

PARTY_COLORS = [LIME, PINK, BLUE, YELLOW, ORANGE]


def draw_sparkles(canvas: Canvas, phase: float) -> None:
    for index, (x, y) in enumerate([(-88, -40), (84, -48), (-72, 36), (92, 24)]):
        sparkle = canvas.transform(x, y, scale=max(0, compute_wave(phase + index / 4)))
        sparkle.draw_star(17, WHITE, tip_count=4, inner_ratio=0.3)


def draw_heart_shape(canvas: Canvas, color: str = RED) -> None:
    lobes = [*compute_arc(-26, -16, 30, 135, 330), *compute_arc(26, -16, 30, 210, 405)]
    canvas.draw_polygon([*lobes, (0, 54)], color)


def draw_heart(canvas: Canvas, phase: float) -> None:
    draw_heart_shape(canvas.transform(scale=1 + 0.16 * max(0, compute_wave(2 * phase))))
    draw_sparkles(canvas, phase)


def draw_trophy(canvas: Canvas, phase: float) -> None:
    cup = canvas.transform(y=4 * compute_wave(2 * phase), degrees=6 * compute_wave(phase))
    for x in (-40, 40):
        cup.draw_line(compute_arc(x, -28, 17), 7, YELLOW)
    cup.draw_polygon([(40, -58), *compute_arc(0, -20, 40, 0, 180), (-40, -58)], YELLOW)
    cup.draw_line([(0, 10), (0, 46)], 16, YELLOW)
    cup.draw_box(0, 52, 66, 18, ORANGE, 6)
    cup.transform(y=-22).draw_star(18, WHITE)
    draw_sparkles(canvas, phase)


def draw_medal(canvas: Canvas, phase: float) -> None:
    medal = canvas.transform(y=-70, degrees=12 * compute_wave(phase))
    medal.draw_polygon([(-40, 0), (-14, 0), (14, 62), (-10, 62)], BLUE)
    medal.draw_polygon([(40, 0), (14, 0), (-14, 62), (10, 62)], RED)
    medal.draw_circle(0, 92, 42, YELLOW)
    medal.transform(y=92).draw_star(25, WHITE)


def draw_star(canvas: Canvas, phase: float) -> None:
    canvas.transform(y=4, degrees=72 * phase).draw_star(66, YELLOW)
    draw_sparkles(canvas, phase)


def draw_flame(canvas: Canvas, phase: float) -> None:
    for index, (color, scale) in enumerate([(RED, 1), (ORANGE, 0.72), (YELLOW, 0.44)]):
        flame = canvas.transform(y=64, scale=scale).transform(y=-46)
        sway = compute_wave(2 * phase + index / 4)
        tips = [
            (-34 + 4 * sway, -50),
            (-18, -32),
            (12 * sway, -90),
            (24, -36),
            (36, -52 + 6 * sway),
        ]
        flame.draw_polygon([*compute_arc(0, 0, 46, -10, 190), *tips], color)


def draw_confetti(canvas: Canvas, phase: float) -> None:
    for index in range(26):
        progress = (phase + index * 0.381) % 1
        piece = canvas.transform(
            x=11 * index - 138 + 6 * compute_wave(progress),
            y=-104 + 170 * progress,
            degrees=360 * progress + 40 * index,
            scale=min(1, 6 * (1 - progress)),
        )
        piece.draw_box(0, 0, 18, 9, PARTY_COLORS[index % len(PARTY_COLORS)], 3)


def draw_fireworks(canvas: Canvas, phase: float) -> None:
    for index, (x, y) in enumerate([(-76, -4), (0, -24), (78, 8)]):
        progress = (phase + index / 3) % 1
        for degrees in range(0, 360, 30):
            ray = canvas.transform(x, y, degrees=degrees)
            ray.draw_line([(54 * progress**2, 0), (54 * progress**0.5, 0)], 4, PARTY_COLORS[index])


def draw_balloons(canvas: Canvas, phase: float) -> None:
    for index, color in enumerate([RED, BLUE, YELLOW]):
        x, y = [(-48, -14), (48, -10), (0, -34)][index]
        y += 6 * compute_wave(phase + index / 3)
        canvas.draw_line([(x, y + 30), (0, 68)], 2)
        canvas.draw_polygon([*compute_arc(x, y, 31, 130, 410), (x, y + 39)], color)
        canvas.draw_line(compute_arc(x, y, 20, 200, 240), 5, WHITE)


def draw_cake(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 32, 128, 60, RED, 12)
    canvas.draw_box(0, 10, 128, 24, WHITE, 11)
    for x in range(-48, 49, 32):
        canvas.draw_circle(x, 18, 16, WHITE)
    for index, x in enumerate((-34, 0, 34)):
        canvas.draw_line([(x, -6), (x, -30)], 8, BLUE)
        draw_flame(canvas.transform(x, -52, scale=0.22), phase + index / 3)
    canvas.draw_line([(-74, 64), (74, 64)], 7)
