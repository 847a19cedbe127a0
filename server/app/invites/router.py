from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.auth.throttle import ClientAddress
from app.database import SessionDep
from app.invites import service
from app.invites.schemas import Invite, InviteCheck, InviteCode, InviteCreate
from app.projects.access import LockedProjectAdmin, ProjectAdmin
from app.projects.schemas import Project
from app.projects.service import get_project

router = APIRouter(tags=["invites"])


@router.get("/invites/{code}/check")
async def check_invite(
    code: InviteCode, session: SessionDep, address: ClientAddress
) -> InviteCheck:
    return await service.check_invite(session, code, address)


@router.post("/invites/{code}/accept")
async def accept_invite(
    code: InviteCode, session: SessionDep, user: CurrentUser, address: ClientAddress
) -> Project:
    """Idempotent for a member. An admin invite promotes a surveyor."""
    membership = await service.accept_invite(session, user.id, code, address)
    return await get_project(session, membership.project_id, membership.role)


@router.post("/invites/{code}/revoke")
async def revoke_invite(
    code: InviteCode, session: SessionDep, user: CurrentUser, address: ClientAddress
) -> Invite:
    return await service.revoke_invite(session, user, code, address)


@router.get("/projects/{project_id}/invites")
async def list_invites(session: SessionDep, admin: ProjectAdmin) -> list[Invite]:
    invites = await service.list_invites(session, admin.project_id)
    return [service.describe_invite(invite) for invite in invites]


@router.post("/projects/{project_id}/invites", status_code=201)
async def create_invite(
    body: InviteCreate, session: SessionDep, admin: LockedProjectAdmin
) -> Invite:
    return await service.create_invite(session, admin.project_id, body)
