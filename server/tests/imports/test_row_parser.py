import pytest

from gatecue.imports.row_parser import parse_row
from gatecue.imports.spreadsheet import read_spreadsheet


def parse_csv(header, line):
    [row] = read_spreadsheet(".csv", f"{header}\n{line}\n".encode())
    return parse_row(row)


@pytest.mark.parametrize(
    "header",
    [
        "name,address,city,state,zip,unit,gate code,instructions,notes,latitude,longitude",
        "LABEL,Street,Town,State,ZIP Code,Apt #,Code:,Directions,Comments (private),Lat,Lon",
        "Nombre,Dirección,Ciudad,Estado,Código postal,Unidad,Código,Instrucciones,Notas,Latitud,"
        "Longitud",
    ],
)
def test_matches_usual_titles(header):
    row = parse_csv(header, "Ana,3 Fig Ln,Exampleton,MA,01001,4B,#12,Side door,Dog,42.5,-71.25")

    assert row.model_dump(exclude_defaults=True) == {
        "sheet_name": "",
        "row_number": 2,
        "label": "Ana",
        "street": "3 Fig Ln, Exampleton, MA 01001",
        "unit_info": "4B",
        "gate_code": "#12",
        "instructions": "Side door",
        "private_notes": "Dog",
        "lat": 42.5,
        "lng": -71.25,
        "match_status": "ready",
    }


def test_specific_title_wins_over_a_general_one():
    row = parse_csv("code,address,gate code", "C-17,3 Fig Ln,4821")

    assert (row.gate_code, row.private_notes) == ("4821", "code: C-17")


def test_unknown_columns_follow_the_notes():
    row = parse_csv("address,Phone,notes,,Route", "3 Fig Ln,555-0100,Dog,ring twice,")

    assert row.private_notes == "Dog\nPhone: 555-0100\nring twice"


def test_joins_a_house_number_column_to_the_street():
    assert parse_csv("House number,Street", "3,Fig Ln").street == "3 Fig Ln"


def test_restores_the_leading_zero_of_a_zip_code():
    assert parse_csv("address,zip", "3 Fig Ln,1001").street == "3 Fig Ln, 01001"


def test_does_not_repeat_a_city_that_the_address_contains():
    row = parse_csv("address,city,state", '"3 Fig Ln, Exampleton",Exampleton,MA')

    assert row.street == "3 Fig Ln, Exampleton, MA"


def test_missing_label_is_the_street_cut_to_fit():
    street = "3 " + "Figs" * 20

    assert parse_csv("name,address", f",{street}").label == street[:60]


def test_row_with_only_a_name_and_a_code_needs_a_pin():
    assert parse_csv("name,address,code", "Oak House,,4821").match_status == "needs_pin"


def test_reads_hemisphere_letters():
    row = parse_csv("lat,lng", "42.5° N,71.25° W")

    assert (row.lat, row.lng) == (42.5, -71.25)


@pytest.mark.parametrize("coordinates", ["0,0", "n/a,n/a", "#VALUE!,"])
def test_placeholder_coordinates_count_as_missing(coordinates):
    assert parse_csv("address,lat,lng", f"3 Fig Ln,{coordinates}").match_status == "needs_pin"


@pytest.mark.parametrize(
    ("title", "max_length", "expected_field"),
    [
        ("name", 60, "label"),
        ("unit", 200, "unitInfo"),
        ("code", 40, "gateCode"),
        ("extra code", 40, "extraCodes"),
        ("instructions", 1000, "instructions"),
        ("notes", 2000, "privateNotes"),
    ],
)
def test_value_over_its_limit_makes_the_row_invalid(title, max_length, expected_field):
    row = parse_csv(f"address,{title}", "3 Fig Ln," + "x" * (max_length + 1))

    assert (row.error_code, row.error_field) == ("value_too_long", expected_field)


@pytest.mark.parametrize(
    ("header", "line", "expected_code"),
    [
        ("address,code", ",4821", "missing_address"),
        ("address,lat,lng", "3 Fig Ln,42.5,", "invalid_coordinates"),
        ("address,lat,lng", "3 Fig Ln,142.5,-71", "invalid_coordinates"),
        ("address,alert enabled", "3 Fig Ln,maybe", "invalid_value"),
        ("address,alert distance (ft)", "3 Fig Ln,77", "invalid_value"),
        ("address,alert distance (ft)", "3 Fig Ln,far", "invalid_value"),
        ("address,code", "3 Fig Ln, Exampleton,4821", "misaligned_row"),
        ("address,code,notes", "3 Fig Ln, Exampleton,4821,", "misaligned_row"),
    ],
)
def test_invalid_row_names_its_reason(header, line, expected_code):
    row = parse_csv(header, line)

    assert (row.match_status, row.error_code) == ("invalid", expected_code)
