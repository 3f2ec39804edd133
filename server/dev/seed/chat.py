"""The conversation of the football group."""

from datetime import timedelta
from typing import Any

from sqlalchemy import select, update

from dev.seed.accounts import Accounts
from dev.seed.builders import derive_id
from dev.seed.pitch_picture import draw_pitch_picture
from regulars.context import get_now
from regulars.domain.enums import MessageKind, Status
from regulars.models import Group, Membership, Message, Occurrence, Reaction, User, db
from regulars.services.chat.channels import append_message, lock_channel
from regulars.services.chat.messages import load_gif
from regulars.services.chat.photos import store_photo
from regulars.services.media.images import process_photo

DAY_MINUTES = 24 * 60


def add_message(group: Group, name: str, minutes_ago: int, text: str, **fields: Any) -> Message:
    return append_message(
        lock_channel(group.id),
        sender_id=derive_id(name),
        text=text,
        created_at=get_now() - timedelta(minutes=minutes_ago),
        **{"kind": MessageKind.TEXT} | fields,
    )


def add_reactions(message: Message, emoji: str, names: list[str]) -> None:
    db.session.add_all(
        Reaction(message_id=message.id, user_id=derive_id(name), emoji=emoji, created_at=get_now())
        for name in names
    )


def seed_chat(group: Group, accounts: Accounts) -> None:
    add_older_messages(group)
    last_read = add_recent_messages(group, accounts.admin)
    add_message(group, "Priya Nair", 12, "Two more and we have ten. Anyone got a friend?")
    gif = load_gif("whos-in")
    add_message(group, "Priya Nair", 11, "", kind=MessageKind.GIF, gif=gif)
    db.session.execute(
        update(Membership)
        .filter_by(group_id=group.id)
        .values(last_read_sequence=last_read.sequence)
    )


def add_older_messages(group: Group) -> None:
    cancelled = db.session.scalars(
        select(Occurrence).filter_by(group_id=group.id, status=Status.CANCELLED)
    ).one()
    append_message(
        lock_channel(group.id),
        kind=MessageKind.STATUS,
        occurrence=cancelled,
        occurrence_status=Status.CANCELLED,
        created_at=get_now() - timedelta(minutes=DAY_MINUTES + 31),
    )
    notice = "They’re resurfacing the pitch that week: https://parks.example/riverside"
    add_message(group, "Sam Okafor", DAY_MINUTES + 30, notice)
    complaint = add_message(group, "Leo Kim", DAY_MINUTES + 22, "Finally. That hole by the corner!")
    add_reactions(complaint, "😂", ["Ana Ruiz", "Omar Said", "Mia Lund"])
    add_message(group, "Omar Said", DAY_MINUTES + 15, "Did anyone pick up a blue water bottle?")
    add_message(group, "Mia Lund", DAY_MINUTES + 9, "It’s in my car")
    add_message(group, "Mia Lund", DAY_MINUTES + 8, "I’ll drop it round at the weekend")


def add_recent_messages(group: Group, admin: User) -> Message:
    """Return the last message added."""
    notice = add_message(
        group, "Ana Ruiz", 48, "We’re on pitch 2 this week, the gate is by the café."
    )
    add_reactions(notice, "👍", [admin.display_name, "Leo Kim", "Priya Nair", "Tom Berger"])
    add_reactions(notice, "⚽", ["Ben Adeyemi", "Chloé Martin"])
    photo = store_photo(process_photo(draw_pitch_picture()), group.id, derive_id("Tom Berger"))
    picture = add_message(group, "Tom Berger", 40, "", kind=MessageKind.PHOTO, photo=photo)
    return add_message(
        group, admin.display_name, 35, "That’s the one. Welcome, Tom 🙌", reply_to=picture
    )
