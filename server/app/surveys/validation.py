"""Checks a submission against its form version.

The app applies the same rules; both sides run test/contract/validation-cases.json.
"""

import re
import sys
from collections import Counter
from collections.abc import Callable, Mapping
from datetime import date
from enum import StrEnum, auto

from pydantic import ValidationError

from app.attachments.schemas import ManifestEntry
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.forms.schemas import ATTACHMENT_TYPES, FieldType, FormField
from app.limits import MAX_TEXT_ANSWER_LENGTH
from app.schemas import WHITESPACE, Location, sanitize_text

DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
MAX_SAFE_INTEGER = 2**53 - 1


class Violation(StrEnum):
    REQUIRED = auto()
    WRONG_TYPE = auto()
    TOO_LONG = auto()
    BELOW_MIN = auto()
    ABOVE_MAX = auto()
    UNKNOWN_OPTION = auto()
    INVALID_DATE = auto()
    INVALID_LOCATION = auto()
    TOO_FEW = auto()
    TOO_MANY = auto()
    UNKNOWN_FIELD = auto()


class InvalidAnswerError(ApiError):
    def __init__(self, field_id: str, violation: Violation) -> None:
        super().__init__(422, ErrorCode.INVALID_ANSWER, f"field_id={field_id}: {violation}")


def parse_answers(fields: list[FormField], answers: Mapping[str, object]) -> dict[str, object]:
    """Return the answers as they are stored: validated, sanitised and without empty values."""
    answer_fields = {field.id: field for field in fields if field.type in PARSERS_BY_TYPE}
    unknown_ids = answers.keys() - answer_fields.keys()
    if unknown_ids:
        raise InvalidAnswerError(min(unknown_ids), Violation.UNKNOWN_FIELD)

    parsed_answers = {}
    for field in answer_fields.values():
        value = answers.get(field.id)
        if not _is_empty(value):
            parsed_answers[field.id] = PARSERS_BY_TYPE[field.type](field, value)
        elif field.required:
            raise InvalidAnswerError(field.id, Violation.REQUIRED)
    return parsed_answers


def validate_manifest(fields: list[FormField], manifest: list[ManifestEntry]) -> None:
    if len({entry.id for entry in manifest}) < len(manifest):
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "attachments has a duplicate id")

    attachment_fields = {field.id: field for field in fields if field.type in ATTACHMENT_TYPES}
    for entry in manifest:
        if entry.field_id not in attachment_fields:
            raise InvalidAnswerError(entry.field_id, Violation.UNKNOWN_FIELD)
        if entry.kind.value != attachment_fields[entry.field_id].type.value:
            raise InvalidAnswerError(entry.field_id, Violation.WRONG_TYPE)

    counts = Counter(entry.field_id for entry in manifest)
    for field in attachment_fields.values():
        if counts[field.id] < field.effective_min_count:
            raise InvalidAnswerError(field.id, Violation.TOO_FEW)
        if counts[field.id] > field.effective_max_count:
            raise InvalidAnswerError(field.id, Violation.TOO_MANY)


def _is_empty(value: object) -> bool:
    if isinstance(value, str):
        return not value.strip(WHITESPACE)
    return value is None or value == []


def _parse_text(field: FormField, value: object) -> str:
    if not isinstance(value, str):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    if len(value) > MAX_TEXT_ANSWER_LENGTH:
        raise InvalidAnswerError(field.id, Violation.TOO_LONG)
    return sanitize_text(value)


def _parse_number(field: FormField, value: object) -> float:
    if isinstance(value, bool) or not isinstance(value, int | float):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    # Unlike math.isfinite, this comparison cannot overflow on an integer of 400 digits.
    is_finite = abs(value) <= sys.float_info.max
    if not is_finite:
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    number = value if abs(value) <= MAX_SAFE_INTEGER else float(value)
    if field.min is not None and number < field.min:
        raise InvalidAnswerError(field.id, Violation.BELOW_MIN)
    if field.max is not None and number > field.max:
        raise InvalidAnswerError(field.id, Violation.ABOVE_MAX)
    return number


def _parse_single_choice(field: FormField, value: object) -> str:
    if not isinstance(value, str):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    if value not in field.options:
        raise InvalidAnswerError(field.id, Violation.UNKNOWN_OPTION)
    return value


def _parse_multi_choice(field: FormField, value: object) -> list[str]:
    if not isinstance(value, list):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    # A repeated option is stored once, so that summaries count the survey once.
    return list(dict.fromkeys(_parse_single_choice(field, option) for option in value))


def _parse_date(field: FormField, value: object) -> str:
    if not isinstance(value, str):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    if not DATE_PATTERN.fullmatch(value):
        raise InvalidAnswerError(field.id, Violation.INVALID_DATE)
    try:
        return date.fromisoformat(value).isoformat()
    except ValueError as error:
        raise InvalidAnswerError(field.id, Violation.INVALID_DATE) from error


def _parse_gps_point(field: FormField, value: object) -> dict[str, object]:
    if not isinstance(value, dict):
        raise InvalidAnswerError(field.id, Violation.WRONG_TYPE)
    try:
        return Location.model_validate(value).model_dump()
    except ValidationError as error:
        raise InvalidAnswerError(field.id, Violation.INVALID_LOCATION) from error


PARSERS_BY_TYPE: dict[FieldType, Callable[[FormField, object], object]] = {
    FieldType.TEXT: _parse_text,
    FieldType.NUMBER: _parse_number,
    FieldType.SINGLE_CHOICE: _parse_single_choice,
    FieldType.MULTI_CHOICE: _parse_multi_choice,
    FieldType.DATE: _parse_date,
    FieldType.GPS_POINT: _parse_gps_point,
}
