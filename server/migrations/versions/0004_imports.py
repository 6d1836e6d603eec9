"""Create the spreadsheet import jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "owner_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("file_extension", sa.Text, nullable=False),
        sa.Column("content", sa.LargeBinary),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("processed_row_count", sa.Integer, nullable=False),
        sa.Column("total_row_count", sa.Integer, nullable=False),
        sa.Column("error_code", sa.Text),
        sa.Column("rows", JSONB, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("import_jobs")
