import json
import re
from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, seed
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from gatecue.app import create_app
from tests.support.drivers import get_error

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
PUBLIC_PATHS = {
    "/health",
    "/auth/signup",
    "/auth/signin",
    "/auth/magic",
    "/auth/verify",
    "/auth/link",
}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in schema.raw_schema["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def test_committed_openapi_file_is_current(settings):
    assert create_app().openapi() == json.loads(OPENAPI_PATH.read_text()), (
        "Run `npm run generate-api`."
    )


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_rejects_an_anonymous_caller(client, method, path):
    response = client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert get_error(response) == (401, "unauthorized")


@schema.parametrize()
@seed(1)
@hypothesis_settings(
    max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response(case, live_server, live_driver):
    case.call_and_validate(base_url=live_server.url, headers=live_driver.headers, checks=CHECKS)
