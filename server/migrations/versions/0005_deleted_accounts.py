"""Record account deletions."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table("deleted_accounts", sa.Column("user_id_hash", sa.Text, primary_key=True))


def downgrade() -> None:
    op.drop_table("deleted_accounts")
