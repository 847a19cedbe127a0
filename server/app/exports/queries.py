"""The surveys and form versions that a summary or an export covers."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.exports.schemas import DateRange
from app.forms.models import FormVersionRecord
from app.forms.schemas import FormField, list_fields, parse_steps
from app.surveys.models import SurveyRecord

SurveyFilter = ColumnElement[bool]


def build_survey_filter(form_id: UUID, date_range: DateRange) -> SurveyFilter:
    conditions = [col(SurveyRecord.form_id) == form_id]
    if date_range.submitted_from is not None:
        conditions.append(col(SurveyRecord.submitted_at) >= date_range.submitted_from)
    if date_range.submitted_before is not None:
        conditions.append(col(SurveyRecord.submitted_at) < date_range.submitted_before)
    return and_(*conditions)


async def count_surveys(session: AsyncSession, survey_filter: SurveyFilter) -> int:
    result = await session.exec(select(func.count()).select_from(SurveyRecord).where(survey_filter))
    return result.one()


async def list_fields_by_version(session: AsyncSession, form_id: UUID) -> list[list[FormField]]:
    """Return the fields of every version, newest version first."""
    versions = await session.exec(
        select(FormVersionRecord)
        .where(FormVersionRecord.form_id == form_id)
        .order_by(col(FormVersionRecord.version).desc())
    )
    return [list_fields(parse_steps(version.steps)) for version in versions]
