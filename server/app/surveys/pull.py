from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller, Membership
from app.database import execute_statement
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.projects.access import require_member
from app.surveys.models import SurveyRecord
from app.surveys.queries import SELECT_SURVEYS, JsonObject, build_survey_json, fetch_rows
from app.surveys.schemas import PullQuery, SurveyScope

SELECT_LAST_CHANGE_NUMBER = select(func.coalesce(func.max(SurveyRecord.change_number), 0)).where(
    SurveyRecord.project_id == bindparam("project_id")
)
SELECT_PROJECT_CHANGES = (
    SELECT_SURVEYS.where(
        col(SurveyRecord.project_id) == bindparam("project_id"),
        col(SurveyRecord.change_number) > bindparam("cursor"),
    )
    .order_by(col(SurveyRecord.change_number))
    .limit(bindparam("limit"))
)
STATEMENTS_BY_SCOPE = {
    SurveyScope.PROJECT: SELECT_PROJECT_CHANGES,
    SurveyScope.MINE: SELECT_PROJECT_CHANGES.where(
        col(SurveyRecord.author_id) == bindparam("user_id")
    ),
}


async def pull_changes(session: AsyncSession, user: Caller, query: PullQuery) -> JsonObject:
    """Return a `SurveyPage` of the surveys changed after `query.cursor`, in commit order."""
    membership = _resolve_membership(user, query)
    cursor = int(query.cursor or 0)
    # Most pulls find nothing, and planning the page's joins costs more than this check.
    if cursor >= await _get_last_change_number(session, membership.project_id):
        return {"items": [], "nextCursor": str(cursor), "hasMore": False}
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


async def _get_last_change_number(session: AsyncSession, project_id: UUID) -> int:
    result = await execute_statement(session, SELECT_LAST_CHANGE_NUMBER, {"project_id": project_id})
    return int(result.scalar_one())


def _resolve_membership(user: Caller, query: PullQuery) -> Membership:
    if query.project_id is not None:
        return require_member(user, query.project_id)
    if not user.active_memberships:
        detail = f"user_id={user.id} has no active membership"
        raise ApiError(403, ErrorCode.MEMBERSHIP_REMOVED, detail)
    return user.active_memberships[0]
