import gzip
import json

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from gatecue.cli import cli
from gatecue.geocoding.models import GeocoderPoint
from gatecue.geocoding.schemas import GeocodeCandidate
from gatecue.geocoding.service import search_addresses
from tests.support.town import EXAMPLETON, TOWN_ROWS, build_source_csv, get_latitude

FIG_LANE = build_source_csv([("3", "Fig Ln", "", 0, *EXAMPLETON)])
QUILL_ROAD = build_source_csv([("11", "Quill Rd", "", 0, *EXAMPLETON)])


def build_feature(coordinates=(-71.0, 42.0), **changes):
    properties = {
        "number": "3",
        "street": "FIG LN",
        "unit": None,
        "city": "EXAMPLETON",
        "region": "ma",
        "postcode": "01001",
    }
    geometry = {"type": "Point", "coordinates": coordinates} if coordinates else None
    feature = {"type": "Feature", "properties": properties | changes, "geometry": geometry}
    return json.dumps(feature).encode() + b"\n"


@pytest.fixture
def import_file(session, tmp_path):
    def run_command(filename, content, *options):
        path = tmp_path / filename
        path.write_bytes(content)
        return CliRunner().invoke(cli, ["import-addresses", str(path), *options])

    return run_command


def search_labels(session, text):
    points = search_addresses(session, text, None)
    return [GeocodeCandidate.from_point(point).label for point in points]


def count_points(session):
    return session.scalar(select(func.count()).select_from(GeocoderPoint))


@pytest.mark.parametrize(
    ("filename", "content"),
    [
        ("town.csv", FIG_LANE),
        ("town.CSV", b"\xef\xbb\xbf" + FIG_LANE),
        ("town.csv.gz", gzip.compress(FIG_LANE)),
        ("town.geojson", build_feature()),
        ("town.geojson.gz", gzip.compress(build_feature(number=3))),
    ],
    ids=["csv", "csv with BOM", "gzipped csv", "geojson", "gzipped geojson"],
)
def test_reads_each_format(session, import_file, filename, content):
    import_file(filename, content)

    assert search_labels(session, "3 fig ln") == ["3 Fig Ln, Exampleton, MA 01001"]


@pytest.mark.parametrize("postcode", ["01001-1234", "010011234", "01001.0"])
def test_keeps_five_digits_of_a_zip_code(session, import_file, postcode):
    import_file("town.geojson", build_feature(postcode=postcode))

    assert search_labels(session, "3 fig ln") == ["3 Fig Ln, Exampleton, MA 01001"]


def test_label_omits_a_missing_locality(session, import_file):
    import_file("town.geojson", build_feature(city="", region="", postcode=""))

    assert search_labels(session, "3 fig ln, exampleton") == ["3 Fig Ln"]


def test_reports_skipped_rows_by_reason(import_file):
    lines = [
        build_feature(),
        build_feature(number=""),
        build_feature(street=" "),
        build_feature(coordinates=None),
        build_feature(coordinates=(-71, 95)),
        build_feature(street="Fig\0"),
        b"{not json\n",
    ]

    result = import_file("town.geojson", b"".join(lines))

    assert result.stdout.splitlines() == [
        "Imported 1 rows; skipped 6.",
        "  no house number: 1 (first on line 2)",
        "  no street: 1 (first on line 3)",
        "  invalid coordinates: 2 (first on line 4)",
        "  malformed row: 2 (first on line 6)",
    ]


def test_shows_progress(import_file, monkeypatch):
    monkeypatch.setattr("gatecue.geocoding.commands.PROGRESS_INTERVAL_ROWS", 10)

    assert "Read 20 rows" in import_file("town.csv", build_source_csv(TOWN_ROWS)).stderr


def test_second_run_adds_no_duplicates(session, import_file):
    import_file("town.csv", build_source_csv(TOWN_ROWS))
    import_file("copy.csv", build_source_csv(TOWN_ROWS))

    assert count_points(session) == len(TOWN_ROWS)


def test_newer_file_moves_an_address(session, import_file):
    import_file("old.csv", FIG_LANE)
    import_file("new.csv", build_source_csv([("3", "Fig Lane", "", 500, *EXAMPLETON)]))

    assert session.scalars(select(GeocoderPoint.lat)).all() == [pytest.approx(get_latitude(500))]


def test_keeps_the_addresses_of_other_files(session, import_file):
    import_file("first.csv", FIG_LANE)
    import_file("second.csv", QUILL_ROAD)

    assert count_points(session) == 2


def test_keeps_a_distant_address_when_sources_name_no_locality(session, import_file):
    import_file("first.csv", build_source_csv([("3", "Fig Ln", "", 0, "", "", "")]))
    import_file("second.csv", build_source_csv([("3", "Fig Ln", "", 90_000, "", "", "")]))

    assert count_points(session) == 2


def test_replace_removes_the_addresses_of_other_files(session, import_file):
    import_file("first.csv", FIG_LANE)
    import_file("second.csv", QUILL_ROAD, "--replace")

    assert search_labels(session, "3 fig ln") == []


@pytest.mark.parametrize(
    ("filename", "content", "expected_message"),
    [
        ("cut.csv.gz", gzip.compress(build_source_csv(TOWN_ROWS * 100))[:-20], "unreadable"),
        ("quote.csv", QUILL_ROAD + b'-71,42,"12,Quill Rd\n', "unreadable"),
        ("columns.csv", b"LON,LAT,ADDRESS\n", "no column NUMBER, STREET"),
        ("empty.geojson", b"", "no row"),
    ],
    ids=["truncated gzip", "unclosed quote", "missing columns", "no rows"],
)
def test_failure_keeps_the_old_data(session, import_file, filename, content, expected_message):
    import_file("old.csv", FIG_LANE)

    result = import_file(filename, content, "--replace")

    assert (result.exit_code, count_points(session)) == (1, 1)
    assert expected_message in result.output
