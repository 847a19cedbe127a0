from collections.abc import Callable, Iterator
from io import BytesIO
from typing import IO
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, Uuid, all_, column, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.exports import queries
from app.exports.csv_format import generate_survey_csv
from app.exports.geojson_format import generate_survey_geojson
from app.exports.schemas import DateRange, EstimatedBytes, ExportEstimate
from app.exports.snapshot import create_snapshot, select_rows
from app.exports.table import SurveyTable
from app.surveys.models import SubmissionRecord, SurveyRecord
from app.surveys.queries import IS_CURRENT_SUBMISSION

SAMPLE_SIZE = 100
TEXT_COMPRESSION_RATIO = 8
# Two ZIP headers that each hold the path, and one compressed row of the manifest.
ZIP_BYTES_PER_MEMBER = 350
TEXT_MEMBER_COUNT = 3


async def estimate_export(
    session: AsyncSession, form_id: UUID, date_range: DateRange
) -> ExportEstimate:
    survey_filter = queries.build_survey_filter(form_id, date_range)
    survey_count = await queries.count_surveys(session, survey_filter)
    attachment_count, attachment_bytes = await _measure_attachments(session, survey_filter)
    table = SurveyTable(await queries.list_fields_by_version(session, form_id), ZoneInfo("UTC"))
    sample_rows = select_rows(survey_filter, include_manifest=False).limit(SAMPLE_SIZE)
    with await create_snapshot(session, sample_rows) as sample:
        csv_bytes = _extrapolate_size(generate_survey_csv, table, sample, survey_count)
        geojson_bytes = _extrapolate_size(generate_survey_geojson, table, sample, survey_count)
    zip_bytes = (
        attachment_bytes
        + (attachment_count + TEXT_MEMBER_COUNT) * ZIP_BYTES_PER_MEMBER
        + (csv_bytes + geojson_bytes) // TEXT_COMPRESSION_RATIO
    )
    return ExportEstimate(
        survey_count=survey_count,
        attachment_count=attachment_count,
        estimated_bytes=EstimatedBytes(csv=csv_bytes, geojson=geojson_bytes, zip=zip_bytes),
    )


def _extrapolate_size(
    generate: Callable[[SurveyTable, IO[bytes]], Iterator[bytes]],
    table: SurveyTable,
    sample: IO[bytes],
    survey_count: int,
) -> int:
    empty_bytes = sum(map(len, generate(table, BytesIO())))
    row_bytes = sum(map(len, generate(table, sample))) - empty_bytes
    return empty_bytes + round(row_bytes * max(1, survey_count / SAMPLE_SIZE))


async def _measure_attachments(
    session: AsyncSession, survey_filter: queries.SurveyFilter
) -> tuple[int, int]:
    """Return the count and total bytes of the received attachments of current submissions."""
    entry = (
        func.jsonb_to_recordset(SubmissionRecord.attachments)
        .table_valued(column("id", Uuid), column("bytes", Integer))
        .render_derived(with_types=True)
    )
    result = await session.exec(
        select(func.count(), func.coalesce(func.sum(entry.c.bytes), 0))
        .select_from(SurveyRecord)
        .join(SubmissionRecord, IS_CURRENT_SUBMISSION)
        .join(entry, true())
        .where(survey_filter, entry.c.id != all_(col(SurveyRecord.missing_attachment_ids)))
    )
    attachment_count, attachment_bytes = result.one()
    return attachment_count, attachment_bytes
