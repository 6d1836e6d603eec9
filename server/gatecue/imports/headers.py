"""Recognizes a spreadsheet's columns by their English and Spanish titles."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from gatecue.geocoding.normalizer import split_words


class Column(Enum):
    LABEL = auto()
    HOUSE_NUMBER = auto()
    STREET = auto()
    CITY = auto()
    STATE = auto()
    ZIP = auto()
    UNIT = auto()
    GATE_CODE = auto()
    INSTRUCTIONS = auto()
    NOTES = auto()
    LATITUDE = auto()
    LONGITUDE = auto()
    ALERT_ENABLED = auto()
    ALERT_DISTANCE = auto()


class ExtraCodeColumn(NamedTuple):
    number: int
    is_label: bool


# Where a sheet has two titles of one column, the earlier one here wins and the other is unknown.
_TITLES = {
    Column.LABEL: "label, name, customer name, customer, client, stop name, location name, place,"
    " etiqueta, nombre, nombre del cliente, cliente, lugar",
    Column.HOUSE_NUMBER: "house number, house no, street number, street no, numero de casa,"
    " numero exterior",
    Column.STREET: "address, street address, full address, delivery address, address 1,"
    " address line 1, addr, street, street name, direccion, direccion de entrega, domicilio,"
    " calle, calle y numero",
    Column.CITY: "city, town, ciudad, localidad, municipio",
    Column.STATE: "state, region, province, provincia, estado",
    Column.ZIP: "zip, zip code, postal code, postcode, codigo postal, cp",
    Column.UNIT: "unit, unit info, unit number, unit no, unit building, apt, apartment, apt number,"
    " apt no, apt unit, unit apt, apt suite, suite, address 2, address line 2, building, unidad,"
    " apartamento, apto, departamento, depto, piso, edificio",
    Column.GATE_CODE: "gate code, gate codes, access code, entry code, door code, codigo de acceso,"
    " codigo de puerta, codigo de la puerta, codigo de porton, codigo del porton,"
    " codigo de entrada, code, codes, codigo, clave de acceso, clave, gate, pin",
    Column.INSTRUCTIONS: "instructions, instruction, delivery instructions, directions,"
    " instrucciones, instrucciones de entrega, indicaciones",
    Column.NOTES: "private notes, notes, note, comments, comment, notas privadas, notas, nota,"
    " comentarios, observaciones",
    Column.LATITUDE: "latitude, lat, latitud",
    Column.LONGITUDE: "longitude, lng, lon, long, longitud",
    Column.ALERT_ENABLED: "alert enabled, alerta activada",
    Column.ALERT_DISTANCE: "alert distance ft, distancia de alerta pies",
}
_TITLE_KEYS = {column: titles.replace(" ", "").split(",") for column, titles in _TITLES.items()}
_EXTRA_CODE_KEY = re.compile(
    r"(?:extracode|codigoadicional)(?P<number>\d{1,2})?(?P<label>label|etiqueta)?"
)
_REMARK = re.compile(r"\(.*?\)")


@dataclass(frozen=True)
class Header:
    titles: tuple[str, ...]
    indexes_by_column: dict[Column | ExtraCodeColumn, int]

    @property
    def is_export(self) -> bool:
        """Whether the sheet has the columns that only GateCue's own export writes."""
        return {Column.ALERT_ENABLED, Column.ALERT_DISTANCE} <= self.indexes_by_column.keys()


def parse_header(titles: Sequence[str]) -> Header | None:
    """Return the header that `titles` form, or None if they name no address or coordinates."""
    indexes_by_key: dict[str, int] = {}
    for index, title in enumerate(titles):
        indexes_by_key.setdefault(_get_title_key(title), index)
    for index, title in enumerate(titles):
        indexes_by_key.setdefault(_get_title_key(_REMARK.sub("", title)), index)

    indexes: dict[Column | ExtraCodeColumn, int] = {}
    for column, keys in _TITLE_KEYS.items():
        if matching_keys := [key for key in keys if key in indexes_by_key]:
            indexes[column] = indexes_by_key[matching_keys[0]]
    for key, index in indexes_by_key.items():
        if match := _EXTRA_CODE_KEY.fullmatch(key):
            extra_column = ExtraCodeColumn(int(match["number"] or 1), bool(match["label"]))
            indexes.setdefault(extra_column, index)

    has_coordinates = Column.LATITUDE in indexes and Column.LONGITUDE in indexes
    return Header(tuple(titles), indexes) if Column.STREET in indexes or has_coordinates else None


def _get_title_key(title: str) -> str:
    return "".join(split_words(title))
