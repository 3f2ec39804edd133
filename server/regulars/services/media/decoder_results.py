"""What the decoder process returns to a web worker, which does not import the image libraries."""

from dataclasses import dataclass

from regulars.domain.errors import InvalidFieldError

FORMAT_NAMES = "JPEG, PNG, WebP, HEIC or GIF"


@dataclass(frozen=True)
class ProcessedPhoto:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def build_decoding_error() -> InvalidFieldError:
    message = f"This photo is damaged or too large to open. Choose a smaller {FORMAT_NAMES}."
    return InvalidFieldError("file", message, "not_an_image")
