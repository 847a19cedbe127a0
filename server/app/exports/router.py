from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from app.compression import AcceptsGzip
from app.database import SessionDep
from app.exports import service
from app.exports.estimate import estimate_export
from app.exports.report.service import PdfResponse, render_report
from app.exports.schemas import DateRange, ExportEstimate, ExportQuery, FormSummary, TimeZoneQuery
from app.exports.summary import summarize_form
from app.forms.dependencies import AdminForm
from app.storage import StorageDep
from app.surveys.dependencies import MemberSurvey

router = APIRouter(tags=["exports"])


@router.get("/forms/{form_id}/summary")
async def get_form_summary(
    session: SessionDep, form: AdminForm, date_range: Annotated[DateRange, Query()]
) -> FormSummary:
    return await summarize_form(session, form.id, date_range)


@router.get("/forms/{form_id}/export/estimate")
async def get_export_estimate(
    session: SessionDep, form: AdminForm, date_range: Annotated[DateRange, Query()]
) -> ExportEstimate:
    return await estimate_export(session, form.id, date_range)


@router.get(
    "/forms/{form_id}/export",
    response_class=StreamingResponse,
    responses={200: {"content": {media_type: {} for media_type in service.MEDIA_TYPES.values()}}},
)
async def export_form(
    session: SessionDep,
    storage: StorageDep,
    form: AdminForm,
    query: Annotated[ExportQuery, Query()],
    accepts_gzip: AcceptsGzip,
) -> StreamingResponse:
    return await service.export_form(session, storage, form, query, accepts_gzip)


@router.get("/surveys/{survey_id}/report", response_class=PdfResponse)
async def get_survey_report(
    session: SessionDep,
    storage: StorageDep,
    survey: MemberSurvey,
    query: Annotated[TimeZoneQuery, Query()],
) -> PdfResponse:
    return await render_report(session, storage, survey.id, ZoneInfo(query.time_zone))
