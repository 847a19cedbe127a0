from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller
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


async def add_project(session: AsyncSession, body: ProjectCreate) -> ProjectRecord:
    """Insert a project with no members. The caller commits."""
    project = ProjectRecord(name=body.name, extent=list(body.extent))
    session.add(project)
    await session.flush()
    return project


async def create_project(session: AsyncSession, user_id: UUID, body: ProjectCreate) -> Project:
    project = await add_project(session, body)
    membership = MembershipRecord(user_id=user_id, project_id=project.id, role=Role.ADMIN)
    session.add(membership)
    await session.commit()
    return await get_project(session, project.id, Role.ADMIN)


async def update_project(session: AsyncSession, project_id: UUID, body: ProjectUpdate) -> Project:
    project = await session.get_one(ProjectRecord, project_id)
    if body.name is not None:
        project.name = body.name
    if body.extent is not None:
        project.extent = list(body.extent)
    await session.commit()
    return await get_project(session, project_id, Role.ADMIN)
