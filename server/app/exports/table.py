"""The columns and cell values that the CSV and GeoJSON exports share."""

from collections.abc import Callable
from datetime import datetime
from itertools import chain
from zoneinfo import ZoneInfo

from app.exports.snapshot import SurveyRow
from app.forms.schemas import ATTACHMENT_TYPES, FieldType, FormField

Cell = str | int | float | None

LEADING_HEADERS = ["Site", "Status", "Author", "Submitted", "Latitude", "Longitude", "Accuracy (m)"]
TRAILING_HEADERS = [
    "Rejection reason",
    "Missing attachments",
    "Started",
    "Received",
    "Time zone",
    "Form version",
    "Survey ID",
]
# Those of the above whose cells a user types. The CSV escapes only these.
USER_TEXT_HEADERS = ["Site", "Author", "Rejection reason"]
LOCATION_SUFFIXES = {"lat": "latitude", "lon": "longitude", "accuracyM": "accuracy in m"}
OPTION_SEPARATOR = "; "
# Answers to these fields are cells as they are stored.
TEXT_TYPES = {FieldType.TEXT, FieldType.SINGLE_CHOICE, FieldType.DATE}


class SurveyTable:
    """One row per survey. Fields are merged by id, under the label of their newest version."""

    def __init__(self, fields_by_version: list[list[FormField]], time_zone: ZoneInfo) -> None:
        labels_by_key: dict[str, str] = {}
        fields_by_key: dict[str, list[FormField]] = {}
        for field in chain(*fields_by_version):
            for key, label in _get_field_columns(field).items():
                labels_by_key.setdefault(key, label)
                fields_by_key.setdefault(key, []).append(field)
        field_headers = _deduplicate_labels(list(labels_by_key.values()))
        self.time_zone = time_zone
        self.headers = [*LEADING_HEADERS, *field_headers, *TRAILING_HEADERS]
        # Every version of the field that fills a column.
        self.fields_by_header = dict(zip(field_headers, fields_by_key.values(), strict=True))
        self._labels_by_key = labels_by_key
        self._non_text_ids = {
            field.id for field in chain(*fields_by_version) if field.type not in TEXT_TYPES
        }

    def build_cells(self, row: SurveyRow, format_time: Callable[[datetime], str]) -> list[Cell]:
        return [
            row.site_label,
            row.status.capitalize(),
            row.author_name,
            format_time(self._convert_time(row.submitted_at)),
            row.location["lat"],
            row.location["lon"],
            row.location["accuracyM"],
            *map(_flatten_answers(row, self._non_text_ids).get, self._labels_by_key),
            row.rejection_reason,
            len(row.missing_attachment_ids),
            format_time(self._convert_time(row.created_at)),
            format_time(self._convert_time(row.received_at)),
            self.time_zone.key,
            row.form_version,
            row.id,
        ]

    def get_attachment_label(self, field_id: str) -> str:
        return self._labels_by_key[f"{field_id}/count"]

    def _convert_time(self, timestamp: str) -> datetime:
        return datetime.fromisoformat(timestamp).astimezone(self.time_zone)


def _get_field_columns(field: FormField) -> dict[str, str]:
    """Return labels by column key. A field id cannot contain the slash that extends it."""
    if field.type == FieldType.GPS_POINT:
        return {
            f"{field.id}/{member}": f"{field.label} ({suffix})"
            for member, suffix in LOCATION_SUFFIXES.items()
        }
    if field.type in ATTACHMENT_TYPES:
        return {f"{field.id}/count": field.label}
    return {field.id: field.label}


def _flatten_answers(row: SurveyRow, non_text_ids: set[str]) -> dict[str, Cell]:
    cells: dict[str, Cell] = row.answers.copy()
    for field_id in non_text_ids:
        answer = row.answers.get(field_id)
        if isinstance(answer, list):
            cells[field_id] = OPTION_SEPARATOR.join(answer)
        elif isinstance(answer, dict):
            del cells[field_id]
            for member, value in answer.items():
                cells[f"{field_id}/{member}"] = value
        elif isinstance(answer, float) and answer.is_integer() and abs(answer) < 2**53:
            cells[field_id] = int(answer)
    for field_id in set(row.attachment_field_ids):
        cells[f"{field_id}/count"] = f"{row.attachment_field_ids.count(field_id)} attached"
    return cells


def _deduplicate_labels(labels: list[str]) -> list[str]:
    """Number repeated labels. GIS programs compare attribute names without regard to case."""
    used_headers = {header.casefold() for header in LEADING_HEADERS + TRAILING_HEADERS}
    headers = []
    for label in labels:
        header, occurrence = label, 1
        while header.casefold() in used_headers:
            occurrence += 1
            header = f"{label} ({occurrence})"
        used_headers.add(header.casefold())
        headers.append(header)
    return headers
