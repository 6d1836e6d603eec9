from functools import cache
from typing import Annotated, Literal, Self

from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DEVELOPMENT_SECRET_KEY = "development-secret-key-refused-in-production"
MIN_SECRET_KEY_LENGTH = 32


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    """Environment variables; `.env.example` describes each one."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    environment: Literal["development", "production"] = "development"
    database_url: str = Field("postgresql://localhost/gatecue", pattern="^postgres(ql)?://")
    database_pool_size: int = Field(10, ge=1)
    secret_key: SecretStr = SecretStr(DEVELOPMENT_SECRET_KEY)
    public_url: str = "http://localhost:8000"
    redis_url: str | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 1025
    smtp_security: Literal["none", "starttls", "tls"] = "none"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = "GateCue <no-reply@localhost>"

    rate_limit_signin: RateLimit = "10/minute;100/hour"
    rate_limit_signup: RateLimit = "20/hour"
    rate_limit_links: RateLimit = "5/minute;20/hour"
    rate_limit_reports: RateLimit = "20/hour"
    rate_limit_imports: RateLimit = "20/hour"
    rate_limit_hub_reads: RateLimit = "120/minute;3000/day"

    @model_validator(mode="after")
    def check_production_requirements(self) -> Self:
        if self.environment != "production":
            return self
        secret_key = self.secret_key.get_secret_value()
        requirements = {
            f"SECRET_KEY of at least {MIN_SECRET_KEY_LENGTH} characters": (
                secret_key != DEVELOPMENT_SECRET_KEY and len(secret_key) >= MIN_SECRET_KEY_LENGTH
            ),
            "REDIS_URL": self.redis_url is not None,
            "SMTP_HOST": "smtp_host" in self.model_fields_set,
            "PUBLIC_URL starting with https://": self.public_url.startswith("https://"),
        }
        missing = [requirement for requirement, is_met in requirements.items() if not is_met]
        if missing:
            raise ValueError(f"ENVIRONMENT=production requires {', '.join(missing)}")
        return self


@cache
def get_settings() -> Settings:
    return Settings()
