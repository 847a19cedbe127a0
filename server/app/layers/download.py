from gzip import GzipFile
from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.layers.models import LayerRecord, get_layer_file_key
from app.storage import Storage, read_chunks


class GeoJsonResponse(StreamingResponse):
    media_type = "application/geo+json"


async def build_download_response(
    session: AsyncSession, storage: Storage, layer_id: UUID, accepts_gzip: bool
) -> GeoJsonResponse:
    """Open the file under a shared row lock, which defers a replacement or deletion until then.

    An open file stays readable after it is unlinked, so the download completes regardless.
    """
    layer = await session.get(
        LayerRecord, layer_id, with_for_update={"read": True}, populate_existing=True
    )
    if layer is None:
        raise NotFoundError
    path = storage.get_path(get_layer_file_key(layer.file_id))
    # The URL outlives a replacement, and the app keeps its own verified copy.
    headers = {"Cache-Control": "private, no-store"}
    if accepts_gzip:
        headers |= {"Content-Encoding": "gzip", "Content-Length": str(path.stat().st_size)}
        return GeoJsonResponse(read_chunks(path.open("rb")), headers=headers)
    headers |= {"Content-Length": str(layer.byte_count)}
    return GeoJsonResponse(read_chunks(GzipFile(path)), headers=headers)
