"""Merges source rows into the geocoder's tables, inside the caller's transaction."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import cast

import psycopg
from sqlalchemy import text
from sqlalchemy.orm import Session

from gatecue.geocoding.search_keys import build_street_keys
from gatecue.geocoding.source_reader import SkippedRow, SkipReason, SourceFileError, SourceRow

NAME_BATCH_SIZE = 5000

_CREATE_STAGING_TABLES = text("""
    CREATE TEMPORARY TABLE staged_rows (
        name text, normalized_name text, city text, normalized_city text, region text,
        postcode text, number text, number_key text, base_number integer, unit text,
        lat double precision, lng double precision
    );
    CREATE TEMPORARY TABLE staged_names (normalized_name text, search_keys text[])
""")

_UPSERT_STREETS = text("""
    INSERT INTO geocoder_streets (
        normalized_name, normalized_city, region, postcode, name, city, lat, lng, search_keys
    )
    SELECT streets.*, search_keys
    FROM (
        SELECT normalized_name, normalized_city, region, postcode,
               min(name), min(city), avg(lat), avg(lng)
        FROM staged_rows
        GROUP BY normalized_name, normalized_city, region, postcode
    ) AS streets
    JOIN staged_names USING (normalized_name)
    ON CONFLICT (normalized_name, normalized_city, region, postcode) DO UPDATE
    SET name = excluded.name, city = excluded.city, search_keys = excluded.search_keys
""")

# Four decimals are about 36 ft, so the units of a tower collapse into one point.
_STAGE_POINTS = text("""
    CREATE TEMPORARY TABLE staged_points AS
    SELECT streets.id AS street_id, base_number, number_key, min(number) AS number,
           array_remove(array_agg(DISTINCT unit), '') AS units,
           avg(staged_rows.lat) AS lat, avg(staged_rows.lng) AS lng
    FROM staged_rows
    JOIN geocoder_streets AS streets USING (normalized_name, normalized_city, region, postcode)
    GROUP BY streets.id, base_number, number_key,
             round(staged_rows.lat * 10000), round(staged_rows.lng * 10000);
    ANALYZE staged_points
""")

# Many sources have no city or ZIP code, so only a point within about a mile is the same address.
_REPLACE_POINTS = text("""
    DELETE FROM geocoder_points AS stored USING staged_points AS staged
    WHERE stored.street_id = staged.street_id
      AND stored.base_number = staged.base_number
      AND stored.number_key = staged.number_key
      AND abs(stored.lat - staged.lat) < 0.015
      AND abs(stored.lng - staged.lng) < 0.02;
    INSERT INTO geocoder_points (street_id, base_number, number_key, number, units, lat, lng)
    SELECT * FROM staged_points ORDER BY street_id, base_number
""")


@dataclass
class ImportReport:
    imported_row_count: int = 0
    skipped_row_counts: Counter[SkipReason] = field(default_factory=Counter)
    first_skipped_lines: dict[SkipReason, int] = field(default_factory=dict)


def import_rows(
    session: Session, rows: Iterable[SourceRow | SkippedRow], *, replace: bool = False
) -> ImportReport:
    """Add `rows`, replacing stored copies of the same addresses, or everything if `replace`."""
    # This mode blocks a second import and lets queries read the old data until the commit.
    session.execute(text("LOCK TABLE geocoder_streets IN SHARE ROW EXCLUSIVE MODE"))
    session.execute(_CREATE_STAGING_TABLES)
    report = _stage_rows(session, rows)
    if report.imported_row_count == 0:
        raise SourceFileError("the file has no row with a number, a street and coordinates")
    _stage_search_keys(session)
    session.execute(text("ANALYZE staged_rows, staged_names"))

    if replace:
        session.execute(text("DELETE FROM geocoder_points; DELETE FROM geocoder_streets"))
    session.execute(_UPSERT_STREETS)
    session.execute(text("ANALYZE geocoder_streets"))
    session.execute(_STAGE_POINTS)
    session.execute(_REPLACE_POINTS)
    session.execute(text("ANALYZE geocoder_points"))
    session.execute(text("DROP TABLE staged_rows, staged_names, staged_points"))
    return report


def _stage_rows(session: Session, rows: Iterable[SourceRow | SkippedRow]) -> ImportReport:
    report = ImportReport()
    with _open_cursor(session) as cursor, cursor.copy("COPY staged_rows FROM STDIN") as copy:
        for row in rows:
            if isinstance(row, SkippedRow):
                report.skipped_row_counts[row.reason] += 1
                report.first_skipped_lines.setdefault(row.reason, row.line_number)
            else:
                copy.write_row(row)
                report.imported_row_count += 1
    return report


def _stage_search_keys(session: Session) -> None:
    names = session.scalars(
        text("SELECT DISTINCT normalized_name FROM staged_rows"),
        execution_options={"yield_per": NAME_BATCH_SIZE},
    )
    for batch in names.partitions(NAME_BATCH_SIZE):
        with _open_cursor(session) as cursor, cursor.copy("COPY staged_names FROM STDIN") as copy:
            for name in batch:
                copy.write_row((name, build_street_keys(name)))


def _open_cursor(session: Session) -> psycopg.Cursor:
    """Return a driver cursor in the session's transaction, because SQLAlchemy has no COPY."""
    return cast(psycopg.Connection, session.connection().connection.driver_connection).cursor()
