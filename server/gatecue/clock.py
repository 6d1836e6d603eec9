from datetime import UTC, datetime


def truncate_to_milliseconds(time: datetime) -> datetime:
    return time.replace(microsecond=time.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return UTC time at the precision of the app's clock, so that stored times round-trip."""
    return truncate_to_milliseconds(datetime.now(UTC))
