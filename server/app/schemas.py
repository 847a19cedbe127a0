"""Base classes and value types shared by request and response schemas."""

import re
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
)
from pydantic.alias_generators import to_camel

from app.limits import MAX_NAME_LENGTH

# The characters that JavaScript's trim() removes, so that both sides agree on blank text.
WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
EARLIEST_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """JSON keys are camelCase; Python attributes are snake_case."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def _require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class CompleteSchema(Schema):
    """Responses include every property, so OpenAPI requires those with defaults too."""

    model_config = ConfigDict(json_schema_extra=_require_all_properties)


def sanitize_text(text: str) -> str:
    """Remove NUL and replace lone surrogates, neither of which PostgreSQL can store.

    NUL is replaced instead where removal would blank text that the app accepted as filled.
    """
    without_nul = text.replace("\x00", "")
    source = without_nul if without_nul.strip(WHITESPACE) else text
    return UNSTORABLE_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", source)


def _clean_text(value: object) -> object:
    return sanitize_text(value).strip(WHITESPACE) if isinstance(value, str) else value


def _clamp_timestamp(timestamp: datetime) -> datetime:
    """Keep a timestamp convertible to any time zone without refusing a wrong clock."""
    return min(max(timestamp, EARLIEST_TIMESTAMP), LATEST_TIMESTAMP).astimezone(UTC)


# Sanitises and trims a string. List it after the length constraints, so that it runs first.
CleanText = BeforeValidator(_clean_text)

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), CleanText]
Timestamp = Annotated[AwareDatetime, AfterValidator(_clamp_timestamp)]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True)]
PositiveInt32 = Annotated[int, Field(ge=1, le=2**31 - 1)]


class Location(CompleteSchema):
    lat: Latitude
    lon: Longitude
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
