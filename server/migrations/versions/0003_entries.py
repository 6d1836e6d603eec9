"""Create shared entries, confirmations and reports."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

POINT_SQL = "ST_SetSRID(ST_MakePoint(lng, lat), 4326)"


def upgrade() -> None:
    op.create_table(
        "entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("contributor_id", sa.Uuid, nullable=False),
        sa.Column("source_address_id", sa.Uuid, nullable=False),
        sa.Column("street", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("unit_info", sa.Text, nullable=False),
        sa.Column("gate_code", sa.Text, nullable=False),
        sa.Column("extra_codes", JSONB, nullable=False),
        sa.Column("instructions", sa.Text, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("is_hidden", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed(f"{POINT_SQL}::geography", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "geohash5",
            sa.Text,
            sa.Computed(f"ST_GeoHash({POINT_SQL}, 5)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["contributor_id", "source_address_id"],
            ["addresses.owner_id", "addresses.id"],
            ondelete="CASCADE",
        ),
        sa.UniqueConstraint("contributor_id", "source_address_id"),
        sa.Index(
            "ix_entries_location",
            "location",
            postgresql_using="gist",
            postgresql_where=sa.text("NOT is_hidden"),
        ),
        sa.Index("ix_entries_updated_at", "updated_at"),
        sa.Index(
            "ix_entries_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )
    op.create_table(
        "confirmations",
        sa.Column(
            "entry_id", sa.Uuid, sa.ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column(
            "entry_id", sa.Uuid, sa.ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for table in ("reports", "confirmations", "entries"):
        op.drop_table(table)
