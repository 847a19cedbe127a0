"""Reads surveys as dictionaries in the API's shape. Objects for each row would dominate a pull."""

from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    select,
)
from sqlalchemy.orm import aliased
from sqlmodel import case, cast, col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import AttachmentRecord
from app.attachments.schemas import get_remote_url
from app.auth.models import UserRecord
from app.database import execute_statement
from app.surveys.models import RejectionRecord, SubmissionRecord, SurveyRecord, SurveyStatus
from app.surveys.schemas import HistoryEntry, Survey

JsonObject = dict[str, Any]


def _convert_to_naive_utc(timestamp: SQLColumnExpression[datetime]) -> ColumnElement[datetime]:
    """The driver reads a naive time several times faster. `serialize_json` restores the zone."""
    return func.timezone("UTC", timestamp)


Reviewer = aliased(UserRecord)
IS_CURRENT_SUBMISSION = col(SubmissionRecord.id) == SurveyRecord.submission_id
IS_REJECTED = col(SurveyRecord.status) == SurveyStatus.REJECTED

# A JSON array, or null.
REJECTION_VALUES = (
    select(
        func.json_build_array(
            RejectionRecord.reason,
            _convert_to_naive_utc(col(RejectionRecord.rejected_at)),
            Reviewer.name,
        )
    )
    .join_from(RejectionRecord, Reviewer)
    .where(col(RejectionRecord.submission_id) == SubmissionRecord.id)
    .scalar_subquery()
)
SURVEY_COLUMNS: tuple[Label[Any], ...] = (
    col(SurveyRecord.change_number).label("changeNumber"),
    cast(SurveyRecord.id, Text).label("id"),
    cast(SurveyRecord.author_id, Text).label("authorId"),
    col(UserRecord.name).label("authorName"),
    cast(SurveyRecord.project_id, Text).label("projectId"),
    cast(SurveyRecord.form_id, Text).label("formId"),
    cast(SurveyRecord.status, Text).label("status"),
    func.to_json(SurveyRecord.missing_attachment_ids).label("missingAttachmentIds"),
    # Without the condition, PostgreSQL may scan the rejections once for every survey.
    case((IS_REJECTED, REJECTION_VALUES)).label("rejection"),
)
SUBMISSION_COLUMNS: tuple[Label[Any], ...] = (
    col(SubmissionRecord.form_version).label("formVersion"),
    col(SubmissionRecord.attachments).label("attachments"),
    cast(SubmissionRecord.id, Text).label("submissionId"),
    col(SubmissionRecord.site_label).label("siteLabel"),
    cast(SubmissionRecord.location, Text).label("location"),
    cast(SubmissionRecord.answers, Text).label("answers"),
    _convert_to_naive_utc(col(SubmissionRecord.created_at)).label("createdAt"),
    _convert_to_naive_utc(col(SubmissionRecord.updated_at)).label("updatedAt"),
    _convert_to_naive_utc(col(SubmissionRecord.submitted_at)).label("submittedAt"),
    _convert_to_naive_utc(col(SubmissionRecord.received_at)).label("receivedAt"),
)
SELECT_SURVEYS = (
    select(*SURVEY_COLUMNS, *SUBMISSION_COLUMNS)
    .join_from(SurveyRecord, SubmissionRecord, IS_CURRENT_SUBMISSION)
    .join(UserRecord, col(UserRecord.id) == SurveyRecord.author_id)
)
SELECT_SURVEY = SELECT_SURVEYS.where(col(SurveyRecord.id) == bindparam("survey_id"))
SELECT_HISTORY = (
    select(*SUBMISSION_COLUMNS, REJECTION_VALUES.label("rejection"))
    .where(col(SubmissionRecord.survey_id) == bindparam("survey_id"))
    .order_by(col(SubmissionRecord.received_at))
)
SELECT_MISSING_ATTACHMENTS = select(cast(AttachmentRecord.id, Text).label("id")).where(
    col(AttachmentRecord.survey_id) == bindparam("survey_id"),
    col(AttachmentRecord.stored_at).is_(None),
)


async def fetch_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[JsonObject]:
    result = await execute_statement(session, statement, parameters)
    keys = [str(key) for key in result.keys()]  # noqa: SIM118  (A result is not a dictionary.)
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def build_submission_json(row: JsonObject, missing_ids: list[str]) -> JsonObject:
    """Complete a row of `SUBMISSION_COLUMNS`, in place, to the shape of `HistoryEntry`."""
    row["location"] = orjson.Fragment(row["location"])
    row["answers"] = orjson.Fragment(row["answers"])
    for entry in row["attachments"]:
        entry["remoteUrl"] = None if entry["id"] in missing_ids else get_remote_url(entry["id"])
    if row["rejection"] is not None:
        reason, rejected_at, rejected_by_name = row["rejection"]
        row["rejection"] = {
            "submissionId": row["submissionId"],
            "reason": reason,
            "rejectedAt": datetime.fromisoformat(rejected_at),
            "rejectedByName": rejected_by_name,
        }
    return row


def build_survey_json(row: JsonObject) -> JsonObject:
    """Complete a row of `SELECT_SURVEYS`, in place, to the shape of `Survey`."""
    del row["changeNumber"]
    return build_submission_json(row, row["missingAttachmentIds"])


def serialize_json(value: JsonObject) -> bytes:
    return orjson.dumps(value, option=orjson.OPT_NAIVE_UTC | orjson.OPT_UTC_Z)


async def get_survey(session: AsyncSession, survey_id: UUID) -> Survey:
    [row] = await fetch_rows(session, SELECT_SURVEY, survey_id=survey_id)
    return Survey.model_validate_json(serialize_json(build_survey_json(row)))


async def list_history(session: AsyncSession, survey_id: UUID) -> list[HistoryEntry]:
    """Return every submission of a survey, oldest first."""
    rows = await fetch_rows(session, SELECT_HISTORY, survey_id=survey_id)
    missing_rows = await fetch_rows(session, SELECT_MISSING_ATTACHMENTS, survey_id=survey_id)
    missing_ids = [row["id"] for row in missing_rows]
    entries = [build_submission_json(row, missing_ids) for row in rows]
    return [HistoryEntry.model_validate_json(serialize_json(entry)) for entry in entries]
