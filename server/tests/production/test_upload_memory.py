"""The memory of a web worker, together with its decoder process, during uploads."""

import sys
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress

import psutil
import pytest
from PIL import Image
from pillow_heif import register_heif_opener

from regulars.domain.limits import MAX_PHOTO_BYTES
from tests.support.chat import build_image_file
from tests.support.deployment import register_user, send_request

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_DATA")

MAX_RESIDENT_BYTES = 450_000_000
SAMPLE_INTERVAL_SECONDS = 0.005
PHONE_SIZE = (8064, 6048)
MAX_SIZE = (8000, 8000)


def build_heic():
    """Phones store a photo as a grid of tiles. The padding gives the file the maximum size."""
    register_heif_opener()
    options = {"tile_size": 512, "enc_params": {"preset": "ultrafast"}}
    return build_image_file("HEIF", PHONE_SIZE, **options).ljust(MAX_PHOTO_BYTES, b"\0")


def build_animated_png():
    second_frame = Image.new("RGBA", (5600, 5600), "red")
    return build_image_file(
        "PNG", (5600, 5600), "RGBA", save_all=True, append_images=[second_frame], compress_level=1
    )


ACCEPTED_FILE_BUILDERS = {
    "48 MP JPEG": lambda: build_image_file("JPEG", PHONE_SIZE),
    "48 MP progressive JPEG": lambda: build_image_file("JPEG", PHONE_SIZE, progressive=True),
    "48 MP HEIC": build_heic,
    "48 MP RGBA PNG": lambda: build_image_file("PNG", PHONE_SIZE, "RGBA", compress_level=1),
    "64 MP 16-bit PNG": lambda: build_image_file("PNG", MAX_SIZE, "I;16", 0, compress_level=1),
    "64 MP palette PNG": lambda: build_image_file("PNG", MAX_SIZE, "P", 0, transparency=0),
}
OVERSIZED_FILE_BUILDERS = {
    "progressive CMYK JPEG": lambda: build_image_file("JPEG", MAX_SIZE, "CMYK", progressive=True),
    "RGBA PNG": lambda: build_image_file("PNG", MAX_SIZE, "RGBA", compress_level=1),
    "WebP": lambda: build_image_file("WEBP", MAX_SIZE, method=0),
    "animated PNG": build_animated_png,
}


@pytest.fixture(scope="module")
def upload_concurrently(release):
    """Return a function that uploads files, and returns the responses and the peak memory."""
    with release.start_web() as web:
        headers = {
            "Authorization": f"Bearer {register_user(web, 'uploads@example.com')['token']}",
            "Connection": "close",
        }
        body = {"name": "Football", "timeZone": "Europe/London"}
        group = send_request(web, "POST", "/api/v1/groups", json=body, headers=headers).json()
        path = f"/api/v1/groups/{group['id']}/photos"

        def upload_files(contents):
            with ThreadPoolExecutor(len(contents)) as executor:
                uploads = [
                    executor.submit(
                        send_request, web, "POST", path, files={"file": content}, headers=headers
                    )
                    for content in contents
                ]
                peak_bytes = 0
                while wait(uploads, SAMPLE_INTERVAL_SECONDS).not_done:
                    peak_bytes = max(peak_bytes, measure_resident_bytes(web))
            return [upload.result() for upload in uploads], peak_bytes

        yield upload_files


def measure_resident_bytes(web):
    resident_bytes = 0
    for process in psutil.Process(web.process.pid).children(recursive=True):
        with suppress(psutil.NoSuchProcess):
            resident_bytes += process.memory_info().rss
    return resident_bytes


@pytest.mark.parametrize("name", ACCEPTED_FILE_BUILDERS)
def test_large_picture_is_accepted_within_the_memory_limit(upload_concurrently, name):
    [response], peak_bytes = upload_concurrently([ACCEPTED_FILE_BUILDERS[name]()])

    assert response.status_code == 201
    assert peak_bytes < MAX_RESIDENT_BYTES


@pytest.mark.parametrize("name", OVERSIZED_FILE_BUILDERS)
def test_picture_that_needs_more_memory_is_refused(upload_concurrently, name):
    [response], peak_bytes = upload_concurrently([OVERSIZED_FILE_BUILDERS[name]()])

    assert "too large to open" in response.json()["error"]["message"]
    assert peak_bytes < MAX_RESIDENT_BYTES


def test_simultaneous_uploads_stay_within_the_memory_limit(upload_concurrently):
    large_picture = ACCEPTED_FILE_BUILDERS["48 MP RGBA PNG"]()
    large_file = build_image_file().ljust(MAX_PHOTO_BYTES, b"\0")

    responses, peak_bytes = upload_concurrently([large_picture] * 3 + [large_file] * 20)

    assert {response.status_code for response in responses} <= {201, 503}
    assert peak_bytes < MAX_RESIDENT_BYTES
