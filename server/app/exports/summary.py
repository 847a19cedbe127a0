from collections import defaultdict
from uuid import UUID

import orjson
from sqlalchemy import Text, cast, column, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.exports import queries
from app.exports.schemas import DateRange, FieldSummary, FormSummary, OptionCount
from app.forms.schemas import CHOICE_TYPES, FormField
from app.surveys.models import SubmissionRecord, SurveyRecord, SurveyStatus
from app.surveys.queries import IS_CURRENT_SUBMISSION

# Each distinct answer to one field, with the number of surveys that gave it.
AnswerCounts = list[tuple[object, int]]


async def summarize_form(
    session: AsyncSession, form_id: UUID, date_range: DateRange
) -> FormSummary:
    is_not_rejected = col(SurveyRecord.status) != SurveyStatus.REJECTED
    survey_filter = queries.build_survey_filter(form_id, date_range) & is_not_rejected
    fields_by_version = await queries.list_fields_by_version(session, form_id)
    versions_by_field = _group_choice_fields(fields_by_version)
    counts_by_field = await _count_answers(session, survey_filter, list(versions_by_field))
    summaries = [
        _summarize_field(field_versions, counts_by_field[field_id])
        for field_id, field_versions in versions_by_field.items()
    ]
    current_field_ids = _group_choice_fields(fields_by_version[:1]).keys()
    return FormSummary(
        survey_count=await queries.count_surveys(session, survey_filter),
        fields=[
            summary
            for summary in summaries
            if summary.field_id in current_field_ids or summary.answered_count > 0
        ],
    )


def _group_choice_fields(fields_by_version: list[list[FormField]]) -> dict[str, list[FormField]]:
    versions_by_field = defaultdict(list)
    for fields in fields_by_version:
        for field in fields:
            if field.type in CHOICE_TYPES:
                versions_by_field[field.id].append(field)
    return versions_by_field


async def _count_answers(
    session: AsyncSession, survey_filter: queries.SurveyFilter, field_ids: list[str]
) -> dict[str, AnswerCounts]:
    answer = func.json_each(SubmissionRecord.answers).table_valued(column("key", Text), "value")
    # JSON has no equality operator, so values are grouped by their text.
    value_text = cast(answer.c.value, Text)
    rows = await session.exec(
        select(answer.c.key, value_text, func.count())
        .select_from(SurveyRecord)
        .join(SubmissionRecord, IS_CURRENT_SUBMISSION)
        .join(answer, true())
        .where(survey_filter, answer.c.key.in_(field_ids))
        .group_by(answer.c.key, value_text)
    )
    counts_by_field: dict[str, AnswerCounts] = {field_id: [] for field_id in field_ids}
    for field_id, value, survey_count in rows:
        counts_by_field[field_id].append((orjson.loads(value), survey_count))
    return counts_by_field


def _summarize_field(field_versions: list[FormField], answer_counts: AnswerCounts) -> FieldSummary:
    """List the newest version's options, then removed options that some survey chose."""
    newest = field_versions[0]
    option_counts = {option: 0 for field in field_versions for option in field.options}
    answered_count = 0
    for answer, survey_count in answer_counts:
        values = answer if isinstance(answer, list) else [answer]
        # The field may have had another type in the version that a survey used.
        chosen = [value for value in values if isinstance(value, str) and value in option_counts]
        for option in chosen:
            option_counts[option] += survey_count
        if chosen:
            answered_count += survey_count
    return FieldSummary(
        field_id=newest.id,
        label=newest.label,
        type=newest.type,
        answered_count=answered_count,
        options=[
            OptionCount(option=option, count=count)
            for option, count in option_counts.items()
            if option in newest.options or count > 0
        ],
    )
