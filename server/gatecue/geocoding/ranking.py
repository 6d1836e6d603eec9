"""Orders the streets and points that the index returned for a query."""

from collections.abc import Iterable, Iterator, Mapping
from typing import NamedTuple

from gatecue.geocoding.locality_matcher import LocalityMatch, match_locality
from gatecue.geocoding.query_parser import AddressQuery
from gatecue.geocoding.records import Point, Position, Street
from gatecue.geocoding.street_matcher import match_street

MAX_COST = 20
ALTERNATIVE_READING_COST = 1
# Below the cost of a typo: a street typed exactly outranks a similar one that has the number.
OTHER_NUMBER_COST = 5
SAME_BUILDING_DISTANCE_FT = 100


class StreetMatch(NamedTuple):
    street: Street
    # The house number under the reading of the query that produced this match.
    number_key: str | None
    name_cost: int
    locality: LocalityMatch

    @property
    def cost(self) -> int:
        return self.name_cost + self.locality.cost


class PointMatch(NamedTuple):
    point: Point
    street_match: StreetMatch

    @property
    def has_typed_number(self) -> bool:
        return self.point.number_key == self.street_match.number_key

    @property
    def cost(self) -> int:
        return self.street_match.cost + (0 if self.has_typed_number else OTHER_NUMBER_COST)


def rank_streets(
    query: AddressQuery, streets: Iterable[Street], position: Position | None
) -> list[StreetMatch]:
    """Return the acceptable matches by cost, and by distance from `position` among equals."""
    matches = [match for street in streets for match in _match_readings(query, street)]
    return sorted(
        matches, key=lambda match: (match.cost, get_distance_ft(position, match.street.position))
    )


def rank_points(
    query: AddressQuery,
    street_matches: Iterable[StreetMatch],
    points_by_street: Mapping[Street, list[Point]],
    position: Position | None,
) -> list[PointMatch]:
    """Return the points of `street_matches` in the same kind of order as `rank_streets`."""
    matches = [
        PointMatch(point, street_match)
        for street_match in street_matches
        for point in _filter_by_unit(points_by_street[street_match.street], query.units)
    ]
    return sorted(
        matches,
        key=lambda match: (
            match.cost,
            not match.has_typed_number,
            get_distance_ft(position, match.point.position),
        ),
    )


def select_buildings(points: Iterable[Point], max_count: int) -> list[Point]:
    """Return the first `max_count` of `points`, without repeats of one building."""
    buildings: list[Point] = []
    for point in points:
        if not any(is_same_building(point, building) for building in buildings):
            buildings.append(point)
        if len(buildings) == max_count:
            break
    return buildings


def is_same_building(first: Point, second: Point) -> bool:
    return (
        first.number_key == second.number_key
        and first.street.normalized_name == second.street.normalized_name
        and first.position.get_distance_ft(second.position) <= SAME_BUILDING_DISTANCE_FT
    )


def get_distance_ft(position: Position | None, target: Position) -> float:
    """Return the distance to `target`, or 0 for every target if `position` is unknown."""
    return position.get_distance_ft(target) if position else 0


def _match_readings(query: AddressQuery, street: Street) -> Iterator[StreetMatch]:
    """Yield the best acceptable match of `street` under each reading of `query`."""
    for reading_index, reading in enumerate(query.readings):
        matches = [
            StreetMatch(
                street,
                reading.number_key,
                name_cost + reading_index * ALTERNATIVE_READING_COST,
                match_locality(street, reading.words[word_count:]),
            )
            for word_count, name_cost in match_street(street.normalized_name, reading.words)
            if name_cost <= MAX_COST
        ]
        best_match = min(matches, key=lambda match: match.cost, default=None)
        if best_match and best_match.cost <= MAX_COST:
            yield best_match


def _filter_by_unit(points: list[Point], units: tuple[str, ...]) -> list[Point]:
    """Where the source locates one of `units`, drop the other points of its house number."""
    located_points = [point for point in points if any(unit in point.units for unit in units)]
    located_numbers = {point.number_key for point in located_points}
    return located_points + [point for point in points if point.number_key not in located_numbers]
