"""Hub search. Order: the viewer's own labels, whole-word matches, then prefix matches.

Each group is sorted by distance, or by last update when no position is given.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.orm import Session

from gatecue.addresses.models import Address
from gatecue.entries.models import Entry
from gatecue.entries.repository import build_distance, list_active_entries
from gatecue.entries.schemas import SharedEntry
from gatecue.entries.search_text import Clauses, build_query_patterns

MAX_SORTED_MATCH_COUNT = 5_000
MAX_SCANNED_ENTRY_COUNT = 10_000


def search_entries(
    session: Session,
    viewer_id: UUID,
    query: str,
    position: tuple[float, float] | None,
    limit: int,
) -> list[SharedEntry]:
    patterns = build_query_patterns(query)
    if not patterns.prefix_clauses:
        return []
    order = Ordering(position)
    entry_ids = list(find_label_matches(session, viewer_id, patterns.prefix_clauses, order, limit))
    for clauses in (patterns.whole_word_clauses, patterns.prefix_clauses):
        if len(entry_ids) < limit:
            match_ids = find_text_matches(session, clauses, order, limit)
            entry_ids = list(dict.fromkeys([*entry_ids, *match_ids]))
    return list_active_entries(session, viewer_id, entry_ids[:limit])


class Ordering:
    def __init__(self, position: tuple[float, float] | None) -> None:
        self.has_position = position is not None
        self.key: SQLColumnExpression[Any] = (
            build_distance(*position) if position else Entry.updated_at
        )

    def apply_direction(self, key: SQLColumnExpression[Any]) -> ColumnElement[Any]:
        return key.asc() if self.has_position else key.desc()


def build_condition(text: SQLColumnExpression[str], clauses: Clauses) -> ColumnElement[bool]:
    return and_(*(or_(*(text.like(pattern) for pattern in clause)) for clause in clauses))


def find_label_matches(
    session: Session, viewer_id: UUID, clauses: Clauses, order: Ordering, limit: int
) -> Sequence[UUID]:
    matches = (
        select(Entry.id, order.key.label("sort_key"))
        .join(Address)
        .where(Address.owner_id == viewer_id, ~Entry.is_hidden)
        .where(build_condition(Address.label_search_text, clauses))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return session.scalars(
        select(matches.c.id).order_by(order.apply_direction(matches.c.sort_key)).limit(limit)
    ).all()


def find_text_matches(
    session: Session, clauses: Clauses, order: Ordering, limit: int
) -> Sequence[UUID]:
    """Return the first `limit` matches in `order`.

    Sorting is slow for common text and scanning is slow for rare text. The planner cannot tell
    which it has, because street names cluster by location, so each is tried with a bound.
    """
    entry_ids, match_count = sort_matches(session, clauses, order, limit, MAX_SORTED_MATCH_COUNT)
    if match_count < MAX_SORTED_MATCH_COUNT:
        return entry_ids
    entry_ids = scan_for_matches(session, clauses, order, limit)
    if len(entry_ids) == limit:
        return entry_ids
    entry_ids, _ = sort_matches(session, clauses, order, limit, max_match_count=None)
    return entry_ids


def sort_matches(
    session: Session, clauses: Clauses, order: Ordering, limit: int, max_match_count: int | None
) -> tuple[Sequence[UUID], int]:
    """Read matches through the trigram index. Return the first `limit`, and how many were read."""
    matches = (
        select(Entry.id, order.key.label("sort_key"))
        .where(~Entry.is_hidden, build_condition(Entry.search_text, clauses))
        .limit(max_match_count)
        .cte()
        .prefix_with("MATERIALIZED")  # Keeps the planner from scanning in `order` instead.
    )
    rows = session.execute(
        select(matches.c.id, func.count().over().label("match_count"))
        .order_by(order.apply_direction(matches.c.sort_key))
        .limit(limit)
    ).all()
    return [row.id for row in rows], rows[0].match_count if rows else 0


def scan_for_matches(
    session: Session, clauses: Clauses, order: Ordering, limit: int
) -> Sequence[UUID]:
    """Read entries through the index of `order`, and stop at the `limit`th match."""
    scanned = (
        select(Entry.id, Entry.search_text, order.key.label("sort_key"))
        .where(~Entry.is_hidden)
        .order_by(order.apply_direction(order.key))
        .limit(MAX_SCANNED_ENTRY_COUNT)
        .subquery()
    )
    return session.scalars(
        select(scanned.c.id)
        .where(build_condition(scanned.c.search_text, clauses))
        .order_by(order.apply_direction(scanned.c.sort_key))
        .limit(limit)
    ).all()
