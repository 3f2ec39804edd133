from flask_migrate import upgrade

from tests.support.fake_clock import START_TIME
from tests.support.migrations import insert_row, open_first_revision, select_rows


def test_fixed_shares_keep_the_rule_that_they_were_calculated_with(settings):
    with open_first_revision(settings):
        upgrade(revision="0035")
        user = insert_row("users", email="ana@example.com")
        group = insert_row("groups", charges_no_shows=True)
        for title, attended in [("attended", True), ("uncharged", False), ("charged", False)]:
            occurrence = insert_row(
                "occurrences",
                group_id=group.id,
                title=title,
                status="completed",
                cost_mode="total",
                cost_minor=600,
                attendance_saved_at=START_TIME,
            )
            keys = {"occurrence_id": occurrence.id, "user_id": user.id}
            insert_row("attendances", **keys, attended=attended)
        share = {"kind": "share", "amount_minor": 600, "is_no_show": True}
        insert_row("ledger_entries", group_id=group.id, **keys, **share)

        upgrade()

        rows = select_rows("SELECT title, charges_no_shows FROM occurrences ORDER BY title")
    assert rows == [("attended", True), ("charged", True), ("uncharged", False)]
