import uuid
from datetime import datetime

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    Uuid,
    any_,
    cast,
    exists,
    tuple_,
)
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import Role
from regulars.domain.group_emojis import FALLBACK_EMOJIS, select_group_emoji
from regulars.domain.invite_codes import generate_invite_code
from regulars.domain.money import FALLBACK_CURRENCY_CODE, Currency, build_currency
from regulars.models.base import Base, GroupId, UserId, UuidKey
from regulars.models.conditions import bind_opaque_parameter


def select_default_emoji(context: DefaultExecutionContext) -> str:
    return select_group_emoji(context.get_current_parameters()["name"])  # type: ignore[no-untyped-call]


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UuidKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    emoji: Mapped[str] = mapped_column(
        default=select_default_emoji, server_default=FALLBACK_EMOJIS[0]
    )
    # Shown instead of `emoji`, which remains the fallback wherever the photo does not load.
    photo_id: Mapped[str | None]
    time_zone: Mapped[str]
    default_threshold: Mapped[int] = mapped_column(default=0)
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    created_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    # Null once the guide has been finished or hidden.
    setup_guide_expires_at: Mapped[datetime | None]
    # The sequence of the message that is pinned, unless that has been deleted.
    announcement_sequence: Mapped[int | None] = mapped_column(BigInteger)
    announcement_resent_at: Mapped[datetime | None]
    currency_code: Mapped[str] = mapped_column(server_default=FALLBACK_CURRENCY_CODE)
    # Stored, because CLDR sometimes changes it, which would change every stored amount.
    currency_digits: Mapped[int] = mapped_column(server_default="2")
    payment_instructions: Mapped[str] = mapped_column(default="", server_default="")
    charges_no_shows: Mapped[bool] = mapped_column(default=False, server_default="false")
    # True from the first entry or claim on. Until then, reading the group queries no ledger.
    has_ledger: Mapped[bool] = mapped_column(default=False, server_default="false")
    payment_reminder_sent_at: Mapped[datetime | None]
    # The latest `Break.ends_at`, so that a group without breaks needs no statement for them.
    breaks_end_at: Mapped[datetime | None]

    @property
    def currency(self) -> Currency:
        return build_currency(self.currency_code, self.currency_digits)

    def set_currency(self, currency: Currency) -> None:
        self.currency_code, self.currency_digits = currency.code, currency.digits

    def has_breaks(self, now: datetime) -> bool:
        return self.breaks_end_at is not None and self.breaks_end_at > now


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (Index(None, "user_id", "joined_at"),)

    group_id: Mapped[GroupId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    joined_at: Mapped[datetime]
    # Orders memberships that have the same joined_at.
    join_sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    flaky: Mapped[bool] = mapped_column(default=False)
    # Set by admins to balance teams. Other members never see it.
    skill_rating: Mapped[int | None]
    # A muted group notifies only of changes to the occurrences that the member answered In.
    is_muted: Mapped[bool] = mapped_column(default=False, server_default="false")
    # The sequence of the last chat message that the member has seen.
    last_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    seen_announcement_sequence: Mapped[int | None] = mapped_column(BigInteger)


class Removal(Base):
    """The invite code that an admin kept when removing a member, who cannot rejoin with it."""

    __tablename__ = "removals"

    group_id: Mapped[GroupId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    invite_code: Mapped[str]


ANY_GROUP_ID = any_(cast(bind_opaque_parameter("group_ids", ARRAY(Uuid)), ARRAY(Uuid)))

_other_memberships = Membership.__table__.alias("other_memberships")

# True for the Membership row that stays writable without Premium.
IS_EARLIEST_MEMBERSHIP: ColumnElement[bool] = ~exists().where(
    _other_memberships.c.user_id == Membership.user_id,
    tuple_(_other_memberships.c.joined_at, _other_memberships.c.join_sequence)
    < tuple_(Membership.joined_at, Membership.join_sequence),
)
