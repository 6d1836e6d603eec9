import json
from uuid import uuid4

import pytest

from tests.support.drivers import build_address, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
MAX_LENGTHS = {
    "label": 60,
    "street": 200,
    "unitInfo": 200,
    "gateCode": 40,
    "instructions": 1000,
    "privateNotes": 2000,
}


def put_content(driver, content):
    return driver.put(f"/addresses/{uuid4()}", content=content, headers=JSON_HEADERS)


def put_escaped_address(driver, **changes):
    """Send what the HTTP client's own encoder refuses: NaN and lone surrogates."""
    return put_content(driver, json.dumps(build_address(**changes)))


def test_address_of_maximum_size_is_accepted(driver):
    fields = {name: "🔑" * length for name, length in MAX_LENGTHS.items()}
    extra_codes = [{"label": "🔑" * 30, "code": "🔑" * 40}] * 10

    response = put_escaped_address(driver, **fields, extraCodes=extra_codes, shared=True)

    assert response.status_code == 200


@pytest.mark.parametrize(("name", "max_length"), MAX_LENGTHS.items())
def test_field_beyond_its_length_is_rejected(driver, name, max_length):
    response = driver.put_address(**{name: "x" * (max_length + 1)})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("name", [*MAX_LENGTHS, "updatedAt"])
@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["NUL", "lone surrogate"])
def test_unstorable_text_is_rejected(driver, name, text):
    assert get_error(put_escaped_address(driver, **{name: text})) == (422, "validation_failed")


@pytest.mark.parametrize(
    "changes",
    [
        {"label": "  "},
        {"lat": None},
        {"lat": 90.1},
        {"lng": -180.1},
        {"lat": float("nan")},
        {"lng": float("inf")},
        {"lat": 10**400},
        {"alertDistanceFt": 10**30},
        {"extraCodes": [{"label": "", "code": "1"}] * 11},
        {"extraCodes": [{"label": "x" * 31, "code": "1"}]},
        {"extraCodes": [{"label": "", "code": "\x00"}]},
        {"updatedAt": "2026-01-01T00:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+10:00"},
        {"updatedAt": 10**30},
    ],
)
def test_invalid_value_is_rejected(driver, changes):
    assert get_error(put_escaped_address(driver, **changes)) == (422, "validation_failed")


@pytest.mark.parametrize(
    "content",
    ["{", b"\xff", "[" * 50_000, "1" * 5000],
    ids=["truncated", "not UTF-8", "deeply nested", "huge number"],
)
def test_unparsable_body_is_rejected(driver, content):
    assert get_error(put_content(driver, content)) == (422, "validation_failed")


def test_search_text_with_nul_is_rejected(driver):
    assert get_error(driver.get("/entries?q=oak%00")) == (422, "validation_failed")


def test_oversized_body_is_rejected(driver):
    assert get_error(put_content(driver, "x" * 70_000)) == (413, "request_too_large")


def test_oversized_body_without_a_content_length_is_rejected(live_driver):
    response = put_content(live_driver, iter([b"x" * 35_000] * 2))

    assert get_error(response) == (413, "request_too_large")


def test_validation_error_names_the_field(driver):
    assert driver.put_address(gateCode="x" * 41).json()["message"].startswith("body.gateCode: ")


def test_unknown_path_has_an_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
