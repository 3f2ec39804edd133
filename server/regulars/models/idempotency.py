from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from regulars.models.base import Base


class StoredResponse(Base):
    """The response to a request with an `Idempotency-Key`. Only that key can decrypt it."""

    __tablename__ = "stored_responses"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    body_hash: Mapped[str]
    status_code: Mapped[int]
    encrypted_content: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
