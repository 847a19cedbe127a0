from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from app import limits
from app.schemas import CleanText, CompleteSchema, Name, PositiveInt32, Schema

ElementId = Annotated[str, Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9_.:-]{0,63}$")]
# May be empty here, so that `validate_form` can name the step or field at fault.
Label = Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH), CleanText]
AttachmentCount = Annotated[int, Field(ge=0, le=limits.MAX_ATTACHMENTS_PER_FIELD)]


class FieldType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    SINGLE_CHOICE = auto()
    MULTI_CHOICE = auto()
    DATE = auto()
    GPS_POINT = auto()
    PHOTO = auto()
    FILE = auto()


CHOICE_TYPES = frozenset({FieldType.SINGLE_CHOICE, FieldType.MULTI_CHOICE})
ATTACHMENT_TYPES = frozenset({FieldType.PHOTO, FieldType.FILE})


class FormField(CompleteSchema):
    """Rules that do not apply to `type` are ignored."""

    id: ElementId
    label: Label
    type: FieldType
    required: bool = False
    hint: Annotated[str, Field(max_length=limits.MAX_HINT_LENGTH), CleanText] | None = None
    options: list[Label] = Field(default=[], max_length=limits.MAX_OPTIONS_PER_FIELD)
    min: float | None = None
    max: float | None = None
    min_count: AttachmentCount | None = None
    max_count: AttachmentCount | None = None

    @property
    def effective_min_count(self) -> int:
        return self.min_count or int(self.required)

    @property
    def effective_max_count(self) -> int:
        if self.max_count is None:
            return limits.DEFAULT_MAX_ATTACHMENTS_PER_FIELD
        return self.max_count


class FormStep(Schema):
    id: ElementId
    title: Label
    order: int = Field(ge=0, le=2**31 - 1)
    fields: list[FormField] = Field(max_length=limits.MAX_FIELDS_PER_FORM)


class FormContent(Schema):
    name: Name
    steps: list[FormStep] = Field(max_length=limits.MAX_STEPS_PER_FORM)
    layer_ids: list[UUID] = Field(max_length=limits.MAX_LAYERS_PER_FORM)
    published: bool = True

    @field_validator("steps")
    @classmethod
    def sort_steps(cls, steps: list[FormStep]) -> list[FormStep]:
        return sorted(steps, key=lambda step: step.order)


class FormCreate(FormContent):
    form_id: UUID = Field(default_factory=uuid4)


class FormUpdate(FormContent):
    expected_version: PositiveInt32


class Form(Schema):
    """`layerIds` and `published` are the form's current values, whichever version is read."""

    id: UUID
    project_id: UUID
    name: str
    version: int
    steps: list[FormStep]
    layer_ids: list[UUID]
    published: bool
    updated_at: datetime


class FormTemplate(Schema):
    id: str
    name: str
    description: str
    steps: list[FormStep]


def parse_steps(stored_steps: Iterable[dict[str, Any]]) -> list[FormStep]:
    return [FormStep.model_validate(step) for step in stored_steps]


def list_fields(steps: list[FormStep]) -> list[FormField]:
    return [field for step in steps for field in step.fields]
