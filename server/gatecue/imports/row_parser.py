"""Turns a spreadsheet row into address fields, or into the reason why it is invalid."""

import re

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from gatecue.addresses.schemas import AddressFields
from gatecue.geocoding.normalizer import fold_text
from gatecue.geocoding.records import Position
from gatecue.imports.cells import EMPTY_CELL, Cell
from gatecue.imports.headers import Column, ExtraCodeColumn
from gatecue.imports.schemas import ImportRow, ImportRowErrorCode, ImportRowField
from gatecue.imports.spreadsheet import SheetRow

MAX_LABEL_LENGTH = 60

_COORDINATE = re.compile(
    r"(?P<number>[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?(?:deg)? ?(?P<hemisphere>[nsew])?"
)
_FLAGS_BY_WORD = {
    **dict.fromkeys(("", "yes", "si", "true", "verdadero", "1"), True),
    **dict.fromkeys(("no", "false", "falso", "0"), False),
}


class InvalidRowError(Exception):
    def __init__(self, code: ImportRowErrorCode, field: ImportRowField | None = None) -> None:
        super().__init__(code.value)
        self.code = code
        self.field = field


def parse_row(row: SheetRow) -> ImportRow:
    """Return `row` as ready if it has coordinates, and otherwise as needs_pin or invalid."""
    street_line = _join_non_empty(
        " ", _get_text(row, Column.HOUSE_NUMBER), _get_text(row, Column.STREET)
    )
    label = _get_text(row, Column.LABEL) or street_line[:MAX_LABEL_LENGTH].rstrip()
    street = _append_locality(street_line, row)
    try:
        _check_alignment(row)
        position = _read_position(row)
        fields = _read_fields(row, label, street, position)
    except InvalidRowError as error:
        return ImportRow(
            sheet_name=row.sheet_name,
            row_number=row.row_number,
            label=label,
            street=street,
            match_status="invalid",
            error_code=error.code,
            error_field=error.field,
        )

    return ImportRow(
        sheet_name=row.sheet_name,
        row_number=row.row_number,
        match_status="ready" if position else "needs_pin",
        **fields.model_dump(exclude=None if position else {"lat", "lng"}),
    )


def _check_alignment(row: SheetRow) -> None:
    # An unquoted delimiter shifts every later value into the wrong column.
    has_extra_value = any(cell.text for cell in row.cells[len(row.header.titles) :])
    if has_extra_value or len(row.cells) > max(len(row.header.titles), row.median_cell_count):
        raise InvalidRowError(ImportRowErrorCode.MISALIGNED_ROW)


def _read_fields(
    row: SheetRow, label: str, street: str, position: Position | None
) -> AddressFields:
    """Validate `row` by the rules of a saved address. Raises InvalidRowError."""
    gate_code = _read_unconverted_text(row, Column.GATE_CODE, ImportRowField.GATE_CODE)
    if not street and position is None and not (label and gate_code):
        raise InvalidRowError(ImportRowErrorCode.MISSING_ADDRESS, ImportRowField.STREET)

    # AddressFields requires coordinates; `parse_row` drops these placeholders again.
    lat, lng = position or (0, 0)
    values = {
        "label": label or f"{lat:.5f}, {lng:.5f}",
        "street": street,
        "lat": lat,
        "lng": lng,
        "unit_info": _read_unconverted_text(row, Column.UNIT, ImportRowField.UNIT_INFO),
        "gate_code": gate_code,
        "extra_codes": _read_extra_codes(row),
        "instructions": _get_text(row, Column.INSTRUCTIONS),
        "private_notes": _read_notes(row),
        # An unknown word gives None, which fails validation.
        "alert_enabled": _FLAGS_BY_WORD.get(fold_text(_get_text(row, Column.ALERT_ENABLED))),
        "alert_distance_ft": _read_alert_distance(row),
    }
    try:
        return AddressFields.model_validate(values)
    except ValidationError as error:
        issue = error.errors()[0]
        is_too_long = issue["type"].endswith("too_long")
        raise InvalidRowError(
            ImportRowErrorCode.VALUE_TOO_LONG if is_too_long else ImportRowErrorCode.INVALID_VALUE,
            ImportRowField(to_camel(str(issue["loc"][0]))),
        ) from error


