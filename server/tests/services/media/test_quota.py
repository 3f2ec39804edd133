import pytest
from sqlalchemy import update

from regulars.domain.limits import PHOTO_QUOTA_BYTES
from regulars.models import Photo, db
from tests.support.chat import post_photo, send_photo


@pytest.fixture
def quota_sized_message(app, group, member_client):
    """A message of `member`, whose photo is recorded with the size of the whole quota."""
    message = send_photo(member_client, group)
    with app.app_context():
        db.session.execute(update(Photo).values(byte_count=PHOTO_QUOTA_BYTES))
        db.session.commit()
    return message


def test_photo_is_recorded_with_the_size_of_its_files(group, member_client, media_store, load_rows):
    post_photo(member_client, group)

    [photo] = load_rows(Photo)
    assert photo.byte_count == sum(map(len, media_store.files.values()))


def test_upload_is_refused_at_the_quota(group, member_client, quota_sized_message):
    error = post_photo(member_client, group).json["error"]

    assert (error["code"], "500 MB" in error["message"]) == ("photo_quota_reached", True)


def test_quota_of_another_member_is_separate(group, admin_client, quota_sized_message):
    assert post_photo(admin_client, group).status_code == 201


def test_deleting_a_photo_frees_its_storage(group, member_client, quota_sized_message):
    member_client.delete(f"/messages/{quota_sized_message['id']}")

    assert post_photo(member_client, group).status_code == 201


def test_photos_in_a_former_group_are_not_counted(
    builder, group, member, member_client, quota_sized_message
):
    member_client.post(f"/groups/{group.id}/leave")
    new_group = builder.create_group()
    builder.create_membership(new_group, member)

    assert post_photo(member_client, new_group).status_code == 201


def test_photos_are_counted_again_after_rejoining(group, member_client, quota_sized_message):
    member_client.post(f"/groups/{group.id}/leave")
    member_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert post_photo(member_client, group).json["error"]["code"] == "photo_quota_reached"
