from typing import Annotated
from uuid import UUID

from fastapi import Depends

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.errors import NotFoundError
from app.forms.models import FormRecord
from app.projects.access import require_admin, require_member


async def get_member_form(session: SessionDep, user: CurrentUser, form_id: UUID) -> FormRecord:
    form = await session.get(FormRecord, form_id)
    if form is None:
        raise NotFoundError
    require_member(user, form.project_id)
    return form


MemberForm = Annotated[FormRecord, Depends(get_member_form)]


async def get_admin_form(user: CurrentUser, form: MemberForm) -> FormRecord:
    require_admin(user, form.project_id)
    return form


AdminForm = Annotated[FormRecord, Depends(get_admin_form)]
