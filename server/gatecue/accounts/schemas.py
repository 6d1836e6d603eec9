from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from gatecue.schemas import AlertDistanceFt, SafeText, Schema, Timestamp, TrimmedText


def normalize_email(email: str) -> str:
    # The ASCII form has an internationalized domain in Punycode, which any SMTP server accepts.
    validated = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    return str(validated.ascii_email).lower()


Email = Annotated[
    TrimmedText,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
NewPassword = Annotated[SafeText, Field(min_length=8, max_length=128)]
Password = Annotated[SafeText, Field(max_length=128)]
DisplayName = Annotated[TrimmedText, Field(min_length=2, max_length=30)]
Language = Literal["en", "es"]
Appearance = Literal["system", "light", "dark"]
Units = Literal["imperial", "metric"]


class AccountSettings(Schema):
    language: Language = "en"
    appearance: Appearance = "system"
    voice_enabled: bool = True
    speak_when_silenced: bool = False
    default_alert_ft: AlertDistanceFt = 528
    units: Units = "imperial"


class AccountSettingsUpdate(Schema):
    language: Language | None = None
    appearance: Appearance | None = None
    voice_enabled: bool | None = None
    speak_when_silenced: bool | None = None
    default_alert_ft: AlertDistanceFt | None = None
    units: Units | None = None


class AccountUpdate(Schema):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    settings: AccountSettingsUpdate | None = None


class User(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: Timestamp
    has_password: bool
    settings: AccountSettings


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = "en"


class SignInRequest(Schema):
    email: Email
    password: Password


class MagicLinkRequest(Schema):
    email: Email
    language: Language | None = None


class VerifyLinkRequest(Schema):
    token: Annotated[SafeText, Field(max_length=200)]


class PasswordUpdate(Schema):
    password: NewPassword
    current_password: Password | None = None


class AuthResponse(Schema):
    token: str
    user: User


class LinkAuthResponse(AuthResponse):
    password_removed: bool
