"""Times of day, holidays, wishes and pets."""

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
from artwork.celebrations import PARTY_COLORS, draw_heart_shape, draw_sparkles


def draw_sunrise(canvas: Canvas, phase: float) -> None:
    horizon = canvas.transform(y=44)
    for index in range(7):
        length = 90 + 7 * compute_wave(phase + index / 2)
        horizon.transform(degrees=-165 + 25 * index).draw_line([(70, 0), (length, 0)], 9, ORANGE)
    horizon.draw_polygon(compute_arc(0, 0, 54, 180, 360), YELLOW)
    horizon.draw_line([(-100, 4), (100, 4)], 8, GREEN)


def draw_moon(canvas: Canvas, phase: float) -> None:
    moon = canvas.transform(x=8, degrees=-25 + 10 * compute_wave(phase))
    inner_edge = reversed(compute_arc(28, 0, 48, 90, 270))
    moon.draw_polygon([*compute_arc(0, 0, 56, 60, 300), *inner_edge], YELLOW)
    draw_sparkles(canvas, phase)


def draw_popper(canvas: Canvas, phase: float) -> None:
    cone = canvas.transform(-14, 16, degrees=45 + 4 * compute_wave(2 * phase))
    for index in range(12):
        progress = (phase + index * 0.37) % 1
        piece = cone.transform(degrees=7 * index - 38).transform(y=-110 * progress)
        piece.transform(degrees=200 * progress).draw_box(0, 0, 14, 8, PARTY_COLORS[index % 5], 3)
    cone.draw_polygon([(-28, 0), (28, 0), (0, 76)], YELLOW)
    for y, half_width in [(20, 19), (44, 10)]:
        cone.draw_line([(-half_width, y), (half_width, y)], 6, RED)


def draw_clover(canvas: Canvas, phase: float) -> None:
    clover = canvas.transform(y=-6, degrees=12 * compute_wave(phase))
    clover.draw_line([(0, 0), (2, 50), (12, 72)], 7, GREEN)
    clover.draw_circle(0, 0, 10, GREEN)
    for degrees in (45, 135, 225, 315):
        draw_heart_shape(clover.transform(degrees=degrees, scale=0.52).transform(y=-66), GREEN)
    draw_sparkles(canvas, phase)


def draw_flowers(canvas: Canvas, phase: float) -> None:
    for index, color in enumerate([RED, WHITE, BLUE]):
        stem = canvas.transform(y=56, degrees=30 * index - 30 + 4 * compute_wave(phase + index / 3))
        stem.draw_line([(0, 0), (0, -90)], 5, GREEN)
        for degrees in range(0, 360, 60):
            stem.transform(y=-96, degrees=degrees).draw_circle(14, 0, 9, color)
        stem.draw_circle(0, -96, 9, YELLOW)
    canvas.draw_box(0, 50, 50, 44, ORANGE, 10)


def draw_broken_heart(canvas: Canvas, phase: float) -> None:
    crack = [(0, 54), (-8, 24), (8, 6), (-8, -12), (0, -31)]
    lobes = {-1: compute_arc(-26, -16, 30, 135, 330), 1: compute_arc(26, -16, 30, 210, 405)[::-1]}
    for side, lobe in lobes.items():
        half = canvas.transform(y=58, degrees=side * (9 + 6 * compute_wave(phase)))
        half.transform(y=-54).draw_polygon([*lobe, *reversed(crack)], RED)


def draw_crossed_date(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 6, 120, 116, WHITE, 14)
    canvas.draw_box(0, -38, 120, 30, INK, 12)
    for side in (-1, 1):
        canvas.draw_line([(30 * side, -62), (30 * side, -44)], 8, RED)
        cross = canvas.transform(y=20, scale=1 + 0.15 * compute_wave(2 * phase))
        cross.draw_line([(-20, 20 * side), (20, -20 * side)], 13, RED)


def draw_hourglass(canvas: Canvas, phase: float) -> None:
    glass = canvas.transform(degrees=180 * max(0, 4 * phase - 3))
    level = min(1, phase / 0.75)
    for side in (-1, 1):
        glass.draw_polygon([(-38, 54 * side), (38, 54 * side), (5, 0), (-5, 0)], WHITE)
    remaining = 1 - level
    upper_sand = [(-31 * remaining, -48 * remaining), (31 * remaining, -48 * remaining), (0, 0)]
    glass.draw_polygon(upper_sand, ORANGE)
    glass.draw_polygon([(-31, 48), (31, 48), (0, 48 * remaining)], ORANGE)
    for y in (-56, 56):
        glass.draw_line([(-44, y), (44, y)], 10)


