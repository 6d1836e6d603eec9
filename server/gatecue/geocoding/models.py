from geoalchemy2 import Geography, WKBElement
from sqlalchemy import BigInteger, Computed, Double, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from gatecue.database import Base


class GeocoderStreet(Base):
    """The part of a street that lies in one city and ZIP code."""

    __tablename__ = "geocoder_streets"
    __table_args__ = (
        UniqueConstraint(
            "normalized_name",
            "normalized_city",
            "region",
            "postcode",
            name="uq_geocoder_streets_name_locality",
        ),
        # A pending list would be scanned by every query until the next vacuum.
        Index(
            "ix_geocoder_streets_search_keys",
            "search_keys",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    name: Mapped[str]
    normalized_name: Mapped[str]
    city: Mapped[str]
    normalized_city: Mapped[str]
    region: Mapped[str]
    postcode: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    search_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class GeocoderPoint(Base):
    """A house number at one position, with the units that the source places there."""

    __tablename__ = "geocoder_points"
    __table_args__ = (
        Index("ix_geocoder_points_street_number", "street_id", "base_number"),
        Index("ix_geocoder_points_location", "location", postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    street_id: Mapped[int] = mapped_column(BigInteger, ForeignKey(GeocoderStreet.id))
    number: Mapped[str]
    number_key: Mapped[str]
    base_number: Mapped[int]
    units: Mapped[list[str]] = mapped_column(ARRAY(Text))
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
    )
