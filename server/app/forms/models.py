from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.database import get_utc_now


class FormRecord(SQLModel, table=True):
    __tablename__ = "forms"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID = Field(foreign_key="projects.id", index=True)
    version: int  # The latest version.
    published: bool
    created_at: datetime = Field(default_factory=get_utc_now)


class FormVersionRecord(SQLModel, table=True):
    """Immutable, because surveys keep the version that they were started on."""

    __tablename__ = "form_versions"

    form_id: UUID = Field(foreign_key="forms.id", primary_key=True)
    version: int = Field(primary_key=True)
    name: str
    steps: list[dict[str, Any]] = Field(sa_type=JSONB)  # Serialised `FormStep`s.
    created_at: datetime = Field(default_factory=get_utc_now)
