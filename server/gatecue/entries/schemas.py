from typing import Literal
from uuid import UUID

from gatecue.addresses.schemas import PublishedFields
from gatecue.schemas import Schema, Timestamp

ReportReason = Literal["wrong", "outdated", "abusive"]


class SharedEntry(PublishedFields):
    id: UUID
    contributor_id: UUID
    contributor_name: str
    source_address_id: UUID
    geohash5: str
    confirmations: int
    reports: int
    status: Literal["active", "hidden"]
    last_confirmed_at: Timestamp | None
    updated_at: Timestamp
    is_own: bool
    confirmed_by_me: bool
    reported_by_me: bool


class EntryCreate(Schema):
    source_address_id: UUID


class ReportCreate(Schema):
    reason: ReportReason
