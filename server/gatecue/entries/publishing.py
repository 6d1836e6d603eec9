from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from gatecue.addresses.models import Address
from gatecue.addresses.schemas import PublishedFields
from gatecue.clock import get_current_time
from gatecue.entries.models import Confirmation, Entry, Report
from gatecue.entries.search_text import build_search_text

REASONS_CLEARED_BY_NEW_CODE = ("wrong", "outdated")


def publish_address(session: Session, address: Address) -> None:
    """Create the address's entry, or update it. A hidden entry stays hidden."""
    values = {name: getattr(address, name) for name in PublishedFields.model_fields}
    if address.shared_entry_id is None:
        address.shared_entry_id = uuid4()
        session.flush()  # The entry's foreign key needs the address row.
        entry = Entry(
            id=address.shared_entry_id,
            contributor_id=address.owner_id,
            source_address_id=address.id,
        )
        session.add(entry)
    else:
        entry = session.get_one(Entry, address.shared_entry_id, with_for_update=True)
        # Other drivers see `updated_at`, so an edit of private fields must not advance it.
        if all(getattr(entry, name) == value for name, value in values.items()):
            return
        if get_codes(entry) != get_codes(address):
            clear_code_feedback(session, entry)

    for name, value in values.items():
        setattr(entry, name, value)
    entry.search_text = build_search_text(address.street, address.unit_info)
    entry.updated_at = get_current_time()


def unpublish_address(session: Session, address: Address) -> None:
    if address.shared_entry_id is not None:
        session.execute(delete(Entry).where(Entry.id == address.shared_entry_id))
        address.shared_entry_id = None


def get_codes(record: Address | Entry) -> tuple[str, list[str]]:
    """Relabelling or reordering extra codes does not change the result."""
    return record.gate_code, sorted(extra_code["code"] for extra_code in record.extra_codes)


def clear_code_feedback(session: Session, entry: Entry) -> None:
    session.execute(delete(Confirmation).where(Confirmation.entry_id == entry.id))
    session.execute(
        delete(Report).where(
            Report.entry_id == entry.id, Report.reason.in_(REASONS_CLEARED_BY_NEW_CODE)
        )
    )
