from typing import Annotated
from uuid import UUID

from fastapi import Depends

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.projects.access import require_admin, require_member
from app.surveys.models import SurveyRecord


async def get_member_survey(
    session: SessionDep, user: CurrentUser, survey_id: UUID
) -> SurveyRecord:
    survey = await session.get(SurveyRecord, survey_id)
    if survey is None:
        raise NotFoundError
    await require_member(session, user, survey.project_id)
    return survey


MemberSurvey = Annotated[SurveyRecord, Depends(get_member_survey)]


def require_author(survey: SurveyRecord, user_id: UUID) -> None:
    if survey.author_id != user_id:
        detail = f"user_id={user_id} is not the author of survey_id={survey.id}"
        raise ApiError(403, ErrorCode.NOT_AUTHOR, detail)


async def get_own_survey(session: SessionDep, user: CurrentUser, survey_id: UUID) -> SurveyRecord:
    survey = await get_member_survey(session, user, survey_id)
    require_author(survey, user.id)
    return survey


OwnSurvey = Annotated[SurveyRecord, Depends(get_own_survey)]


async def get_admin_survey(
    session: SessionDep, user: CurrentUser, survey: MemberSurvey
) -> SurveyRecord:
    await require_admin(session, user, survey.project_id)
    return survey


AdminSurvey = Annotated[SurveyRecord, Depends(get_admin_survey)]
