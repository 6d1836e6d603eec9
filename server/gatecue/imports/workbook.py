"""Streams the visible sheets of an XLSX file as rows of text."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import closing, contextmanager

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
            sheet.title: _read_rows(sheet, reader.archive.read(paths[sheet.title]))
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
        }


def _read_rows(sheet: Worksheet, sheet_xml: bytes) -> Iterator[NumberedRow]:
    """A cell that is merged over several rows gives its value to each of them."""
    last_rows_by_anchor = {
        coordinate_to_tuple(anchor.decode()): int(last_row)
        for anchor, last_row in _MERGED_RANGE.findall(sheet_xml)
    }
    merges_by_index: dict[int, tuple[Cell, int]] = {}

    # Explicit bounds override the dimensions in the file, which some programs write wrongly.
    rows = sheet.iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT + 1)
    for row_number, xlsx_cells in enumerate(rows, start=1):
        if all(cell.value is None for cell in xlsx_cells):
            continue
        cells = [read_xlsx_cell(cell) for cell in xlsx_cells]
        if cells.pop().text:
            raise SpreadsheetError(ErrorCode.TOO_MANY_COLUMNS)

        for index, (merged_cell, last_row) in merges_by_index.items():
            if row_number <= last_row:
                cells[index] = merged_cell
        for index, cell in enumerate(cells):
            if (row_number, index + 1) in last_rows_by_anchor:
                merges_by_index[index] = cell, last_rows_by_anchor[row_number, index + 1]
        if any(cell.text for cell in cells):
            yield row_number, cells
