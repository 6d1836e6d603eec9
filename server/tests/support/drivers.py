from datetime import UTC, datetime, timedelta
from uuid import uuid4

PASSWORD = "correct horse battery"
BASE_TIME = datetime(2026, 1, 1, tzinfo=UTC)
LAT, LNG = 42.37, -71.11
MILES_PER_DEGREE_OF_LATITUDE = 69.09


def format_time(seconds=0):
    """Return the time that is `seconds` after BASE_TIME, as the API formats it."""
    time = BASE_TIME + timedelta(seconds=seconds)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def offset_latitude(miles):
    return LAT + miles / MILES_PER_DEGREE_OF_LATITUDE


def build_address(**changes):
    return {
        "label": "Maple Court",
        "street": "45 West Sample Avenue",
        "lat": LAT,
        "lng": LNG,
        "unitInfo": "",
        "gateCode": "#4821",
        "extraCodes": [],
        "instructions": "",
        "privateNotes": "",
        "alertEnabled": True,
        "alertDistanceFt": None,
        "createdAt": format_time(),
        "updatedAt": format_time(),
        **changes,
    }


def post_signup(client, **changes):
    body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Dana"}
    return client.post("/auth/signup", json=body | changes)


def post_signin(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


class Driver:
    """An HTTP client with one session's bearer token."""

    def __init__(self, client, auth_response):
        body = auth_response.raise_for_status().json()
        self.client = client
        self.token = body["token"]
        self.id = body["user"]["id"]
        self.email = body["user"]["email"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put(self, path, **options):
        return self.request("PUT", path, **options)

    def patch(self, path, **options):
        return self.request("PATCH", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def open_second_session(self):
        return Driver(self.client, post_signin(self.client, self.email))

    def put_address(self, address_id=None, **changes):
        return self.put(f"/addresses/{address_id or uuid4()}", json=build_address(**changes))

    def save_address(self, address_id=None, **changes):
        return self.put_address(address_id, **changes).raise_for_status().json()

    def delete_address(self, address_id, updated_at):
        return self.delete(f"/addresses/{address_id}", params={"updatedAt": updated_at})

    def pull_changes(self, cursor=None):
        params = {"since": cursor} if cursor else {}
        return self.get("/addresses", params=params).raise_for_status().json()

    def share_address(self, **changes):
        """Save a shared address and return its entry."""
        return self.get_entry(self.save_address(shared=True, **changes)["sharedEntryId"])

    def get_entry(self, entry_id):
        return self.get(f"/entries/{entry_id}").raise_for_status().json()

    def search_entries(self, query, **params):
        return self.get("/entries", params={"q": query, **params}).raise_for_status().json()

    def list_nearby_entries(self, **params):
        params = {"lat": LAT, "lng": LNG, **params}
        return self.get("/entries/nearby", params=params).raise_for_status().json()

    def confirm_entry(self, entry_id):
        return self.post(f"/entries/{entry_id}/confirm")

    def report_entry(self, entry_id, reason="wrong"):
        return self.post(f"/entries/{entry_id}/report", json={"reason": reason})


def sign_up_driver(client, **changes):
    return Driver(client, post_signup(client, **changes))


def get_error(response):
    return response.status_code, response.json()["code"]


def get_values(records, field_name):
    return [record[field_name] for record in records]
