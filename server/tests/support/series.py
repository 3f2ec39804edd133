"""One series, driven through the API. Dates are written "MM-DD", in 2027."""

from tests.support.builders import build_series_body

OCCURRENCE_INPUT_FIELDS = [
    "title",
    "venueName",
    "venueAddress",
    "arrivalNotes",
    "lat",
    "lng",
    "durationMin",
    "threshold",
    "capacity",
    "guestLimit",
    "decisionLeadHours",
    "note",
]


def format_start(view):
    """Return "01-12 19:00" for anything that has a `localStartsAt`."""
    return view["localStartsAt"][5:16].replace("T", " ")


class SeriesClient:
    def __init__(self, admin_client, member_client, group, **fields):
        self.admin_client = admin_client
        self.member_client = member_client
        self.group = group
        body = build_series_body(**{"rsvpLeadDays": 14} | fields)
        self.body = admin_client.post(f"/groups/{group.id}/series", json=body).json
        self.path = f"/series/{self.body['id']}"

    def list_occurrences(self):
        return self.admin_client.get(f"/groups/{self.group.id}/occurrences").json["items"]

    def list_starts(self):
        return [format_start(item) for item in self.list_occurrences()]

    def list_dates(self):
        return [start[:5] for start in self.list_starts()]

    def get_occurrence(self, day):
        [occurrence] = [item for item in self.list_occurrences() if format_start(item)[:5] == day]
        return occurrence

    def get_id(self, day):
        return self.get_occurrence(day)["id"]

    def record_answer(self, day, answer="in"):
        """Answer as the member, and return the occurrence's id."""
        occurrence_id = self.get_id(day)
        path = f"/occurrences/{occurrence_id}/rsvp"
        assert self.member_client.put(path, json={"answer": answer}).status_code == 200
        return occurrence_id

    def post_action(self, day, action):
        response = self.admin_client.post(f"/occurrences/{self.get_id(day)}/{action}")
        assert response.status_code == 200

    def edit_occurrence(self, day, **fields):
        """Edit a single occurrence, and return its id."""
        occurrence = self.get_occurrence(day)
        local_date, start_local = occurrence["localStartsAt"].split("T")
        body = {name: occurrence[name] for name in OCCURRENCE_INPUT_FIELDS}
        body |= {"localDate": local_date, "startLocal": start_local} | fields
        response = self.admin_client.put(f"/occurrences/{occurrence['id']}", json=body)
        assert response.status_code == 200, response.json
        return occurrence["id"]

    def preview_edit(self, **fields):
        response = self.admin_client.post(f"{self.path}/preview", json=self.body | fields)
        assert response.status_code == 200, response.json
        return response.json

    def preview_occurrence(self, day, **fields):
        """Return the review's entry for the occurrence that is on `day` now."""
        items = self.preview_edit(**fields)["occurrences"]
        return next(item for item in items if format_start(item["start"])[:5] == day)

    def save_edit(self, **fields):
        response = self.admin_client.put(self.path, json=self.body | fields)
        assert response.status_code == 200, response.json
        self.body = response.json

    def set_time_zone(self, time_zone):
        body = {"name": "Football", "timeZone": time_zone}
        assert self.admin_client.put(f"/groups/{self.group.id}", json=body).status_code == 200
