import io

import openpyxl
import pytest

from gatecue.addresses.schemas import AddressFields
from tests.imports.files import list_statuses, run_import

FULL_ADDRESS = {
    "label": "=1+1",
    "street": "3 Fig Ln, Exampleton",
    "lat": 42.123456789012345,
    "lng": -71.0000001,
    "unitInfo": "#N/A",
    "gateCode": "0071",
    "extraCodes": [{"label": f"Door {index}", "code": f"+0{index}"} for index in range(10)],
    "instructions": "Línea 1\r\nLine 2\t🙂",
    "privateNotes": "_x0041_ and \x07",
    "alertEnabled": False,
    "alertDistanceFt": 1320,
}


def export_workbook(driver):
    return driver.get("/addresses/export").raise_for_status().content


def read_export_rows(driver):
    return list(openpyxl.load_workbook(io.BytesIO(export_workbook(driver))).active.iter_rows())


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize(
    "changes",
    [
        pytest.param(FULL_ADDRESS, id="every field"),
        pytest.param({"street": "", "gateCode": "", "lat": 1e-05}, id="pin only"),
        pytest.param({"lat": 0, "lng": 0}, id="zero coordinates"),
        pytest.param({"street": " 3 Fig Ln ", "privateNotes": "  - dog\n"}, id="outer spaces"),
        pytest.param({"extraCodes": [{"label": "", "code": "1"}]}, id="unlabelled code"),
    ],
)
def test_import_restores_every_field(driver, other_driver, language, changes):
    driver.patch("/account", json={"settings": {"language": language}}).raise_for_status()
    address = driver.save_address(**changes)

    [row] = run_import(other_driver, export_workbook(driver), "export.xlsx")["rows"]

    assert AddressFields.model_validate(row) == AddressFields.model_validate(address)


def test_import_restores_addresses_that_differ_only_in_label(driver, other_driver):
    driver.save_address(label="Ana")
    driver.save_address(label="Ben")

    job = run_import(other_driver, export_workbook(driver), "export.xlsx")

    assert list_statuses(job) == ["ready", "ready"]


def test_import_into_the_same_account_adds_nothing(driver):
    driver.save_address(**FULL_ADDRESS)

    job = run_import(driver, export_workbook(driver), "export.xlsx")

    assert list_statuses(job) == ["already_saved"]


def test_formula_is_stored_as_text(driver):
    driver.save_address(label="=1+1")

    cell = read_export_rows(driver)[1][0]

    assert (cell.value, cell.data_type, cell.number_format) == ("=1+1", "s", "@")


def test_titles_follow_the_account_language(driver):
    driver.patch("/account", json={"settings": {"language": "es"}}).raise_for_status()

    assert read_export_rows(driver)[0][1].value == "Dirección"


def test_omits_the_addresses_of_other_drivers(driver, other_driver):
    other_driver.save_address()

    assert len(read_export_rows(driver)) == 1


def test_requires_a_session(client):
    assert client.get("/addresses/export").status_code == 401
