from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.layers.importer.protocol import BoundingBox, GeometryKind
from app.schemas import CleanText, Name, Schema
from app.uploads import Upload

MAX_FORMS_PER_LAYER = 1000

Color = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
PropertyName = Annotated[str, CleanText]


class LayerCreate(Schema):
    name: Name
    color: Color
    label_property: PropertyName | None = None


class LayerUpload(LayerCreate, Upload):
    pass


class LayerUpdate(Schema):
    """An omitted property is left unchanged. A null `labelProperty` removes the label."""

    name: Name | None = None
    color: Color | None = None
    label_property: PropertyName | None = None
    form_ids: list[UUID] | None = Field(default=None, max_length=MAX_FORMS_PER_LAYER)


class LayerStyle(Schema):
    color: str


class Layer(Schema):
    """`bytes`, `sha256` and `featureCount` describe the uncompressed file at `geojsonUrl`."""

    id: UUID
    project_id: UUID
    name: str
    geojson_url: str
    bytes: int
    sha256: str
    bbox: BoundingBox
    style: LayerStyle
    label_property: str | None
    property_names: list[str]
    geometry_kind: GeometryKind
    feature_count: int
    skipped_feature_count: int
    form_ids: list[UUID]
    updated_at: datetime
