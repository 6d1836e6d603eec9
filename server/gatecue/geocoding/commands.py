from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, BinaryIO

import typer
from sqlalchemy.exc import OperationalError, ProgrammingError

from gatecue.database import open_session
from gatecue.geocoding.importer import import_rows
from gatecue.geocoding.source_reader import SkippedRow, SourceFileError, SourceRow, read_source

PROGRESS_INTERVAL_ROWS = 100_000


def import_addresses(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    replace: Annotated[
        bool, typer.Option("--replace", help="Remove all previously imported addresses.")
    ] = False,
) -> None:
    """Load an OpenAddresses FILE (.csv or GeoJSON lines, optionally .gz) into the geocoder."""
    try:
        with file.open("rb") as stream, open_session() as session:
            report = import_rows(session, _read_with_progress(stream, file), replace=replace)
            session.commit()
    except SourceFileError as error:
        raise SystemExit(f"Nothing was imported from {file}: {error}.") from error
    except (OperationalError, ProgrammingError) as error:
        raise SystemExit(
            f"Nothing was imported. Check DATABASE_URL and run `gatecue migrate`.\n{error.orig}"
        ) from error

    skipped_row_count = report.skipped_row_counts.total()
    typer.echo(f"Imported {report.imported_row_count:,} rows; skipped {skipped_row_count:,}.")
    for reason, row_count in report.skipped_row_counts.items():
        typer.echo(
            f"  {reason}: {row_count:,} (first on line {report.first_skipped_lines[reason]})"
        )


def _read_with_progress(stream: BinaryIO, file: Path) -> Iterator[SourceRow | SkippedRow]:
    file_size = file.stat().st_size
    for row_count, row in enumerate(read_source(stream, file), start=1):
        if row_count % PROGRESS_INTERVAL_ROWS == 0:
            typer.echo(f"Read {row_count:,} rows ({stream.tell() / file_size:.0%})", err=True)
        yield row
    typer.echo("Indexing addresses", err=True)
