from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from gatecue.addresses.schemas import ExtraCode
from gatecue.errors import ErrorCode
from gatecue.schemas import AlertDistanceFt, Schema

ImportStatus = Literal["pending", "running", "ready", "failed"]
MatchStatus = Literal["ready", "needs_pin", "already_saved", "invalid"]


class ImportRowErrorCode(StrEnum):
    MISSING_ADDRESS = auto()
    VALUE_TOO_LONG = auto()
    INVALID_COORDINATES = auto()
    INVALID_VALUE = auto()
    CODE_NOT_TEXT = auto()
    MISALIGNED_ROW = auto()


class ImportRowField(StrEnum):
    LABEL = "label"
    STREET = "street"
    UNIT_INFO = "unitInfo"
    GATE_CODE = "gateCode"
    EXTRA_CODES = "extraCodes"
    INSTRUCTIONS = "instructions"
    PRIVATE_NOTES = "privateNotes"
    ALERT_ENABLED = "alertEnabled"
    ALERT_DISTANCE_FT = "alertDistanceFt"


class ImportRow(Schema):
    """An invalid row has only its label and street, which may exceed their limits."""

    sheet_name: str
    row_number: int
    label: str
    street: str
    lat: float | None = None
    lng: float | None = None
    unit_info: str = ""
    gate_code: str = ""
    extra_codes: list[ExtraCode] = Field(default_factory=list)
    instructions: str = ""
    private_notes: str = ""
    alert_enabled: bool = True
    alert_distance_ft: AlertDistanceFt | None = None
    match_status: MatchStatus
    error_code: ImportRowErrorCode | None = None
    error_field: ImportRowField | None = None


class ImportCreated(Schema):
    id: UUID


class ImportJob(Schema):
    id: UUID
    status: ImportStatus
    processed_row_count: int
    total_row_count: int
    error_code: ErrorCode | None
    rows: list[ImportRow]
