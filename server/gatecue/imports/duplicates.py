"""Decides whether a row is already saved: the same street, unit and codes."""

from collections import defaultdict
from typing import NamedTuple

from gatecue.addresses.schemas import AddressFields
from gatecue.geocoding.normalizer import normalize_street
from gatecue.geocoding.query_parser import normalize_unit, parse_query
from gatecue.geocoding.ranking import SAME_BUILDING_DISTANCE_FT
from gatecue.geocoding.records import Position
from gatecue.imports.schemas import ImportRow

# Farther apart than this, one street line names addresses in two towns.
SAME_STREET_DISTANCE_FT = 5280


class AddressKey(NamedTuple):
    street: str
    unit: str
    gate_code: str


class KnownAddress(NamedTuple):
    position: Position | None
    extra_codes: frozenset[str]


class DuplicateIndex:
    """The saved addresses and the earlier rows of a file.

    `matched_street` is the geocoder's spelling of a row's street, or empty without a match.
    """

    def __init__(self) -> None:
        self._addresses_by_key: defaultdict[AddressKey, list[KnownAddress]] = defaultdict(list)

    def add_address(self, address: AddressFields | ImportRow, matched_street: str = "") -> None:
        for key in _build_keys(address, matched_street):
            self._addresses_by_key[key].append(_build_known_address(address))

    def has_address(self, row: ImportRow, matched_street: str = "") -> bool:
        new_address = _build_known_address(row)
        max_distance_ft = SAME_STREET_DISTANCE_FT if row.street else SAME_BUILDING_DISTANCE_FT
        return any(
            new_address.extra_codes <= known.extra_codes
            and (
                new_address.position is None
                or known.position is None
                or known.position.get_distance_ft(new_address.position) <= max_distance_ft
            )
            for key in _build_keys(row, matched_street)
            for known in self._addresses_by_key.get(key, [])
        )


def _build_known_address(address: AddressFields | ImportRow) -> KnownAddress:
    lat, lng = address.lat, address.lng
    return KnownAddress(
        position=None if lat is None or lng is None else Position(lat, lng),
        extra_codes=frozenset(extra_code.code for extra_code in address.extra_codes),
    )


def _build_keys(address: AddressFields | ImportRow, matched_street: str) -> set[AddressKey]:
    """Return one key for each spelling of the street of `address`."""
    unit = "".join(parse_query(address.street).units) + normalize_unit(address.unit_info)
    spellings = {address.street or address.label}
    if matched_street:
        spellings.add(matched_street)
    elif address.lat is not None and address.street[:1].isdigit():
        # The position tells towns apart, so the street line counts without its city too.
        spellings.add(address.street.partition(",")[0])
    return {
        AddressKey(_normalize_street_line(spelling), unit, address.gate_code)
        for spelling in spellings
    }


def _normalize_street_line(text: str) -> str:
    interpretations = parse_query(text).interpretations
    if not interpretations:
        return text
    number_key, words = interpretations[0].number_key, interpretations[0].words
    return f"{number_key or ''} {normalize_street(' '.join(words))}"
