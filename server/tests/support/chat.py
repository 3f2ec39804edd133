"""Requests and pictures for the chat tests."""

from io import BytesIO
from uuid import uuid4

from PIL import Image
from pillow_heif import register_heif_opener
from sqlalchemy import text

from regulars.models import Channel, db

register_heif_opener()


def build_image_file(image_format="JPEG", size=(400, 300), mode="RGB", color="green", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def build_transparent_artwork(color, **options):
    """Return a PNG with a square of `color` in the middle of a transparent black background."""
    image, output = Image.new("RGBA", (64, 64)), BytesIO()
    image.paste(color, (16, 16, 48, 48))
    image.save(output, "PNG", **options)
    return output.getvalue()


def get_artwork_luminances(picture):
    """Return the luminance of the middle of `picture`, and of its corner."""
    middle = (picture.width // 2, picture.height // 2)
    return [picture.convert("L").getpixel(point) for point in (middle, (0, 0))]


def post_photo(client, group, content=None, file_name="a.jpg"):
    file = (BytesIO(build_image_file() if content is None else content), file_name)
    return client.post(f"/groups/{group.id}/photos", data={"file": file})


def post_group_photo(client, content=None):
    file = (BytesIO(content or build_image_file()), "a.jpg")
    return client.post("/group-photos", data={"file": file})


def put_avatar(client, content=None):
    return client.put(
        "/me/avatar", data={"file": (BytesIO(content or build_image_file()), "a.jpg")}
    )


def post_message(client, group, **body):
    defaults = {"clientId": str(uuid4()), "text": "Hello"}
    return client.post(f"/groups/{group.id}/messages", json=defaults | body)


def send_message(client, group, **body):
    response = post_message(client, group, **body)
    assert response.status_code == 201, response.json
    return response.json


def send_photo(client, group):
    return send_message(client, group, text="", photoId=post_photo(client, group).json["id"])


def put_reaction(client, message, emoji, is_selected=True):
    body = {"emoji": emoji, "isSelected": is_selected}
    return client.put(f"/messages/{message['id']}/reactions", json=body)


def get_page(client, group, **query):
    return client.get(f"/groups/{group.id}/messages", query_string=query).json


def list_texts(client, group):
    return [message["text"] for message in get_page(client, group)["items"]]


def get_unread_count(client, group):
    return client.get(f"/groups/{group.id}").json["unreadCount"]


def insert_history(app, group, sender, message_count, first_sequence=1):
    """Fill an empty chat with one statement."""
    last_sequence = first_sequence + message_count - 1
    with app.app_context():
        db.session.execute(
            text("""
                INSERT INTO messages
                    (id, group_id, sequence, version, kind, sender_id, text, is_deleted, created_at)
                SELECT gen_random_uuid(), :group_id, n, n, 'text', :sender_id, 'Hello', false, :now
                FROM generate_series(CAST(:first AS bigint), :last) AS n
            """),
            {
                "group_id": group.id,
                "sender_id": sender.id,
                "now": sender.created_at,
                "first": first_sequence,
                "last": last_sequence,
            },
        )
        db.session.add(
            Channel(group_id=group.id, last_sequence=last_sequence, version=last_sequence)
        )
        db.session.commit()
