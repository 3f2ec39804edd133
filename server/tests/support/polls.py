"""Requests for the tests of polls and announcements."""

from uuid import uuid4

from tests.support.chat import get_page


def build_date(local_date, local_time="19:30"):
    return {"localDate": local_date, "localTime": local_time}


def build_poll_body(*texts, **fields):
    default_texts = [] if "dateOptions" in fields else ["Pizza", "Curry", "Tapas"]
    options = [{"text": text} for text in texts or default_texts]
    return {"question": "Team dinner", "textOptions": options} | fields


def post_poll(client, group, *texts, **fields):
    return client.post(f"/groups/{group.id}/polls", json=build_poll_body(*texts, **fields))


def create_poll(client, group, *texts, **fields):
    response = post_poll(client, group, *texts, **fields)
    assert response.status_code == 201, response.json
    return response.json


def put_vote(client, message, *option_indexes, **fields):
    body = {"optionIndexes": option_indexes} | fields
    return client.put(f"/polls/{message['id']}/vote", json=body)


def get_poll(client, group):
    return next(item["poll"] for item in get_page(client, group)["items"] if item["poll"])


def send_announcement(client, group, **fields):
    body = {"clientId": str(uuid4()), "text": "New gate code"} | fields
    response = client.post(f"/groups/{group.id}/announcements", json=body)
    assert response.status_code == 201, response.json
    return response.json


def get_announcement(client, group):
    return client.get(f"/groups/{group.id}").json["announcement"]


def put_receipt(client, message):
    return client.put(f"/announcements/{message['id']}/receipt")


def post_resend(client, message, **options):
    return client.post(f"/announcements/{message['id']}/resend", **options)