def draw_rocket(canvas: Canvas, phase: float) -> None:
    rocket = canvas.transform(4, -8 + 3 * compute_wave(2 * phase), degrees=40)
    rocket.draw_polygon([(-14, 40), (14, 40), (0, 80 + 10 * compute_wave(4 * phase))], YELLOW)
    rocket.draw_polygon([(0, -6), (42, 50), (-42, 50)], RED)
    rocket.draw_box(0, 4, 50, 88, WHITE, 14)
    rocket.draw_polygon([(-24, -32), (-14, -56), (0, -72), (14, -56), (24, -32)], RED)
    rocket.draw_circle(0, -6, 12, BLUE)
    draw_sparkles(canvas, phase)


def draw_target(canvas: Canvas, phase: float) -> None:
    for radius, color in [(60, RED), (45, WHITE), (30, RED), (14, WHITE)]:
        canvas.draw_circle(0, 0, radius, color)
    dart = canvas.transform(degrees=-35 + 9 * compute_wave(4 * phase) * (1 - phase))
    dart.draw_line([(0, 0), (84, 0)], 6)
    dart.draw_polygon([(62, 0), (80, -14), (98, -14), (86, 0), (98, 14), (80, 14)], BLUE)


def draw_coins(canvas: Canvas, phase: float) -> None:
    for x, coin_count in [(-54, 3), (0, 2), (54, 4)]:
        for index in range(coin_count):
            canvas.draw_box(x, 60 - 14 * index, 48, 12, YELLOW, 5)
    coin = canvas.transform(y=6 - 44 * abs(compute_wave(phase / 2)), degrees=72 * phase)
    coin.draw_circle(0, 0, 30, YELLOW)
    coin.draw_circle(0, 0, 23, ORANGE)
    coin.draw_star(16, YELLOW)


def draw_bandage(canvas: Canvas, phase: float) -> None:
    cross = canvas.transform(scale=1 + 0.07 * compute_wave(2 * phase))
    for degrees, color in [(40, ORANGE), (-40, YELLOW)]:
        cross.transform(degrees=degrees).draw_box(0, 0, 150, 46, color, 22)
    pad = cross.transform(degrees=-40)
    pad.draw_box(0, 0, 48, 34, WHITE, 5)
    for x in (-56, -42, 42, 56):
        for y in (-7, 7):
            pad.draw_circle(x, y, 2.5, ORANGE)


def draw_life_ring(canvas: Canvas, phase: float) -> None:
    ring = canvas.transform(y=4 * compute_wave(phase), degrees=90 * phase)
    for index in range(8):
        outer, inner = (compute_arc(0, 0, size, 45 * index, 45 * index + 45) for size in (60, 32))
        ring.draw_polygon([*outer, *reversed(inner)], RED if index % 2 else WHITE)


def draw_bulb(canvas: Canvas, phase: float) -> None:
    for degrees in range(-180, 1, 36):
        length = 68 + 6 * compute_wave(2 * phase)
        canvas.transform(y=-4, degrees=degrees).draw_line([(54, 0), (length, 0)], 7, YELLOW)
    canvas.draw_polygon([*compute_arc(0, -4, 39, 135, 405), (17, 44), (-17, 44)], YELLOW)
    canvas.draw_box(0, 56, 32, 20, WHITE, 6)


def draw_palm_tree(canvas: Canvas, phase: float) -> None:
    canvas.draw_circle(76, -38, 22, YELLOW)
    canvas.draw_line([(-10, 60), (-8, 14), (-20, -30)], 12, ORANGE)
    for degrees in (-205, -160, -110, -60, -15, 25):
        leaf = canvas.transform(-20, -32, degrees=degrees + 7 * compute_wave(phase))
        leaf.draw_polygon([(0, 0), (18, -11), (36, -10), (54, 0), (36, 8), (18, 8)], GREEN)
    canvas.draw_box(0, 62, 160, 16, YELLOW, 8)


