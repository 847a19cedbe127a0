from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.forms.models import FormRecord
from app.invites.service import list_active_invites
from app.layers.models import LayerRecord
from app.projects.members import count_members
from app.projects.models import Role
from app.projects.schemas import ProjectOverview
from app.surveys.models import SurveyRecord, SurveyStatus


async def build_overview(
    session: AsyncSession, project_id: UUID, today_starts_at: datetime
) -> ProjectOverview:
    survey_counts = await session.exec(
        select(
            func.count(),
            func.count().filter(col(SurveyRecord.received_at) >= today_starts_at),
            func.count().filter(col(SurveyRecord.status) == SurveyStatus.REJECTED),
        ).where(SurveyRecord.project_id == project_id)
    )
    survey_count, received_today_count, rejected_count = survey_counts.one()
    form_counts = await session.exec(
        select(func.count()).where(FormRecord.project_id == project_id, FormRecord.published)
    )
    layer_sizes = list(
        await session.exec(
            select(LayerRecord.byte_count).where(LayerRecord.project_id == project_id)
        )
    )
    return ProjectOverview(
        survey_count=survey_count,
        received_today_count=received_today_count,
        rejected_count=rejected_count,
        published_form_count=form_counts.one(),
        active_invite_count=len(await list_active_invites(session, project_id)),
        layer_count=len(layer_sizes),
        layer_bytes=sum(layer_sizes),
        surveyor_count=await count_members(session, project_id, Role.SURVEYOR),
        admin_count=await count_members(session, project_id, Role.ADMIN),
    )
