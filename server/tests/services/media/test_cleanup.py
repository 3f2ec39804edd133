from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from regulars.models import MediaDeletion, Photo, User, db
from regulars.tasks.cleanup import delete_expired_data
from tests.support.chat import post_photo, put_avatar, send_photo


@pytest.fixture
def clean_up_after(run_task, clock):
    def run_cleanup_after(**duration):
        clock.advance(**duration)
        run_task(delete_expired_data)

    return run_cleanup_after


@pytest.fixture
def premium_client(builder, group, create_client):
    return create_client(builder.create_member(group, premium=True))


def raise_disk_error():
    raise OSError("No space left on device")


def test_empty_database_deletes_no_file(media_store, clean_up_after):
    media_store.save("photos/of-another-database.webp", b"")

    clean_up_after(days=30)

    assert list(media_store.files) == ["photos/of-another-database.webp"]


def test_sent_photo_and_avatar_are_kept(group, premium_client, media_store, clean_up_after):
    send_photo(premium_client, group)
    put_avatar(premium_client)

    clean_up_after(days=2)

    assert len(media_store.files) == 3


def test_unsent_photo_is_kept_for_a_day(group, member_client, media_store, clean_up_after):
    post_photo(member_client, group)

    clean_up_after(hours=23)

    assert len(media_store.files) == 2


def test_unsent_photo_is_deleted_after_a_day(
    group, member_client, media_store, clean_up_after, load_rows
):
    post_photo(member_client, group)

    clean_up_after(days=2)

    assert (load_rows(Photo), load_rows(MediaDeletion), media_store.files) == ([], [], {})


def test_files_of_an_interrupted_upload_are_deleted(
    group, premium_client, media_store, clean_up_after
):
    media_store.on_save = raise_disk_error
    post_photo(premium_client, group)
    put_avatar(premium_client)
    assert len(media_store.files) == 2

    clean_up_after(hours=1)

    assert media_store.files == {}


def test_files_of_a_photo_whose_group_was_deleted_meanwhile_are_deleted(
    group, member_client, admin_client, media_store, clean_up_after
):
    with ThreadPoolExecutor(1) as executor:
        path = f"/groups/{group.id}"
        media_store.on_save = lambda: executor.submit(admin_client.delete, path).result()
        assert post_photo(member_client, group).status_code == 404

    clean_up_after(hours=1)

    assert media_store.files == {}


def test_cleanup_during_an_upload_keeps_its_files(group, member_client, media_store, run_task):
    media_store.on_save = lambda: run_task(delete_expired_data)

    send_photo(member_client, group)

    assert len(media_store.files) == 2


def test_failed_file_deletion_is_retried(group, member_client, media_store, clean_up_after):
    message = send_photo(member_client, group)
    media_store.can_delete = False
    assert member_client.delete(f"/messages/{message['id']}").status_code == 200
    clean_up_after(hours=1)
    media_store.can_delete = True

    clean_up_after(hours=1)

    assert media_store.files == {}


def test_avatar_that_another_request_set_meanwhile_is_deleted(app, premium_client, media_store):
    def set_other_avatar():
        media_store.files["avatars/other.webp"] = b""
        with app.app_context():
            db.session.execute(update(User).values(avatar_key="other"))
            db.session.commit()

    media_store.on_save = set_other_avatar

    put_avatar(premium_client)

    assert "avatars/other.webp" not in media_store.files
