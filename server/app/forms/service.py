"""Every change to a form advances its version, so `expectedVersion` detects any concurrent edit."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import insert_if_absent
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.forms.models import FormRecord, FormVersionRecord
from app.forms.rules import validate_form
from app.forms.schemas import Form, FormContent, FormCreate, FormUpdate, parse_steps
from app.layers.models import FormLayerRecord, LayerRecord

LINKED_LAYER_IDS = func.array(
    select(FormLayerRecord.layer_id)
    .join(LayerRecord)
    .where(FormLayerRecord.form_id == FormRecord.id)
    .order_by(col(LayerRecord.created_at))
    .scalar_subquery()
)


async def list_forms(session: AsyncSession, project_id: UUID) -> list[Form]:
    return await _query_forms(
        session,
        col(FormRecord.project_id) == project_id,
        col(FormVersionRecord.version) == FormRecord.version,
    )


async def get_form(session: AsyncSession, form_id: UUID, version: int) -> Form:
    forms = await _query_forms(
        session, col(FormRecord.id) == form_id, col(FormVersionRecord.version) == version
    )
    if not forms:
        raise NotFoundError
    return forms[0]


async def create_form(session: AsyncSession, project_id: UUID, body: FormCreate) -> Form:
    validate_form(body.steps)
    is_new = await insert_if_absent(
        session,
        FormRecord(id=body.form_id, project_id=project_id, version=0, published=body.published),
    )
    form = await session.get_one(FormRecord, body.form_id)
    if is_new:
        return await _commit_next_version(session, form, body)
    if form.project_id != project_id:
        raise ApiError(409, ErrorCode.ID_CONFLICT, f"formId={form.id} belongs to another project")
    current = await get_form(session, form.id, form.version)
    if not _is_unchanged(current, body):
        detail = f"formId={form.id} exists with other content"
        raise ApiError(409, ErrorCode.FORM_VERSION_CONFLICT, detail)
    return current


async def update_form(session: AsyncSession, form: FormRecord, body: FormUpdate) -> Form:
    validate_form(body.steps)
    await session.refresh(form, with_for_update={"key_share": True})
    current = await get_form(session, form.id, form.version)
    # Checked first, so that repeating a save whose response was lost is not a conflict.
    if _is_unchanged(current, body):
        return current
    if body.expected_version != form.version:
        detail = f"expectedVersion={body.expected_version} differs from version={form.version}"
        raise ApiError(409, ErrorCode.FORM_VERSION_CONFLICT, detail)
    return await _commit_next_version(session, form, body)


async def publish_link_change(session: AsyncSession, form_ids: Iterable[UUID]) -> None:
    """Advance the versions of forms whose layer links the caller changes and commits."""
    for form_id in sorted(form_ids):
        form = await session.get_one(
            FormRecord, form_id, with_for_update={"key_share": True}, populate_existing=True
        )
        _add_next_version(session, form, await get_form(session, form.id, form.version))


async def _query_forms(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Form]:
    rows = await session.exec(
        select(FormRecord, FormVersionRecord, LINKED_LAYER_IDS)
        .join_from(FormRecord, FormVersionRecord)
        .where(*conditions)
        .order_by(col(FormRecord.created_at))
    )
    return [
        Form(
            id=form.id,
            project_id=form.project_id,
            name=form_version.name,
            version=form_version.version,
            steps=parse_steps(form_version.steps),
            layer_ids=layer_ids,
            published=form.published,
            updated_at=form_version.created_at,
        )
        for form, form_version, layer_ids in rows
    ]


def _is_unchanged(current: Form, body: FormContent) -> bool:
    return (
        body.name == current.name
        and body.steps == current.steps
        and body.published == current.published
        and set(body.layer_ids) == set(current.layer_ids)
    )


def _add_next_version(session: AsyncSession, form: FormRecord, content: Form | FormContent) -> None:
    form.version += 1
    steps = [step.model_dump(mode="json") for step in content.steps]
    session.add(
        FormVersionRecord(form_id=form.id, version=form.version, name=content.name, steps=steps)
    )


async def _commit_next_version(session: AsyncSession, form: FormRecord, body: FormContent) -> Form:
    await _replace_layer_links(session, form, set(body.layer_ids))
    form.published = body.published
    _add_next_version(session, form, body)
    saved_form = await get_form(session, form.id, form.version)
    await session.commit()
    return saved_form


async def _replace_layer_links(
    session: AsyncSession, form: FormRecord, layer_ids: set[UUID]
) -> None:
    known_ids = await session.exec(
        select(LayerRecord.id)
        .where(LayerRecord.project_id == form.project_id, col(LayerRecord.id).in_(layer_ids))
        .with_for_update(read=True, key_share=True)
    )
    unknown_ids = layer_ids - set(known_ids)
    if unknown_ids:
        detail = f"layer_id={min(unknown_ids)} is not in project_id={form.project_id}"
        raise ApiError(422, ErrorCode.UNKNOWN_LAYER, detail)
    await session.exec(delete(FormLayerRecord).where(col(FormLayerRecord.form_id) == form.id))
    session.add_all(FormLayerRecord(form_id=form.id, layer_id=layer_id) for layer_id in layer_ids)
