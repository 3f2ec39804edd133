from datetime import datetime
from uuid import UUID

from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Latitude, Longitude
from regulars.schemas.members import UserSummary


class LocationInput(InputSchema):
    lat: Latitude
    lng: Longitude


class LocationShareView(UserSummary):
    lat: float
    lng: float
    updated_at: datetime


class LocationShareListView(Schema):
    items: list[LocationShareView]
    next_cursor: None


class LocationEvent(Schema):
    """`location.changed`."""

    occurrence_id: UUID
    shares: list[LocationShareView]
    removed_user_ids: list[UUID]
