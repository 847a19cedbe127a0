from enum import StrEnum, auto
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from app.forms.schemas import FieldType
from app.schemas import Schema, Timestamp

_get_time_zone_names = cache(available_timezones)


def _check_time_zone_name(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Australia/Sydney")
    return name


TimeZoneName = Annotated[str, AfterValidator(_check_time_zone_name)]


class ExportFormat(StrEnum):
    CSV = auto()
    GEOJSON = auto()
    ZIP = auto()


class DateRange(Schema):
    """Bounds on `submittedAt`: the first is inclusive, the second exclusive."""

    submitted_from: Timestamp | None = None
    submitted_before: Timestamp | None = None


class TimeZoneQuery(Schema):
    time_zone: TimeZoneName = Field(default="UTC", description="IANA zone of the displayed times.")


class ExportQuery(DateRange, TimeZoneQuery):
    format: ExportFormat


class EstimatedBytes(Schema):
    csv: int
    geojson: int
    zip: int


class ExportEstimate(Schema):
    """`attachmentCount` counts the files that the server has received."""

    survey_count: int
    attachment_count: int
    estimated_bytes: EstimatedBytes


class OptionCount(Schema):
    option: str
    count: int


class FieldSummary(Schema):
    field_id: str
    label: str
    type: FieldType
    answered_count: int
    options: list[OptionCount]


class FormSummary(Schema):
    """Totals for each choice field, over all form versions, without rejected surveys."""

    survey_count: int
    fields: list[FieldSummary]
