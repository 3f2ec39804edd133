from flask_migrate import upgrade

from tests.support.migrations import insert_row, open_first_revision, select_rows


def test_existing_groups_get_the_emoji_of_their_name(settings):
    with open_first_revision(settings):
        for name in ("Book Club", "Football"):
            insert_row("groups", name=name, time_zone="Europe/London")

        upgrade()

        rows = select_rows("SELECT emoji, photo_id FROM groups ORDER BY name")
    assert rows == [("📚", None), ("⚽", None)]
