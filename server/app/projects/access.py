"""Authorisation. Every project resource is reached through `require_active_membership`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.auth.dependencies import CurrentUser
from app.auth.models import UserRecord
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.projects.models import MembershipRecord, ProjectRecord, Role

IS_ACTIVE_MEMBERSHIP = col(MembershipRecord.removed_at).is_(None)
SELECT_MEMBERSHIP = (
    select(MembershipRecord)
    .where(
        MembershipRecord.user_id == bindparam("user_id"),
        MembershipRecord.project_id == bindparam("project_id"),
    )
    .execution_options(populate_existing=True)
)


def select_user_memberships(user_id: UUID) -> SelectOfScalar[MembershipRecord]:
    """Select active memberships, oldest first. The first is the user's default."""
    return (
        select(MembershipRecord)
        .where(MembershipRecord.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
        .order_by(col(MembershipRecord.joined_at))
    )


def require_active_membership(membership: MembershipRecord | None) -> MembershipRecord:
    if membership is None:
        raise NotFoundError
    if membership.removed_at is not None:
        detail = f"user_id={membership.user_id} was removed from project_id={membership.project_id}"
        raise ApiError(403, ErrorCode.MEMBERSHIP_REMOVED, detail)
    return membership


async def require_member(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> MembershipRecord:
    ids = {"user_id": user.id, "project_id": project_id}
    return require_active_membership((await session.exec(SELECT_MEMBERSHIP, params=ids)).first())


async def require_admin(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> MembershipRecord:
    membership = await require_member(session, user, project_id)
    if membership.role != Role.ADMIN:
        detail = f"user_id={user.id} has role={membership.role} in project_id={project_id}"
        raise ApiError(403, ErrorCode.ADMIN_REQUIRED, detail)
    return membership


async def require_admin_of_any_project(session: SessionDep, user: CurrentUser) -> UserRecord:
    memberships = await session.exec(select_user_memberships(user.id))
    if not any(membership.role == Role.ADMIN for membership in memberships):
        raise ApiError(403, ErrorCode.ADMIN_REQUIRED, f"user_id={user.id} administers no project")
    return user


async def lock_project(session: SessionDep, project_id: UUID) -> None:
    """Serialise changes to a project's members and invites, without blocking its surveys."""
    await session.get(ProjectRecord, project_id, with_for_update={"key_share": True})


async def lock_project_as_admin(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> MembershipRecord:
    """The role is checked under the lock, so an admin who is being removed cannot still act."""
    await lock_project(session, project_id)
    return await require_admin(session, user, project_id)


# These three read the path parameter `project_id`.
ProjectMember = Annotated[MembershipRecord, Depends(require_member)]
ProjectAdmin = Annotated[MembershipRecord, Depends(require_admin)]
LockedProjectAdmin = Annotated[MembershipRecord, Depends(lock_project_as_admin)]

AnyProjectAdmin = Annotated[UserRecord, Depends(require_admin_of_any_project)]
