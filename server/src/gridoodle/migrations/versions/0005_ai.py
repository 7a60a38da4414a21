"""Create the ai_jobs table"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "ai_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("photo_id", sa.Uuid, sa.ForeignKey("photos.id", ondelete="SET NULL"), index=True),
        sa.Column("trace_points", sa.Text, nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("variants", sa.JSON, nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_ai_jobs_user_id_created_at", "ai_jobs", ["user_id", "created_at"])
    op.create_index(
        "ix_ai_jobs_created_at", "ai_jobs", ["created_at"], postgresql_where=sa.text("state IN ('queued', 'running')")
    )


def downgrade() -> None:
    op.drop_table("ai_jobs")
