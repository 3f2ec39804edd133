"""Faces. Each function draws one frame of a loop, at a `phase` from 0 to 1."""

from artwork.canvas import BLUE, INK, RED, WHITE, YELLOW, Canvas, compute_arc, compute_wave


def draw_head(canvas: Canvas, phase: float, tilt: float = 8) -> Canvas:
    head = canvas.transform(y=3 * compute_wave(2 * phase), degrees=tilt * compute_wave(phase))
    head.draw_circle(0, 0, 58, YELLOW)
    return head


def draw_eyes(head: Canvas, radius: float = 7) -> None:
    for x in (-20, 20):
        head.draw_circle(x, -12, radius, INK)


def draw_laugh(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, 2 * phase)
    head.draw_polygon(compute_arc(0, 8, 32, 0, 180), INK)
    head.draw_box(0, 30, 26, 14, RED, 7)
    for side in (-1, 1):
        head.draw_line(compute_arc(21 * side, -12, 10, 190, 350), 6)
        head.draw_circle(side * (44 + 36 * phase), -6 + 40 * phase**2, 9 - 6 * phase, BLUE)


def draw_tear(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=3)
    draw_eyes(head)
    head.draw_line(compute_arc(0, 44, 24, 220, 320), 6)
    drop = head.transform(25, 8 + 36 * phase, scale=1 - phase**4)
    drop.draw_polygon([(0, -13), *compute_arc(0, 0, 7, -20, 200)], BLUE)


def draw_surprise(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=2)
    draw_eyes(head, 8 + 2 * compute_wave(phase))
    head.draw_circle(0, 24, 13 + 5 * compute_wave(phase), INK)
    for x in (-21, 21):
        head.draw_line(compute_arc(x, -22 - 3 * compute_wave(phase), 13, 230, 310), 4)


def draw_sunglasses(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase)
    head.draw_line([(-52, -20), (52, -20)], 6)
    for x in (-23, 23):
        head.draw_box(x, -10, 38, 26, INK, 10)
        head.draw_line([(x - 8, -7), (x - 1, -15)], 3, WHITE)
    head.draw_line(compute_arc(4, 10, 25, 30, 125), 6)


def draw_sleep(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase, tilt=5)
    for x in (-21, 21):
        head.draw_line(compute_arc(x, -12, 10, 20, 160), 5)
    head.draw_circle(0, 26, 7 + 2 * compute_wave(phase), INK)
    for index in range(3):
        progress = (phase + index) / 3
        canvas.transform(62 + 40 * progress, -16 - 52 * progress).draw_text("z", 14 + 22 * progress)


def draw_wink(canvas: Canvas, phase: float) -> None:
    head = draw_head(canvas, phase)
    head.draw_circle(-20, -12, 7, INK)
    if 0.1 < phase < 0.5:
        head.draw_line(compute_arc(20, -6, 10, 200, 340), 6)
    else:
        head.draw_circle(20, -12, 7, INK)
    head.draw_line(compute_arc(0, 6, 28, 25, 155), 6)


def draw_glance(canvas: Canvas, phase: float) -> None:
    offset = max(-14, min(14, 26 * compute_wave(phase)))
    for x in (-40, 40):
        canvas.draw_box(x, 0, 70, 100, WHITE, 35)
        canvas.draw_circle(x + offset, 6, 18, INK)
        canvas.draw_circle(x + offset + 6, -1, 5, WHITE)
