"""Setting and deleting one answer, with its effects on the waitlist and its announcement.

The caller holds the lock on the occurrence and has checked access. `actor_id` is None for an
automatic change.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import Answer, OutboxKind, RsvpSource
from regulars.domain.status import is_in_location_window
from regulars.models import Occurrence, Rsvp, User, db
from regulars.schemas.rsvps import MAX_MUTATION_IDS
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.occurrences.dropouts import record_dropout
from regulars.services.occurrences.location_shares import delete_location_shares
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.roster_placement import (
    add_empty_rsvp,
    advance_waitlist,
    set_party,
)
from regulars.services.occurrences.roster_views import build_roster_entry
from regulars.services.occurrences.team_positions import resize_team_positions
from regulars.services.outbox import enqueue_event


def set_answer(
    occurrence: Occurrence,
    member: User,
    rsvp: Rsvp | None,
    answer: Answer,
    *,
    source: RsvpSource,
    actor_id: UUID | None = None,
    guests: int | None = None,
    note: str | None = None,
    answered_at: datetime | None = None,
    mutation_ids: Sequence[str] = ("",),
    names: MemberNames | None = None,
) -> Rsvp:
    """Store and announce the answer of `member`, whose stored RSVP is `rsvp`.

    None keeps the stored `guests`, and keeps the stored `note` unless the answer changes. The
    last of `mutation_ids` identifies this answer; it is empty for an answer without an id.
    `names` saves a query, and must cover `member` and the admin who answers for them.
    """
    answered_at = answered_at or get_now()
    previous_party = (rsvp.answer, rsvp.guests) if rsvp else None
    rsvp = rsvp or add_empty_rsvp(occurrence, member, answered_at)
    is_dropout = answer is Answer.OUT and rsvp.is_on_roster
    previous_annotation = (rsvp.note, rsvp.source, rsvp.answered_by_id)

    if note is not None or answer is not rsvp.answer:
        rsvp.note = note or ""
    is_same_answer = previous_party is not None and answer is rsvp.answer
    rsvp.first_answered_at = (rsvp.first_answered_at or rsvp.updated_at) if is_same_answer else None
    # The time of an automatic answer must not make later queued answers look superseded.
    rsvp.updated_at = answered_at if rsvp.is_automatic else max(rsvp.updated_at, answered_at)
    rsvp.source, rsvp.answered_by_id = source, actor_id
    rsvp.mutation_ids = [*rsvp.mutation_ids, *mutation_ids][-MAX_MUTATION_IDS:]
    set_party(occurrence, rsvp, answer, rsvp.guests if guests is None else guests)
    count_before_promotions = occurrence.roster_count
    if answer is Answer.IN:
        rsvp.dropout_version = None
    if answer is Answer.OUT and is_in_location_window(occurrence, get_now()):
        delete_location_shares(occurrence, member.id)

    has_new_party = previous_party != (rsvp.answer, rsvp.guests)
    rsvp.changed_at = get_now() if has_new_party else rsvp.changed_at
    if has_new_party or previous_annotation != (rsvp.note, rsvp.source, rsvp.answered_by_id):
        entry = build_roster_entry(member, rsvp, names or load_member_names(occurrence.group_id))
        entries = [entry, *advance_waitlist(occurrence, actor_id)]
        publish_change(occurrence, actor_id=actor_id, entries=entries)
    if is_dropout:
        is_replaced = occurrence.roster_count > count_before_promotions
        record_dropout(occurrence, rsvp, actor_id, is_replaced=is_replaced)
    if has_new_party:
        enqueue_event(
            OutboxKind.RSVP_CHANGED,
            str(occurrence.version),
            occurrence_id=occurrence.id,
            actor_id=actor_id,
            payload={"user_id": str(member.id), "answer": rsvp.answer},
            changed_entities=[occurrence, rsvp],
        )
    if has_new_party and source is RsvpSource.ADMIN:
        enqueue_event(
            OutboxKind.ANSWERED_BY_ADMIN,
            str(occurrence.version),
            occurrence_id=occurrence.id,
            actor_id=actor_id,
            payload={"user_id": str(member.id), "answer": rsvp.answer, "guests": rsvp.guests},
        )
    return rsvp


def delete_rsvp(occurrence: Occurrence, rsvp: Rsvp, actor_id: UUID | None = None) -> None:
    occurrence.roster_count -= rsvp.roster_size
    resize_team_positions(occurrence, rsvp, 0)
    db.session.delete(rsvp)
    publish_change(occurrence, actor_id=actor_id, entries=advance_waitlist(occurrence, actor_id))


def delete_former_member_rsvp(occurrence: Occurrence, rsvp: Rsvp, actor_id: UUID) -> None:
    """Delete the RSVP of a member who leaves the group, which is a dropout if they were In."""
    count_before_promotions = occurrence.roster_count - rsvp.roster_size
    delete_rsvp(occurrence, rsvp, actor_id)
    if rsvp.is_on_roster:
        is_replaced = occurrence.roster_count > count_before_promotions
        record_dropout(occurrence, rsvp, actor_id, is_replaced=is_replaced, has_left_group=True)


def advance_member_waitlists(member: User) -> None:
    """Lock the occurrences that `member` is waitlisted for, and advance their waitlists."""
    occurrences = db.session.scalars(
        select(Occurrence)
        .join(Rsvp, Rsvp.occurrence_id == Occurrence.id)
        .where(Rsvp.user_id == member.id, Rsvp.waitlist_position.is_not(None))
        .where(Occurrence.starts_at > get_now())
        .order_by(Occurrence.id)
        .with_for_update(key_share=True, of=Occurrence)
        .execution_options(populate_existing=True)
    )
    for occurrence in occurrences.all():
        if entries := advance_waitlist(occurrence):
            publish_change(occurrence, entries=entries)
