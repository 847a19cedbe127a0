from fastapi import APIRouter

from app.database import AUTOCOMMIT, SessionDep
from app.forms import service
from app.forms.dependencies import AdminForm, MemberForm
from app.forms.schemas import Form, FormCreate, FormTemplate, FormUpdate
from app.forms.templates import FORM_TEMPLATES
from app.projects.access import AnyProjectAdmin, ProjectAdmin, ProjectMember
from app.schemas import PositiveInt32

router = APIRouter(tags=["forms"])


@router.get("/form-templates")
async def list_form_templates(_user: AnyProjectAdmin) -> list[FormTemplate]:
    return FORM_TEMPLATES


@router.get("/projects/{project_id}/forms", dependencies=[AUTOCOMMIT])
async def list_forms(session: SessionDep, member: ProjectMember) -> list[Form]:
    """The latest version of every form, unpublished ones included."""
    return await service.list_forms(session, member.project_id)


@router.post("/projects/{project_id}/forms", status_code=201)
async def create_form(body: FormCreate, session: SessionDep, admin: ProjectAdmin) -> Form:
    """Repeating a `formId` with the same content returns that form instead of another."""
    return await service.create_form(session, admin.project_id, body)


@router.put("/forms/{form_id}")
async def update_form(body: FormUpdate, session: SessionDep, form: AdminForm) -> Form:
    """Any change creates a new version. An unchanged form keeps its version."""
    return await service.update_form(session, form, body)


@router.get("/forms/{form_id}/versions/{version}")
async def get_form_version(version: PositiveInt32, session: SessionDep, form: MemberForm) -> Form:
    return await service.get_form(session, form.id, version)
