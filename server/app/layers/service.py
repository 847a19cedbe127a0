import pickle
from dataclasses import asdict
from uuid import UUID, uuid4

from anyio import to_thread
from fastapi import UploadFile
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.child_process import run_module
from app.database import get_utc_now, release_connection
from app.error_codes import ErrorCode
from app.errors import ApiError, NotFoundError
from app.forms.models import FormRecord
from app.forms.service import publish_link_change
from app.layers.importer.protocol import InvalidLayerError, LayerFile
from app.layers.models import FormLayerRecord, LayerRecord, get_layer_file_key
from app.layers.schemas import Layer, LayerCreate, LayerStyle, LayerUpdate
from app.projects.models import ProjectRecord
from app.storage import Storage

IMPORT_TIMEOUT_SECONDS = 50


async def list_layers(session: AsyncSession, project_id: UUID) -> list[Layer]:
    records = await session.exec(
        select(LayerRecord)
        .where(LayerRecord.project_id == project_id)
        .order_by(col(LayerRecord.created_at))
    )
    return await _build_layers(session, list(records))


async def import_layer_file(session: AsyncSession, project_id: UUID, file: UploadFile) -> LayerFile:
    project = await session.get_one(ProjectRecord, project_id)
    await release_connection(session)
    try:
        output = await run_module(
            "app.layers.importer",
            *map(str, project.extent),
            timeout_seconds=IMPORT_TIMEOUT_SECONDS,
            stdin=file.file,
        )
    except TimeoutError as error:
        detail = f"the import exceeded timeout_seconds={IMPORT_TIMEOUT_SECONDS}"
        raise ApiError(422, ErrorCode.LAYER_TOO_COMPLEX, detail) from error
    result: LayerFile | InvalidLayerError = pickle.loads(output)
    if isinstance(result, InvalidLayerError):
        raise ApiError(422, result.code, result.detail)
    return result


async def create_layer(
    session: AsyncSession,
    storage: Storage,
    project_id: UUID,
    body: LayerCreate,
    layer_file: LayerFile,
) -> Layer:
    label_property = _require_property(layer_file.metadata.property_names, body.label_property)
    record = LayerRecord(
        project_id=project_id,
        name=body.name,
        color=body.color,
        label_property=label_property,
        file_id=await to_thread.run_sync(_write_file, storage, layer_file),
        **asdict(layer_file.metadata),
    )
    session.add(record)
    return await _commit_layer(session, record)


async def update_layer(session: AsyncSession, layer: LayerRecord, update: LayerUpdate) -> Layer:
    project_form_ids = await _lock_project_forms(session, layer.project_id)
    if unknown_ids := set(update.form_ids or []) - project_form_ids:
        detail = f"form_id={min(unknown_ids)} is not in project_id={layer.project_id}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, detail)
    record = await _lock_layer(session, layer.id)
    record.name = update.name or record.name
    record.color = update.color or record.color
    if "label_property" in update.model_fields_set:
        record.label_property = _require_property(record.property_names, update.label_property)
    if update.form_ids is not None:
        await _replace_form_links(session, record.id, set(update.form_ids))
    return await _commit_layer(session, record)


async def replace_layer_file(
    session: AsyncSession, storage: Storage, layer_id: UUID, layer_file: LayerFile
) -> Layer:
    """Delete the previous file only after the commit, so that a failure leaves it in use."""
    record = await _lock_layer(session, layer_id)
    previous_file_id = record.file_id
    record.file_id = await to_thread.run_sync(_write_file, storage, layer_file)
    record.sqlmodel_update(asdict(layer_file.metadata))
    record.label_property = _find_property(record.property_names, record.label_property)
    replaced_layer = await _commit_layer(session, record)
    await to_thread.run_sync(_delete_file, storage, previous_file_id)
    return replaced_layer


