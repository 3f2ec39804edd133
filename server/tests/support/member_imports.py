"""Requests that add people to a group."""

from urllib.parse import urlparse

PLACEHOLDER_NAME = "Ola Reed"


def preview_text(client, group, text):
    return client.post(f"/groups/{group.id}/member-imports/preview", json={"text": text})


def post_import(client, group, *people):
    """Each of `people` is an email address or a name."""
    items = [{"email" if "@" in person else "displayName": person} for person in people]
    return client.post(f"/groups/{group.id}/member-imports", json={"items": items})


def get_member_list(client, group):
    return client.get(f"/groups/{group.id}/members").json


def find_member(client, group, display_name):
    members = get_member_list(client, group)["items"]
    return next((member for member in members if member["displayName"] == display_name), None)


def list_invitation_paths(client, group):
    invitations = get_member_list(client, group)["pendingInvitations"]
    return [f"/groups/{group.id}/email-invitations/{item['id']}" for item in invitations]


def create_claim_path(client, group, user_id):
    response = client.post(f"/groups/{group.id}/members/{user_id}/claim-link")
    return urlparse(response.json["url"]).path
