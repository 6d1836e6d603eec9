"""Gives each spreadsheet row its match status."""

from collections.abc import Iterable, Iterator
from dataclasses import replace

from sqlalchemy.orm import Session

from gatecue.addresses.schemas import AddressFields
from gatecue.geocoding.certain_match import find_certain_match
from gatecue.geocoding.query_parser import normalize_unit, parse_query
from gatecue.imports.duplicates import DuplicateIndex
from gatecue.imports.row_parser import parse_row
from gatecue.imports.schemas import ImportRow
from gatecue.imports.spreadsheet import SheetRow


def classify_rows(
    session: Session, sheet_rows: Iterable[SheetRow], saved_addresses: Iterable[AddressFields]
) -> Iterator[ImportRow]:
    duplicate_index = DuplicateIndex()
    for address in saved_addresses:
        duplicate_index.add_address(address)

    for sheet_row in sheet_rows:
        row = parse_row(sheet_row)
        if row.match_status != "invalid":
            matched_street = _geocode_row(session, row) if row.match_status == "needs_pin" else ""
            if duplicate_index.has_address(row, matched_street):
                row.match_status = "already_saved"
            # Each row of an export was an address of its own, so none repeats an earlier row.
            elif not sheet_row.header.is_export:
                duplicate_index.add_address(row, matched_street)
        yield row


def _geocode_row(session: Session, row: ImportRow) -> str:
    """Pin `row` if its match is certain, and return the geocoder's spelling of its street."""
    query = parse_query(row.street)
    query = replace(query, units=(*query.units, normalize_unit(row.unit_info)))
    match = find_certain_match(session, query)
    if match is None:
        return ""
    row.lat, row.lng = match.point.position
    row.match_status = "ready"
    # Words that are not part of the address, such as a bare unit, still tell rows apart.
    unmatched_words = match.street_match.locality.unmatched_words
    return " ".join([match.point.number, match.point.street.name, *unmatched_words])
