from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.projects.access import require_member, select_user_memberships
from app.projects.models import MembershipRecord
from app.surveys.models import SurveyRecord
from app.surveys.queries import SELECT_SURVEYS, JsonObject, build_survey_json, fetch_rows
from app.surveys.schemas import PullQuery, SurveyScope

SELECT_PROJECT_CHANGES = (
    SELECT_SURVEYS.where(
        SurveyRecord.project_id == bindparam("project_id"),
        col(SurveyRecord.change_number) > bindparam("cursor"),
    )
    .order_by(col(SurveyRecord.change_number))
    .limit(bindparam("limit"))
)
STATEMENTS_BY_SCOPE = {
    SurveyScope.PROJECT: SELECT_PROJECT_CHANGES,
    SurveyScope.MINE: SELECT_PROJECT_CHANGES.where(SurveyRecord.author_id == bindparam("user_id")),
}


async def pull_changes(session: AsyncSession, user: UserRecord, query: PullQuery) -> JsonObject:
    """Return a `SurveyPage` of the surveys changed after `query.cursor`, in commit order."""
    membership = await _resolve_membership(session, user, query)
    cursor = int(query.cursor or 0)
    rows = await fetch_rows(
        session,
        STATEMENTS_BY_SCOPE[query.scope],
        project_id=membership.project_id,
        user_id=user.id,
        cursor=cursor,
        limit=query.limit + 1,
    )
    page_rows = rows[: query.limit]
    next_cursor = page_rows[-1]["changeNumber"] if page_rows else cursor
    return {
        "items": [build_survey_json(row) for row in page_rows],
        "nextCursor": str(next_cursor),
        "hasMore": len(rows) > query.limit,
    }


async def _resolve_membership(
    session: AsyncSession, user: UserRecord, query: PullQuery
) -> MembershipRecord:
    if query.project_id is not None:
        return await require_member(session, user, query.project_id)
    membership = (await session.exec(select_user_memberships(user.id))).first()
    if membership is None:
        detail = f"user_id={user.id} has no active membership"
        raise ApiError(403, ErrorCode.MEMBERSHIP_REMOVED, detail)
    return membership
