from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import and_, select

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.projects.access import require_active_membership, require_admin
from app.projects.models import MembershipRecord
from app.surveys.models import SurveyRecord

SELECT_SURVEY_AND_MEMBERSHIP = (
    select(SurveyRecord, MembershipRecord)
    .outerjoin(
        MembershipRecord,
        and_(
            MembershipRecord.project_id == SurveyRecord.project_id,
            MembershipRecord.user_id == bindparam("user_id"),
        ),
    )
    .where(SurveyRecord.id == bindparam("survey_id"))
)


async def get_member_survey(
    session: SessionDep, user: CurrentUser, survey_id: UUID
) -> SurveyRecord:
    ids = {"user_id": user.id, "survey_id": survey_id}
    row = (await session.exec(SELECT_SURVEY_AND_MEMBERSHIP, params=ids)).first()
    if row is None:
        raise NotFoundError
    survey, membership = row
    require_active_membership(membership)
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
