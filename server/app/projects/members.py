"""Team management. Callers of the functions that write hold `lock_project`."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.database import get_utc_now
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.invites.service import list_active_invites
from app.projects.models import IS_ACTIVE_MEMBERSHIP, MembershipRecord, Role
from app.projects.schemas import Member
from app.surveys.models import SurveyRecord


async def list_members(session: AsyncSession, project_id: UUID) -> list[Member]:
    activity = (
        select(
            SurveyRecord.author_id,
            func.count().label("survey_count"),
            func.max(SurveyRecord.submitted_at).label("last_submitted_at"),
        )
        .where(SurveyRecord.project_id == project_id)
        .group_by(col(SurveyRecord.author_id))
        .subquery()
    )
    rows = await session.exec(
        select(MembershipRecord, UserRecord, activity.c.survey_count, activity.c.last_submitted_at)
        .join_from(MembershipRecord, UserRecord)
        .outerjoin(activity, activity.c.author_id == UserRecord.id)
        .where(MembershipRecord.project_id == project_id, IS_ACTIVE_MEMBERSHIP)
        .order_by(func.lower(UserRecord.name), UserRecord.email)
    )
    return [
        Member(
            user_id=user.id,
            name=user.name,
            email=user.email,
            role=membership.role,
            joined_at=membership.joined_at,
            survey_count=survey_count or 0,
            last_submitted_at=last_submitted_at,
        )
        for membership, user, survey_count, last_submitted_at in rows
    ]


async def count_members(session: AsyncSession, project_id: UUID, role: Role) -> int:
    statement = select(func.count()).where(
        MembershipRecord.project_id == project_id,
        MembershipRecord.role == role,
        IS_ACTIVE_MEMBERSHIP,
    )
    return (await session.exec(statement)).one()


async def change_role(session: AsyncSession, project_id: UUID, user_id: UUID, role: Role) -> Member:
    membership = await _get_active_membership(session, project_id, user_id)
    if membership.role == Role.ADMIN and role != Role.ADMIN:
        await _withdraw_admin_role(session, project_id)
    membership.role = role
    members = await list_members(session, project_id)
    await session.commit()
    return next(member for member in members if member.user_id == user_id)


async def remove_member(
    session: AsyncSession, project_id: UUID, user_id: UUID, *, revoke_invites: bool
) -> None:
    membership = await _get_active_membership(session, project_id, user_id)
    if membership.role == Role.ADMIN:
        await _withdraw_admin_role(session, project_id)
    if revoke_invites:
        await _revoke_active_invites(session, project_id, set(Role))
    membership.removed_at = get_utc_now()
    await session.commit()


async def _get_active_membership(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> MembershipRecord:
    membership = await session.get(MembershipRecord, (user_id, project_id))
    if membership is None or membership.removed_at is not None:
        raise NotFoundError
    return membership


async def _withdraw_admin_role(session: AsyncSession, project_id: UUID) -> None:
    if await count_members(session, project_id, Role.ADMIN) == 1:
        raise ApiError(409, ErrorCode.LAST_ADMIN, f"project_id={project_id} has only one admin")
    # The departing admin has seen these codes, and could use one with a new account.
    await _revoke_active_invites(session, project_id, {Role.ADMIN})


async def _revoke_active_invites(session: AsyncSession, project_id: UUID, roles: set[Role]) -> None:
    for invite in await list_active_invites(session, project_id):
        if invite.role in roles:
            invite.revoked = True
