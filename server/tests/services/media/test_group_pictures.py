from io import BytesIO

import pytest
from PIL import Image

from regulars.tasks.cleanup import delete_expired_data
from tests.support.chat import build_image_file, post_group_photo
from tests.support.clients import get_error_code

GROUP_BODY = {"name": "Book Club", "timeZone": "Europe/London"}
INITIAL_VALUES = {"emoji": "⚽", "photoId": None}


@pytest.fixture
def new_client(builder, create_client):
    return create_client(builder.create_user())


@pytest.fixture
def put_group(group, admin_client):
    return lambda **fields: admin_client.put(f"/groups/{group.id}", json=GROUP_BODY | fields)


@pytest.fixture
def save_photo(admin_client, put_group):
    def upload_and_save_photo(content=None):
        photo = post_group_photo(admin_client, content).json
        put_group(photoId=photo["id"])
        return photo

    return upload_and_save_photo


@pytest.fixture
def browser(app):
    return app.test_client()


def test_new_group_gets_the_emoji_of_its_name(new_client):
    response = new_client.post("/groups", json=GROUP_BODY)

    assert response.json["picture"] == {"emoji": "📚", "photo": None}


def test_default_emoji_is_previewed_for_a_name(new_client):
    response = new_client.get("/default-group-emoji", query_string={"name": "Book Club"})

    assert response.json == {"emoji": "📚"}


def test_new_group_takes_an_uploaded_photo(new_client):
    photo = post_group_photo(new_client).json

    response = new_client.post("/groups", json=GROUP_BODY | {"photoId": photo["id"]})

    assert response.json["picture"] == {"emoji": "📚", "photo": photo}


def test_refused_group_leaves_its_photo_usable(member_client, put_group):
    photo = post_group_photo(member_client).json
    refusal = member_client.post("/groups", json=GROUP_BODY | {"photoId": photo["id"]})

    response = put_group(photoId=photo["id"])

    assert (get_error_code(refusal), response.status_code) == ("premium_required", 200)


def test_chosen_emoji_is_stored_fully_qualified(put_group):
    assert put_group(emoji="\u2764").json["picture"]["emoji"] == "\u2764\ufe0f"


@pytest.mark.parametrize("text", ["", "A", "⚽⚽", "<b>"])
def test_text_that_is_not_one_emoji_is_refused(put_group, text):
    assert put_group(emoji=text).json["error"]["fieldErrors"] == {"emoji": "Choose a single emoji"}


def test_edit_that_omits_the_picture_keeps_it(save_photo, put_group):
    photo = save_photo()

    assert put_group(name="Chess").json["picture"] == {"emoji": "⚽", "photo": photo}


def test_null_emoji_selects_that_of_the_name(put_group):
    assert put_group(emoji=None).json["picture"]["emoji"] == "📚"


def test_photo_is_a_square_jpeg_that_needs_no_session(save_photo, browser):
    response = browser.get(save_photo(build_image_file("WEBP"))["url"])

    image = Image.open(BytesIO(response.data))
    assert (response.mimetype, image.format, image.size) == ("image/jpeg", "JPEG", (512, 512))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "LA"), ("GIF", "P"), ("JPEG", "CMYK")]
)
def test_photo_can_have_any_mode(admin_client, image_format, mode):
    content = build_image_file(image_format, mode=mode, color=0)

    assert post_group_photo(admin_client, content).status_code == 201


