"""Create the geocoder's streets and points."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "geocoder_streets",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("normalized_name", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("normalized_city", sa.Text, nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("postcode", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("search_keys", ARRAY(sa.Text), nullable=False),
        sa.UniqueConstraint(
            "normalized_name",
            "normalized_city",
            "region",
            "postcode",
            name="uq_geocoder_streets_name_locality",
        ),
    )
    op.create_index(
        "ix_geocoder_streets_search_keys",
        "geocoder_streets",
        ["search_keys"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )

    op.create_table(
        "geocoder_points",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("street_id", sa.BigInteger, sa.ForeignKey("geocoder_streets.id"), nullable=False),
        sa.Column("number", sa.Text, nullable=False),
        sa.Column("number_key", sa.Text, nullable=False),
        sa.Column("base_number", sa.Integer, nullable=False),
        sa.Column("units", ARRAY(sa.Text), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_geocoder_points_street_number", "geocoder_points", ["street_id", "base_number"]
    )
    op.create_index(
        "ix_geocoder_points_location", "geocoder_points", ["location"], postgresql_using="gist"
    )


def downgrade() -> None:
    op.drop_table("geocoder_points")
    op.drop_table("geocoder_streets")
