"""Refuses a form that nobody could complete."""

from collections import Counter
from collections.abc import Iterable, Iterator

from app.error_codes import ErrorCode
from app.errors import ApiError
from app.forms.schemas import (
    ATTACHMENT_TYPES,
    CHOICE_TYPES,
    FieldType,
    FormField,
    FormStep,
    list_fields,
)
from app.limits import MAX_ATTACHMENTS_PER_SURVEY, MAX_FIELDS_PER_FORM


def validate_form(steps: list[FormStep]) -> None:
    errors = list(_find_form_errors(steps))
    if errors:
        raise ApiError(422, ErrorCode.INVALID_FORM, "; ".join(errors))


def _find_form_errors(steps: list[FormStep]) -> Iterator[str]:
    if not steps:
        yield "steps is empty"
    for step_id in _find_duplicates(step.id for step in steps):
        yield f"step_id={step_id}: id is duplicated"
    for step in steps:
        if not step.title:
            yield f"step_id={step.id}: title is empty"
        if not step.fields:
            yield f"step_id={step.id}: fields is empty"

    fields = list_fields(steps)
    if len(fields) > MAX_FIELDS_PER_FORM:
        yield f"field_count={len(fields)} exceeds {MAX_FIELDS_PER_FORM}"
    for field_id in _find_duplicates(field.id for field in fields):
        yield f"field_id={field_id}: id is duplicated"
    for field in fields:
        for error in _find_field_errors(field):
            yield f"field_id={field.id}: {error}"

    max_count_sum = sum(
        field.effective_max_count for field in fields if field.type in ATTACHMENT_TYPES
    )
    if max_count_sum > MAX_ATTACHMENTS_PER_SURVEY:
        yield f"sum of maxCount={max_count_sum} exceeds {MAX_ATTACHMENTS_PER_SURVEY}"


def _find_field_errors(field: FormField) -> Iterator[str]:
    if not field.label:
        yield "label is empty"
    if field.type in CHOICE_TYPES:
        if not field.options:
            yield "options is empty"
        if "" in field.options:
            yield "an option is empty"
        for option in _find_duplicates(option.lower() for option in field.options):
            yield f"option={option!r} is duplicated"
    elif field.type in ATTACHMENT_TYPES:
        if field.max_count == 0:
            yield "maxCount is 0"
        elif field.effective_min_count > field.effective_max_count:
            yield f"minCount={field.min_count} exceeds maxCount={field.effective_max_count}"
    elif field.type == FieldType.NUMBER and _is_range_inverted(field):
        yield f"min={field.min} exceeds max={field.max}"


def _is_range_inverted(field: FormField) -> bool:
    return field.min is not None and field.max is not None and field.min > field.max


def _find_duplicates(values: Iterable[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]
