"""The picture pipeline of chat photos and avatars. It is CPU-bound: call it through run_in_thread.

Every picture is decoded and encoded again as WebP, so no byte of an upload is ever served.
"""

import struct
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, ImageSequence
from pillow_heif import register_heif_opener

from regulars.domain.errors import InvalidFieldError
from regulars.domain.limits import MAX_ANIMATION_FRAMES, MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE_PIXELS

register_heif_opener()

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF", "GIF"]
# Further frames of a JPEG or HEIC file are depth maps and bursts.
ANIMATED_FORMATS = {"GIF", "WEBP", "PNG"}
MAX_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000
PHOTO_MAX_SIDE = 2048
THUMBNAIL_MAX_SIDE = 720
ANIMATION_MAX_SIDE = 480
AVATAR_SIDE = 512
DEFAULT_FRAME_DURATION_MS = 100
WEBP_OPTIONS = {"quality": 82, "method": 2}
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_photo(upload: bytes) -> ProcessedPhoto:
    with open_image(upload) as image:
        if image.format in ANIMATED_FORMATS and getattr(image, "is_animated", False):
            return process_animation(image)
        photo = normalize_frame(image, PHOTO_MAX_SIDE)
    thumbnail = shrink_image(photo, THUMBNAIL_MAX_SIDE)
    return ProcessedPhoto(encode_webp(photo), encode_webp(thumbnail), *photo.size)


def process_avatar(upload: bytes) -> bytes:
    with open_image(upload) as image:
        photo = normalize_frame(image, PHOTO_MAX_SIDE)
    return encode_webp(ImageOps.fit(photo, (AVATAR_SIDE, AVATAR_SIDE)))


@contextmanager
def open_image(upload: bytes) -> Iterator[Image.Image]:
    """Pillow decodes lazily, so the errors of the `with` block become refusals too."""
    try:
        with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
            # Pillow's memory also grows with the row count, however narrow the rows are.
            if image.width * image.height > MAX_PIXELS or max(image.size) > MAX_PHOTO_SIDE_PIXELS:
                raise build_pixel_limit_error()
            yield image
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except DECODING_ERRORS as error:
        raise InvalidFieldError(
            "file",
            "This file isn’t a photo we can open. Choose a JPEG, PNG, WebP, HEIC or GIF.",
            "not_an_image",
        ) from error


def build_pixel_limit_error() -> InvalidFieldError:
    message = (
        f"This photo is too large: the limit is {MAX_PHOTO_MEGAPIXELS} megapixels "
        f"and {MAX_PHOTO_SIDE_PIXELS:,} pixels a side"
    )
    return InvalidFieldError("file", message, "too_large")


def process_animation(image: Image.Image) -> ProcessedPhoto:
    frames: list[Image.Image] = []
    durations = []
    pixel_count = 0
    for frame in ImageSequence.Iterator(image):
        # Counted frame by frame, because a later GIF frame can enlarge the canvas.
        pixel_count += frame.width * frame.height
        if pixel_count > MAX_PIXELS or len(frames) == MAX_ANIMATION_FRAMES:
            raise InvalidFieldError(
                "file",
                f"This animation is too long: the limit is {MAX_ANIMATION_FRAMES} frames "
                f"and {MAX_PHOTO_MEGAPIXELS} megapixels in all",
                "too_large",
            )
        frames.append(normalize_frame(frame.copy(), ANIMATION_MAX_SIDE))
        durations.append(round(frame.info.get("duration") or DEFAULT_FRAME_DURATION_MS))
    content = encode_webp(frames[0], save_all=True, append_images=frames[1:], duration=durations)
    return ProcessedPhoto(content, content, *frames[0].size)


def normalize_frame(image: Image.Image, max_side: int) -> Image.Image:
    """Return `image` upright, in sRGB, without metadata and no larger than `max_side`."""
    color_profile = image.info.get("icc_profile")
    # Lets the JPEG decoder skip the detail that the resize would discard.
    image.draft(None, (max_side, max_side))
    # After rotating, Pillow serializes the EXIF data again, which fails for a mistyped tag.
    with suppress(struct.error, TypeError, AttributeError):
        ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    frame = shrink_image(image.convert("RGBA" if image.has_transparency_data else "RGB"), max_side)
    if color_profile:
        # A damaged profile, or one for another colour model, leaves the colours as they are.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                frame, BytesIO(color_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
    frame.info.clear()
    return frame


def shrink_image(image: Image.Image, max_side: int) -> Image.Image:
    """Image.thumbnail would round the short side of a very narrow picture down to 0."""
    scale = min(1, max_side / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def encode_webp(image: Image.Image, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", **WEBP_OPTIONS, **options)
    return output.getvalue()
