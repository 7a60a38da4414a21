"""Record which connection made a doodle's latest update"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("doodle_items", sa.Column("update_connection_id", sa.Text))


def downgrade() -> None:
    op.drop_column("doodle_items", "update_connection_id")
