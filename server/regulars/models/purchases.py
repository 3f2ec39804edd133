from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from regulars.domain.enums import Plan
from regulars.models.base import Base, UserId


class Purchase(Base):
    """Associates a store purchase with the one account that may use it."""

    __tablename__ = "purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    plan: Mapped[Plan]
    # The latest receipt from the app, which is verified again to detect renewals and refunds.
    receipt: Mapped[str]
    # Null for a lifetime purchase.
    expires_at: Mapped[datetime | None]
    # Null once the purchase cannot renew any more.
    verification_due_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
