"""Streams address rows from an OpenAddresses CSV or GeoJSON-lines file."""

import csv
import gzip
import io
import json
import re
import string
import zlib
from collections.abc import Iterable, Iterator, Mapping
from enum import StrEnum
from functools import lru_cache
from pathlib import Path
from typing import BinaryIO, NamedTuple

from gatecue.geocoding.normalizer import normalize_street
from gatecue.geocoding.query_parser import get_base_number, normalize_house_number, normalize_unit
from gatecue.geocoding.vocabulary import DIRECTIONALS_BY_ABBREVIATION

MAX_FIELD_LENGTH = 150

_REQUIRED_COLUMNS = ("lon", "lat", "number", "street")
_TEXT_FIELDS = ("number", "street", "unit", "city", "region", "postcode")


class SourceFileError(Exception):
    """The file as a whole cannot be imported."""


class SkipReason(StrEnum):
    MALFORMED = "malformed row"
    INVALID_COORDINATES = "invalid coordinates"
    MISSING_NUMBER = "no house number"
    MISSING_STREET = "no street"


class SkippedRow(NamedTuple):
    line_number: int
    reason: SkipReason


class SourceRow(NamedTuple):
    """The fields are in the order of the importer's `staged_rows` columns."""

    name: str
    normalized_name: str
    city: str
    normalized_city: str
    region: str
    postcode: str
    number: str
    number_key: str
    base_number: int
    unit: str
    lat: float
    lng: float


def read_source(stream: BinaryIO, path: Path) -> Iterator[SourceRow | SkippedRow]:
    """Yield one result per row of `stream`, in the format that the extension of `path` names."""
    filename = path.name.lower()
    is_csv = filename.removesuffix(".gz").endswith(".csv")
    byte_stream = gzip.GzipFile(fileobj=stream) if filename.endswith(".gz") else stream
    try:
        with io.TextIOWrapper(byte_stream, encoding="utf-8-sig", newline="") as lines:
            yield from _read_csv(lines) if is_csv else _read_geojson_lines(lines)
    except (OSError, EOFError, UnicodeDecodeError, csv.Error, zlib.error) as error:
        raise SourceFileError(f"the file is unreadable: {error}") from error


def _read_csv(lines: Iterable[str]) -> Iterator[SourceRow | SkippedRow]:
    # Without strict mode, an unclosed quote would silently consume the rows after it.
    reader = csv.reader(lines, strict=True)
    columns = [column.strip().lower() for column in next(reader, [])]
    missing_columns = [column.upper() for column in _REQUIRED_COLUMNS if column not in columns]
    if missing_columns:
        raise SourceFileError(
            f"the comma-separated header on line 1 has no column {', '.join(missing_columns)}"
        )
    for cells in reader:
        if len(cells) == len(columns):
            fields = dict(zip(columns, cells, strict=True))
            yield _parse_row(reader.line_num, fields, fields["lat"], fields["lon"])
        elif cells:
            yield SkippedRow(reader.line_num, SkipReason.MALFORMED)


def _read_geojson_lines(lines: Iterable[str]) -> Iterator[SourceRow | SkippedRow]:
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            feature = json.loads(line)
            properties = dict(feature["properties"])
            lng, lat, *_ = feature["geometry"]["coordinates"] if feature["geometry"] else ("", "")
        except (ValueError, KeyError, TypeError):
            yield SkippedRow(line_number, SkipReason.MALFORMED)
        else:
            yield _parse_row(line_number, properties, str(lat), str(lng))


def _parse_row(
    line_number: int, fields: Mapping[str, object], lat_text: str, lng_text: str
) -> SourceRow | SkippedRow:
    values = [" ".join(str(fields.get(field) or "").split()) for field in _TEXT_FIELDS]
    if any(len(value) > MAX_FIELD_LENGTH or not value.isprintable() for value in values):
        return SkippedRow(line_number, SkipReason.MALFORMED)
    number, street, unit, city, region, postcode = values

    coordinates = _parse_coordinates(lat_text, lng_text)
    if coordinates is None:
        return SkippedRow(line_number, SkipReason.INVALID_COORDINATES)
    base_number = get_base_number(number)
    if base_number is None:
        return SkippedRow(line_number, SkipReason.MISSING_NUMBER)
    name, normalized_name = _prepare_name(street)
    if not normalized_name:
        return SkippedRow(line_number, SkipReason.MISSING_STREET)

    return SourceRow(
        name,
        normalized_name,
        *_prepare_name(city),
        region.upper(),
        _shorten_zip_code(postcode),
        number,
        normalize_house_number(number),
        base_number,
        normalize_unit(unit),
        *coordinates,
    )


def _shorten_zip_code(postcode: str) -> str:
    """Return the first five digits of "01001-1234", "010011234" or "01001.0"."""
    match = re.match(r"\d{5}", postcode)
    return match[0] if match else postcode


def _parse_coordinates(lat_text: str, lng_text: str) -> tuple[float, float] | None:
    try:
        lat, lng = float(lat_text), float(lng_text)
    except ValueError:
        return None
    is_valid = abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)
    return (lat, lng) if is_valid else None


@lru_cache(maxsize=50_000)
def _prepare_name(text: str) -> tuple[str, str]:
    """Return the display form of a street or city name, and its normalized form."""
    display_name = text
    if text.isupper():
        display_name = " ".join(
            word if word.lower() in DIRECTIONALS_BY_ABBREVIATION else string.capwords(word, "-")
            for word in text.split()
        )
    return display_name, normalize_street(text)
