"""Create albums, photos, doodle links and moderation tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def create_cascading_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("invite_code", sa.Text, nullable=False, unique=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("last_edit_at", TIMESTAMP, nullable=False),
        sa.Column("purge_warned_at", TIMESTAMP),
        sa.Column("originals_purged_at", TIMESTAMP),
        sa.Column("deleted_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "memberships",
        sa.Column("album_id", sa.Uuid, create_cascading_key("albums"), primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users"), primary_key=True, index=True),
        sa.Column("color_index", sa.Integer, nullable=False),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "album_bans",
        sa.Column("album_id", sa.Uuid, create_cascading_key("albums"), primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users"), primary_key=True, index=True),
    )
    op.create_table(
        "failed_invite_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users"), nullable=False, index=True),
        sa.Column("address", sa.Text, nullable=False, index=True),
        sa.Column("attempted_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("album_id", sa.Uuid, create_cascading_key("albums"), nullable=False, index=True),
        sa.Column("added_by", sa.Uuid, create_cascading_key("users"), nullable=False),
        sa.Column("cell_index", sa.Integer, nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("thumbnail_key", sa.Text, nullable=False),
        sa.Column("preview_key", sa.Text, nullable=False),
        sa.Column("original_key", sa.Text),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("crop_offset", sa.Float, nullable=False),
        sa.Column("doodle_count", sa.Integer, nullable=False),
        sa.Column("added_at", TIMESTAMP, nullable=False),
        sa.Column("removed_at", TIMESTAMP),
        sa.Index("ix_photos_added_by_added_at", "added_by", "added_at"),
    )
    # One photo per cell. A unique index cannot be both partial and deferred, which a swap needs.
    op.execute(
        "ALTER TABLE photos ADD CONSTRAINT ex_photos_cell EXCLUDE (album_id WITH =, cell_index WITH =)"
        " WHERE (removed_at IS NULL) DEFERRABLE INITIALLY DEFERRED"
    )
    op.create_table(
        "doodle_links",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("token", sa.Text, nullable=False, unique=True),
        sa.Column("photo_id", sa.Uuid, create_cascading_key("photos"), nullable=False),
        sa.Column("created_by", sa.Uuid, create_cascading_key("users"), nullable=False, index=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("photo_id", "created_by"),
    )
    op.create_table(
        "link_guests",
        sa.Column("link_id", sa.Uuid, create_cascading_key("doodle_links"), primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users"), primary_key=True, index=True),
        sa.Column("joined_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("reporter_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("album_id", sa.Uuid, nullable=False),
        sa.Column("photo_id", sa.Uuid),
        sa.Column("reported_user_id", sa.Uuid),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid, create_cascading_key("users"), primary_key=True),
        sa.Column("blocked_id", sa.Uuid, create_cascading_key("users"), primary_key=True, index=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    for table_name in (
        "blocks",
        "reports",
        "link_guests",
        "doodle_links",
        "photos",
        "failed_invite_attempts",
        "album_bans",
        "memberships",
        "albums",
    ):
        op.drop_table(table_name)