async def delete_layer(session: AsyncSession, storage: Storage, layer: LayerRecord) -> None:
    await _lock_project_forms(session, layer.project_id)
    record = await _lock_layer(session, layer.id)
    await _replace_form_links(session, record.id, set())
    await session.delete(record)
    await session.commit()
    await to_thread.run_sync(_delete_file, storage, record.file_id)


async def _lock_layer(session: AsyncSession, layer_id: UUID) -> LayerRecord:
    record = await session.get(LayerRecord, layer_id, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError
    return record


async def _lock_project_forms(session: AsyncSession, project_id: UUID) -> set[UUID]:
    """Saving a form locks the form and then its layers. The reverse order could deadlock."""
    form_ids = await session.exec(
        select(FormRecord.id)
        .where(FormRecord.project_id == project_id)
        .order_by(col(FormRecord.id))
        .with_for_update(key_share=True)
    )
    return set(form_ids)


def _write_file(storage: Storage, layer_file: LayerFile) -> UUID:
    file_id = uuid4()
    with storage.open_for_write(get_layer_file_key(file_id)) as file:
        file.write(layer_file.gzipped_content)
    return file_id


def _delete_file(storage: Storage, file_id: UUID) -> None:
    storage.get_path(get_layer_file_key(file_id)).unlink(missing_ok=True)


def _find_property(property_names: list[str], requested_name: str | None) -> str | None:
    """Match without regard to case, which changes when data passes through a shapefile."""
    if not requested_name:
        return None
    if requested_name in property_names:
        return requested_name
    names_by_key = {name.strip().casefold(): name for name in property_names}
    return names_by_key.get(requested_name.strip().casefold())


def _require_property(property_names: list[str], requested_name: str | None) -> str | None:
    name = _find_property(property_names, requested_name)
    if requested_name and name is None:
        detail = f"no feature has labelProperty={requested_name!r:.200}"
        raise ApiError(422, ErrorCode.LAYER_UNKNOWN_LABEL_PROPERTY, detail)
    return name


async def _replace_form_links(session: AsyncSession, layer_id: UUID, form_ids: set[UUID]) -> None:
    result = await session.exec(
        delete(FormLayerRecord)
        .where(col(FormLayerRecord.layer_id) == layer_id)
        .returning(col(FormLayerRecord.form_id))
    )
    changed_form_ids = form_ids.symmetric_difference(result.scalars())
    session.add_all(FormLayerRecord(form_id=form_id, layer_id=layer_id) for form_id in form_ids)
    await publish_link_change(session, changed_form_ids)


async def _commit_layer(session: AsyncSession, record: LayerRecord) -> Layer:
    record.updated_at = get_utc_now()
    [layer] = await _build_layers(session, [record])
    await session.commit()
    return layer


async def _build_layers(session: AsyncSession, records: list[LayerRecord]) -> list[Layer]:
    form_ids_by_layer: dict[UUID, list[UUID]] = {record.id: [] for record in records}
    links = await session.exec(
        select(FormLayerRecord)
        .join(FormRecord)
        .where(col(FormLayerRecord.layer_id).in_(form_ids_by_layer))
        .order_by(col(FormRecord.created_at))
    )
    for link in links:
        form_ids_by_layer[link.layer_id].append(link.form_id)
    return [_build_layer(record, form_ids_by_layer[record.id]) for record in records]


def _build_layer(record: LayerRecord, form_ids: list[UUID]) -> Layer:
    west, south, east, north = record.bbox
    return Layer(
        id=record.id,
        project_id=record.project_id,
        name=record.name,
        geojson_url=f"/layers/{record.id}/geojson",
        bytes=record.byte_count,
        sha256=record.sha256,
        bbox=(west, south, east, north),
        style=LayerStyle(color=record.color),
        label_property=record.label_property,
        property_names=record.property_names,
        geometry_kind=record.geometry_kind,
        feature_count=record.feature_count,
        skipped_feature_count=record.skipped_feature_count,
        form_ids=form_ids,
        updated_at=record.updated_at,
    )
