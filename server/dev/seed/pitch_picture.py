"""A drawing of a floodlit pitch, used as the sample chat photo."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps

SIZE = (2400, 1600)
HORIZON_Y = 760
LINE_COLOR = "#EAF3DC"
FLOODLIGHT_XS = (420, 1980)

Point = tuple[float, float]


def project_point(offset: float, depth: float) -> Point:
    """Return pixel coordinates. `offset` is -1 (left) to 1, and `depth` is 0 (near) to 1."""
    scale = 1 / (1 + 2.2 * depth)
    return SIZE[0] / 2 + offset * 2300 * scale, 480 + 1180 * scale


def draw_sky() -> Image.Image:
    gradient = Image.linear_gradient("L").resize((SIZE[0], HORIZON_Y + 100))
    picture = Image.new("RGB", SIZE, "#1F4D2B")
    picture.paste(ImageOps.colorize(gradient, "#22305F", "#FFB873", "#B8668A"))
    return picture


def draw_trees(draw: ImageDraw.ImageDraw) -> None:
    for index in range(21):
        radius = 80 + (index * 37) % 70
        draw.circle((index * 120, HORIZON_Y + 10), radius, "#17291F")
    draw.rectangle((0, HORIZON_Y + 50, *SIZE), "#2A6334")


def draw_pitch(draw: ImageDraw.ImageDraw) -> None:
    stripe_count = 10
    for index in range(stripe_count):
        near, far = index / stripe_count, (index + 1) / stripe_count
        corners = [
            project_point(-1, near),
            project_point(1, near),
            project_point(1, far),
            project_point(-1, far),
        ]
        draw.polygon(corners, "#4C9A45" if index % 2 else "#428C3E")
    for half_width, near in [(0.95, 0), (0.4, 0.6), (0.95, 0.2)]:
        corners = [(-half_width, near), (half_width, near), (half_width, 0.95), (-half_width, 0.95)]
        draw.polygon([project_point(*corner) for corner in corners], outline=LINE_COLOR, width=7)


def draw_goal(draw: ImageDraw.ImageDraw) -> None:
    (left, bottom), (right, _) = project_point(-0.26, 0.95), project_point(0.26, 0.95)
    top = bottom - 150
    for x in range(round(left), round(right), 22):
        draw.line((x, top, x, bottom), "#8FA394", 2)
    for y in range(round(top), round(bottom), 22):
        draw.line((left, y, right, y), "#8FA394", 2)
    draw.line([(left, bottom), (left, top), (right, top), (right, bottom)], "white", 12, "curve")


def draw_ball(draw: ImageDraw.ImageDraw) -> None:
    x, y = project_point(0.17, 0.12)
    draw.ellipse((x - 110, y + 55, x + 110, y + 105), "#2F6B31")
    draw.circle((x, y), 90, "#FAFAF2")
    draw.regular_polygon((x, y, 34), 5, fill="#1D2418")
    for dx, dy in [(-42, -56), (42, -56), (66, 22), (0, 68), (-66, 22)]:
        draw.regular_polygon((x + dx, y + dy, 20), 5, rotation=36, fill="#1D2418")


def draw_floodlights(picture: Image.Image) -> None:
    glow = Image.new("L", SIZE)
    for x in FLOODLIGHT_XS:
        ImageDraw.Draw(glow).circle((x, 270), 130, 200)
    picture.paste("#FFF6D6", mask=glow.filter(ImageFilter.GaussianBlur(70)))
    draw = ImageDraw.Draw(picture)
    for x in FLOODLIGHT_XS:
        draw.line((x, 290, x, HORIZON_Y + 100), "#141C18", 12)
        draw.rounded_rectangle((x - 75, 240, x + 75, 300), 14, "white")


def draw_pitch_picture() -> bytes:
    picture = draw_sky()
    draw = ImageDraw.Draw(picture)
    for draw_part in (draw_trees, draw_pitch, draw_goal, draw_ball):
        draw_part(draw)
    draw_floodlights(picture)
    output = BytesIO()
    picture.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()
