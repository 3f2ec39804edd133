"""Queries and events that the modules of the ledger share. Every write holds the group's lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, exists, func, select

from regulars.domain.errors import NotFoundError
from regulars.models import Group, LedgerEntry, Membership, Occurrence, PaymentClaim, User, db

NEWEST_FIRST = (LedgerEntry.occurred_at.desc(), LedgerEntry.sequence.desc())
# The sum of bigint is numeric, which the driver returns as Decimal.
OWED_MINOR = func.coalesce(func.sum(LedgerEntry.amount_minor), 0).cast(BigInteger)
SELECT_OWED = select(OWED_MINOR).where(
    LedgerEntry.group_id == bindparam("group_id"), LedgerEntry.user_id == bindparam("user_id")
)


def load_owed_minor(group_id: UUID, user_id: UUID) -> int:
    return db.session.execute(SELECT_OWED, {"group_id": group_id, "user_id": user_id}).scalar_one()


def load_owed_by_user_id(
    group_id: UUID, user_ids: Collection[UUID] | None = None
) -> dict[UUID | None, int]:
    """Without `user_ids`, the key None holds the sum of all deleted accounts."""
    statement = (
        select(LedgerEntry.user_id, OWED_MINOR)
        .where(LedgerEntry.group_id == group_id)
        .group_by(LedgerEntry.user_id)
    )
    if user_ids is not None:
        statement = statement.where(LedgerEntry.user_id.in_(user_ids))
    return dict(db.session.execute(statement).all())


def load_owed_by_group_id(user_id: UUID) -> dict[UUID, int]:
    rows = db.session.execute(
        select(LedgerEntry.group_id, OWED_MINOR)
        .where(LedgerEntry.user_id == user_id)
        .group_by(LedgerEntry.group_id)
    )
    return dict(rows.all())


def find_claim(group_id: UUID, user_id: UUID) -> PaymentClaim | None:
    return db.session.scalar(select(PaymentClaim).filter_by(group_id=group_id, user_id=user_id))


def load_pending_claims(group_id: UUID) -> dict[UUID, PaymentClaim]:
    """Return the claims that await an admin, by user id."""
    claims = db.session.scalars(
        select(PaymentClaim).filter_by(group_id=group_id, is_rejected=False)
    )
    return {claim.user_id: claim for claim in claims}


def has_costs(group: Group) -> bool:
    """Return whether an admin has used the ledger, or set the cost of any occurrence."""
    is_priced = exists().where(Occurrence.group_id == group.id, Occurrence.cost_minor.is_not(None))
    return group.has_ledger or db.session.execute(select(is_priced)).scalar_one()


def load_balance_holder(group_id: UUID, user_id: UUID) -> User:
    """Return a member, or a former member who has an entry or a claim."""
    is_member, has_entry, has_claim = (
        exists().where(model.group_id == group_id, model.user_id == user_id)
        for model in (Membership, LedgerEntry, PaymentClaim)
    )
    user = db.session.scalar(
        select(User).where(User.id == user_id, is_member | has_entry | has_claim)
    )
    if user is None:
        raise NotFoundError(message="This person is no longer in the group")
    return user
