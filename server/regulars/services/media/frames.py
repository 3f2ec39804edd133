"""Decodes one frame to a small, upright sRGB image without metadata.

A frame is converted and scaled in strips, so that its full-size pixels are in memory only once.
"""

import math
import struct
from collections.abc import Callable
from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps, ImageStat
from pillow_heif import open_heif

Size = tuple[int, int]
# Returns the source rows from a first index up to, but excluding, an end index.
RowReader = Callable[[int, int], Image.Image]

STRIP_PIXEL_COUNT = 200_000
# The radius of the bicubic filter, in output rows.
FILTER_RADIUS = 2
# Artwork above this mean luminance, of 255, is hard to see on white.
MAX_LUMINANCE_ON_WHITE = 210


def decode_frame(image: Image.Image, max_side: int) -> Image.Image:
    # Lets the JPEG decoder skip the detail that the resize would discard.
    image.draft(None, compute_scaled_size(image.size, max_side))
    frame = scale_in_strips(
        image.size, max_side, lambda first, end: image.crop((0, first, image.width, end))
    )
    convert_to_srgb(frame, image.info.get("icc_profile"))
    # Damaged EXIF data leaves the orientation as it is.
    with suppress(struct.error, SyntaxError, TypeError):
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
        frame.getexif()[ExifTags.Base.Orientation] = orientation
        ImageOps.exif_transpose(frame, in_place=True)
    return frame


def decode_heif(content: bytes, max_side: int) -> Image.Image:
    """Read libheif's buffer, which is upright already. The Pillow plugin would copy all of it."""
    heif = open_heif(BytesIO(content), remove_stride=False)
    pixels, stride = heif.data, heif.stride

    def read_rows(first: int, end: int) -> Image.Image:
        rows = pixels[first * stride : end * stride]
        return Image.frombytes(
            heif.mode, (heif.size[0], end - first), rows, "raw", heif.mode, stride
        )

    frame = scale_in_strips(heif.size, max_side, read_rows)
    convert_to_srgb(frame, heif.info.get("icc_profile"))
    return frame


def compute_scaled_size(size: Size, max_side: int) -> Size:
    """Image.thumbnail would round the short side of a very narrow picture down to 0."""
    scale = min(1, max_side / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def scale_in_strips(source_size: Size, max_side: int, read_rows: RowReader) -> Image.Image:
    source_width, source_height = source_size
    width, height = compute_scaled_size(source_size, max_side)
    output = Image.new(convert_to_rgb(read_rows(0, 1)).mode, (width, height))
    strip_height = math.ceil(STRIP_PIXEL_COUNT / source_width * height / source_height)

    def map_to_source(y: int) -> float:
        return min(max(y, 0), height) * source_height / height

    for top in range(0, height, strip_height):
        bottom = min(top + strip_height, height)
        # The filter reads the rows around a strip too, or seams would show.
        first = math.floor(map_to_source(top - FILTER_RADIUS))
        end = math.ceil(map_to_source(bottom + FILTER_RADIUS))
        box = (0, map_to_source(top) - first, source_width, map_to_source(bottom) - first)
        strip = convert_to_rgb(read_rows(first, end)).resize((width, bottom - top), box=box)
        output.paste(strip, (0, top))
    return output


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """The result is RGBA if `image` has transparency."""
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def convert_to_srgb(frame: Image.Image, color_profile: bytes | None) -> None:
    if color_profile:
        # A damaged profile, or one for another colour model, leaves the colours as they are.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                frame, BytesIO(color_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
        frame.info.clear()


def select_background(frame: Image.Image) -> str:
    """Return the colour on which the visible pixels of `frame` stand out."""
    if frame.mode != "RGBA":
        return "white"
    statistics = ImageStat.Stat(frame.convert("L"), mask=frame.getchannel("A"))
    is_light = statistics.count[0] > 0 and statistics.mean[0] > MAX_LUMINANCE_ON_WHITE
    return "black" if is_light else "white"


def flatten_frame(frame: Image.Image, background: str) -> Image.Image:
    """Transparent artwork would vanish in one of the app's themes, or in its black viewer."""
    if frame.mode != "RGBA":
        return frame
    flattened = Image.new("RGB", frame.size, background)
    flattened.paste(frame, mask=frame)
    return flattened
