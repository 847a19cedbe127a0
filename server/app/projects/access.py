"""Authorisation. Every project resource is reached through `require_member`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from app.auth.caller import Caller, Membership
from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.projects.models import MembershipRecord, ProjectRecord, Role


def require_member(user: Caller, project_id: UUID) -> Membership:
    membership = user.memberships.get(project_id)
    if membership is None:
        raise NotFoundError
    if membership.removed_at is not None:
        detail = f"user_id={user.id} was removed from project_id={project_id}"
        raise ApiError(403, ErrorCode.MEMBERSHIP_REMOVED, detail)
    return membership


def require_admin(user: Caller, project_id: UUID) -> Membership:
    membership = require_member(user, project_id)
    if membership.role != Role.ADMIN:
        detail = f"user_id={user.id} has role={membership.role} in project_id={project_id}"
        raise ApiError(403, ErrorCode.ADMIN_REQUIRED, detail)
    return membership


async def get_project_member(user: CurrentUser, project_id: UUID) -> Membership:
    return require_member(user, project_id)


async def get_project_admin(user: CurrentUser, project_id: UUID) -> Membership:
    return require_admin(user, project_id)


# These read the path parameter `project_id`.
ProjectMember = Annotated[Membership, Depends(get_project_member)]
ProjectAdmin = Annotated[Membership, Depends(get_project_admin)]


async def lock_project(session: SessionDep, project_id: UUID) -> None:
    """Serialise changes to a project's members and invites, without blocking its surveys."""
    await session.get(ProjectRecord, project_id, with_for_update={"key_share": True})


async def lock_project_as_admin(
    session: SessionDep, user: CurrentUser, project_id: UUID
) -> Membership:
    """The role is read again under the lock, so an admin who is being removed cannot still act."""
    require_admin(user, project_id)
    await lock_project(session, project_id)
    record = await session.get_one(MembershipRecord, (user.id, project_id))
    user.memberships[project_id] = Membership(project_id, record.role, record.removed_at)
    return require_admin(user, project_id)


LockedProjectAdmin = Annotated[Membership, Depends(lock_project_as_admin)]


async def require_admin_of_any_project(user: CurrentUser) -> Caller:
    if not any(membership.role == Role.ADMIN for membership in user.active_memberships):
        raise ApiError(403, ErrorCode.ADMIN_REQUIRED, f"user_id={user.id} administers no project")
    return user


AnyProjectAdmin = Annotated[Caller, Depends(require_admin_of_any_project)]
