from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from gatecue.errors import ApiError
from gatecue.rate_limits import RateLimiter
from tests.support.drivers import PASSWORD, get_error
from tests.support.processes import HOST, RATE_LIMIT_NAMES, find_free_port

ENTRY_PATH = "/entries/00000000-0000-4000-8000-000000000000"
CREDENTIALS = {"email": "rosa@example.com", "password": PASSWORD, "displayName": "Rosa"}


@pytest.fixture(autouse=True)
def allow_one_request(driver, other_driver, settings, monkeypatch):
    for name in RATE_LIMIT_NAMES:
        monkeypatch.setattr(settings, name, "1/hour")


@pytest.mark.parametrize(
    ("method", "path", "options"),
    [
        ("POST", "/auth/signup", {"json": CREDENTIALS}),
        ("POST", "/auth/signin", {"json": CREDENTIALS}),
        ("POST", "/auth/magic", {"json": CREDENTIALS}),
        ("POST", "/auth/verify", {"json": {"token": "unknown"}}),
        ("PUT", "/account/password", {"json": CREDENTIALS}),
        ("GET", "/entries?q=oak", {}),
        ("GET", "/entries/nearby?lat=0&lng=0", {}),
        ("GET", ENTRY_PATH, {}),
        ("POST", f"{ENTRY_PATH}/confirm", {}),
        ("POST", f"{ENTRY_PATH}/report", {"json": {"reason": "wrong"}}),
        ("POST", "/imports", {"files": {"file": ("stops.csv", b"address")}}),
    ],
)
def test_route_is_limited(driver, mailbox, method, path, options):
    first_response = driver.request(method, path, **options)

    assert first_response.status_code != 429
    assert get_error(driver.request(method, path, **options)) == (429, "rate_limited")


def test_response_says_when_to_retry(driver):
    driver.search_entries("oak")

    assert 3000 < int(driver.get("/entries?q=oak").headers["Retry-After"]) <= 3600


def test_hub_reads_are_counted_per_user(driver, other_driver):
    driver.search_entries("oak")

    assert other_driver.get("/entries?q=oak").status_code == 200


@pytest.mark.parametrize("path", ["/auth/signin", "/auth/magic"])
def test_route_is_limited_per_email_across_client_addresses(client, mailbox, path):
    client.post(path, json=CREDENTIALS)

    second_client = TestClient(client.app, client=("192.0.2.7", 50000))

    assert second_client.post(path, json=CREDENTIALS).status_code == 429


@pytest.mark.parametrize("path", ["/auth/signin", "/auth/magic"])
def test_route_is_limited_per_client_address_across_emails(client, mailbox, path):
    client.post(path, json=CREDENTIALS)

    assert client.post(path, json=CREDENTIALS | {"email": "omar@example.com"}).status_code == 429


def test_limit_applies_per_process_while_redis_is_down(settings):
    redis_url = f"redis://{HOST}:{find_free_port()}"
    rate_limiter = RateLimiter(settings.model_copy(update={"redis_url": redis_url}))
    rate_limiter.enforce_limit("signin", "key")

    with pytest.raises(ApiError, match="signin limit"):
        rate_limiter.enforce_limit("signin", "key")


def test_processes_share_counts_through_redis(settings, redis_url):
    redis_settings = settings.model_copy(update={"redis_url": redis_url})
    key = uuid4()
    RateLimiter(redis_settings).enforce_limit("signin", key)

    with pytest.raises(ApiError, match="signin limit"):
        RateLimiter(redis_settings).enforce_limit("signin", key)
