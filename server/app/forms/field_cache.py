from uuid import UUID

from cachetools import LRUCache
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.error_codes import ErrorCode
from app.errors import ApiError
from app.forms.models import FormRecord, FormVersionRecord
from app.forms.schemas import FormField, list_fields, parse_steps

# A form version never changes, so no entry goes stale.
_cache = LRUCache[tuple[UUID, UUID, int], list[FormField]](maxsize=32)


async def get_form_fields(
    session: AsyncSession, project_id: UUID, form_id: UUID, version: int
) -> list[FormField]:
    key = (project_id, form_id, version)
    if key not in _cache:
        _cache[key] = await _load_form_fields(session, project_id, form_id, version)
    return _cache[key]


async def _load_form_fields(
    session: AsyncSession, project_id: UUID, form_id: UUID, version: int
) -> list[FormField]:
    steps = await session.scalar(
        select(FormVersionRecord.steps)
        .join(FormRecord)
        .where(
            FormRecord.id == form_id,
            FormRecord.project_id == project_id,
            FormVersionRecord.version == version,
        )
    )
    if steps is None:
        detail = f"formId={form_id} formVersion={version} is not in projectId={project_id}"
        raise ApiError(422, ErrorCode.UNKNOWN_FORM_VERSION, detail)
    return list_fields(parse_steps(steps))
