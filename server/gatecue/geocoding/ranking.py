"""Orders the streets and points that the index returned for a query."""

from collections.abc import Iterable, Iterator, Mapping
from typing import NamedTuple

from gatecue.geocoding.differences import COSTS, MAX_COST, Difference, Differences, sum_costs
from gatecue.geocoding.locality_matcher import LocalityMatch, match_locality
from gatecue.geocoding.query_parser import AddressQuery
from gatecue.geocoding.records import Point, Position, Street
from gatecue.geocoding.street_matcher import match_name

SAME_BUILDING_DISTANCE_FT = 100


class StreetMatch(NamedTuple):
    street: Street
    # The house number in the interpretation of the query that produced this match.
    number_key: str | None
    name_differences: Differences
    locality: LocalityMatch

    @property
    def differences(self) -> Differences:
        return self.name_differences + self.locality.differences

    @property
    def cost(self) -> int:
        return sum_costs(self.differences)


class PointMatch(NamedTuple):
    point: Point
    street_match: StreetMatch

    @property
    def has_typed_number(self) -> bool:
        return self.point.number_key == self.street_match.number_key

    @property
    def cost(self) -> int:
        number_cost = 0 if self.has_typed_number else COSTS[Difference.OTHER_NUMBER]
        return self.street_match.cost + number_cost


def rank_streets(
    query: AddressQuery, streets: Iterable[Street], position: Position | None
) -> list[StreetMatch]:
    """Return the acceptable matches by cost, and by distance from `position` among equals."""
    matches = [match for street in streets for match in _match_street(query, street)]
    return sorted(
        matches, key=lambda match: (match.cost, get_distance_ft(position, match.street.position))
    )


def rank_points(
    query: AddressQuery,
    street_matches: Iterable[StreetMatch],
    points_by_street: Mapping[Street, list[Point]],
    position: Position | None,
) -> list[PointMatch]:
    """Return the points by cost. Among equals, the typed number is first, then the nearest."""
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


def _match_street(query: AddressQuery, street: Street) -> Iterator[StreetMatch]:
    """Yield the best match of `street` for each interpretation of `query`, within MAX_COST."""
    for interpretation in query.interpretations:
        matches = [
            StreetMatch(
                street,
                interpretation.number_key,
                interpretation.differences + name_match.differences,
                match_locality(street, name_match.remaining_words),
            )
            for name_match in match_name(street.normalized_name, interpretation.words)
        ]
        best_match = min(matches, key=lambda match: match.cost, default=None)
        if best_match and best_match.cost <= MAX_COST:
            yield best_match


def _filter_by_unit(points: list[Point], units: tuple[str, ...]) -> list[Point]:
    """Where the source locates one of `units`, drop the other points of its house number."""
    located_points = [point for point in points if any(unit in point.units for unit in units)]
    located_numbers = {point.number_key for point in located_points}
    return located_points + [point for point in points if point.number_key not in located_numbers]
