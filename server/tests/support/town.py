"""An invented area for the geocoder: Exampleton, and Sampleville about 35 miles north of it."""

import csv
import io
from pathlib import Path

from gatecue.geocoding.importer import import_rows
from gatecue.geocoding.records import FEET_PER_DEGREE
from gatecue.geocoding.source_reader import read_source

LAT, LNG = 42.0, -71.0
SAMPLEVILLE_FT = 185_000
EXAMPLETON = ("Exampleton", "MA", "01001")
SAMPLEVILLE = ("Sampleville", "NH", "03001")

# Number, street, unit, feet north of LAT, city, region, postcode.
TOWN_ROWS = [
    ("120", "Example St", "", 0, *EXAMPLETON),
    ("120", "Example St", "1", 40, *EXAMPLETON),
    ("120", "Example St", "2", 80, *EXAMPLETON),
    ("124", "Example St", "", 200, *EXAMPLETON),
    ("130", "Example St", "", 400, *EXAMPLETON),
    ("300", "Example St", "", 900, *EXAMPLETON),
    ("120", "Example Ct", "", 1500, *EXAMPLETON),
    ("11", "Quill Rd", "", 2000, *EXAMPLETON),
    ("11-A", "Quill Rd", "", 2050, *EXAMPLETON),
    ("11 1/2", "Quill Rd", "", 2100, *EXAMPLETON),
    ("14-16", "Quill Rd", "", 2200, *EXAMPLETON),
    ("13", "Quilt Rd", "", 2600, *EXAMPLETON),
    ("45", "West Sample Avenue", "", 3000, *EXAMPLETON),
    ("45", "E Sample Ave", "", 3500, *EXAMPLETON),
    ("7", "St Odile Rd", "", 4000, *EXAMPLETON),
    ("9", "Fifth St", "", 4500, *EXAMPLETON),
    ("9", "42ND ST", "", 5000, *EXAMPLETON),
    ("1420", "Mapleglow Dr", "", 5500, *EXAMPLETON),
    ("3", "Fig Ln", "", 6000, *EXAMPLETON),
    ("60", "Peña Way", "", 6500, *EXAMPLETON),
    ("500", "Campus Loop", "Apt 1", 7000, *EXAMPLETON),
    ("500", "Campus Loop", "Apt 9", 7600, *EXAMPLETON),
    ("2", "Pennsylvania Ave", "", 8000, *EXAMPLETON),
    ("10", "Twin St", "", 9000, *EXAMPLETON),
    ("10", "Twin St", "", SAMPLEVILLE_FT, *SAMPLEVILLE),
    ("12", "Twin St", "", SAMPLEVILLE_FT + 200, *SAMPLEVILLE),
]


def get_latitude(feet_north):
    return LAT + feet_north / FEET_PER_DEGREE


def build_source_csv(rows):
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(["LON", "LAT", "NUMBER", "STREET", "UNIT", "CITY", "REGION", "POSTCODE"])
    for number, street, unit, feet_north, *locality in rows:
        writer.writerow([LNG, get_latitude(feet_north), number, street, unit, *locality])
    return output.getvalue().encode()


def load_town(session, rows=TOWN_ROWS):
    import_rows(session, read_source(io.BytesIO(build_source_csv(rows)), Path("town.csv")))
    session.commit()
