"""Reads surveys as dictionaries with ids as text. Objects for each row would dominate a pull."""

from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Text, bindparam
from sqlalchemy.orm import aliased
from sqlmodel import cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.attachments.models import AttachmentRecord
from app.attachments.schemas import get_remote_url
from app.auth.models import UserRecord
from app.database import execute_statement
from app.surveys.models import RejectionRecord, SubmissionRecord, SurveyRecord
from app.surveys.schemas import HistoryEntry, Survey

JsonObject = dict[str, Any]

Reviewer = aliased(UserRecord)
IS_CURRENT_SUBMISSION = col(SubmissionRecord.id) == SurveyRecord.submission_id

SUBMISSION_COLUMNS = {
    "submissionId": cast(SubmissionRecord.id, Text),
    "formVersion": col(SubmissionRecord.form_version),
    "siteLabel": col(SubmissionRecord.site_label),
    "location": cast(SubmissionRecord.location, Text),
    "answers": cast(SubmissionRecord.answers, Text),
    "attachments": col(SubmissionRecord.attachments),
    "createdAt": col(SubmissionRecord.created_at),
    "updatedAt": col(SubmissionRecord.updated_at),
    "submittedAt": col(SubmissionRecord.submitted_at),
    "receivedAt": col(SubmissionRecord.received_at),
}
REJECTION_COLUMNS = {
    "reason": col(RejectionRecord.reason),
    "rejectedAt": col(RejectionRecord.rejected_at),
    "rejectedByName": col(Reviewer.name),
}
SURVEY_COLUMNS = {
    "id": cast(SurveyRecord.id, Text),
    "projectId": cast(SurveyRecord.project_id, Text),
    "formId": cast(SurveyRecord.form_id, Text),
    "authorId": cast(SurveyRecord.author_id, Text),
    "authorName": col(UserRecord.name),
    "status": col(SurveyRecord.status),
    "missingAttachmentIds": func.to_json(SurveyRecord.missing_attachment_ids),
    "changeNumber": col(SurveyRecord.change_number),
}


def _select_submissions(extra_columns: dict[str, Any]) -> Select[Any]:
    columns: dict[str, Any] = {**extra_columns, **SUBMISSION_COLUMNS, **REJECTION_COLUMNS}
    statement: Select[Any] = Select(*(column.label(key) for key, column in columns.items()))
    return (
        statement.select_from(SubmissionRecord)
        .outerjoin(RejectionRecord)
        .outerjoin(Reviewer, col(Reviewer.id) == RejectionRecord.rejected_by_id)
    )


SELECT_SURVEYS = (
    _select_submissions(SURVEY_COLUMNS)
    .join(SurveyRecord, IS_CURRENT_SUBMISSION)
    .join(UserRecord, col(UserRecord.id) == SurveyRecord.author_id)
)
SELECT_SURVEY = SELECT_SURVEYS.where(SurveyRecord.id == bindparam("survey_id"))


async def fetch_rows(
    session: AsyncSession, statement: Select[Any], **parameters: object
) -> list[JsonObject]:
    result = await execute_statement(session, statement, parameters)
    keys = [str(key) for key in result.keys()]  # noqa: SIM118  (A result is not a dictionary.)
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def build_submission_json(row: JsonObject, missing_ids: list[str]) -> JsonObject:
    """Complete a row of `_select_submissions`, in place, to the shape of `HistoryEntry`."""
    row["location"] = orjson.Fragment(row["location"])
    row["answers"] = orjson.Fragment(row["answers"])
    for entry in row["attachments"]:
        entry["remoteUrl"] = None if entry["id"] in missing_ids else get_remote_url(entry["id"])
    rejection = {key: row.pop(key) for key in REJECTION_COLUMNS}
    rejection["submissionId"] = row["submissionId"]
    row["rejection"] = rejection if rejection["rejectedAt"] else None
    return row


def build_survey_json(row: JsonObject) -> JsonObject:
    """Complete a row of `SELECT_SURVEYS`, in place, to the shape of `Survey`."""
    del row["changeNumber"]
    return build_submission_json(row, row["missingAttachmentIds"])


def serialize_json(value: JsonObject) -> bytes:
    return orjson.dumps(value, option=orjson.OPT_UTC_Z)


async def get_survey(session: AsyncSession, survey_id: UUID) -> Survey:
    [row] = await fetch_rows(session, SELECT_SURVEY, survey_id=survey_id)
    return Survey.model_validate_json(serialize_json(build_survey_json(row)))


async def list_history(session: AsyncSession, survey_id: UUID) -> list[HistoryEntry]:
    """Return every submission of a survey, oldest first."""
    rows = await fetch_rows(
        session,
        _select_submissions({})
        .where(SubmissionRecord.survey_id == survey_id)
        .order_by(col(SubmissionRecord.received_at)),
    )
    missing_ids = list(
        await session.exec(
            select(cast(AttachmentRecord.id, Text)).where(
                AttachmentRecord.survey_id == survey_id, col(AttachmentRecord.stored_at).is_(None)
            )
        )
    )
    entries = [build_submission_json(row, missing_ids) for row in rows]
    return [HistoryEntry.model_validate_json(serialize_json(entry)) for entry in entries]
