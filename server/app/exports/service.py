from collections.abc import Iterator
from datetime import datetime
from typing import IO
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from app.compression import GZIP_HEADERS, compress_chunks
from app.exports import queries
from app.exports.csv_format import generate_survey_csv
from app.exports.file_names import build_download_headers
from app.exports.geojson_format import generate_survey_geojson
from app.exports.schemas import ExportFormat, ExportQuery
from app.exports.snapshot import create_snapshot, select_rows
from app.exports.table import SurveyTable
from app.exports.zip_format import generate_survey_zip
from app.forms.models import FormRecord, FormVersionRecord
from app.storage import Storage

MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.GEOJSON: "application/geo+json",
    ExportFormat.ZIP: "application/zip",
}


async def export_form(
    session: AsyncSession,
    storage: Storage,
    form: FormRecord,
    query: ExportQuery,
    accepts_gzip: bool,
) -> StreamingResponse:
    form_version = await session.get_one(FormVersionRecord, (form.id, form.version))
    survey_filter = queries.build_survey_filter(form.id, query)
    rows = select_rows(survey_filter, include_manifest=query.format == ExportFormat.ZIP)
    snapshot = await create_snapshot(session, rows)
    # Read after the rows, so that no row can use a version that the table lacks.
    fields_by_version = await queries.list_fields_by_version(session, form.id)
    table = SurveyTable(fields_by_version, ZoneInfo(query.time_zone))
    export_date = datetime.now(table.time_zone).date()
    content = _generate_content(query.format, table, snapshot, storage)
    headers = build_download_headers(form_version.name, f" {export_date}.{query.format}")
    if accepts_gzip and query.format != ExportFormat.ZIP:
        content = compress_chunks(content)
        headers |= GZIP_HEADERS
    return StreamingResponse(content, media_type=MEDIA_TYPES[query.format], headers=headers)


def _generate_content(
    export_format: ExportFormat, table: SurveyTable, snapshot: IO[bytes], storage: Storage
) -> Iterator[bytes]:
    with snapshot:
        match export_format:
            case ExportFormat.CSV:
                yield from generate_survey_csv(table, snapshot)
            case ExportFormat.GEOJSON:
                yield from generate_survey_geojson(table, snapshot)
            case ExportFormat.ZIP:
                yield from generate_survey_zip(table, snapshot, storage)
