"""Reads an uploaded CSV, TSV or XLSX file into rows of text."""

import csv
import io
import itertools
import statistics
import zipfile
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

from bs4 import UnicodeDammit

from gatecue.errors import ErrorCode
from gatecue.imports.cells import Cell, NumberedRow, read_text_cell
from gatecue.imports.errors import SpreadsheetError
from gatecue.imports.headers import Header, parse_header
from gatecue.imports.workbook import open_sheets

MAX_ROW_COUNT = 5000
HEADER_SEARCH_ROW_COUNT = 50

# Some Android document providers name a file without its extension.
SUPPORTED_EXTENSIONS = {"", ".csv", ".tsv", ".tab", ".txt", ".xlsx"}
# The first one wins a tie, so the commas in a one-column file stay in its addresses.
_DELIMITERS = ("\t", ";", ",", "|")


@dataclass(frozen=True)
class SheetRow:
    sheet_name: str
    row_number: int
    header: Header
    cells: list[Cell]
    # Exceeds the header's length where a program ends every data row with a delimiter.
    median_cell_count: int


class HeaderRow(NamedTuple):
    row_number: int
    header: Header


def read_spreadsheet(extension: str, content: bytes) -> list[SheetRow]:
    """Return the non-empty rows below the header of each sheet. Raises SpreadsheetError."""
    if not content.strip():
        raise SpreadsheetError(ErrorCode.EMPTY_FILE)
    is_xlsx = extension == ".xlsx" or zipfile.is_zipfile(io.BytesIO(content))
    rows = _read_xlsx(content) if is_xlsx else _read_delimited_text(content)
    if not rows:
        raise SpreadsheetError(ErrorCode.EMPTY_FILE)
    return rows


def _read_delimited_text(content: bytes) -> list[SheetRow]:
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup
    if text is None or "\0" in text:
        raise SpreadsheetError(ErrorCode.UNREADABLE_FILE)

    def count_known_columns(delimiter: str) -> int:
        rows = _split_text(text, delimiter, strict=False)
        header_row = _find_header(itertools.islice(rows, HEADER_SEARCH_ROW_COUNT))
        return len(header_row.header.indexes_by_column) if header_row else 0

    try:
        delimiter = max(_DELIMITERS, key=count_known_columns)
        # Without strict mode, an unclosed quote would silently consume the rows after it.
        return _collect_rows({"": _split_text(text, delimiter, strict=True)})
    except csv.Error as error:
        raise SpreadsheetError(ErrorCode.UNREADABLE_FILE) from error


def _split_text(text: str, delimiter: str, *, strict: bool) -> Iterator[NumberedRow]:
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    for row_number, values in enumerate(reader, start=1):
        if "".join(values).strip():
            yield row_number, [read_text_cell(value) for value in values]


def _read_xlsx(content: bytes) -> list[SheetRow]:
    try:
        with open_sheets(content) as rows_by_sheet:
            # Rows carry a sheet name only where it tells them apart.
            if len(rows_by_sheet) == 1:
                return _collect_rows({"": next(iter(rows_by_sheet.values()))})
            return _collect_rows(rows_by_sheet)
    except SpreadsheetError:
        raise
    # openpyxl has no error type of its own: damaged input raises any exception from its parser.
    except Exception as error:
        raise SpreadsheetError(ErrorCode.UNREADABLE_FILE) from error


def _collect_rows(rows_by_sheet: dict[str, Iterator[NumberedRow]]) -> list[SheetRow]:
    """Return the data rows of every sheet that has a header."""
    sheet_rows: list[SheetRow] = []
    has_content = has_header = False
    for sheet_name, rows in rows_by_sheet.items():
        leading_rows = list(itertools.islice(rows, HEADER_SEARCH_ROW_COUNT))
        has_content = has_content or bool(leading_rows)
        header_row = _find_header(leading_rows)
        if header_row is None:
            continue
        has_header = True
        header_row_number, header = header_row
        median_cell_count = statistics.median_low(
            len(cells) for row_number, cells in leading_rows if row_number >= header_row_number
        )
        for row_number, cells in itertools.chain(leading_rows, rows):
            is_repeated_header = tuple(cell.text for cell in cells) == header.titles
            if row_number > header_row_number and not is_repeated_header:
                sheet_rows.append(
                    SheetRow(sheet_name, row_number, header, cells, median_cell_count)
                )
            if len(sheet_rows) > MAX_ROW_COUNT:
                raise SpreadsheetError(ErrorCode.TOO_MANY_ROWS)
    if has_content and not has_header:
        raise SpreadsheetError(ErrorCode.MISSING_HEADER)
    return sheet_rows


def _find_header(rows: Iterable[NumberedRow]) -> HeaderRow | None:
    """Return the first row that names the most known columns."""
    header_rows = [
        HeaderRow(row_number, header)
        for row_number, cells in rows
        if (header := parse_header([cell.text for cell in cells]))
    ]
    return max(header_rows, key=lambda row: len(row.header.indexes_by_column), default=None)
