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


def draw_bounce(canvas: Canvas, phase: float) -> Canvas:
    """Draw the floor, and return the canvas of the ball at `phase`."""
    canvas.draw_line([(-50, 66), (50, 66)], 5, WHITE)
    return canvas.transform(y=22 - 56 * abs(compute_wave(phase / 2)), degrees=360 * phase)


def draw_football(canvas: Canvas, phase: float) -> None:
    ball = draw_bounce(canvas, phase)
    ball.draw_circle(0, 0, 40, WHITE)
    ball.draw_polygon([compute_polar_point(15, 72 * index) for index in range(5)], INK)
    for index in range(5):
        panel = ball.transform(degrees=72 * index)
        panel.draw_line([(14, 0), (28, 0)], 2)
        panel.draw_polygon([(26, 0), *compute_arc(0, 0, 40, -20, 20)], INK)


def draw_basketball(canvas: Canvas, phase: float) -> None:
    ball = draw_bounce(canvas, phase)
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
    canvas.transform(y=-60, scale=closeness**8).draw_star(20, WHITE, tip_count=4, inner_ratio=0.3)


def draw_swimmer(canvas: Canvas, phase: float) -> None:
    shoulder = canvas.transform(-4, 8 + 2 * compute_wave(2 * phase))
    for offset, color in [(0, ORANGE), (0.5, YELLOW)]:
        arm = shoulder.transform(degrees=360 * (phase + offset) - 80)
        arm.draw_line([(0, 0), (30, -12), (56, 2)], 14, color)
    shoulder.draw_line([(0, 0), (-70, 22)], 26, YELLOW)
    shoulder.draw_circle(44, -8, 22, YELLOW)
    shoulder.draw_polygon(compute_arc(44, -8, 23, 160, 345), RED)
    shoulder.draw_circle(54, -3, 4, INK)
    surface = [(x, 22 + 5 * compute_wave(x / 50 + phase)) for x in range(-160, 161, 2)]
    canvas.draw_polygon([*surface, (160, 76), (-160, 76)], BLUE)


def draw_mountains(canvas: Canvas, phase: float) -> None:
    canvas.draw_circle(66, -30 + 6 * compute_wave(phase), 20, YELLOW)
    canvas.draw_polygon([(0, 64), (54, -8), (108, 64)], LIME)
    canvas.draw_polygon([(-104, 64), (-24, -42), (56, 64)], GREEN)
    canvas.draw_polygon(
        [(-48, -10), (-24, -42), (0, -10), (-14, -16), (-24, -4), (-36, -16)], WHITE
    )
    canvas.draw_line([(-24, -42), (-24, -74)], 3)
    canvas.draw_polygon([(-24, -75), (4, -66 + 4 * compute_wave(2 * phase)), (-24, -56)], RED)


def draw_microphone(canvas: Canvas, phase: float) -> None:
    microphone = canvas.transform(degrees=14 * compute_wave(phase))
    microphone.draw_line([(0, 0), (0, 58)], 20)
    microphone.draw_circle(0, -28, 30, WHITE)
    microphone.draw_box(0, -2, 46, 12, RED, 4)
    for radius in (48 + 16 * (2 * phase % 1), 64 + 16 * (2 * phase % 1)):
        for start in (-25, 155):
            canvas.draw_line(compute_arc(0, -26, radius, start, start + 50), 5, WHITE)


def draw_volleyball(canvas: Canvas, phase: float) -> None:
    ball = draw_bounce(canvas, phase)
    ball.draw_circle(0, 0, 40, WHITE)
    for degrees in (0, 120, 240):
        panel = ball.transform(degrees=degrees)
        panel.draw_line(compute_arc(38, 0, 38, 120, 180), 5, BLUE)
        panel.draw_line(compute_arc(38, 0, 21, 110, 200), 5, YELLOW)


def draw_rugby_ball(canvas: Canvas, phase: float) -> None:
    ball = draw_bounce(canvas, phase)
    ball.draw_polygon([(x, 0.6 * y) for x, y in compute_arc(0, 0, 48)], ORANGE)
    ball.draw_line([(-20, 0), (20, 0)], 4, WHITE)
    for x in (-12, 0, 12):
        ball.draw_line([(x, -7), (x, 7)], 4, WHITE)


def draw_putt(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 50, 220, 40, GREEN, 20)
    canvas.draw_box(50, 48, 36, 14, INK, 7)
    canvas.draw_line([(56, 46), (56, -66)], 5, WHITE)
    canvas.draw_polygon([(56, -68), (104, -48 + 5 * compute_wave(2 * phase)), (56, -28)], RED)
    progress = min(1, 1.25 * phase)
    canvas.draw_circle(-90 + 136 * progress, 42, 11 * min(1, 5 * (1 - phase)), WHITE)
