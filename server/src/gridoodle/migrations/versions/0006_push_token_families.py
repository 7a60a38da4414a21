"""Record the refresh token family that registered each push token"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    # The family of an existing token is unknown. The app registers its token again at each launch.
    op.execute("DELETE FROM push_tokens")
    op.add_column("push_tokens", sa.Column("family_id", sa.Uuid, nullable=False))
    op.create_index("ix_push_tokens_family_id", "push_tokens", ["family_id"])


def downgrade() -> None:
    op.drop_column("push_tokens", "family_id")
