from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base


class MediaDeletion(Base):
    """A key of the media store whose file is to be deleted. No other file is ever deleted."""

    __tablename__ = "media_deletions"

    key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
