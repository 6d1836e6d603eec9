from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from gatecue.clock import truncate_to_milliseconds


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_timestamp(time: datetime) -> datetime:
    try:
        return truncate_to_milliseconds(time.astimezone(UTC))
    except OverflowError as error:
        raise ValueError("timestamp is outside the years 1 to 9999 in UTC") from error


def format_timestamp(time: datetime) -> str:
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


# PostgreSQL cannot store NUL. Matching a pattern also makes Pydantic reject lone surrogates.
SafeText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
TrimmedText = Annotated[SafeText, StringConstraints(strip_whitespace=True)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
AlertDistanceFt = Literal[100, 528, 1320, 2640, 3960, 5280, 7920, 10560]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
