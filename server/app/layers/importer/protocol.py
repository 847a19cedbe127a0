"""What the import process returns to the worker.

Both sides import this module, so it loads neither the geometry libraries nor the web framework.
"""

from dataclasses import dataclass
from enum import StrEnum, auto

from app.error_codes import ErrorCode

BoundingBox = tuple[float, float, float, float]


class GeometryKind(StrEnum):
    POLYGON = auto()
    LINE = auto()
    POINT = auto()
    MIXED = auto()


class InvalidLayerError(Exception):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail


@dataclass(frozen=True)
class LayerFileMetadata:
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
