"""What the worker and the import process exchange. Imports no geometry library.

The process reads the upload from standard input and the project's extent from its arguments. It
writes one line of JSON, either `LayerFileMetadata` followed by the gzipped file, or `ErrorBody`.
"""

from dataclasses import dataclass
from enum import StrEnum, auto

from pydantic import TypeAdapter

from app.child_process import TIMEOUT_SECONDS, run_module
from app.errors import ApiError, ErrorBody, ErrorCode
from app.schemas import Schema

BoundingBox = tuple[float, float, float, float]


class GeometryKind(StrEnum):
    POLYGON = auto()
    LINE = auto()
    POINT = auto()
    MIXED = auto()


class InvalidLayerError(ApiError):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(422, code, detail)


class LayerFileMetadata(Schema):
    byte_count: int
    sha256: str
    bbox: BoundingBox
    property_names: list[str]
    geometry_kind: GeometryKind
    feature_count: int
    skipped_feature_count: int


@dataclass(frozen=True)
class LayerFile:
    metadata: LayerFileMetadata
    gzipped_content: bytes


_result_adapter = TypeAdapter[LayerFileMetadata | ErrorBody](LayerFileMetadata | ErrorBody)


async def import_layer_file(content: bytes, project_extent: list[float]) -> LayerFile:
    try:
        output = await run_module("app.layers.importer", content, *map(str, project_extent))
    except TimeoutError as error:
        detail = f"the import exceeded timeout_seconds={TIMEOUT_SECONDS}"
        raise InvalidLayerError(ErrorCode.LAYER_TOO_COMPLEX, detail) from error
    result_line, _, gzipped_content = output.partition(b"\n")
    result = _result_adapter.validate_json(result_line)
    if isinstance(result, ErrorBody):
        raise InvalidLayerError(result.code, result.detail)
    return LayerFile(result, gzipped_content)
