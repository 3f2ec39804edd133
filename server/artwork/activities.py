"""Sports and pastimes."""

from artwork.canvas import (
    BLUE,
    GREEN,
    INK,
    LIME,
    ORANGE,
    PINK,
    RED,
    WHITE,
    YELLOW,
    Canvas,
    compute_arc,
    compute_polar_point,
    compute_wave,
)


def compute_bounce(canvas: Canvas, phase: float) -> Canvas:
    canvas.draw_line([(-50, 66), (50, 66)], 5, WHITE)
    return canvas.transform(y=22 - 56 * abs(compute_wave(phase / 2)), degrees=360 * phase)


def draw_football(canvas: Canvas, phase: float) -> None:
    ball = compute_bounce(canvas, phase)
    ball.draw_circle(0, 0, 40, WHITE)
    ball.draw_polygon([compute_polar_point(15, 72 * index) for index in range(5)], INK)
    for index in range(5):
        panel = ball.transform(degrees=72 * index)
        panel.draw_line([(14, 0), (28, 0)], 2)
        panel.draw_polygon([(26, 0), *compute_arc(0, 0, 40, -20, 20)], INK)


def draw_basketball(canvas: Canvas, phase: float) -> None:
    ball = compute_bounce(canvas, phase)
    ball.draw_circle(0, 0, 40, ORANGE)
    for degrees in (0, 180):
        half = ball.transform(degrees=degrees)
        half.draw_line([(38, 0), (0, 0), (0, 38)], 3)
        half.draw_line(compute_arc(-50, 0, 32, -50, 50), 3)


def draw_rally(canvas: Canvas, phase: float) -> None:
    swing = compute_wave(phase)
    for side in (-1, 1):
        racket = canvas.transform(98 * side, 56, degrees=-14 * swing)
        racket.draw_line([(0, 0), (0, -40)], 9)
        racket.draw_box(0, -66, 46, 64, RED if side < 0 else BLUE, 23)
    canvas.draw_line([(0, 60), (0, 14)], 5, WHITE)
    canvas.draw_circle(68 * swing, -58 + 46 * swing**2, 13, LIME)


def draw_runner(canvas: Canvas, phase: float) -> None:
    for index in range(3):
        x = -50 - 50 * ((phase + index / 3) % 1)
        canvas.draw_line([(x, -26 + 26 * index), (x - 22, -26 + 26 * index)], 5, WHITE)
    body = canvas.transform(y=8 + 3 * compute_wave(2 * phase), degrees=14)
    for offset in (0, 0.5):
        thigh = body.transform(degrees=-24 + 44 * compute_wave(phase + offset))
        thigh.draw_line([(0, 0), (0, 30)], 12)
        shin = thigh.transform(y=30, degrees=54 + 42 * compute_wave(phase + offset - 0.2))
        shin.draw_line([(0, 0), (0, 30), (8, 30)], 11)
        arm = body.transform(y=-36, degrees=-55 * compute_wave(phase + offset))
        arm.draw_line([(0, 0), (0, 23), (22, 23)], 9)
    body.draw_line([(0, -4), (0, -36)], 19, RED)
    body.draw_circle(2, -62, 13, INK)


def draw_bicycle(canvas: Canvas, phase: float) -> None:
    frame = canvas.transform(y=20 + 2 * compute_wave(2 * phase))
    for x in (-54, 54):
        wheel = frame.transform(x, degrees=120 * phase)
        for degrees in range(0, 360, 60):
            wheel.draw_line([(0, 0), compute_polar_point(32, degrees)], 2, WHITE)
        wheel.draw_line(compute_arc(0, 0, 34), 6)
    frame.draw_line([(-24, -46), (-54, 0), (-4, 0), (38, -46), (-24, -46), (-4, 0)], 7, RED)
    frame.draw_line([(54, 0), (33, -64), (50, -68)], 7, RED)
    frame.draw_line([(-40, -58), (-16, -58)], 8)


def draw_dumbbell(canvas: Canvas, phase: float) -> None:
    bar = canvas.transform(y=24 * compute_wave(phase), degrees=5 * compute_wave(phase + 0.2))
    bar.draw_line([(-84, 0), (84, 0)], 12, WHITE)
    for side in (-1, 1):
        bar.draw_box(46 * side, 0, 22, 78, INK)
        bar.draw_box(68 * side, 0, 17, 52, INK)


def draw_book(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 10, 164, 106, RED)
    canvas.draw_box(0, 6, 148, 98, WHITE, 4)
    for y in range(-22, 40, 18):
        for side in (-1, 1):
            canvas.draw_line([(16 * side, y), (58 * side, y)], 4, PINK)
    x, lift = compute_polar_point(74, -180 * phase)
    canvas.draw_polygon([(0, -43), (x, -43 + lift / 3), (x, 55 + lift / 3), (0, 55)], YELLOW)
    canvas.draw_line([(0, -42), (0, 54)], 2)


def draw_die(canvas: Canvas, phase: float) -> None:
    die = canvas.transform(y=8 - 22 * abs(compute_wave(phase)), degrees=180 * phase)
    die.draw_box(0, 0, 86, 86, WHITE, 18)
    for x, y in [(-22, -22), (22, -22), (0, 0), (-22, 22), (22, 22)]:
        die.draw_circle(x, y, 8, RED if x == 0 else INK)


def draw_equalizer(canvas: Canvas, phase: float) -> None:
    for index, color in enumerate([LIME, YELLOW, ORANGE, PINK, BLUE, WHITE, LIME]):
        height = 32 + 24 * compute_wave(phase * (1 + index % 2) + index * 0.37)
        canvas.draw_line([(26 * index - 78, -height), (26 * index - 78, height)], 16, color)


def draw_pizza(canvas: Canvas, phase: float) -> None:
    for index in range(6):
        piece = canvas.transform(degrees=60 * index)
        piece = piece.transform(x=4 + 14 * max(0, compute_wave(phase - index / 6)) ** 3)
        piece.draw_polygon([(0, 0), *compute_arc(0, 0, 58, -30, 30)], ORANGE)
        piece.draw_polygon([(0, 0), *compute_arc(0, 0, 49, -30, 30)], YELLOW)
        piece.draw_circle(35, 5, 7, RED)
        piece.draw_circle(23, -4, 3, GREEN)


def draw_coffee(canvas: Canvas, phase: float) -> None:
    for x in (-22, 0, 22):
        steam = [(x + 5 * compute_wave(phase + y / 40), y) for y in range(-66, -26, 2)]
        canvas.draw_line(steam, 5, WHITE)
    canvas.draw_line(compute_arc(46, 16, 19), 9, RED)
    canvas.draw_box(0, 20, 92, 72, RED, 18)
    canvas.draw_line([(-58, 64), (58, 64)], 7)


def draw_toast(canvas: Canvas, phase: float) -> None:
    closeness = abs(compute_wave(phase / 2))
    for side in (-1, 1):
        mug = canvas.transform(side * (62 - 24 * closeness), 12, degrees=-14 * side * closeness)
        mug.draw_line(compute_arc(28 * side, 4, 19), 7, WHITE)
        mug.draw_box(0, 4, 56, 84, YELLOW, 10)
        for x in (-17, 0, 17):
            mug.draw_circle(x, -38, 14, WHITE)
            mug.draw_line([(x * 0.8, -10), (x * 0.8, 30)], 4, ORANGE)
    canvas.transform(y=-60, scale=closeness**8).draw_star(20, WHITE, tips=4, depth=0.3)
