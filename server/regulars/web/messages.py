"""The page of a poll or an announcement, for a signed-in member or through an emailed link."""

from collections.abc import Sequence
from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.errors import InvalidFieldError, NotFoundError, RefusalError
from regulars.models import Poll, User
from regulars.rate_limits import CHAT_LIMIT, limiter
from regulars.schemas.announcements import PinnedAnnouncementView
from regulars.schemas.chat import VoterQuery
from regulars.schemas.polls import VoteInput
from regulars.services.authorization import (
    GroupAccess,
    MessageAccess,
    Permission,
    authorize_message,
)
from regulars.services.chat import polls, votes
from regulars.services.chat.announcement_receipts import find_pinned_announcement, mark_seen
from regulars.services.chat.message_links import load_message_link
from regulars.services.chat.message_views import build_message_views
from regulars.services.chat.poll_views import list_option_labels
from regulars.services.transaction import roll_back
from regulars.web.account import get_visitor_key
from regulars.web.browser_sessions import find_user
from regulars.web.date_styles import build_page_date_style
from regulars.web.link_requests import render_sign_in_page

blueprint = Blueprint("messages", __name__)


@blueprint.get("/messages/<uuid:message_id>")
def show_message(message_id: UUID) -> str:
    user = find_user()
    return render_message(user, message_id) if user else render_sign_in_page(request.path)


@blueprint.post("/messages/<uuid:message_id>")
@limiter.limit(CHAT_LIMIT, key_func=get_visitor_key)
def submit_message_form(message_id: UUID) -> ResponseReturnValue:
    user = find_user()
    return submit_form(user, message_id) if user else (render_sign_in_page(request.path), 401)


@blueprint.get("/message-link/<token>")
def show_linked_message(token: str) -> str:
    return render_message(*load_message_link(token))


@blueprint.post("/message-link/<token>")
@limiter.limit(CHAT_LIMIT, key_func=lambda: request.path)
def submit_linked_message_form(token: str) -> ResponseReturnValue:
    return submit_form(*load_message_link(token))


@blueprint.errorhandler(NotFoundError)
def show_unavailable_page(error: NotFoundError) -> tuple[str, int]:
    message = "It may have been deleted, or you may no longer be in its group."
    return render_template("web/error.html", heading="This isn’t available", message=message), 404


@blueprint.app_template_global()
def list_announcements(accesses: Sequence[GroupAccess]) -> dict[UUID, PinnedAnnouncementView]:
    """Return the pinned announcements by group id."""
    views = {access.group.id: find_pinned_announcement(access) for access in accesses}
    return {group_id: view for group_id, view in views.items() if view}


@blueprint.app_template_global()
def list_open_polls(user: User, accesses: Sequence[GroupAccess]) -> Sequence[Poll]:
    return polls.list_open_polls(user.id, [access.group.id for access in accesses])


def authorize_page(user: User, message_id: UUID) -> MessageAccess:
    """Other messages have no page."""
    access = authorize_message(user, message_id, Permission.READ)
    message = access.message
    if message.is_deleted or not (message.is_announcement or message.poll):
        raise NotFoundError
    return access


def submit_form(user: User, message_id: UUID) -> ResponseReturnValue:
    access = authorize_page(user, message_id)
    if access.message.is_announcement:
        mark_seen(access)
        return redirect(request.path, 303)
    try:
        vote = parse_vote_form()
        votes.set_vote(access, vote)
    except RefusalError as error:
        roll_back()
        return render_message(user, message_id, error), error.status_code
    flash("Your vote is saved" if vote.option_indexes else "Your vote is withdrawn", "success")
    return redirect(request.path, 303)


def parse_vote_form() -> VoteInput:
    if "withdraw" in request.form:
        return VoteInput(option_indexes=[])
    if "option" not in request.form:
        raise InvalidFieldError("option", "Pick an option first.")
    try:
        return VoteInput.model_validate({"optionIndexes": request.form.getlist("option")})
    except ValidationError as error:
        raise InvalidFieldError("option", "That vote couldn’t be read. Try again.") from error


def render_message(user: User, message_id: UUID, refusal: RefusalError | None = None) -> str:
    """Emails get forwarded, so only a visitor who is signed in as `user` sees the voters' names."""
    access = authorize_page(user, message_id)
    message, is_signed_in = access.message, find_user() is user
    style = build_page_date_style(access.group.time_zone, user)
    context = {
        "user": user if is_signed_in else None,
        "access": access,
        "message": build_message_views([message], access.group, user.id)[0],
        "style": style,
    }
    if message.poll is None:
        pinned = find_pinned_announcement(access)
        is_pinned = pinned is not None and pinned.id == message.id
        return render_template(
            "web/announcement.html", pinned=pinned, is_pinned=is_pinned, **context
        )
    voter_pages = [
        votes.build_voter_page(message, VoterQuery(option_index=index))
        for index in range(message.poll.option_count if is_signed_in else 0)
    ]
    return render_template(
        "web/poll.html",
        labels=list_option_labels(message.poll, style),
        voter_pages=voter_pages,
        refusal=refusal,
        **context,
    )
