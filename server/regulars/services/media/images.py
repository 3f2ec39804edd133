"""The picture pipeline of all uploads. Call it through `run_in_subprocess`.

Every picture is decoded and encoded again, so no byte of an upload is ever served.
"""

import struct
from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO

from PIL import Image, ImageOps, ImageSequence, UnidentifiedImageError
from PIL.GifImagePlugin import GifImageFile
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile
from PIL.WebPImagePlugin import WebPImageFile
from pillow_heif import HeifImageFile, register_heif_opener

from regulars.domain.errors import InvalidFieldError
from regulars.domain.limits import (
    MAX_ANIMATION_FRAMES,
    MAX_PHOTO_BYTES,
    MAX_PHOTO_MEGAPIXELS,
    MAX_PHOTO_SIDE_PIXELS,
)
from regulars.services.media.decoder_results import (
    FORMAT_NAMES,
    ProcessedPhoto,
    build_decoding_error,
)
from regulars.services.media.frames import (
    compute_scaled_size,
    decode_frame,
    decode_heif,
    flatten_frame,
    select_background,
)

# A decoding thread's stack and heap would count toward the memory limit.
register_heif_opener(decode_threads=0)

# Given a format whose plugin is not imported yet, Pillow would import all of its plugins.
ACCEPTED_PLUGINS = [JpegImageFile, PngImageFile, WebPImageFile, HeifImageFile, GifImageFile]
ACCEPTED_FORMATS = [str(plugin.format) for plugin in ACCEPTED_PLUGINS]
# Further frames of a JPEG or HEIC file are depth maps and bursts.
ANIMATED_FORMATS = {"GIF", "WEBP", "PNG"}
MAX_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000
PHOTO_MAX_SIDE = 2048
THUMBNAIL_MAX_SIDE = 720
ANIMATION_MAX_SIDE = 480
AVATAR_SIDE = 512
DEFAULT_FRAME_DURATION_MS = 100
JPEG_QUALITY = 82
WEBP_OPTIONS = {"quality": 82, "method": 2}
# libjpeg, libwebp and libheif report a failed allocation as they report damaged data.
DECODING_ERRORS = (
    MemoryError,
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)


def process_photo(upload: bytes) -> ProcessedPhoto:
    with open_image(upload) as image:
        if image.format in ANIMATED_FORMATS and getattr(image, "is_animated", False):
            return process_animation(image)
        photo = decode_still_image(image, upload)
    thumbnail = photo.resize(compute_scaled_size(photo.size, THUMBNAIL_MAX_SIDE))
    return ProcessedPhoto(encode_webp(photo), encode_webp(thumbnail), *photo.size)


def process_avatar(upload: bytes) -> bytes:
    return encode_webp(decode_square_image(upload))


def process_group_photo(upload: bytes) -> bytes:
    """Return a JPEG, because some mail clients and link previews cannot show WebP."""
    output = BytesIO()
    # Unlike other metadata, Pillow would copy a JPEG comment from the upload.
    decode_square_image(upload).save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()


def decode_square_image(upload: bytes) -> Image.Image:
    with open_image(upload) as image:
        photo = decode_still_image(image, upload)
    return ImageOps.fit(photo, (AVATAR_SIDE, AVATAR_SIDE))


@contextmanager
def open_image(upload: bytes) -> Iterator[Image.Image]:
    """Pillow decodes lazily, so the errors of the `with` block become refusals too."""
    try:
        with closing(Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)) as image:
            # Pillow's memory also grows with the row count, however narrow the rows are.
            if image.width * image.height > MAX_PIXELS or max(image.size) > MAX_PHOTO_SIDE_PIXELS:
                raise build_pixel_limit_error()
            yield image
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except UnidentifiedImageError as error:
        message = f"This file isn’t a photo we can open. Choose a {FORMAT_NAMES}."
        raise InvalidFieldError("file", message, "not_an_image") from error
    except DECODING_ERRORS as error:
        raise build_decoding_error() from error


def build_pixel_limit_error() -> InvalidFieldError:
    message = (
        f"This photo is too large: the limit is {MAX_PHOTO_MEGAPIXELS} megapixels "
        f"and {MAX_PHOTO_SIDE_PIXELS:,} pixels a side"
    )
    return InvalidFieldError("file", message, "too_large")


def build_animation_limit_error() -> InvalidFieldError:
    message = (
        f"This animation is too long: the limit is {MAX_ANIMATION_FRAMES} frames, "
        f"{MAX_PHOTO_MEGAPIXELS} megapixels in all and {MAX_PHOTO_BYTES // 2**20} MB once converted"
    )
    return InvalidFieldError("file", message, "too_large")


def decode_still_image(image: Image.Image, upload: bytes) -> Image.Image:
    if image.format == "HEIF":
        frame = decode_heif(upload, PHOTO_MAX_SIDE)
    else:
        frame = decode_frame(image, PHOTO_MAX_SIDE)
    # Frees the full-size pixels before `frame` is copied.
    image.close()
    return flatten_frame(frame, select_background(frame))


def process_animation(image: Image.Image) -> ProcessedPhoto:
    frames: list[Image.Image] = []
    durations = []
    pixel_count = 0
    for frame in ImageSequence.Iterator(image):
        # Counted frame by frame, because a later GIF frame can enlarge the canvas.
        pixel_count += frame.width * frame.height
        if pixel_count > MAX_PIXELS or len(frames) == MAX_ANIMATION_FRAMES:
            raise build_animation_limit_error()
        frames.append(decode_frame(frame, ANIMATION_MAX_SIDE))
        durations.append(round(frame.info.get("duration") or DEFAULT_FRAME_DURATION_MS))
    background = select_background(frames[len(frames) // 2])
    # Replaced one by one, so that the frames are never in memory twice.
    for index, frame in enumerate(frames):
        frames[index] = flatten_frame(frame, background)
    content = encode_webp(frames[0], save_all=True, append_images=frames[1:], duration=durations)
    if len(content) > MAX_PHOTO_BYTES:
        raise build_animation_limit_error()
    return ProcessedPhoto(content, content, *frames[0].size)


def encode_webp(image: Image.Image, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", **WEBP_OPTIONS, **options)
    return output.getvalue()
