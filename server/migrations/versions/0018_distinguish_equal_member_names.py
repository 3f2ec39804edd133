"""Distinguish the members of a group who have the same name."""

from collections import defaultdict
from uuid import UUID

import sqlalchemy as sa
from alembic import op

from regulars.domain.member_names import choose_name_suffix, compute_name_key

revision = "0018"
down_revision = "0017"

# Members in the order of joining, then the former members whom the group can still see.
SELECT_NAMED_USERS = """
    SELECT group_id, user_id, display_name
    FROM (
        SELECT group_id, user_id FROM memberships
        UNION SELECT group_id, sender_id FROM messages
        UNION SELECT group_id, user_id FROM reactions JOIN messages ON id = message_id
        UNION SELECT group_id, user_id FROM join_announcements JOIN messages ON id = message_id
        UNION SELECT group_id, user_id FROM rsvps JOIN occurrences ON id = occurrence_id
    ) AS group_users
    JOIN users ON users.id = user_id
    LEFT JOIN memberships USING (group_id, user_id)
    ORDER BY joined_at NULLS LAST, join_sequence, users.created_at, user_id
"""


def upgrade() -> None:
    table = op.create_table(
        "member_names",
        sa.Column(
            "group_id", sa.Uuid(), sa.ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("suffix", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.UniqueConstraint("group_id", "name_key"),
    )
    op.create_index(
        None, "member_names", ["group_id", "user_id"], postgresql_where=sa.text("suffix <> ''")
    )
    keys_by_group_id: dict[UUID, set[str]] = defaultdict(set)
    rows = []
    for group_id, user_id, name in op.get_bind().execute(sa.text(SELECT_NAMED_USERS)):
        suffix = choose_name_suffix(name, keys_by_group_id[group_id])
        key = compute_name_key(name + suffix)
        keys_by_group_id[group_id].add(key)
        rows.append({"group_id": group_id, "user_id": user_id, "suffix": suffix, "name_key": key})
    op.bulk_insert(table, rows)


def downgrade() -> None:
    op.drop_table("member_names")
