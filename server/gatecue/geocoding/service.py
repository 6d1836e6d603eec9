from sqlalchemy.orm import Session

from gatecue.geocoding import repository
from gatecue.geocoding.query_parser import AddressQuery, parse_query
from gatecue.geocoding.ranking import (
    OTHER_NUMBER_COST,
    PointMatch,
    StreetMatch,
    get_distance_ft,
    is_same_building,
    rank_points,
    rank_streets,
    select_buildings,
)
from gatecue.geocoding.records import Point, Position
from gatecue.geocoding.street_matcher import Cost

MAX_CANDIDATE_COUNT = 5
NEAREST_NUMBER_COUNT = 3
# A candidate is listed only if it costs at most this much more than the best one.
COST_MARGIN = 5
LOCAL_DISTANCE_FT = 25 * 5280
REVERSE_RADIUS_M = 300 * 0.3048


def search_addresses(session: Session, text: str, position: Position | None) -> list[Point]:
    """Return the best candidates for the typed `text`. `position` breaks ties."""
    query = parse_query(text)
    if not query.readings:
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


def find_certain_match(session: Session, query: AddressQuery) -> PointMatch | None:
    """Return the building that `query` names, or None if a person has to choose or check."""
    if query.base_number is None:
        return None
    points_by_street = repository.find_streets(session, query, None)
    street_matches = rank_streets(query, points_by_street, None)
    matches = [
        match
        for match in rank_points(query, street_matches, points_by_street, None)
        if match.has_typed_number
    ]
    if not matches:
        return None

    best_match = matches[0]
    has_other_building = any(
        match.cost < best_match.cost + Cost.OMITTED_STREET_TYPE
        and not is_same_building(match.point, best_match.point)
        for match in matches
    )
    if has_other_building or not _is_certain_street(best_match.street_match, street_matches):
        return None
    return best_match


def find_nearby_addresses(session: Session, position: Position) -> list[Point]:
    """Return the buildings within 300 ft of `position`, nearest first."""
    points = repository.find_points_within(session, position, REVERSE_RADIUS_M)
    return select_buildings(points, MAX_CANDIDATE_COUNT)


def _needs_nearest_numbers(
    best_street: StreetMatch, matches: list[PointMatch], position: Position | None
) -> bool:
    """Return whether the street that the driver most likely means lacks the typed number."""
    # With neither the number nor the rest of the text matching, the name alone is too little.
    if best_street.name_cost > 0 and best_street.locality.is_contradicted:
        return False
    max_distance_ft = get_distance_ft(position, best_street.street.position) + LOCAL_DISTANCE_FT
    return not any(
        match.has_typed_number
        and match.cost < best_street.cost + OTHER_NUMBER_COST
        and get_distance_ft(position, match.point.position) <= max_distance_ft
        for match in matches
    )


def _find_nearest_numbers(
    session: Session, street_matches: list[StreetMatch], base_number: int
) -> list[PointMatch]:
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


def _is_certain_street(match: StreetMatch, all_matches: list[StreetMatch]) -> bool:
    """Return whether the text singles out the street of `match`, whatever its house numbers."""
    is_confirmed = match.locality.is_confirmed
    max_name_cost = Cost.TYPO if is_confirmed else Cost.OMITTED_STREET_TYPE
    if match.name_cost > max_name_cost or match.locality.is_contradicted:
        return False

    has_typo = match.name_cost > Cost.OMITTED_STREET_TYPE
    for other in all_matches:
        if other.cost > match.cost or other.street.identity == match.street.identity:
            continue
        has_same_name = other.street.normalized_name == match.street.normalized_name
        if other.cost < match.cost or (not is_confirmed if has_same_name else has_typo):
            return False
    return True
