from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps

from regulars.services.media.frames import compute_scaled_size, decode_frame


def build_stripes(size):
    """Return rows of varying grey, none so dark or bright that the filter clips it."""
    column = Image.frombytes("L", (1, size[1]), bytes(64 + y * 37 % 128 for y in range(size[1])))
    return column.resize(size, Image.Resampling.NEAREST).convert("RGB")


@pytest.mark.parametrize("size", [(1500, 1100), (333, 2999), (5000, 301)])
def test_scaling_in_strips_matches_one_resize(size):
    image = build_stripes(size)
    expected_frame = image.resize(compute_scaled_size(size, 700))

    difference = ImageChops.difference(decode_frame(image, 700), expected_frame)

    assert difference.convert("L").getextrema()[1] <= 1


@pytest.mark.parametrize("orientation", range(1, 9))
def test_frame_is_upright_for_each_exif_orientation(orientation):
    exif, file = Image.Exif(), BytesIO()
    exif[ExifTags.Base.Orientation] = orientation
    Image.frombytes("RGB", (3, 2), bytes(range(18))).save(file, "PNG", exif=exif)

    frame = decode_frame(Image.open(file), 700)

    assert frame.tobytes() == ImageOps.exif_transpose(Image.open(file)).tobytes()
