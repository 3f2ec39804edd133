from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from regulars.domain.limits import MAX_ANIMATION_FRAMES, MAX_PHOTO_BYTES
from tests.support.chat import (
    build_image_file,
    build_transparent_artwork,
    get_artwork_luminances,
    get_page,
    post_photo,
    send_photo,
)


@pytest.fixture
def upload_and_open(group, member_client, download):
    """Return a function that uploads a file, and opens the picture that the server serves."""

    def open_served_picture(content, url_field="url"):
        response = post_photo(member_client, group, content)
        assert response.status_code == 201, response.json
        return Image.open(BytesIO(download(response.json[url_field]).data))

    return open_served_picture


def build_animation(frame_count, size=(8, 8)):
    frames = [Image.new("L", size, 255 * (index % 2)) for index in range(frame_count)]
    output = BytesIO()
    frames[0].save(output, "GIF", save_all=True, append_images=frames[1:], duration=40)
    return output.getvalue()


def get_refusal_message(response):
    assert 400 <= response.status_code < 500
    return response.json["error"]["message"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF"])
def test_format_is_read_from_the_content_of_a_file_named_jpg(upload_and_open, image_format):
    picture = upload_and_open(build_image_file(image_format))

    assert (picture.format, picture.size) == ("WEBP", (400, 300))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_orientation_6_is_applied(upload_and_open, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    picture = upload_and_open(build_image_file(image_format, exif=exif.tobytes()))

    assert picture.size == (300, 400)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_geotagged_photo_is_served_without_metadata(upload_and_open, url_field):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51, 28, 45)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = build_image_file(exif=exif, xmp=b"<x:xmpmeta/>", icc_profile=profile)
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    picture = upload_and_open(content, url_field)

    assert not {"exif", "xmp", "icc_profile"} & picture.info.keys()


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (2048, 1536)), ("thumbnailUrl", (720, 540))]
)
def test_large_photo_is_scaled_in_proportion(upload_and_open, url_field, expected_size):
    assert upload_and_open(build_image_file(size=(4000, 3000)), url_field).size == expected_size


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
@pytest.mark.parametrize(
    ("color", "expected_luminances"), [("black", [0, 255]), ("white", [255, 0])]
)
def test_transparent_artwork_gets_a_contrasting_background(
    upload_and_open, url_field, color, expected_luminances
):
    picture = upload_and_open(build_transparent_artwork(color), url_field)

    assert get_artwork_luminances(picture) == pytest.approx(expected_luminances, abs=3)


def test_transparent_animation_gets_a_background(upload_and_open):
    second_frame = Image.new("RGBA", (64, 64), "red")
    content = build_transparent_artwork("black", save_all=True, append_images=[second_frame])

    assert get_artwork_luminances(upload_and_open(content)) == pytest.approx([0, 255], abs=3)


def test_16_bit_grey_keeps_its_brightness(upload_and_open):
    picture = upload_and_open(build_image_file("PNG", mode="I;16", color=0x8000))

    assert picture.getpixel((0, 0))[0] == pytest.approx(128, abs=3)


def test_animation_stays_animated(upload_and_open):
    assert upload_and_open(build_animation(3)).n_frames == 3


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_image_file("TIFF")]
    + [build_image_file(name)[:-120] for name in ("JPEG", "PNG", "WEBP", "HEIF", "GIF")],
    ids=[
        "empty",
        "SVG",
        "TIFF",
        "truncated JPEG",
        "truncated PNG",
        "truncated WebP",
        "truncated HEIC",
        "truncated GIF",
    ],
)
def test_unreadable_file_is_refused_with_the_accepted_formats(group, member_client, content):
    response = post_photo(member_client, group, content)

    assert "JPEG, PNG, WebP, HEIC or GIF" in get_refusal_message(response)


def test_request_without_a_file_is_refused(group, member_client):
    assert member_client.post(f"/groups/{group.id}/photos").status_code == 422


def test_file_of_exactly_10_mb_is_accepted(group, member_client):
    content = build_image_file().ljust(MAX_PHOTO_BYTES, b"\0")

    assert post_photo(member_client, group, content).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])
def test_larger_file_is_refused_with_the_limit(group, member_client, byte_count):
    response = post_photo(member_client, group, build_image_file().ljust(byte_count, b"\0"))

    assert "the limit is 10 MB" in get_refusal_message(response)


@pytest.mark.parametrize("size", [(8001, 8000), (14000, 14000)])
def test_too_many_pixels_are_refused_with_the_limit(group, member_client, size):
    response = post_photo(member_client, group, build_image_file("PNG", size, "1", 0))

    assert "the limit is 64 megapixels" in get_refusal_message(response)


@pytest.mark.parametrize(
    ("frame_count", "size"), [(MAX_ANIMATION_FRAMES + 1, (8, 8)), (17, (2000, 2000))]
)
def test_oversized_animation_is_refused(group, member_client, frame_count, size):
    response = post_photo(member_client, group, build_animation(frame_count, size))

    assert "This animation is too long" in get_refusal_message(response)


def test_url_is_stable_for_image_caches(clock, group, member_client):
    photo = send_photo(member_client, group)["photo"]

    clock.now += timedelta(minutes=10)

    assert get_page(member_client, group)["items"][0]["photo"] == photo


@pytest.mark.parametrize(("hours", "expected_status"), [(24, 200), (48, 403)])
def test_url_expires(clock, group, member_client, download, hours, expected_status):
    url = post_photo(member_client, group).json["url"]

    clock.now += timedelta(hours=hours)

    assert download(url).status_code == expected_status


@pytest.mark.parametrize(
    ("old", "new"),
    [
        ("expires=", "expires=9"),
        ("/photos/", "/thumbnails/"),
        ("signature=", "é="),
        ("re=", "re=é"),
    ],
)
def test_altered_url_is_refused(group, member_client, download, old, new):
    url = post_photo(member_client, group).json["url"]

    assert download(url.replace(old, new)).status_code == 403
