from regulars.domain.enums import Role
from regulars.models import Attendance, Group, Membership, Occurrence, Rsvp, Series
from tests.support.attendance import record_history
from tests.support.builders import build_series_body
from tests.support.chat import send_photo
from tests.support.clients import get_error_code


def test_deletion_removes_all_rows_of_the_group(builder, group, admin_client, member, load_rows):
    admin_client.post(f"/groups/{group.id}/series", json=build_series_body())
    record_history(builder, group, admin_client, member, [True])

    admin_client.delete(f"/groups/{group.id}")

    for model in (Group, Membership, Series, Occurrence, Rsvp, Attendance):
        assert load_rows(model) == []


def test_deletion_removes_the_photo_files(settings, group, admin_client):
    earlier_files = set(settings.media_directory.rglob("*.*"))
    send_photo(admin_client, group)
    assert set(settings.media_directory.rglob("*.*")) > earlier_files

    admin_client.delete(f"/groups/{group.id}")

    assert set(settings.media_directory.rglob("*.*")) == earlier_files


def test_deletion_keeps_other_groups(builder, group, admin_client, load_rows):
    other_occurrence = builder.create_occurrence(builder.create_group())

    admin_client.delete(f"/groups/{group.id}")

    assert [occurrence.id for occurrence in load_rows(Occurrence)] == [other_occurrence.id]


def test_deletion_is_announced_to_members(group, admin_client, member_client, connect_socket):
    socket = connect_socket(member_client)

    admin_client.delete(f"/groups/{group.id}")

    assert socket.wait_for_event("membership.ended") == {"groupId": str(group.id)}


def test_member_cannot_delete_the_group(group, member_client):
    assert get_error_code(member_client.delete(f"/groups/{group.id}")) == "admin_required"


def test_lapsed_admin_cannot_delete_a_group_with_members(builder, group, member, create_client):
    client = create_client(builder.create_lapsed_member(group, Role.ADMIN))

    assert get_error_code(client.delete(f"/groups/{group.id}")) == "read_only"


def test_lapsed_only_member_may_delete_the_group(builder, group, create_client):
    client = create_client(builder.create_lapsed_member(group, Role.ADMIN))

    assert client.delete(f"/groups/{group.id}").status_code == 204
