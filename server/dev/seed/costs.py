"""The football pitch's cost: most members are settled, and one says that she has paid."""

from datetime import timedelta

from sqlalchemy import select

from dev.seed.accounts import Accounts
from dev.seed.builders import derive_id
from regulars.context import get_now
from regulars.domain.enums import LedgerEntryKind
from regulars.models import Group, LedgerEntry, Occurrence, PaymentClaim, Series, db
from regulars.services.costs.ledger import load_owed_minor
from regulars.services.costs.shares import recalculate_shares

COST_MINOR = 6000


def seed_costs(group: Group, accounts: Accounts) -> None:
    group.payment_instructions = "Cash to Sam, or by transfer:\n04-00-04 12345678, with your name"
    db.session.scalars(select(Series).filter_by(group_id=group.id)).one().cost_minor = COST_MINOR
    for occurrence in db.session.scalars(select(Occurrence).filter_by(group_id=group.id)).all():
        occurrence.cost_minor = COST_MINOR
        recalculate_shares(occurrence)

    claimant_id = derive_id("Ana Ruiz")
    unpaid_count_by_user_id = {
        claimant_id: 2,
        accounts.free.id: 2,
        accounts.lapsed.id: 1,
        derive_id("Omar Said"): 1,
    }
    shares = db.session.scalars(
        select(LedgerEntry).filter_by(group_id=group.id).order_by(LedgerEntry.occurred_at.desc())
    ).all()
    for share in shares:
        if unpaid_count_by_user_id.get(share.user_id, 0) > 0:
            unpaid_count_by_user_id[share.user_id] -= 1
        else:
            add_payment(share, accounts)
    db.session.add(
        PaymentClaim(
            group_id=group.id,
            user_id=claimant_id,
            amount_minor=load_owed_minor(group.id, claimant_id),
            created_at=get_now() - timedelta(days=1),
        )
    )


def add_payment(share: LedgerEntry, accounts: Accounts) -> None:
    db.session.add(
        LedgerEntry(
            group_id=share.group_id,
            user_id=share.user_id,
            kind=LedgerEntryKind.PAYMENT,
            amount_minor=-share.amount_minor,
            occurred_at=min(share.occurred_at + timedelta(days=1), get_now()),
            recorded_by_id=accounts.admin.id,
        )
    )
