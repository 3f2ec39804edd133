import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

UuidKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# The row remains, with null, when the user is deleted.
OptionalUserId = Annotated[
    uuid.UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]
GroupId = Annotated[uuid.UUID, mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))]
MessageId = Annotated[uuid.UUID, mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))]
SessionId = Annotated[uuid.UUID, mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"))]
OccurrenceId = Annotated[uuid.UUID, mapped_column(ForeignKey("occurrences.id", ondelete="CASCADE"))]
