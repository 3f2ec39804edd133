from sqlalchemy import Index, PrimaryKeyConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base


class Place(Base):
    """A town from GeoNames under one of its names. Only `load_places` writes this table."""

    __tablename__ = "places"
    __table_args__ = (
        PrimaryKeyConstraint("search_name", "geonames_id"),
        Index(
            "ix_places_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index("ix_places_lat_lng", "lat", "lng"),
    )

    # The result of `normalize_place_name`. The C collation lets the primary key match prefixes.
    search_name: Mapped[str] = mapped_column(Text(collation="C"))
    geonames_id: Mapped[int]
    # True if `search_name` is not derived from `name`, as "munchen" for Munich.
    is_alternate: Mapped[bool]
    name: Mapped[str]
    country_code: Mapped[str]
    # The GeoNames code of the state, province or other first-level division.
    region_code: Mapped[str]
    time_zone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
