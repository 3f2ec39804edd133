"""The queries of the lists of occurrences, with one user's RSVPs."""

from collections import namedtuple
from operator import attrgetter

from sqlalchemy import DateTime, Uuid, bindparam, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on

from regulars.domain.enums import Status
from regulars.models import ANY_GROUP_ID, Occurrence, Rsvp
from regulars.models.prepared_queries import PreparedQuery
from regulars.schemas.occurrences import OccurrenceView
from regulars.services.occurrences.roster_views import build_rsvp_columns

PAGE_SIZE = 50

# The fields of the view that are columns of the same name.
STORED_FIELDS = [name for name in OccurrenceView.model_fields if name in Occurrence.__table__.c]
get_stored_values = attrgetter(*STORED_FIELDS)
RSVP_COLUMN_BY_FIELD = build_rsvp_columns(Occurrence.group_id)

# Selects columns, because entities take twice as long to load. The RSVP's columns are the last.
SELECT_OCCURRENCES = (
    select(
        *get_stored_values(Occurrence),
        Occurrence.decision_due_at,
        Occurrence.has_unmarked_roster.label("has_unmarked_roster"),
        *(column.label(f"my_{name}") for name, column in RSVP_COLUMN_BY_FIELD.items()),
    )
    .select_from(Occurrence)
    .outerjoin(Rsvp, (Rsvp.occurrence_id == Occurrence.id) & (Rsvp.user_id == bindparam("user_id")))
    .where(Occurrence.group_id == ANY_GROUP_ID)
)
OccurrenceRow = namedtuple("OccurrenceRow", SELECT_OCCURRENCES.selected_columns.keys())  # type: ignore[misc]

SORT_KEY = tuple_(Occurrence.starts_at, Occurrence.id)
CURSOR = tuple_(
    bindparam("cursor_instant", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)
SELECT_UPCOMING = SELECT_OCCURRENCES.where(Occurrence.ends_at > bindparam("now"))
SELECT_UPCOMING_PAGE = SELECT_UPCOMING.order_by(Occurrence.starts_at, Occurrence.id).limit(
    PAGE_SIZE + 1
)
SELECT_PAST_PAGE = (
    SELECT_OCCURRENCES.where(Occurrence.ends_at <= bindparam("now"))
    .order_by(Occurrence.starts_at.desc(), Occurrence.id.desc())
    .limit(PAGE_SIZE + 1)
)
SELECT_NOT_CANCELLED = SELECT_UPCOMING.where(Occurrence.status != Status.CANCELLED)

FIRST_UPCOMING_PAGE_QUERY = PreparedQuery(SELECT_UPCOMING_PAGE)
LATER_UPCOMING_PAGE_QUERY = PreparedQuery(SELECT_UPCOMING_PAGE.where(SORT_KEY > CURSOR))
FIRST_PAST_PAGE_QUERY = PreparedQuery(SELECT_PAST_PAGE)
LATER_PAST_PAGE_QUERY = PreparedQuery(SELECT_PAST_PAGE.where(SORT_KEY < CURSOR))
NEXT_PER_GROUP_QUERY = PreparedQuery(
    SELECT_NOT_CANCELLED.ext(distinct_on(Occurrence.group_id)).order_by(
        Occurrence.group_id, Occurrence.starts_at, Occurrence.id
    )
)
OPEN_QUERY = PreparedQuery(
    SELECT_NOT_CANCELLED.where(
        Occurrence.rsvp_opens_at <= bindparam("now"), Occurrence.starts_at > bindparam("now")
    )
    .order_by(Occurrence.starts_at, Occurrence.id)
    .limit(PAGE_SIZE)
)