def test_photo_loses_its_metadata(save_photo, browser):
    exif = Image.Exif()
    exif[0x010E] = "private"

    photo = save_photo(build_image_file(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in browser.get(photo["url"]).data


def test_replacement_deletes_the_previous_file(save_photo, browser):
    previous_photo = save_photo()

    save_photo()

    assert browser.get(previous_photo["url"]).status_code == 404


def test_null_photo_id_deletes_the_file(save_photo, put_group, media_store):
    save_photo()

    response = put_group(photoId=None)

    assert (response.json["picture"]["photo"], media_store.files) == (None, {})


def test_deleting_the_group_deletes_the_file(group, admin_client, save_photo, media_store):
    save_photo()

    admin_client.delete(f"/groups/{group.id}")

    assert media_store.files == {}


def test_cleanup_deletes_only_the_unsaved_upload(
    admin_client, save_photo, clock, run_task, media_store
):
    photo = save_photo()
    post_group_photo(admin_client)
    clock.advance(hours=1)

    run_task(delete_expired_data)

    assert list(media_store.files) == [f"groups/{photo['id']}.jpg"]


def test_expired_upload_is_refused(admin_client, put_group, clock):
    photo = post_group_photo(admin_client).json
    clock.advance(hours=1)

    assert "photoId" in put_group(photoId=photo["id"]).json["error"]["fieldErrors"]


@pytest.mark.parametrize("photo_id", ["00000000-0000-4000-8000-000000000000", "../avatars/a"])
def test_unknown_photo_id_is_refused(put_group, photo_id):
    assert "photoId" in put_group(photoId=photo_id).json["error"]["fieldErrors"]


def test_photo_of_another_group_is_refused(save_photo, new_client):
    response = new_client.post("/groups", json=GROUP_BODY | {"photoId": save_photo()["id"]})

    assert "photoId" in response.json["error"]["fieldErrors"]


def test_repeated_edit_keeps_the_photo(save_photo, put_group, browser):
    photo = save_photo()

    response = put_group(emoji="⚽", photoId=photo["id"], baseValues=INITIAL_VALUES)

    assert browser.get(response.json["picture"]["photo"]["url"]).status_code == 200


def test_stale_form_keeps_a_newer_photo(save_photo, put_group):
    photo = save_photo()

    response = put_group(**INITIAL_VALUES, baseValues=INITIAL_VALUES)

    assert response.json["picture"]["photo"] == photo


def test_stale_emoji_conflicts_with_a_newer_photo(save_photo, put_group):
    save_photo()

    response = put_group(emoji="🏆", photoId=None, baseValues=INITIAL_VALUES)

    assert get_error_code(response) == "edit_conflict"


def test_group_list_has_the_picture(save_photo, member_client):
    photo = save_photo()

    assert member_client.get("/groups").json["items"][0]["picture"]["photo"] == photo


@pytest.mark.parametrize("subpath", ["", "/card?languageTag=en-GB"])
def test_invitation_has_the_picture(group, save_photo, new_client, subpath):
    photo = save_photo()

    response = new_client.get(f"/invitations/{group.invite_code}{subpath}")

    assert response.json["picture"] == {"emoji": "⚽", "photo": photo}


def test_invitation_page_shows_the_emoji(group, browser):
    assert "⚽" in browser.get(f"/join/{group.invite_code}").text


def test_invitation_page_shows_the_photo_and_previews_it(group, save_photo, browser):
    url = save_photo()["url"]

    page = browser.get(f"/join/{group.invite_code}").text

    assert f'<img src="{url}"' in page
    assert f'property="og:image" content="{url}"' in page


class TestOperatorRemoval:
    @pytest.fixture
    def remove_photo(self, app):
        return lambda text: app.test_cli_runner().invoke(args=["groups", "remove-photo", text])

    @pytest.mark.parametrize("template", ["{url}", "{id}", "{code}", "https://a.test/join/{code}"])
    def test_deletes_the_photo(
        self, group, admin_client, browser, save_photo, remove_photo, template
    ):
        url = save_photo()["url"]

        result = remove_photo(template.format(url=url, id=group.id, code=group.invite_code))

        assert result.output == "Removed the photo of 'Book Club'\n"
        assert admin_client.get(f"/groups/{group.id}").json["picture"]["photo"] is None
        assert browser.get(url).status_code == 404

    def test_fails_for_a_group_without_a_photo(self, group, remove_photo):
        assert remove_photo(str(group.id)).output == "Error: 'Football' has no photo\n"

    def test_fails_for_an_unknown_group(self, remove_photo):
        assert remove_photo("ZZZZ2222").output == "Error: No group matches ZZZZ2222\n"
