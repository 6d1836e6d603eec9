"""Streams the visible sheets of an XLSX file as rows of text."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NamedTuple

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import coordinate_to_tuple
from openpyxl.worksheet.worksheet import Worksheet

from gatecue.errors import ErrorCode
from gatecue.imports.cells import Cell, NumberedRow, read_xlsx_cell
from gatecue.imports.errors import SpreadsheetError

MAX_UNPACKED_BYTES = 50 * 1024 * 1024
MAX_COLUMN_COUNT = 100
MAX_ROW_NUMBER = 1_048_576

# openpyxl's streaming mode omits merged ranges, and its other mode allocates each of their cells.
_MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+\d+):[A-Z]+(\d+)"')


class MergedRange(NamedTuple):
    first_cell: Cell
    last_row_number: int


@contextmanager
def open_sheets(content: bytes) -> Iterator[dict[str, Iterator[NumberedRow]]]:
    """Yield the non-empty rows of each visible sheet, by sheet name."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile never inflates a member beyond the size that its entry declares.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise SpreadsheetError(ErrorCode.FILE_TOO_LARGE)

    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
    with closing(reader.archive):
        reader.read()
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        yield {
            sheet.title: _fill_merged_cells(
                _read_rows(sheet), reader.archive.read(paths[sheet.title])
            )
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
        }


def _read_rows(sheet: Worksheet) -> Iterator[NumberedRow]:
    # Explicit bounds override the dimensions in the file, which some programs write wrongly.
    rows = sheet.iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT + 1)
    for row_number, xlsx_cells in enumerate(rows, start=1):
        if all(cell.value is None for cell in xlsx_cells):
            continue
        *cells, excess_cell = map(read_xlsx_cell, xlsx_cells)
        if excess_cell.text:
            raise SpreadsheetError(ErrorCode.TOO_MANY_COLUMNS)
        if any(cell.text for cell in cells):
            yield row_number, cells


def _fill_merged_cells(rows: Iterator[NumberedRow], sheet_xml: bytes) -> Iterator[NumberedRow]:
    """Copy the first cell of each merged range to the rows below it that the range covers."""
    last_rows_by_first_cell = {
        coordinate_to_tuple(first_cell.decode()): int(last_row)
        for first_cell, last_row in _MERGED_RANGE.findall(sheet_xml)
    }
    ranges_by_index: dict[int, MergedRange] = {}
    for row_number, cells in rows:
        for index, cell in enumerate(cells):
            merged_range = ranges_by_index.get(index)
            if merged_range and row_number <= merged_range.last_row_number:
                cells[index] = merged_range.first_cell
            elif last_row_number := last_rows_by_first_cell.get((row_number, index + 1)):
                ranges_by_index[index] = MergedRange(cell, last_row_number)
        yield row_number, cells
