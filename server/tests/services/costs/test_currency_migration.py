from flask_migrate import upgrade

from tests.support.migrations import insert_row, open_first_revision, select_rows


def test_existing_groups_get_the_currency_of_their_country(settings):
    with open_first_revision(settings):
        for time_zone in ("Asia/Tokyo", "Europe/London"):
            insert_row("groups", time_zone=time_zone)

        upgrade()

        rows = select_rows("SELECT currency_code, currency_digits FROM groups ORDER BY time_zone")
    assert rows == [("JPY", 0), ("GBP", 2)]
