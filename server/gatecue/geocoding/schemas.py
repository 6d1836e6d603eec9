from typing import Self

from gatecue.geocoding.records import Point
from gatecue.schemas import Schema


class GeocodeCandidate(Schema):
    label: str
    street: str
    lat: float
    lng: float

    @classmethod
    def from_point(cls, point: Point) -> Self:
        street_line = f"{point.number} {point.street.name}"
        state_and_zip = f"{point.street.region} {point.street.postcode}".strip()
        return cls(
            label=", ".join(
                part for part in (street_line, point.street.city, state_and_zip) if part
            ),
            street=street_line,
            lat=point.position.lat,
            lng=point.position.lng,
        )
