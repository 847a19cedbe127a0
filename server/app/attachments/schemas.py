from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from app import limits
from app.forms.schemas import ElementId
from app.schemas import CleanText, CompleteSchema, Latitude, Longitude, PositiveInt32, Schema
from app.surveys.models import SurveyStatus
from app.uploads import Upload


def _discard_invalid(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


# Cameras write dates such as 0000:00:00, which a surveyor cannot correct. The file keeps them.
NullIfInvalid = WrapValidator(_discard_invalid)

FileName = Annotated[str, Field(max_length=limits.MAX_FILE_NAME_LENGTH), CleanText]
Caption = Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH), CleanText]


class AttachmentKind(StrEnum):
    PHOTO = auto()
    FILE = auto()


class PhotoSource(StrEnum):
    CAMERA = auto()
    LIBRARY = auto()


class LocationSource(StrEnum):
    EXIF = auto()
    DEVICE = auto()


class ManifestEntry(Schema):
    """An invalid time, position or dimension is stored as null."""

    id: UUID
    field_id: ElementId
    kind: AttachmentKind
    mime: Annotated[str, Field(max_length=limits.MAX_MIME_LENGTH), CleanText]
    bytes: int = Field(ge=1, le=limits.MAX_ATTACHMENT_BYTES)
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    file_name: FileName | None = None
    caption: Caption | None = None
    taken_at: Annotated[datetime | None, NullIfInvalid] = None
    lat: Annotated[Latitude | None, NullIfInvalid] = None
    lon: Annotated[Longitude | None, NullIfInvalid] = None
    accuracy_m: Annotated[Annotated[float, Field(ge=0)] | None, NullIfInvalid] = None
    source: PhotoSource | None = None
    location_source: LocationSource | None = None
    width: Annotated[PositiveInt32 | None, NullIfInvalid] = None
    height: Annotated[PositiveInt32 | None, NullIfInvalid] = None


class Attachment(ManifestEntry, CompleteSchema):
    """`remoteUrl` is null until the server has stored the file."""

    remote_url: str | None


class AttachmentUpload(Upload):
    """The manifest is authoritative, so the metadata parts after `id` are not stored."""

    id: UUID
    field_id: str | None = None
    mime: str | None = None
    taken_at: str | None = None
    lat: str | None = None
    lon: str | None = None


class AttachmentReceipt(Schema):
    remote_url: str
    survey_status: SurveyStatus
    missing_attachment_ids: list[UUID]


def get_remote_url(attachment_id: UUID | str) -> str:
    return f"/attachments/{attachment_id}"
