"""The geocoder's read queries."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, text
from sqlalchemy.orm import Session

from gatecue.geocoding.normalizer import expand_word
from gatecue.geocoding.query_parser import AddressQuery
from gatecue.geocoding.records import Point, Position, Street
from gatecue.geocoding.search_keys import build_query_keys
from gatecue.geocoding.vocabulary import TITLES_BY_ABBREVIATION

MAX_STREET_COUNT = 60
MAX_POINT_COUNT = 200

_COLUMNS = """
    streets.id, name, normalized_name, city, normalized_city, region, postcode,
    streets.lat AS street_lat, streets.lng AS street_lng,
    number, number_key, units, points.lat, points.lng
"""

# The order only decides which streets are within the limit; `ranking` gives the final order.
# The subquery hides the keys from the planner, which underestimates the cost of `&&` and would
# scan the whole table for a common word.
_SELECT_STREETS = text(f"""
    SELECT {_COLUMNS}
    FROM (
        SELECT * FROM geocoder_streets
        WHERE search_keys && (SELECT CAST(:search_keys AS text[]))
        ORDER BY
            -- The text names the street's ZIP code or city.
            (postcode = ANY(:words) OR split_part(normalized_city, ' ', -1) = ANY(:later_words))
                DESC,
            -- The text has every word of the name.
            string_to_array(normalized_name, ' ') <@ CAST(:words AS text[]) DESC,
            -- The street has the number. No row gives NULL, which sorts last.
            (
                SELECT true FROM geocoder_points
                WHERE street_id = geocoder_streets.id AND base_number = :base_number LIMIT 1
            ),
            abs(lat - :lat) + abs(lng - :lng),
            id
        LIMIT {MAX_STREET_COUNT}
    ) AS streets
    LEFT JOIN geocoder_points AS points ON street_id = streets.id AND base_number = :base_number
    ORDER BY streets.id, points.id
""")

_SELECT_NEAREST_NUMBERS = text(f"""
    SELECT {_COLUMNS}
    FROM geocoder_streets AS streets
    JOIN geocoder_points AS points ON street_id = streets.id
    WHERE streets.id = ANY(:street_ids)
    ORDER BY abs(base_number - :base_number), base_number, number_key, points.id
    LIMIT {MAX_POINT_COUNT}
""")

_SELECT_POINTS_WITHIN = text(f"""
    SELECT {_COLUMNS}
    FROM geocoder_streets AS streets
    JOIN geocoder_points AS points ON street_id = streets.id
    WHERE ST_DWithin(location, ST_Point(:lng, :lat, 4326)::geography, :radius_m, false)
    ORDER BY location <-> ST_Point(:lng, :lat, 4326)::geography, points.id
    LIMIT {MAX_POINT_COUNT}
""")


def find_streets(
    session: Session, query: AddressQuery, position: Position | None
) -> dict[Street, list[Point]]:
    """Return the streets that `query` may name, each with its points at the typed base number."""
    typed_words = query.interpretations[0].words
    words = [expand_word(word) for word in typed_words]
    titles = [
        TITLES_BY_ABBREVIATION[word] for word in typed_words if word in TITLES_BY_ABBREVIATION
    ]
    search_keys = [
        key
        for interpretation in query.interpretations
        for key in build_query_keys(interpretation.words)
    ]
    rows = session.execute(
        _SELECT_STREETS,
        {
            "search_keys": search_keys,
            "words": words + titles,
            # The first word is the street's, even if a city has the same name.
            "later_words": words[1:],
            "base_number": query.base_number,
            # Without a position, any fixed one gives a stable order.
            **(position or Position(0, 0))._asdict(),
        },
    )
    points_by_street: dict[Street, list[Point]] = {}
    for row in rows:
        points = points_by_street.setdefault(_read_street(row), [])
        if row.number is not None:
            points.append(_read_point(row))
    return points_by_street


def find_nearest_numbers(
    session: Session, street_ids: Sequence[int], base_number: int
) -> list[Point]:
    """Return the points of `street_ids`, ordered by how far their number is from `base_number`."""
    parameters = {"street_ids": list(street_ids), "base_number": base_number}
    return [_read_point(row) for row in session.execute(_SELECT_NEAREST_NUMBERS, parameters)]


def find_points_within(session: Session, position: Position, radius_m: float) -> list[Point]:
    """Return the points within `radius_m` of `position`, nearest first."""
    parameters = {"radius_m": radius_m, **position._asdict()}
    return [_read_point(row) for row in session.execute(_SELECT_POINTS_WITHIN, parameters)]


def _read_street(row: Row[*tuple[Any, ...]]) -> Street:
    return Street(
        id=row.id,
        name=row.name,
        normalized_name=row.normalized_name,
        city=row.city,
        normalized_city=row.normalized_city,
        region=row.region,
        postcode=row.postcode,
        position=Position(row.street_lat, row.street_lng),
    )


def _read_point(row: Row[*tuple[Any, ...]]) -> Point:
    position = Position(row.lat, row.lng)
    return Point(_read_street(row), row.number, row.number_key, row.units, position)
