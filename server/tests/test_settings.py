import re
from pathlib import Path

import pytest
from pydantic import ValidationError

from gatecue.settings import DEVELOPMENT_SECRET_KEY, Settings

PRODUCTION_VARIABLES = {
    "ENVIRONMENT": "production",
    "SECRET_KEY": "k" * 32,
    "REDIS_URL": "redis://localhost",
    "SMTP_HOST": "localhost",
    "PUBLIC_URL": "https://api.example.com",
}


@pytest.fixture(autouse=True)
def set_production_variables(monkeypatch):
    for name, value in PRODUCTION_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_production_accepts_complete_settings():
    assert Settings(_env_file=None).environment == "production"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "k" * 31),
        ("SECRET_KEY", DEVELOPMENT_SECRET_KEY),
        ("REDIS_URL", ""),
        ("SMTP_HOST", ""),
        ("PUBLIC_URL", "http://api.example.com"),
    ],
)
def test_production_rejects_a_missing_or_unsafe_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=f"requires {name}"):
        Settings(_env_file=None)


def test_malformed_rate_limit_is_rejected_at_start(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_SIGNIN", "often")

    with pytest.raises(ValidationError, match="rate_limit_signin"):
        Settings(_env_file=None)


def test_example_file_lists_every_setting():
    example = (Path(__file__).parent.parent / ".env.example").read_text()

    listed_names = re.findall(r"^#([A-Z_]+)=", example, re.MULTILINE)

    assert listed_names == [name.upper() for name in Settings.model_fields]
