import io
import zipfile
from datetime import date

import pytest

from gatecue.errors import ErrorCode
from gatecue.imports.errors import SpreadsheetError
from gatecue.imports.row_parser import parse_row
from gatecue.imports.spreadsheet import MAX_ROW_COUNT, read_spreadsheet
from gatecue.imports.workbook import MAX_COLUMN_COUNT, MAX_UNPACKED_BYTES
from tests.imports.files import build_xlsx

CLEAN_CSV = 'name,address,code,lat,lng\nCafé Peña,"3 Fig Ln, Exampleton",0071,42.5,-71.25\n'
SEMICOLON_CSV = "name;address;code;lat;lng\nCafé Peña;3 Fig Ln, Exampleton;0071;42,5;-71,25\n"


def read_rows(content, extension=".csv"):
    return [parse_row(row) for row in read_spreadsheet(extension, content)]


def read_error_code(content, extension=".csv"):
    with pytest.raises(SpreadsheetError) as error:
        read_spreadsheet(extension, content)
    return error.value.code


def build_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_CSV.encode(), id="clean"),
        pytest.param(CLEAN_CSV.encode("utf-8-sig"), id="BOM"),
        pytest.param(CLEAN_CSV.encode("utf-16"), id="UTF-16"),
        pytest.param(CLEAN_CSV.encode("cp1252"), id="Windows-1252"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n").encode(), id="CRLF"),
        pytest.param(CLEAN_CSV.replace("\n", "\n,,,,\n\n").encode(), id="empty rows"),
        pytest.param(f"My codes; March\nAddress\n\n{CLEAN_CSV}".encode(), id="title"),
        pytest.param(f"{CLEAN_CSV}name,address,code,lat,lng\n".encode(), id="repeated header"),
        pytest.param(CLEAN_CSV.replace("0071", '"=""0071"""').encode(), id="text formula"),
        pytest.param(SEMICOLON_CSV.encode(), id="semicolons and decimal commas"),
        pytest.param(SEMICOLON_CSV.replace(";", "\t").encode(), id="tabs"),
        pytest.param(
            build_xlsx(
                [
                    ["My codes"],
                    [],
                    [None, "Name", "Address", "Code", "Lat", "Lng"],
                    [None, "Café Peña", "3 Fig Ln, Exampleton", "0071", 42.5, -71.25],
                ]
            ),
            id="XLSX named .csv",
        ),
    ],
)
def test_saved_form_does_not_change_the_result(content):
    assert [
        (row.label, row.street, row.gate_code, row.lat, row.lng, row.private_notes)
        for row in read_rows(content)
    ] == [("Café Peña", "3 Fig Ln, Exampleton", "0071", 42.5, -71.25, "")]


def test_row_number_counts_the_rows_above_it():
    assert read_rows(f"Title\n\n{CLEAN_CSV}".encode())[0].row_number == 4


def test_delimiter_at_the_end_of_every_data_row_is_ignored():
    rows = read_rows(b"address,code\n3 Fig Ln,1,\n5 Fig Ln,2,\n")

    assert [row.gate_code for row in rows] == ["1", "2"]


def test_single_column_keeps_its_commas():
    assert read_rows(b"Address\n3 Fig Ln, Exampleton\n")[0].street == "3 Fig Ln, Exampleton"


@pytest.mark.parametrize(
    ("value", "number_format", "expected_code"),
    [
        (71, "0000", "0071"),
        (12345, "0000", "12345"),
        (4821.0, "General", "4821"),
        (4821, "#,##0.00", "4821"),
        (482, '"#"0000\\*', "#0482*"),
        (712, "00-00", "07-12"),
        (12.5, "General", "12.5"),
    ],
)
def test_numeric_code_is_read_as_text(value, number_format, expected_code):
    content = build_xlsx([["Address", "Code"], ["3 Fig Ln", value]], {"B2": number_format})

    assert read_rows(content, ".xlsx")[0].gate_code == expected_code


@pytest.mark.parametrize(
    ("value", "number_format"),
    [
        pytest.param(date(2026, 12, 4), "d-mmm", id="12-04"),
        pytest.param("#NAME?", "General", id="=#4821"),
        pytest.param(1e16, "General", id="17 digits"),
        pytest.param(100_000, "0.00E+00", id="1E5"),
        pytest.param(12, "0%", id="1200%"),
        pytest.param(1.5, "# ?/?", id="1 1/2"),
    ],
)
def test_code_that_the_spreadsheet_converted_is_invalid(value, number_format):
    content = build_xlsx([["Address", "Code"], ["3 Fig Ln", value]], {"B2": number_format})

    assert read_rows(content, ".xlsx")[0].error_code == "code_not_text"