def _append_locality(street_line: str, row: SheetRow) -> str:
    """Return `street_line` with the city, state and ZIP code that it does not contain yet."""
    if not street_line:
        return ""
    zip_code = _get_text(row, Column.ZIP)
    # A spreadsheet drops the leading zeros of a ZIP code that it stores as a number.
    if re.fullmatch(r"\d{3,4}", zip_code):
        zip_code = zip_code.zfill(5)
    typed_locality = street_line.partition(",")[2].casefold()
    city, state, zip_code = (
        "" if re.search(rf"\b{re.escape(part.casefold())}\b", typed_locality) else part
        for part in (_get_text(row, Column.CITY), _get_text(row, Column.STATE), zip_code)
    )
    return _join_non_empty(", ", street_line, city, _join_non_empty(" ", state, zip_code))


def _read_position(row: SheetRow) -> Position | None:
    lat_text, lng_text = _get_text(row, Column.LATITUDE), _get_text(row, Column.LONGITUDE)
    # Placeholders such as "n/a" and "#VALUE!" count as empty.
    if not re.search(r"\d", lat_text + lng_text):
        return None
    position = Position(_parse_coordinate(lat_text, 90), _parse_coordinate(lng_text, 180))
    # Other programs write 0, 0 for an address that they could not locate.
    return None if position == (0, 0) and not row.header.is_export else position


def _parse_coordinate(text: str, max_degrees: int) -> float:
    match = _COORDINATE.fullmatch(fold_text(text))
    if match is None:
        raise InvalidRowError(ImportRowErrorCode.INVALID_COORDINATES)
    degrees = float(match["number"].replace(",", "."))
    if abs(degrees) > max_degrees:
        raise InvalidRowError(ImportRowErrorCode.INVALID_COORDINATES)
    return -abs(degrees) if match["hemisphere"] in ("s", "w") else degrees


def _read_alert_distance(row: SheetRow) -> int | None:
    text = _get_text(row, Column.ALERT_DISTANCE)
    if not text:
        return None
    try:
        return int(text)
    except ValueError as error:
        raise InvalidRowError(
            ImportRowErrorCode.INVALID_VALUE, ImportRowField.ALERT_DISTANCE_FT
        ) from error


def _read_unconverted_text(
    row: SheetRow, column: Column | ExtraCodeColumn, field: ImportRowField
) -> str:
    if _get_cell(row, column).is_converted:
        raise InvalidRowError(ImportRowErrorCode.CODE_NOT_TEXT, field)
    return _get_text(row, column)


def _read_extra_codes(row: SheetRow) -> list[dict[str, str]]:
    columns = row.header.indexes_by_column
    numbers = sorted({column.number for column in columns if isinstance(column, ExtraCodeColumn)})
    extra_codes = []
    for number in numbers:
        label = _get_text(row, ExtraCodeColumn(number, is_label=True))
        code_column = ExtraCodeColumn(number, is_label=False)
        code = _read_unconverted_text(row, code_column, ImportRowField.EXTRA_CODES)
        if label or code:
            extra_codes.append({"label": label, "code": code})
    return extra_codes


def _read_notes(row: SheetRow) -> str:
    """Return the notes, followed by one "title: value" line for each unknown column."""
    known_indexes = set(row.header.indexes_by_column.values())
    unknown_values = [
        _join_non_empty(": ", title, cell.text)
        for index, (title, cell) in enumerate(zip(row.header.titles, row.cells, strict=False))
        if cell.text and index not in known_indexes
    ]
    return _join_non_empty("\n", _get_text(row, Column.NOTES), *unknown_values)


def _get_cell(row: SheetRow, column: Column | ExtraCodeColumn) -> Cell:
    index = row.header.indexes_by_column.get(column)
    return EMPTY_CELL if index is None or index >= len(row.cells) else row.cells[index]


def _get_text(row: SheetRow, column: Column | ExtraCodeColumn) -> str:
    cell = _get_cell(row, column)
    return cell.raw_text if row.header.is_export else cell.text


def _join_non_empty(separator: str, *parts: str) -> str:
    return separator.join(part for part in parts if part)
