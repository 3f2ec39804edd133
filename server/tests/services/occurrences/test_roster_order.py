import pytest

from tests.support.clients import put_rsvp


@pytest.mark.parametrize(
    ("edits", "expected_index"),
    [
        ([{"answer": "in", "note": "Late"}], 0),
        ([{"answer": "in", "guests": 1}, {"answer": "in", "note": "Late"}], 0),
        ([{"answer": "in", "note": "Late"}, {"answer": "out"}, {"answer": "in"}], 1),
    ],
)
def test_only_a_new_answer_moves_a_member_to_the_end(
    admin_client, member, member_client, open_occurrence, clock, edits, expected_index
):
    put_rsvp(member_client, open_occurrence, answer="in")
    clock.advance(minutes=1)
    put_rsvp(admin_client, open_occurrence, answer="in")

    for edit in edits:
        clock.advance(minutes=1)
        put_rsvp(member_client, open_occurrence, **edit)

    roster = admin_client.get(f"/occurrences/{open_occurrence.id}").json["roster"]
    assert roster[expected_index]["userId"] == str(member.id)
