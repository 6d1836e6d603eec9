"""The geocoder's data as its queries return it."""

import math
from typing import NamedTuple

FEET_PER_DEGREE = 364_813


class Position(NamedTuple):
    lat: float
    lng: float

    def get_distance_ft(self, other: "Position") -> float:
        """Return the equirectangular distance, which is precise enough to compare and to rank."""
        lng_delta = (self.lng - other.lng) * math.cos(math.radians(self.lat))
        return math.hypot(self.lat - other.lat, lng_delta) * FEET_PER_DEGREE


class Street(NamedTuple):
    id: int
    name: str
    normalized_name: str
    city: str
    normalized_city: str
    region: str
    postcode: str
    position: Position

    @property
    def identity(self) -> tuple[str, str, str]:
        """The key that the parts of one street in different ZIP codes share."""
        return self.normalized_name, self.normalized_city, self.region


class Point(NamedTuple):
    street: Street
    number: str
    number_key: str
    units: list[str]
    position: Position
