from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from app.auth.dependencies import CurrentUser
from app.compression import AcceptsGzip
from app.database import AUTOCOMMIT, SessionDep
from app.errors import NotFoundError
from app.layers import service
from app.layers.download import GeoJsonResponse, build_download_response
from app.layers.models import LayerRecord
from app.layers.schemas import Layer, LayerUpdate, LayerUpload
from app.limits import MAX_LAYER_BYTES
from app.projects.access import ProjectAdmin, ProjectMember, require_admin, require_member
from app.storage import StorageDep
from app.uploads import Upload, describe_upload, read_upload

router = APIRouter(tags=["layers"])


async def get_readable_layer(session: SessionDep, user: CurrentUser, layer_id: UUID) -> LayerRecord:
    layer = await session.get(LayerRecord, layer_id)
    if layer is None:
        raise NotFoundError
    require_member(user, layer.project_id)
    return layer


ReadableLayer = Annotated[LayerRecord, Depends(get_readable_layer)]


async def get_editable_layer(user: CurrentUser, layer: ReadableLayer) -> LayerRecord:
    require_admin(user, layer.project_id)
    return layer


EditableLayer = Annotated[LayerRecord, Depends(get_editable_layer)]


@router.get("/projects/{project_id}/layers", dependencies=[AUTOCOMMIT])
async def list_layers(session: SessionDep, member: ProjectMember) -> list[Layer]:
    return await service.list_layers(session, member.project_id)


@router.post(
    "/projects/{project_id}/layers", status_code=201, openapi_extra=describe_upload(LayerUpload)
)
async def create_layer(
    request: Request, session: SessionDep, storage: StorageDep, admin: ProjectAdmin
) -> Layer:
    async with read_upload(request, session, LayerUpload, MAX_LAYER_BYTES) as upload:
        layer_file = await service.import_layer_file(session, admin.project_id, upload.file)
    return await service.create_layer(session, storage, admin.project_id, upload, layer_file)


@router.patch("/layers/{layer_id}")
async def update_layer(session: SessionDep, layer: EditableLayer, update: LayerUpdate) -> Layer:
    return await service.update_layer(session, layer, update)


@router.delete("/layers/{layer_id}", status_code=204)
async def delete_layer(session: SessionDep, storage: StorageDep, layer: EditableLayer) -> None:
    await service.delete_layer(session, storage, layer)


@router.get(
    "/layers/{layer_id}/geojson",
    response_class=GeoJsonResponse,
    responses={200: {"content": {GeoJsonResponse.media_type: {"schema": {"type": "object"}}}}},
)
async def download_layer_file(
    session: SessionDep, storage: StorageDep, layer: ReadableLayer, accepts_gzip: AcceptsGzip
) -> GeoJsonResponse:
    return await build_download_response(session, storage, layer.id, accepts_gzip)


@router.put("/layers/{layer_id}/geojson", openapi_extra=describe_upload(Upload))
async def replace_layer_file(
    request: Request, session: SessionDep, storage: StorageDep, layer: EditableLayer
) -> Layer:
    async with read_upload(request, session, Upload, MAX_LAYER_BYTES) as upload:
        layer_file = await service.import_layer_file(session, layer.project_id, upload.file)
    return await service.replace_layer_file(session, storage, layer.id, layer_file)
