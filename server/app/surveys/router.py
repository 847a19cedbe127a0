from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import CurrentUser
from app.compression import AcceptsGzip, build_json_response
from app.database import AUTOCOMMIT, SessionDep
from app.projects.access import ProjectAdmin
from app.surveys import pull, queries, review, submission
from app.surveys.dependencies import AdminSurvey, MemberSurvey
from app.surveys.schemas import (
    HistoryEntry,
    PullQuery,
    RejectionCreate,
    ReviewPage,
    ReviewQuery,
    Survey,
    SurveyPage,
    SurveySubmission,
)

router = APIRouter(tags=["surveys"])


async def build_page_response(page: queries.JsonObject, accepts_gzip: bool) -> Response:
    """Skips response validation, since each survey was validated when it was stored."""
    return await build_json_response(queries.serialize_json(page), accepts_gzip)


# A new survey is one statement. `resubmit_survey` opens its own transaction.
@router.put("/surveys/{survey_id}", dependencies=[AUTOCOMMIT])
async def submit_survey(
    survey_id: UUID, body: SurveySubmission, session: SessionDep, user: CurrentUser
) -> Survey:
    """A known `submissionId` changes nothing. The response is the survey's current state."""
    return await submission.submit_survey(session, user, survey_id, body)


@router.get("/surveys", response_model=SurveyPage, dependencies=[AUTOCOMMIT])
async def pull_surveys(
    query: Annotated[PullQuery, Query()],
    session: SessionDep,
    user: CurrentUser,
    accepts_gzip: AcceptsGzip,
) -> Response:
    """Surveys changed since `cursor`. `projectId` defaults to the user's default project."""
    page = await pull.pull_changes(session, user, query)
    return await build_page_response(page, accepts_gzip)


@router.get("/surveys/{survey_id}")
async def get_survey(session: SessionDep, survey: MemberSurvey) -> Survey:
    return await queries.get_survey(session, survey.id)


@router.get("/surveys/{survey_id}/history")
async def list_survey_history(session: SessionDep, survey: MemberSurvey) -> list[HistoryEntry]:
    """Every submission, oldest first."""
    return await queries.list_history(session, survey.id)


@router.post("/surveys/{survey_id}/reject")
async def reject_survey(
    body: RejectionCreate, session: SessionDep, user: CurrentUser, survey: AdminSurvey
) -> Survey:
    """Only the current submission of a synced survey can be rejected."""
    return await review.reject_submission(session, survey, user.id, body)


@router.get("/projects/{project_id}/surveys", response_model=ReviewPage)
async def search_surveys(
    query: Annotated[ReviewQuery, Query()],
    session: SessionDep,
    admin: ProjectAdmin,
    accepts_gzip: AcceptsGzip,
) -> Response:
    """Most recently received first. Each word of `search` must match the site or the author."""
    page = await review.search_surveys(session, admin.project_id, query)
    return await build_page_response(page, accepts_gzip)