def draw_christmas_tree(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 62, 20, 20, ORANGE, 3)
    for top, half_width in [(-56, 32), (-32, 46), (-4, 60)]:
        bottom = top + 26 + half_width / 2
        canvas.draw_polygon([(0, top), (half_width, bottom), (-half_width, bottom)], GREEN)
    for index, point in enumerate([(-6, -24), (14, 4), (-20, 10), (-32, 42), (2, 34), (34, 42)]):
        canvas.draw_circle(*point, 5 + 2 * compute_wave(phase + index / 3), [RED, WHITE][index % 2])
    canvas.transform(y=-58, degrees=72 * phase).draw_star(17, YELLOW)


def draw_cat(canvas: Canvas, phase: float) -> None:
    head = canvas.transform(y=10, degrees=8 * compute_wave(phase))
    for side in (-1, 1):
        head.draw_polygon([(56 * side, -14), (52 * side, -70), (10 * side, -42)], ORANGE)
        head.draw_polygon([(46 * side, -30), (45 * side, -57), (24 * side, -42)], PINK)
    head.draw_box(0, 2, 120, 96, ORANGE, 44)
    eye_height = 4 if 0.7 < phase < 0.85 else 18
    for side in (-1, 1):
        head.draw_box(24 * side, -6, 13, eye_height, INK, eye_height / 3)
        head.draw_line(compute_arc(8 * side, 19, 8, 20, 160), 3)
        for degrees in (-12, 12):
            x, y = compute_polar_point(42, degrees)
            head.draw_line([(38 * side, 16 + y / 2), (side * (38 + x), 16 + 1.5 * y)], 3, WHITE)
    head.draw_polygon([(-7, 10), (7, 10), (0, 19)], INK)


def draw_dog(canvas: Canvas, phase: float) -> None:
    head = canvas.transform(degrees=10 * compute_wave(phase))
    head.draw_box(0, 0, 100, 104, WHITE, 44)
    head.draw_circle(21, -12, 16, ORANGE)
    head.draw_line([(0, 38), (0, 48 + 4 * compute_wave(3 * phase))], 17, RED)
    for side in (-1, 1):
        ear = head.transform(44 * side, -36, degrees=side * (-18 + 8 * compute_wave(2 * phase)))
        ear.draw_line([(0, 0), (0, 40)], 28, ORANGE)
        head.draw_circle(20 * side, -12, 6, INK)
        head.draw_line(compute_arc(11 * side, 21, 11, 20, 160), 4)
    head.draw_box(0, 14, 22, 15, INK, 7)


def draw_popcorn(canvas: Canvas, phase: float) -> None:
    for index in range(3):
        progress = (phase + index / 3) % 1
        x, y = 70 * (index - 1) * progress, -24 - 170 * progress * (1 - progress)
        canvas.draw_circle(x, y, 9 * min(1, 5 * (1 - progress)), YELLOW)
    for x, y in [(-34, -18), (-14, -28), (12, -30), (34, -18), (0, -14)]:
        canvas.draw_circle(x, y, 16, YELLOW)
    for index in range(5):
        left, right = 20 * index - 50, 20 * index - 30
        stripe = [(left, -12), (right, -12), (0.72 * right, 68), (0.72 * left, 68)]
        canvas.draw_polygon(stripe, WHITE if index % 2 else RED)


def draw_camera(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, -34, 54, 30, INK)
    canvas.draw_box(0, 12, 140, 94, INK, 16)
    canvas.draw_circle(0, 12, 33, WHITE)
    canvas.draw_circle(0, 12, 22 + 3 * compute_wave(phase), BLUE)
    canvas.transform(50, -18, scale=0.25 + max(0, compute_wave(phase))).draw_star(30, LIME, 8, 0.4)


def draw_laptop(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, -4, 148, 104, INK, 10)
    canvas.draw_box(0, -4, 132, 88, WHITE, 4)
    canvas.draw_box(0, 56, 184, 14, INK, 7)
    for index, color in enumerate([BLUE, RED, BLUE, GREEN]):
        length = 100 * min(1, max(0, 4 * ((phase + 0.6) % 1) - index))
        canvas.draw_line([(-50, 19 * index - 32), (length - 50, 19 * index - 32)], 7, color)
