"""Answers, planning and weather."""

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
    compute_polar_point,
    compute_wave,
)


def draw_check(canvas: Canvas, phase: float) -> None:
    badge = canvas.transform(scale=1 + 0.07 * compute_wave(phase))
    badge.draw_circle(0, 0, 58, INK)
    length = min(1, 3 * ((phase + 0.4) % 1))
    badge.draw_line([(-26, 2), (-8, 20), (-8 + 36 * length, 20 - 40 * length)], 13, LIME)


def draw_cross(canvas: Canvas, phase: float) -> None:
    badge = canvas.transform(x=12 * compute_wave(3 * phase) * (1 - phase))
    badge.draw_circle(0, 0, 58, RED)
    for side in (-1, 1):
        badge.draw_line([(-20, 20 * side), (20, -20 * side)], 13, WHITE)


def draw_thumb(canvas: Canvas, phase: float) -> None:
    hand = canvas.transform(y=10 + 5 * compute_wave(phase), degrees=10 * compute_wave(phase))
    hand.draw_line([(-14, 0), (6, -52)], 26, YELLOW)
    hand.draw_box(0, 16, 62, 68, YELLOW, 16)
    for index in range(4):
        hand.draw_line([(14, -10 + 17 * index), (46 - 3 * index, -10 + 17 * index)], 16, YELLOW)
    hand.draw_box(-46, 16, 26, 74, BLUE)


def draw_clock(canvas: Canvas, phase: float) -> None:
    clock = canvas.transform(y=4, degrees=5 * compute_wave(4 * phase))
    for x in (-38, 38):
        clock.draw_circle(x, -44, 18, INK)
    clock.draw_circle(0, 0, 56, RED)
    clock.draw_circle(0, 0, 46, WHITE)
    clock.draw_line([(-20, -12), (0, 0), compute_polar_point(35, 360 * phase)], 6)


def draw_bell(canvas: Canvas, phase: float) -> None:
    bell = canvas.transform(y=-52, degrees=18 * compute_wave(2 * phase))
    bell.draw_circle(14 * compute_wave(2 * phase - 0.2), 98, 13, ORANGE)
    bell.draw_polygon([*compute_arc(0, 42, 37, 180, 360), (44, 86), (-44, 86)], YELLOW)
    bell.draw_line([(-48, 86), (48, 86)], 14, YELLOW)
    bell.draw_circle(0, 0, 9, YELLOW)


def draw_pin(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, 62, 60 - 24 * abs(compute_wave(phase / 2)), 10, WHITE, 5)
    pin = canvas.transform(y=-6 - 26 * abs(compute_wave(phase / 2)))
    pin.draw_polygon([*compute_arc(0, 0, 38, 145, 395), (0, 64)], RED)
    pin.draw_circle(0, 0, 15, WHITE)


def draw_car(canvas: Canvas, phase: float) -> None:
    for index in range(5):
        x = 170 - 80 * (index + phase)
        canvas.draw_line([(x, 62), (x + 40, 62)], 5, WHITE)
    body = canvas.transform(y=2 * compute_wave(2 * phase))
    body.draw_box(-8, -12, 96, 62, RED, 26)
    body.draw_box(0, 14, 156, 46, RED, 18)
    for x in (-27, 11):
        body.draw_box(x, -20, 32, 24, WHITE)
    for x in (-44, 44):
        canvas.draw_circle(x, 38, 18, INK)
        canvas.transform(x, 38, degrees=180 * phase).draw_line([(-6, 0), (6, 0)], 6, WHITE)


def draw_speech_bubble(canvas: Canvas, phase: float) -> None:
    canvas.draw_box(0, -4, 156, 92, WHITE, 36)
    canvas.draw_polygon([(-48, 30), (-56, 62), (-14, 36)], WHITE)
    for index in range(3):
        lift = 12 * max(0, compute_wave(phase - index / 6))
        canvas.draw_circle(36 * index - 36, -lift, 11, INK)


def draw_plus_one(canvas: Canvas, phase: float) -> None:
    canvas.transform(degrees=30 * phase).draw_star(70, LIME, tip_count=12, inner_ratio=0.82)
    canvas.transform(scale=1 + 0.12 * compute_wave(phase)).draw_text("+1", 52)


def draw_sun(canvas: Canvas, phase: float) -> None:
    for index in range(10):
        canvas.transform(degrees=36 * (index + phase)).draw_line([(54, 0), (68, 0)], 9, YELLOW)
    canvas.draw_circle(0, 0, 40 + 2 * compute_wave(phase), YELLOW)


def draw_cloud(canvas: Canvas, phase: float) -> None:
    cloud = canvas.transform(x=4 * compute_wave(phase))
    cloud.draw_box(0, -10, 140, 44, WHITE, 22)
    cloud.draw_circle(-22, -32, 28, WHITE)
    cloud.draw_circle(18, -36, 34, WHITE)


def draw_rain(canvas: Canvas, phase: float) -> None:
    for index in range(5):
        x, y = 24 * index - 46, -6 + 62 * ((2 * phase + index * 0.4) % 1)
        canvas.draw_line([(x, y), (x - 4, y + 12)], 6, BLUE)
    draw_cloud(canvas, phase)


def draw_storm(canvas: Canvas, phase: float) -> None:
    bolt = canvas.transform(scale=1 + 0.12 * compute_wave(2 * phase))
    bolt.draw_polygon(
        [(-4, 0), (24, 0), (10, 24), (26, 24), (-12, 66), (-2, 38), (-18, 38)], YELLOW
    )
    draw_cloud(canvas, phase)


def draw_snowflake(canvas: Canvas, phase: float) -> None:
    for index in range(6):
        arm = canvas.transform(degrees=60 * (index + phase))
        arm.draw_line([(0, 0), (62, 0)], 8, WHITE)
        arm.draw_line([(50, -17), (34, 0), (50, 17)], 7, WHITE)
