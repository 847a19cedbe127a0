from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class AttachmentRecord(SQLModel, table=True):
    """Binds an attachment id to one survey and one hash. Manifests hold the other metadata."""

    __tablename__ = "attachments"

    id: UUID = Field(primary_key=True)
    survey_id: UUID = Field(foreign_key="surveys.id", index=True)
    sha256: str
    byte_count: int
    mime: str
    file_name: str | None
    stored_at: datetime | None = None


def get_attachment_key(attachment_id: UUID) -> str:
    return f"attachments/{attachment_id.hex[:2]}/{attachment_id}"
