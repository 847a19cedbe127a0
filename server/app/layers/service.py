from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import get_utc_now, release_connection
from app.errors import ApiError, ErrorCode, NotFoundError
from app.forms.models import FormRecord
from app.layers.importer.protocol import InvalidLayerError, LayerFile, import_layer_file
from app.layers.models import FormLayerRecord, LayerRecord, get_layer_file_key
from app.layers.schemas import Layer, LayerStyle, LayerUpdate, LayerUpload
from app.projects.models import ProjectRecord
from app.storage import Storage
from app.uploads import Upload


async def list_layers(session: AsyncSession, project_id: UUID) -> list[Layer]:
    records = await session.exec(
        select(LayerRecord)
        .where(LayerRecord.project_id == project_id)
        .order_by(col(LayerRecord.created_at))
    )
    return await _build_layers(session, list(records))


async def create_layer(
    session: AsyncSession, storage: Storage, project_id: UUID, upload: LayerUpload
) -> Layer:
    layer_file = await _import_upload(session, project_id, upload)
    label_property = _require_property(layer_file.metadata.property_names, upload.label_property)
    record = LayerRecord(
        project_id=project_id,
        name=upload.name,
        color=upload.color,
        label_property=label_property,
        file_id=await to_thread.run_sync(_write_file, storage, layer_file),
        **layer_file.metadata.model_dump(by_alias=False),
    )
    session.add(record)
    return await _commit_layer(session, record)


async def update_layer(session: AsyncSession, layer_id: UUID, update: LayerUpdate) -> Layer:
    record = await _lock_layer(session, layer_id)
    record.name = update.name or record.name
    record.color = update.color or record.color
    if "label_property" in update.model_fields_set:
        record.label_property = _require_property(record.property_names, update.label_property)
    if update.form_ids is not None:
        await _replace_form_links(session, record, set(update.form_ids))
    return await _commit_layer(session, record)


async def replace_layer_file(
    session: AsyncSession, storage: Storage, layer: LayerRecord, upload: Upload
) -> Layer:
    """Delete the previous file only after the commit, so that a failure leaves it in use."""
    layer_file = await _import_upload(session, layer.project_id, upload)
    record = await _lock_layer(session, layer.id)
    previous_file_id = record.file_id
    record.file_id = await to_thread.run_sync(_write_file, storage, layer_file)
    record.sqlmodel_update(layer_file.metadata.model_dump(by_alias=False))
    record.label_property = _find_property(record.property_names, record.label_property)
    replaced_layer = await _commit_layer(session, record)
    await to_thread.run_sync(_delete_file, storage, previous_file_id)
    return replaced_layer


async def delete_layer(session: AsyncSession, storage: Storage, layer_id: UUID) -> None:
    record = await _lock_layer(session, layer_id)
    await session.delete(record)
    await session.commit()
    await to_thread.run_sync(_delete_file, storage, record.file_id)


async def _lock_layer(session: AsyncSession, layer_id: UUID) -> LayerRecord:
    record = await session.get(LayerRecord, layer_id, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError
    return record


async def _import_upload(session: AsyncSession, project_id: UUID, upload: Upload) -> LayerFile:
    project = await session.get_one(ProjectRecord, project_id)
    await release_connection(session)
    return await import_layer_file(await upload.file.read(), project.extent)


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
        raise InvalidLayerError(ErrorCode.LAYER_UNKNOWN_LABEL_PROPERTY, detail)
    return name


async def _replace_form_links(
    session: AsyncSession, layer: LayerRecord, form_ids: set[UUID]
) -> None:
    project_form_ids = await session.exec(
        select(FormRecord.id).where(FormRecord.project_id == layer.project_id)
    )
    if unknown_ids := form_ids.difference(project_form_ids):
        detail = f"form_id={min(unknown_ids)} is not in project_id={layer.project_id}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, detail)
    await session.exec(
        delete(FormLayerRecord).where(
            col(FormLayerRecord.layer_id) == layer.id, col(FormLayerRecord.form_id).not_in(form_ids)
        )
    )
    if form_ids:
        links = [{"form_id": form_id, "layer_id": layer.id} for form_id in form_ids]
        await session.exec(insert(FormLayerRecord).values(links).on_conflict_do_nothing())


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
