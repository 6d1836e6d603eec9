from sqlalchemy.orm import Session

from gatecue.geocoding import repository
from gatecue.geocoding.differences import COSTS, Difference, sum_costs
from gatecue.geocoding.query_parser import parse_query
from gatecue.geocoding.ranking import (
    PointMatch,
    StreetMatch,
    get_distance_ft,
    rank_points,
    rank_streets,
    select_buildings,
)
from gatecue.geocoding.records import Point, Position

MAX_CANDIDATE_COUNT = 5
NEAREST_NUMBER_COUNT = 3
# A candidate is listed only if it costs at most this much more than the best one.
COST_MARGIN = 5
# A match this much farther away than the best street is in another region.
LOCAL_DISTANCE_FT = 25 * 5280
REVERSE_RADIUS_M = 300 * 0.3048


def search_addresses(session: Session, text: str, position: Position | None) -> list[Point]:
    """Return the best candidates for the typed `text`. `position` breaks ties."""
    query = parse_query(text)
    if not query.interpretations:
        return []
    points_by_street = repository.find_streets(session, query, position)
    street_matches = rank_streets(query, points_by_street, position)
    if not street_matches:
        return []

    matches = rank_points(query, street_matches, points_by_street, position)
    matches = [match for match in matches if match.cost <= matches[0].cost + COST_MARGIN]
    if _needs_nearest_numbers(street_matches[0], matches, position):
        matches += _find_nearest_numbers(session, street_matches, query.base_number or 0)
        matches.sort(key=lambda match: match.cost)
    return select_buildings((match.point for match in matches), MAX_CANDIDATE_COUNT)


def find_nearby_addresses(session: Session, position: Position) -> list[Point]:
    """Return the buildings within 300 ft of `position`, nearest first."""
    points = repository.find_points_within(session, position, REVERSE_RADIUS_M)
    return select_buildings(points, MAX_CANDIDATE_COUNT)


def _needs_nearest_numbers(
    best_street: StreetMatch, matches: list[PointMatch], position: Position | None
) -> bool:
    """Return whether the street that the driver most likely means lacks the typed number."""
    # An inexact name in otherwise unrelated text is a coincidence: "fog of war" is not Fig Ln.
    locality_cost = sum_costs(best_street.locality.differences)
    if best_street.name_differences and locality_cost >= COSTS[Difference.WRONG_ZIP]:
        return False
    max_distance_ft = get_distance_ft(position, best_street.street.position) + LOCAL_DISTANCE_FT
    return not any(
        match.has_typed_number
        and match.cost < best_street.cost + COSTS[Difference.OTHER_NUMBER]
        and get_distance_ft(position, match.point.position) <= max_distance_ft
        for match in matches
    )


def _find_nearest_numbers(
    session: Session, street_matches: list[StreetMatch], base_number: int
) -> list[PointMatch]:
    """Return the numbers nearest to `base_number` on the best street, across its ZIP codes."""
    best_street = street_matches[0]
    street_ids = [
        match.street.id
        for match in street_matches
        if match.street.identity == best_street.street.identity and match.cost == best_street.cost
    ]
    points = repository.find_nearest_numbers(session, street_ids, base_number)
    return [
        PointMatch(point, best_street) for point in select_buildings(points, NEAREST_NUMBER_COUNT)
    ]
