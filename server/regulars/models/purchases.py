from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import Plan
from regulars.models.base import Base, UserId


class Purchase(Base):
    """Ties a store purchase to the one account that may use it."""

    __tablename__ = "purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    plan: Mapped[Plan]
    created_at: Mapped[datetime]
