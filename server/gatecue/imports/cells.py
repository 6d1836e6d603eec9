"""Converts spreadsheet cells to the text that their author sees."""

import re
from datetime import datetime, time
from typing import NamedTuple

from openpyxl.cell.cell import ERROR_CODES, MergedCell
from openpyxl.cell.cell import Cell as XlsxCell
from openpyxl.styles.numbers import FORMAT_GENERAL
from openpyxl.utils.escape import unescape

# Exporters wrap a value as ="0071" so that Excel keeps it as text.
_TEXT_FORMULA = re.compile(r'="(.*)"')
_MONTH = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|ago|dic"
# How spreadsheet programs write, in a text file, a value that they have converted.
_CONVERTED_TEXT = re.compile(
    rf"""
      \d(?:[.,]\d+)? e[+-]\d\d+                          # 1.23E+11
    | \d\d?/\d\d?/\d{{2,4}} | \d{{4}}-\d\d-\d\d          # 12/4/2026, 2026-12-04
    | \d\d?-(?:{_MONTH})(?:-\d+)? | (?:{_MONTH})-\d\d    # 4-Dec, Dec-71
    | \d\d?:\d\d(?::\d\d)? \s [ap]m                      # 2:00 AM
    | err:\d+                                            # a formula error in LibreOffice
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Typing "1E5" or "1200%" stores another number, and leaves only such a format as evidence.
_SCALING_FORMAT = re.compile(r"E[+-]|%")
# A format of digit placeholders and literals, such as 0000, 00-00 or "#"0000.
_FORMAT_TOKEN = re.compile(
    r'(?P<placeholder>[0#])|"(?P<quoted>[^"]*)"|\\(?P<escaped>.)|(?P<literal>[ ()-])'
)
_UNSTORABLE_CHARACTER = re.compile("[\0\ud800-\udfff]")
_MAX_EXACT_DIGIT_COUNT = 15


class Cell(NamedTuple):
    raw_text: str
    # The spreadsheet program turned what was typed into a date, an error or another number.
    is_converted: bool = False

    @property
    def text(self) -> str:
        return self.raw_text.strip()


EMPTY_CELL = Cell("")

NumberedRow = tuple[int, list[Cell]]


def read_text_cell(value: str) -> Cell:
    text = value.strip()
    if match := _TEXT_FORMULA.fullmatch(text):
        return Cell(match[1])
    is_converted = text in ERROR_CODES or _CONVERTED_TEXT.fullmatch(text) is not None
    return Cell(text, is_converted)


def read_xlsx_cell(cell: XlsxCell | MergedCell) -> Cell:
    match cell.value:
        case None:
            return EMPTY_CELL
        case str(text):
            text = _UNSTORABLE_CHARACTER.sub("", unescape(text))
            return Cell(text, is_converted=cell.data_type == "e")
        case bool(flag):
            return Cell(str(flag).upper())
        case int(number) | float(number) if float(number).is_integer():
            is_rounded = abs(number) >= 10**_MAX_EXACT_DIGIT_COUNT
            is_scaled = _SCALING_FORMAT.search(cell.number_format) is not None
            return Cell(_format_integer(int(number), cell.number_format), is_rounded or is_scaled)
        case float(number):
            return Cell(str(number), is_converted=cell.number_format != FORMAT_GENERAL)
        case datetime() as timestamp if timestamp.time() == time():
            return Cell(timestamp.date().isoformat(), is_converted=True)
        case other:
            return Cell(str(other), is_converted=True)


def _format_integer(number: int, number_format: str) -> str:
    """Apply `number_format` if it is a digit mask; any other format leaves the plain digits."""
    mask = number_format.split(";")[0]
    if number < 0 or _FORMAT_TOKEN.sub("", mask):
        return str(number)

    tokens = list(_FORMAT_TOKEN.finditer(mask))
    placeholder_count = sum(1 for token in tokens if token["placeholder"])
    if placeholder_count == 0:
        return str(number)
    digits = str(number).rjust(placeholder_count)
    # The first placeholder takes all digits in excess of `placeholder_count`.
    overflow_end = len(digits) - placeholder_count + 1
    digit_groups = iter([digits[:overflow_end], *digits[overflow_end:]])
    parts = []
    for token in tokens:
        if token["placeholder"]:
            padding = "0" if token["placeholder"] == "0" else ""
            parts.append(next(digit_groups).strip() or padding)
        else:
            parts.append(token["quoted"] or token["escaped"] or token["literal"] or "")
    return "".join(parts).strip()
