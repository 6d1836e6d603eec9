"""Decides whether a text names one building so clearly that nobody has to check the pin."""

from sqlalchemy.orm import Session

from gatecue.geocoding import repository
from gatecue.geocoding.differences import COSTS, Difference, sum_costs
from gatecue.geocoding.query_parser import AddressQuery
from gatecue.geocoding.ranking import (
    PointMatch,
    StreetMatch,
    is_same_building,
    rank_points,
    rank_streets,
)

# "1 Broadway" is certain although there is a 1 Broadway Ct.
MIN_COST_GAP = COSTS[Difference.OMITTED_STREET_TYPE]

_FORMATTING_DIFFERENCES = {
    Difference.DETACHED_NUMBER,
    Difference.MISPLACED_SPACE,
    Difference.BARE_UNIT,
}
_TYPOS = {Difference.TYPO, Difference.MISSING_LAST_LETTER}


def find_certain_match(session: Session, query: AddressQuery) -> PointMatch | None:
    """Return the building that `query` names, or None if a person has to choose or check."""
    if query.base_number is None:
        return None
    points_by_street = repository.find_streets(session, query, position=None)
    street_matches = rank_streets(query, points_by_street, position=None)
    matches = [
        match
        for match in rank_points(query, street_matches, points_by_street, position=None)
        if match.has_typed_number
    ]
    if not matches:
        return None

    best = matches[0]
    is_certain = (
        _has_acceptable_differences(best.street_match)
        and not any(_is_plausible_building(other, best) for other in matches)
        and not any(_is_plausible_street(other, best.street_match) for other in street_matches)
    )
    return best if is_certain else None


def _has_acceptable_differences(match: StreetMatch) -> bool:
    ignored = set(_FORMATTING_DIFFERENCES)
    # Two of these together could be another address: "1 Oak Business Center" for 1 Oak St.
    allowed_once = {Difference.OMITTED_STREET_TYPE}
    if match.locality.is_confirmed:
        ignored.add(Difference.UNVERIFIED_ZIP)
        allowed_once |= _TYPOS
    # Without the ZIP code, a similar city may be a real one: Medford is not Bedford.
    if match.locality.has_same_zip:
        ignored.add(Difference.INEXACT_CITY)
        allowed_once.add(Difference.UNKNOWN_WORDS)

    differences = [difference for difference in match.differences if difference not in ignored]
    return len(differences) <= 1 and allowed_once.issuperset(differences)


def _is_plausible_building(other: PointMatch, best: PointMatch) -> bool:
    """Return whether `other` is a second building with the typed number that may be meant."""
    if is_same_building(other.point, best.point):
        return False
    # People leave directionals out, so "174 Elm St" may also mean 174 Elm St N.
    cost_without_directionals = sum_costs(
        difference
        for difference in other.street_match.differences
        if difference is not Difference.OMITTED_DIRECTIONAL
    )
    return other.cost < best.cost + MIN_COST_GAP or cost_without_directionals <= best.cost


def _is_plausible_street(other: StreetMatch, best: StreetMatch) -> bool:
    """Return whether `other` is a second street that may be meant, even if it lacks the number."""
    if other.street.identity == best.street.identity:
        return False
    if other.cost < best.cost:
        return True
    if other.street.normalized_name == best.street.normalized_name:
        return other.cost == best.cost and not best.locality.is_confirmed
    if _TYPOS.isdisjoint(best.differences):
        return False
    # The name of a real street in the city is not a typo, even with a wrong ZIP code.
    is_exact_name_in_city = (
        not other.name_differences and other.street.normalized_city == best.street.normalized_city
    )
    return other.cost == best.cost or is_exact_name_in_city
