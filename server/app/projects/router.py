from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.database import AUTOCOMMIT, SessionDep
from app.projects import members, service
from app.projects.access import AnyProjectAdmin, LockedProjectAdmin, ProjectAdmin
from app.projects.overview import build_overview
from app.projects.schemas import (
    Member,
    MemberUpdate,
    Project,
    ProjectCreate,
    ProjectOverview,
    ProjectUpdate,
)
from app.schemas import Timestamp

router = APIRouter(tags=["projects"])


@router.get("/projects", dependencies=[AUTOCOMMIT])
async def list_projects(session: SessionDep, user: CurrentUser) -> list[Project]:
    return await service.list_projects(session, user)


@router.post("/projects", status_code=201)
async def create_project(
    body: ProjectCreate, session: SessionDep, user: AnyProjectAdmin
) -> Project:
    """Repeating a `projectId` updates that project instead of creating another."""
    return await service.create_project(session, user.id, body)


@router.patch("/projects/{project_id}")
async def update_project(body: ProjectUpdate, session: SessionDep, admin: ProjectAdmin) -> Project:
    return await service.update_project(session, admin.project_id, body)


@router.get("/projects/{project_id}/overview")
async def get_overview(
    today_starts_at: Annotated[Timestamp, Query(alias="todayStartsAt")],
    session: SessionDep,
    admin: ProjectAdmin,
) -> ProjectOverview:
    return await build_overview(session, admin.project_id, today_starts_at)


@router.get("/projects/{project_id}/members")
async def list_members(session: SessionDep, admin: ProjectAdmin) -> list[Member]:
    return await members.list_members(session, admin.project_id)


@router.patch("/projects/{project_id}/members/{user_id}")
async def update_member(
    user_id: UUID, body: MemberUpdate, session: SessionDep, admin: LockedProjectAdmin
) -> Member:
    """Demoting an admin revokes the project's active admin invites."""
    return await members.change_role(session, admin.project_id, user_id, body.role)


@router.delete("/projects/{project_id}/members/{user_id}", status_code=204)
async def remove_member(
    user_id: UUID,
    session: SessionDep,
    admin: LockedProjectAdmin,
    revoke_invites: Annotated[bool, Query(alias="revokeInvites")] = False,
) -> None:
    """Removing an admin revokes active admin invites. `revokeInvites` revokes all active ones."""
    await members.remove_member(session, admin.project_id, user_id, revoke_invites=revoke_invites)
