"""An answer holds the occurrence's lock for as few round trips as possible."""

import pytest

from tests.support.clients import put_rsvp


@pytest.mark.parametrize("earlier_answers", [[], ["out"]], ids=["first answer", "changed answer"])
def test_answer_is_stored_by_one_statement(
    member_client, open_occurrence, record_queries, earlier_answers
):
    for answer in earlier_answers:
        put_rsvp(member_client, open_occurrence, answer=answer)

    with record_queries() as statements:
        put_rsvp(member_client, open_occurrence, answer="in")

    assert [sql.split()[0] for sql in statements] == ["SELECT", "SELECT", "WITH"]
