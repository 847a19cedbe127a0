from typing import Annotated
from uuid import UUID

from fastapi import Depends

from app.auth.caller import Caller
from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.projects.access import require_admin, require_member
from app.surveys.models import SurveyRecord


def require_author(user: Caller, author_id: UUID) -> None:
    if user.id != author_id:
        raise ApiError(403, ErrorCode.NOT_AUTHOR, f"user_id={user.id} is not the survey's author")


async def get_member_survey(
    session: SessionDep, user: CurrentUser, survey_id: UUID
) -> SurveyRecord:
    survey = await session.get(SurveyRecord, survey_id)
    if survey is None:
        raise NotFoundError
    require_member(user, survey.project_id)
    return survey


MemberSurvey = Annotated[SurveyRecord, Depends(get_member_survey)]


async def get_admin_survey(user: CurrentUser, survey: MemberSurvey) -> SurveyRecord:
    require_admin(user, survey.project_id)
    return survey


AdminSurvey = Annotated[SurveyRecord, Depends(get_admin_survey)]
