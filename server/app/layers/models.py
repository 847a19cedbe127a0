from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSON, JSONB
from sqlmodel import Field, SQLModel

from app.database import build_enum_column, get_utc_now
from app.layers.importer.protocol import GeometryKind


class LayerRecord(SQLModel, table=True):
    """`byte_count` and `sha256` describe the normal form before compression."""

    __tablename__ = "layers"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID = Field(foreign_key="projects.id", index=True)
    name: str
    color: str
    label_property: str | None
    # Each upload gets a new id, so a stored file is never overwritten.
    file_id: UUID
    byte_count: int
    sha256: str
    bbox: list[float] = Field(sa_type=JSONB)
    # JSON, because JSONB refuses the NUL padding that converted DBF column names can have.
    property_names: list[str] = Field(sa_type=JSON)
    geometry_kind: GeometryKind = Field(sa_column=build_enum_column(GeometryKind))
    feature_count: int
    skipped_feature_count: int
    created_at: datetime = Field(default_factory=get_utc_now)
    updated_at: datetime = Field(default_factory=get_utc_now)


class FormLayerRecord(SQLModel, table=True):
    __tablename__ = "form_layers"

    form_id: UUID = Field(foreign_key="forms.id", primary_key=True, ondelete="CASCADE")
    layer_id: UUID = Field(
        foreign_key="layers.id", primary_key=True, index=True, ondelete="CASCADE"
    )


def get_layer_file_key(file_id: UUID) -> str:
    return f"layers/{file_id}.geojson.gz"
