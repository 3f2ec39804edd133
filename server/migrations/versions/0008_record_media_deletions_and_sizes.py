"""Record the media files to delete, and the size of each photo."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from flask import current_app

revision = "0008"
down_revision = "0007"

ESTIMATED_PIXELS_PER_BYTE = 6


def upgrade() -> None:
    op.create_table(
        "media_deletions",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.add_column("photos", sa.Column("byte_count", sa.Integer()))
    measure_photos(current_app.extensions["settings"].media_directory)
    op.alter_column("photos", "byte_count", nullable=False)


def measure_photos(media_directory: Path) -> None:
    """Estimate the size of a photo whose files are elsewhere, such as in an object store."""
    connection = op.get_bind()
    rows = []
    for photo in connection.execute(sa.text("SELECT id, width, height FROM photos")):
        paths = [media_directory / name / f"{photo.id}.webp" for name in ("photos", "thumbnails")]
        try:
            byte_count = sum(path.stat().st_size for path in paths)
        except OSError:
            byte_count = photo.width * photo.height // ESTIMATED_PIXELS_PER_BYTE
        rows.append({"id": photo.id, "byte_count": byte_count})
    if rows:
        statement = sa.text("UPDATE photos SET byte_count = :byte_count WHERE id = :id")
        connection.execute(statement, rows)


def downgrade() -> None:
    op.drop_column("photos", "byte_count")
    op.drop_table("media_deletions")
