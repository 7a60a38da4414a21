"""Create the doodle items table and its ownership triggers"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Triggers, unlike row-level security, also bind a superuser, and they check a batch of many authors row by row.
CHECK_WRITE_FUNCTION = """
CREATE FUNCTION check_doodle_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        IF (NEW.id, NEW.author_id, NEW.album_id, NEW.photo_id) <> (OLD.id, OLD.author_id, OLD.album_id, OLD.photo_id)
        THEN
            RAISE check_violation USING MESSAGE = format('The ID, author and photo of doodle %s are fixed', OLD.id);
        END IF;
        IF OLD.data IS NULL AND NEW.data IS NOT NULL THEN
            RAISE check_violation USING MESSAGE = format('Doodle %s is deleted', OLD.id);
        END IF;
    END IF;
    IF NEW.updated_by IS DISTINCT FROM NEW.author_id THEN
        RAISE check_violation
        USING MESSAGE = format('updated_by=%L is not the author of doodle %s', NEW.updated_by, NEW.id);
    END IF;
    NEW.updated_by := NULL;
    RETURN NEW;
END $$
"""

CHECK_DELETE_FUNCTION = """
CREATE FUNCTION check_doodle_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM photos WHERE id = OLD.photo_id) THEN
        RAISE check_violation USING MESSAGE = format('Doodle %s is only deleted together with its photo', OLD.id);
    END IF;
    RETURN OLD;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "doodle_items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("album_id", sa.Uuid, nullable=False),
        sa.Column("photo_id", sa.Uuid, sa.ForeignKey("photos.id", ondelete="CASCADE"), nullable=False),
        sa.Column("author_id", sa.Uuid, nullable=False),
        sa.Column("updated_by", sa.Uuid),
        sa.Column("data", sa.JSON),
        sa.Column("z", sa.BigInteger, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_doodle_items_album_id_sequence", "doodle_items", ["album_id", "sequence"])
    op.create_index("ix_doodle_items_photo_id_author_id", "doodle_items", ["photo_id", "author_id"])
    op.create_index("ix_doodle_items_author_id", "doodle_items", ["author_id"])
    op.execute(CHECK_WRITE_FUNCTION)
    op.execute(CHECK_DELETE_FUNCTION)
    # `sequence` is not listed: renumbering a row resends it to clients and changes nothing that they see.
    op.execute(
        "CREATE TRIGGER check_write"
        " BEFORE INSERT OR UPDATE OF id, album_id, photo_id, author_id, updated_by, data, z, created_at"
        " ON doodle_items FOR EACH ROW EXECUTE FUNCTION check_doodle_write()"
    )
    op.execute(
        "CREATE TRIGGER check_delete BEFORE DELETE ON doodle_items FOR EACH ROW EXECUTE FUNCTION check_doodle_delete()"
    )


def downgrade() -> None:
    op.drop_table("doodle_items")
    op.execute("DROP FUNCTION check_doodle_write, check_doodle_delete")
