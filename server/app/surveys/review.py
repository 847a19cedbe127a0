"""The admin's list of received surveys, and rejection."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import cast, col, func, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.surveys.models import RejectionRecord, SubmissionRecord, SurveyRecord, SurveyStatus
from app.surveys.queries import (
    IS_CURRENT_SUBMISSION,
    SELECT_SURVEYS,
    JsonObject,
    build_survey_json,
    fetch_rows,
    get_survey,
)
from app.surveys.schemas import RejectionCreate, ReviewQuery, Survey

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


async def search_surveys(session: AsyncSession, project_id: UUID, query: ReviewQuery) -> JsonObject:
    """Return a `ReviewPage`, ordered by the server's clock because a phone's may be wrong."""
    conditions = [col(SurveyRecord.project_id) == project_id, *_build_filters(query)]
    # PostgreSQL drops these outer joins when no filter refers to them.
    totals = await session.exec(
        select(func.count())
        .select_from(SurveyRecord)
        .outerjoin(SubmissionRecord, IS_CURRENT_SUBMISSION)
        .outerjoin(UserRecord, col(UserRecord.id) == SurveyRecord.author_id)
        .where(*conditions)
    )
    if query.cursor is not None:
        sort_key = tuple_(col(SurveyRecord.received_at), col(SurveyRecord.id))
        conditions.append(sort_key < _parse_cursor(query.cursor))
    rows = await fetch_rows(
        session,
        SELECT_SURVEYS.where(*conditions)
        .order_by(col(SurveyRecord.received_at).desc(), col(SurveyRecord.id).desc())
        .limit(query.limit + 1),
    )
    items = [build_survey_json(row) for row in rows[: query.limit]]
    next_cursor = _format_cursor(items[-1]) if len(rows) > query.limit else None
    return {"items": items, "nextCursor": next_cursor, "total": totals.one()}


def _format_cursor(survey: JsonObject) -> str:
    received_at = survey["receivedAt"].replace(tzinfo=UTC)
    return f"{(received_at - EPOCH) // MICROSECOND}_{UUID(survey['id']).hex}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, survey_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(survey_id)


def _build_filters(query: ReviewQuery) -> list[ColumnElement[bool]]:
    filters = [
        or_(
            col(SubmissionRecord.site_label).icontains(word, autoescape=True),
            col(UserRecord.name).icontains(word, autoescape=True),
        )
        for word in (query.search or "").split()
    ]
    if query.form_id is not None:
        filters.append(col(SurveyRecord.form_id) == query.form_id)
    if query.status is not None:
        filters.append(col(SurveyRecord.status) == query.status)
    if query.exclude_rejected:
        filters.append(col(SurveyRecord.status) != SurveyStatus.REJECTED)
    if query.author_id is not None:
        filters.append(col(SurveyRecord.author_id) == query.author_id)
    if query.submitted_from is not None:
        filters.append(col(SurveyRecord.submitted_at) >= query.submitted_from)
    if query.submitted_before is not None:
        filters.append(col(SurveyRecord.submitted_at) < query.submitted_before)
    if query.received_from is not None:
        filters.append(col(SurveyRecord.received_at) >= query.received_from)
    if query.field_id is not None:
        # JSONB's ? matches both a string equal to the option and an array that contains it.
        answer = cast(col(SubmissionRecord.answers)[query.field_id], JSONB)
        filters.append(answer.has_key(query.option))
    return filters


async def reject_submission(
    session: AsyncSession, survey: SurveyRecord, admin_id: UUID, body: RejectionCreate
) -> Survey:
    await session.refresh(survey, with_for_update=True)
    if body.submission_id != survey.submission_id:
        detail = f"submissionId={body.submission_id} is not current in survey_id={survey.id}"
        raise ApiError(409, ErrorCode.SUBMISSION_SUPERSEDED, detail)
    if survey.status == SurveyStatus.SUBMITTED:
        detail = f"survey_id={survey.id} has missing attachments"
        raise ApiError(409, ErrorCode.SURVEY_NOT_SYNCED, detail)

    rejection = await session.get(RejectionRecord, body.submission_id)
    if rejection is None:
        survey.status = SurveyStatus.REJECTED
        session.add(
            RejectionRecord(
                submission_id=body.submission_id, reason=body.reason, rejected_by_id=admin_id
            )
        )
        await session.commit()
    elif rejection.reason != body.reason:
        detail = f"submissionId={body.submission_id} was rejected with another reason"
        raise ApiError(409, ErrorCode.ALREADY_REJECTED, detail)
    return await get_survey(session, survey.id)
