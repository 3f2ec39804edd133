"""Sample data, dated relative to now. Rows are written directly, so nobody is notified."""

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.badminton import seed_badminton
from dev.seed.book_club import seed_book_club
from dev.seed.breaks import seed_breaks
from dev.seed.chat import seed_chat
from dev.seed.costs import seed_costs
from dev.seed.football import seed_football
from dev.seed.polls import seed_announcement, seed_poll
from dev.seed.run_club import seed_run_club
from dev.seed.standing_answers import seed_standing_answers
from regulars.context import get_now
from regulars.domain.status import compute_status
from regulars.models import Occurrence, db


def seed_database() -> None:
    accounts = seed_accounts()
    football = seed_football(accounts)
    seed_announcement(football)
    seed_poll(football)
    seed_costs(football, accounts)
    seed_chat(football, accounts)
    seed_standing_answers(football, accounts)
    seed_book_club(accounts)
    seed_breaks(seed_run_club(accounts))
    seed_badminton(accounts)
    for occurrence in db.session.scalars(select(Occurrence)):
        occurrence.status = compute_status(occurrence, get_now())
