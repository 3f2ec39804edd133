"""Damaged files are processed in a child process with memory and CPU time limits."""

import multiprocessing
import resource
from concurrent.futures import ProcessPoolExecutor
from contextlib import suppress
from random import Random

import pytest
from PIL import Image, PngImagePlugin

from regulars.domain.errors import InvalidFieldError
from regulars.services.media.images import process_photo
from tests.support.chat import build_image_file

MEMORY_LIMIT_BYTES = 1024**3
CPU_LIMIT_SECONDS = 60
VARIANT_COUNT = 300


def apply_resource_limits():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    resource.setrlimit(resource.RLIMIT_CPU, (CPU_LIMIT_SECONDS, CPU_LIMIT_SECONDS))


def get_outcome(upload):
    with suppress(InvalidFieldError):
        process_photo(upload)
        return "accepted"
    return "refused"


@pytest.fixture(scope="module")
def limited_executor():
    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(1, context, initializer=apply_resource_limits) as executor:
        yield executor


def build_sample_file(image_format):
    exif = Image.Exif()
    exif.update({0x0112: 6, 0x010F: "Camera", 0x011A: 72.0})
    options = {"exif": exif.tobytes()}
    if image_format != "JPEG":
        options |= {"save_all": True, "append_images": [Image.new("RGB", (64, 48), "red")]}
    return build_image_file(image_format, (64, 48), **options)


def damage_file(content, random):
    damaged = bytearray(content)
    for _ in range(random.randint(1, 4)):
        damaged[random.randrange(len(damaged))] = random.randrange(256)
    return bytes(damaged)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF"])
def test_damaged_file_is_accepted_or_refused(limited_executor, image_format):
    content, random = build_sample_file(image_format), Random(0)
    uploads = [damage_file(content, random) for _ in range(VARIANT_COUNT)]
    uploads += [content[:length] for length in range(0, len(content), 7)]

    assert set(limited_executor.map(get_outcome, uploads)) == {"accepted", "refused"}


def test_picture_of_one_pixel_column_is_refused(limited_executor):
    upload = build_image_file("PNG", (1, 64_000_000), "1", 0)

    assert limited_executor.submit(get_outcome, upload).result() == "refused"


@pytest.mark.parametrize("size", [(2000, 1), (1, 60_000)])
def test_narrow_picture_is_accepted(size):
    assert get_outcome(build_image_file("PNG", size)) == "accepted"


def test_compressed_metadata_bomb_is_refused(limited_executor):
    metadata = PngImagePlugin.PngInfo()
    metadata.add_text("Comment", "x" * 50_000_000, zip=True)
    upload = build_image_file("PNG", pnginfo=metadata)

    assert limited_executor.submit(get_outcome, upload).result() == "refused"
