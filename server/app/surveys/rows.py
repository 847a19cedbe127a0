"""The column values that a validated submission writes."""

from datetime import datetime
from typing import Any
from uuid import UUID

from app.attachments.schemas import ManifestEntry
from app.surveys.models import SurveyStatus
from app.surveys.schemas import SurveySubmission

RowValues = dict[str, Any]


def build_survey_state(
    body: SurveySubmission, missing_ids: list[UUID], received_at: datetime
) -> RowValues:
    """Return the columns of `SurveyRecord` that each submission replaces."""
    return {
        "submission_id": body.submission_id,
        "status": SurveyStatus.SUBMITTED if missing_ids else SurveyStatus.SYNCED,
        "missing_attachment_ids": missing_ids,
        "submitted_at": body.submitted_at,
        "received_at": received_at,
    }


def build_submission_row(
    survey_id: UUID, body: SurveySubmission, received_at: datetime
) -> RowValues:
    return {
        "id": body.submission_id,
        "survey_id": survey_id,
        "form_id": body.form_id,
        "form_version": body.form_version,
        "site_label": body.site_label,
        "location": body.location.model_dump(),
        "answers": body.answers,
        "attachments": [entry.model_dump(mode="json") for entry in body.attachments],
        "created_at": body.created_at,
        "updated_at": body.updated_at,
        "submitted_at": body.submitted_at,
        "received_at": received_at,
    }


def build_attachment_row(survey_id: UUID, entry: ManifestEntry) -> RowValues:
    return {
        "id": entry.id,
        "survey_id": survey_id,
        "sha256": entry.sha256,
        "byte_count": entry.bytes,
        "mime": entry.mime,
        "file_name": entry.file_name,
    }
