"""Requests about the teams of one occurrence."""


class LineupClient:
    def __init__(self, client, occurrence):
        self.client = client
        self.path = f"/occurrences/{occurrence.id}/lineup"

    def get(self):
        return self.client.get(self.path).json

    def post(self, action, **body):
        return self.client.post(f"{self.path}/{action}", json=body)

    def split(self, team_count=2):
        return self.post("split", teamCount=team_count).json

    def publish(self, team_count=2):
        self.split(team_count)
        return self.post("publish").json


def get_position(lineup, team_index, row_index=0):
    return lineup["teams"][team_index]["positions"][row_index]


def get_team_sizes(lineup):
    return [team["playerCount"] for team in lineup["teams"]]


def map_positions(lineup):
    """Map each player's `(userId, guestNumber)` to their position."""
    return {
        (item["userId"], item["guestNumber"]): item["position"]
        for team in lineup["teams"]
        for item in team["positions"]
        if item["userId"]
    }


def get_team_name(lineup, user):
    [name] = [
        team["name"]
        for team in lineup["teams"]
        for item in team["positions"]
        if (item["userId"], item["guestNumber"]) == (str(user.id), 0)
    ]
    return name
