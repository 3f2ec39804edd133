"""A group's breaks, driven through the API. Dates are written "MM-DD", in 2027."""

from tests.support.series import format_start


def build_break_body(start_day="01-18", end_day="01-31", **fields):
    dates = {"startDate": f"2027-{start_day}", "endDate": f"2027-{end_day}"}
    return dates | {"reason": "Winter break"} | fields


class BreakClient:
    def __init__(self, admin_client, group):
        self.client = admin_client
        self.group_path = f"/groups/{group.id}"
        self.path = f"{self.group_path}/breaks"

    def post_break(self, *days, **fields):
        return self.client.post(self.path, json=build_break_body(*days, **fields))

    def create_break(self, *days, **fields):
        response = self.post_break(*days, **fields)
        assert response.status_code == 201, response.json
        return response.json

    def preview_break(self, *days, **fields):
        return self.client.post(f"{self.path}/preview", json=build_break_body(*days, **fields)).json

    def undo_break(self, view):
        assert self.client.delete(f"{self.path}/{view['id']}").status_code == 204

    def list_breaks(self):
        return self.client.get(self.group_path).json["breaks"]

    def list_cancelled_dates(self):
        occurrences = self.client.get(self.group_path).json["occurrences"]
        return [format_start(item)[:5] for item in occurrences if item["status"] == "cancelled"]
