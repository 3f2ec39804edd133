"""Requests about standing answers and away periods. Dates are written "MM-DD", in 2027."""


def put_standing_answer(client, series, answer):
    return client.put(f"{series.path}/standing-answer", json={"answer": answer})


def build_dates(start_day, end_day=None):
    return {"startDate": f"2027-{start_day}", "endDate": f"2027-{end_day or start_day}"}


def post_away_period(client, start_day, end_day=None):
    return client.post("/me/away-periods", json=build_dates(start_day, end_day))


def post_member_period(client, group, user_id, start_day, end_day=None):
    body = build_dates(start_day, end_day) | {"userId": str(user_id)}
    return client.post(f"/groups/{group.id}/away-periods", json=body)


def get_detail(client, series, day):
    return client.get(f"/occurrences/{series.get_id(day)}").json


def get_answer(client, series, day):
    """Return None, "in", "out", "automatic in" or "automatic out"."""
    rsvp = get_detail(client, series, day)["myRsvp"]
    return rsvp and f"{'automatic ' if rsvp['isAutomatic'] else ''}{rsvp['answer']}"