@pytest.mark.parametrize(
    "code",
    ["1.00E+05", "1E+11", "4-Dec", "Dec-71", "12/4/2026", "2026-12-04", "2:00 AM", "#NAME?"],
)
def test_converted_code_saved_as_csv_is_invalid(code):
    assert read_rows(f"address,code\n3 Fig Ln,{code}".encode())[0].error_code == "code_not_text"


@pytest.mark.parametrize("code", ["#4821", "1E5", "12-04", "12-04-26", "12/4", "DEC1", "=1+1"])
def test_code_that_was_not_converted_stays_as_typed(code):
    assert read_rows(f"address,code\n3 Fig Ln,{code}".encode())[0].gate_code == code


def test_unit_that_the_spreadsheet_converted_is_invalid():
    [row] = read_rows(build_xlsx([["Address", "Unit"], ["3 Fig Ln", date(2026, 1, 2)]]), ".xlsx")

    assert (row.error_code, row.error_field) == ("code_not_text", "unitInfo")


def test_reads_every_sheet_that_has_a_header():
    content = build_xlsx(
        [["About these codes"]],
        other_sheets={"North": [["Address"], ["3 Fig Ln"]], "South": [["Calle"], ["5 Fig Ln"]]},
    )

    assert [(row.sheet_name, row.street) for row in read_rows(content, ".xlsx")] == [
        ("North", "3 Fig Ln"),
        ("South", "5 Fig Ln"),
    ]


def test_accepts_the_maximum_row_count():
    content = b"address\n" + b"3 Fig Ln\n" * MAX_ROW_COUNT

    assert len(read_spreadsheet(".csv", content)) == MAX_ROW_COUNT


def test_rejects_more_than_the_maximum_row_count():
    content = b"address\n" + b"3 Fig Ln\n" * (MAX_ROW_COUNT + 1)

    assert read_error_code(content) == ErrorCode.TOO_MANY_ROWS


def test_rejects_an_xlsx_that_unpacks_beyond_the_limit():
    content = build_zip(b" " * (MAX_UNPACKED_BYTES + 1))

    assert read_error_code(content, ".xlsx") == ErrorCode.FILE_TOO_LARGE


@pytest.mark.parametrize(
    ("content", "extension", "expected_code"),
    [
        pytest.param(b"", ".csv", ErrorCode.EMPTY_FILE, id="no bytes"),
        pytest.param(b"address,code\n", ".csv", ErrorCode.EMPTY_FILE, id="header only"),
        pytest.param(b"3 Fig Ln,0071\n", ".csv", ErrorCode.MISSING_HEADER, id="no header"),
        pytest.param(b'address\n"3 Fig\n5 Fig\n', ".csv", ErrorCode.UNREADABLE_FILE, id="quote"),
        pytest.param(b"\x89PNG\r\n\x1a\n\0\0", ".csv", ErrorCode.UNREADABLE_FILE, id="image"),
        pytest.param(build_xlsx([["a"]])[:500], ".xlsx", ErrorCode.UNREADABLE_FILE, id="truncated"),
        pytest.param(build_zip(b"x"), ".xlsx", ErrorCode.UNREADABLE_FILE, id="other archive"),
    ],
)
def test_names_why_a_file_is_unusable(content, extension, expected_code):
    assert read_error_code(content, extension) == expected_code


def test_merged_code_applies_to_each_row_of_its_range():
    rows = [["address", "code"], ["1 Fig Ln", "0071"], ["2 Fig Ln"], ["3 Fig Ln"]]
    content = build_xlsx(rows, merged_ranges=["B2:B3"])

    assert [row.gate_code for row in read_rows(content, ".xlsx")] == ["0071", "0071", ""]


def test_record_merged_over_two_rows_is_read_once():
    rows = [["address", "code"], ["1 Fig Ln", "0071"], [], ["2 Fig Ln", "9"]]
    content = build_xlsx(rows, merged_ranges=["A2:A3", "B2:B3"])

    assert [row.street for row in read_rows(content, ".xlsx")] == ["1 Fig Ln", "2 Fig Ln"]


def test_sheet_over_the_column_limit_is_rejected():
    content = build_xlsx([["address", *range(MAX_COLUMN_COUNT)], ["1 Fig Ln"]])

    assert read_error_code(content, ".xlsx") == ErrorCode.TOO_MANY_COLUMNS
