from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller
from app.database import insert_if_absent
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.projects.models import MembershipRecord, ProjectRecord, Role
from app.projects.schemas import Project, ProjectCreate, ProjectUpdate


async def get_project(session: AsyncSession, project_id: UUID, role: Role) -> Project:
    project = await session.get_one(ProjectRecord, project_id)
    return Project.model_validate({**project.model_dump(), "role": role})


async def list_projects(session: AsyncSession, user: Caller) -> list[Project]:
    return [
        await get_project(session, membership.project_id, membership.role)
        for membership in user.active_memberships
    ]


async def add_project(session: AsyncSession, body: ProjectCreate) -> bool:
    """Insert a project with no members, or return False if its id exists. The caller commits."""
    project = ProjectRecord(id=body.project_id, name=body.name, extent=list(body.extent))
    return await insert_if_absent(session, project)


async def create_project(session: AsyncSession, user_id: UUID, body: ProjectCreate) -> Project:
    if not await add_project(session, body):
        return await _repeat_creation(session, user_id, body)
    session.add(MembershipRecord(user_id=user_id, project_id=body.project_id, role=Role.ADMIN))
    await session.commit()
    return await get_project(session, body.project_id, Role.ADMIN)


async def _repeat_creation(session: AsyncSession, user_id: UUID, body: ProjectCreate) -> Project:
    # Not the caller's memberships, which may have been read before the first request committed.
    membership = await session.get(MembershipRecord, (user_id, body.project_id))
    if membership is None or membership.removed_at or membership.role != Role.ADMIN:
        detail = f"projectId={body.project_id} exists, and user_id={user_id} is not its admin"
        raise ApiError(409, ErrorCode.ID_CONFLICT, detail)
    update = ProjectUpdate(name=body.name, extent=body.extent)
    return await update_project(session, body.project_id, update)


async def update_project(session: AsyncSession, project_id: UUID, body: ProjectUpdate) -> Project:
    project = await session.get_one(ProjectRecord, project_id)
    if body.name is not None:
        project.name = body.name
    if body.extent is not None:
        project.extent = list(body.extent)
    await session.commit()
    return await get_project(session, project_id, Role.ADMIN)
