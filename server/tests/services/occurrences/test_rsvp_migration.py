from flask_migrate import upgrade

from tests.support.migrations import insert_row, open_first_revision, select_rows


def test_admin_flag_becomes_the_source(settings):
    with open_first_revision(settings):
        group, user = insert_row("groups"), insert_row("users")
        for is_answered_by_admin in (True, False):
            insert_row(
                "rsvps",
                occurrence_id=insert_row("occurrences", group_id=group.id).id,
                user_id=user.id,
                is_answered_by_admin=is_answered_by_admin,
            )

        upgrade()

        rows = select_rows("SELECT source, answered_by_id FROM rsvps ORDER BY source")
    assert rows == [("admin", None), ("member", user.id)]
