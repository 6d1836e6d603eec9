from typing import Annotated
from uuid import UUID

from pydantic import Field

from gatecue.schemas import (
    AlertDistanceFt,
    Latitude,
    Longitude,
    SafeText,
    Schema,
    Timestamp,
    TrimmedText,
)

Code = Annotated[TrimmedText, Field(max_length=40)]


class ExtraCode(Schema):
    label: Annotated[SafeText, Field(max_length=30)]
    code: Code


class PublishedFields(Schema):
    """The allowlist of address fields that other drivers may see."""

    street: Annotated[SafeText, Field(max_length=200)] = ""
    lat: Latitude
    lng: Longitude
    unit_info: Annotated[SafeText, Field(max_length=200)] = ""
    gate_code: Code = ""
    extra_codes: list[ExtraCode] = Field(default=[], max_length=10)
    instructions: Annotated[SafeText, Field(max_length=1000)] = ""


class AddressFields(PublishedFields):
    label: Annotated[TrimmedText, Field(min_length=1, max_length=60)]
    private_notes: Annotated[SafeText, Field(max_length=2000)] = ""
    alert_enabled: bool = True
    alert_distance_ft: AlertDistanceFt | None = None


class AddressWrite(AddressFields):
    shared: Annotated[bool | None, Field(description="Absent or null keeps the value.")] = None
    created_at: Timestamp
    updated_at: Timestamp


class Address(AddressFields):
    id: UUID
    owner_id: UUID
    shared: bool
    shared_entry_id: UUID | None
    created_at: Timestamp
    updated_at: Timestamp


class AddressChanges(Schema):
    addresses: list[Address]
    deleted_ids: list[UUID]
    cursor: str
    has_more: bool
