from functools import partial

from regulars.tasks.schedules import process_due_occurrences
from tests.support.concurrency import run_simultaneously
from tests.support.standing_answers import get_detail, post_away_period, put_standing_answer


def test_opening_during_changes_of_settings_and_membership_answers_once_for_each_member(
    create_series, builder, group, admin_client, create_client, clock, run_task
):
    series = create_series(threshold=2, anchorDate="2027-01-19")
    always_in_member, choosing_member, away_member, leaving_member = (
        create_client(builder.create_member(group)) for _ in range(4)
    )
    joiner = create_client(builder.create_user())
    put_standing_answer(always_in_member, series, "in")
    put_standing_answer(leaving_member, series, "in")
    post_away_period(joiner, "01-19")
    clock.advance(days=3)

    _, _, *responses = run_simultaneously(
        [
            partial(run_task, process_due_occurrences),
            partial(run_task, process_due_occurrences),
            partial(put_standing_answer, choosing_member, series, "in"),
            partial(post_away_period, away_member, "01-19"),
            partial(leaving_member.post, f"/groups/{group.id}/leave"),
            partial(joiner.post, "/groups/join", json={"inviteCode": group.invite_code}),
        ]
    )

    assert all(response.status_code < 300 for response in responses)
    detail = get_detail(admin_client, series, "01-19")
    answers = sorted(entry["answer"] for entry in detail["roster"] if entry["answer"])
    assert (answers, detail["rosterCount"]) == (["in", "in", "out", "out"], 2)
