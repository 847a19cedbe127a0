from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import anyio
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from app.child_process import run_module
from app.database import release_connection
from app.exports.file_names import build_download_headers
from app.exports.report.content import build_report
from app.forms.models import FormVersionRecord
from app.projects.models import ProjectRecord
from app.storage import Storage, read_chunks
from app.surveys.queries import get_survey, list_history

RENDER_TIMEOUT_SECONDS = 300


class PdfResponse(StreamingResponse):
    media_type = "application/pdf"


async def render_report(
    session: AsyncSession, storage: Storage, survey_id: UUID, time_zone: ZoneInfo
) -> PdfResponse:
    survey = await get_survey(session, survey_id)
    history = await list_history(session, survey_id)
    form = await session.get_one(FormVersionRecord, (survey.form_id, survey.form_version))
    project = await session.get_one(ProjectRecord, survey.project_id)
    await release_connection(session)

    report = build_report(survey, history, form, project.name, storage, time_zone)
    headers = build_download_headers(survey.site_label, " site report.pdf")
    async with anyio.TemporaryDirectory[str]() as working_directory:
        data_path = anyio.Path(working_directory, "report.json")
        await data_path.write_bytes(report.model_dump_json().encode())
        await run_module(
            "app.exports.report", working_directory, timeout_seconds=RENDER_TIMEOUT_SECONDS
        )
        # The open file stays readable after its directory is deleted.
        return _open_response(Path(working_directory, "report.pdf"), headers)


def _open_response(pdf_path: Path, headers: dict[str, str]) -> PdfResponse:
    content_length = {"Content-Length": str(pdf_path.stat().st_size)}
    return PdfResponse(read_chunks(pdf_path.open("rb")), headers=headers | content_length)
