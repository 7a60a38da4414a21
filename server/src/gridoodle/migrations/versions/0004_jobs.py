"""Create the export, poster, notification and purchase tables, and the indexes for cleanup"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TIMESTAMP = sa.DateTime(timezone=True)
# (table, column, predicate)
INDEXES = (
    ("albums", "last_edit_at", "originals_purged_at IS NULL AND deleted_at IS NULL"),
    ("albums", "deleted_at", "deleted_at IS NOT NULL"),
    ("photos", "removed_at", "removed_at IS NOT NULL"),
    ("photos", "thumbnail_key", None),
    ("photos", "preview_key", None),
    ("photos", "original_key", None),
    ("notifications", "due_at", "due_at IS NOT NULL"),
    ("poster_photos", "due_at", "due_at IS NOT NULL"),
    ("poster_photos", "cutout_due_at", "cutout_due_at IS NOT NULL"),
)
# (function and trigger name, event, condition, statement)
POSTER_TRIGGERS = (
    (
        "queue_added_photo",
        "INSERT ON photos",
        "true",
        """INSERT INTO poster_photos (
            id, user_id, thumbnail_key, preview_key, width, height, crop_offset, doodle_count, added_at, due_at,
            cutout_due_at
        ) VALUES (
            NEW.id, NEW.added_by, NEW.thumbnail_key, NEW.preview_key, NEW.width, NEW.height, NEW.crop_offset,
            NEW.doodle_count, NEW.added_at, NEW.added_at, NEW.added_at
        ) ON CONFLICT DO NOTHING""",
    ),
    (
        "queue_removed_or_restored_photo",
        "UPDATE OF removed_at ON photos",
        "OLD.removed_at IS DISTINCT FROM NEW.removed_at",
        "UPDATE poster_photos SET due_at = added_at WHERE id = NEW.id",
    ),
    (
        "queue_photos_for_new_timezone",
        "UPDATE OF timezone ON users",
        "OLD.timezone <> NEW.timezone",
        "UPDATE poster_photos SET due_at = added_at WHERE user_id = NEW.id AND due_at IS NOT NULL",
    ),
)


def create_cascading_key(column_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(column_name, ondelete="CASCADE")


def upgrade() -> None:
    create_export_and_purchase_tables()
    create_notification_tables()
    create_poster_tables()
    for table_name, column_name, predicate in INDEXES:
        where = sa.text(predicate) if predicate else None
        op.create_index(f"ix_{table_name}_{column_name}", table_name, [column_name], postgresql_where=where)
    for name, event, condition, statement in POSTER_TRIGGERS:
        op.execute(
            f"CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN {statement}; RETURN NULL; END $$"
        )
        op.execute(f"CREATE TRIGGER {name} AFTER {event} FOR EACH ROW WHEN ({condition}) EXECUTE FUNCTION {name}()")


def create_export_and_purchase_tables() -> None:
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("album_id", sa.Uuid, create_cascading_key("albums.id"), nullable=False, index=True),
        sa.Column("created_by", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("format", sa.String(32), nullable=False),
        sa.Column("resolution", sa.String(32), nullable=False),
        sa.Column("image_key", sa.Text, nullable=False, index=True),
        sa.Column("thumbnail_key", sa.Text, nullable=False, index=True),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def create_notification_tables() -> None:
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("registered_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("push_token", sa.Text, create_cascading_key("push_tokens.token"), index=True),
        sa.Column("warned_album_id", sa.Uuid, create_cascading_key("albums.id"), index=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("url", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("due_at", TIMESTAMP),
        sa.Column("sent_at", TIMESTAMP, index=True),
        sa.Column("receipt_id", sa.Text),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def create_poster_tables() -> None:
    op.create_table(
        "posters",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users.id"), nullable=False),
        sa.Column("week_start", sa.Date, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("hero_photo_id", sa.Uuid),
        sa.Column("image_key", sa.Text, index=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("user_id", "week_start"),
    )
    op.create_table(
        "poster_photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("poster_id", sa.Uuid, create_cascading_key("posters.id"), index=True),
        sa.Column("day_index", sa.Integer, nullable=False, server_default="0"),
        sa.Column("is_removed", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column("thumbnail_key", sa.Text, nullable=False, index=True),
        sa.Column("preview_key", sa.Text, nullable=False, index=True),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("crop_offset", sa.Float, nullable=False),
        sa.Column("doodle_count", sa.Integer, nullable=False),
        sa.Column("added_at", TIMESTAMP, nullable=False),
        sa.Column("due_at", TIMESTAMP),
        sa.Column("cutout", sa.JSON),
        sa.Column("cutout_due_at", TIMESTAMP),
        sa.Column("cutout_attempt_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_table(
        "poster_doodles",
        sa.Column("poster_id", sa.Uuid, create_cascading_key("posters.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("photo_id", sa.Uuid, nullable=False),
        sa.Column("author_id", sa.Uuid, create_cascading_key("users.id"), nullable=False, index=True),
        sa.Column("z", sa.BigInteger, nullable=False),
        sa.Column("data", sa.JSON, nullable=False),
    )


def downgrade() -> None:
    for name, *_ in POSTER_TRIGGERS:
        op.execute(f"DROP FUNCTION {name} CASCADE")
    for table_name, column_name, _ in INDEXES:
        op.drop_index(f"ix_{table_name}_{column_name}")
    for table_name in (
        "poster_doodles",
        "poster_photos",
        "posters",
        "notifications",
        "push_tokens",
        "purchases",
        "exports",
    ):
        op.drop_table(table_name)
