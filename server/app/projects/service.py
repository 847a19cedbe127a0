from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.projects.access import select_user_memberships
from app.projects.models import MembershipRecord, ProjectRecord, Role
from app.projects.schemas import Project, ProjectCreate, ProjectUpdate


async def get_project(session: AsyncSession, membership: MembershipRecord) -> Project:
    project = await session.get_one(ProjectRecord, membership.project_id)
    return Project.model_validate({**project.model_dump(), "role": membership.role})


async def list_projects(session: AsyncSession, user_id: UUID) -> list[Project]:
    memberships = await session.exec(select_user_memberships(user_id))
    return [await get_project(session, membership) for membership in memberships]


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
    return await get_project(session, membership)


async def update_project(
    session: AsyncSession, admin: MembershipRecord, body: ProjectUpdate
) -> Project:
    project = await session.get_one(ProjectRecord, admin.project_id)
    if body.name is not None:
        project.name = body.name
    if body.extent is not None:
        project.extent = list(body.extent)
    await session.commit()
    return await get_project(session, admin)
