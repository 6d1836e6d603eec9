"""Writes a driver's addresses as an XLSX file that the import reads back."""

import io
import re
from collections.abc import Sequence
from typing import NamedTuple

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet

from gatecue.accounts.schemas import Language
from gatecue.addresses.schemas import AddressFields

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 24

# XLSX writes characters that XML cannot hold as _xHHHH_, and escapes that pattern itself.
_ESCAPED_CHARACTER = re.compile("[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")


class ExportTexts(NamedTuple):
    sheet_name: str
    titles: tuple[str, ...]
    extra_code_titles: tuple[str, str]
    yes: str
    no: str


_TEXTS: dict[Language, ExportTexts] = {
    "en": ExportTexts(
        sheet_name="Addresses",
        titles=(
            "Label",
            "Street",
            "Unit",
            "Gate code",
            "Instructions",
            "Private notes",
            "Latitude",
            "Longitude",
            "Alert enabled",
            "Alert distance (ft)",
        ),
        extra_code_titles=("Extra code {number} label", "Extra code {number}"),
        yes="Yes",
        no="No",
    ),
    "es": ExportTexts(
        sheet_name="Direcciones",
        titles=(
            "Etiqueta",
            "Dirección",
            "Unidad",
            "Código de acceso",
            "Instrucciones",
            "Notas privadas",
            "Latitud",
            "Longitud",
            "Alerta activada",
            "Distancia de alerta (pies)",
        ),
        extra_code_titles=("Código adicional {number} (etiqueta)", "Código adicional {number}"),
        yes="Sí",
        no="No",
    ),
}


def build_workbook(addresses: Sequence[AddressFields], language: Language) -> bytes:
    texts = _TEXTS[language]
    extra_code_count = max([1, *(len(address.extra_codes) for address in addresses)])
    titles = [
        *texts.titles,
        *(
            title.format(number=number)
            for number in range(1, extra_code_count + 1)
            for title in texts.extra_code_titles
        ),
    ]

    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(texts.sheet_name)
    sheet.freeze_panes = "A2"
    for column_number in range(1, len(titles) + 1):
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
    header_cells = [_build_text_cell(sheet, title) for title in titles]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for address in addresses:
        sheet.append(
            _build_text_cell(sheet, value)
            if isinstance(value, str)
            else _build_number_cell(sheet, value)
            for value in _list_values(address, texts)
        )

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _list_values(address: AddressFields, texts: ExportTexts) -> list[str | float]:
    return [
        address.label,
        address.street,
        address.unit_info,
        address.gate_code,
        address.instructions,
        address.private_notes,
        address.lat,
        address.lng,
        texts.yes if address.alert_enabled else texts.no,
        address.alert_distance_ft or "",
        *(value for extra in address.extra_codes for value in (extra.label, extra.code)),
    ]


def _build_number_cell(sheet: WriteOnlyWorksheet, number: float) -> Cell:
    # openpyxl would round a coordinate to 16 significant digits.
    cell = WriteOnlyCell(sheet, repr(number))
    cell.data_type = "n"
    return cell


def _build_text_cell(sheet: WriteOnlyWorksheet, text: str) -> Cell:
    escaped_text = _ESCAPED_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
    cell = WriteOnlyCell(sheet, escaped_text)
    # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
    cell.data_type = "s"
    cell.number_format = FORMAT_TEXT
    return cell
