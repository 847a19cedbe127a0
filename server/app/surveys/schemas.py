from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, SkipValidation, model_validator
from typing_extensions import TypeAliasType

from app import limits
from app.attachments.schemas import Attachment, ManifestEntry
from app.forms.schemas import ElementId, Label
from app.schemas import CleanText, Location, Name, PositiveInt32, Schema, Timestamp
from app.surveys.models import SurveyStatus

TextAnswer = Annotated[str, Field(max_length=limits.MAX_TEXT_ANSWER_LENGTH)]
AnswerValue = TypeAliasType("AnswerValue", TextAnswer | float | list[str] | Location)


class SurveySubmission(Schema):
    submission_id: UUID
    project_id: UUID
    form_id: UUID
    form_version: PositiveInt32
    site_label: Name
    location: Location
    # An answer's type depends on its field, so `parse_answers` validates the values.
    answers: dict[str, SkipValidation[AnswerValue | None]] = Field(
        max_length=limits.MAX_FIELDS_PER_FORM
    )
    attachments: list[ManifestEntry] = Field(max_length=limits.MAX_ATTACHMENTS_PER_SURVEY)
    created_at: Timestamp
    updated_at: Timestamp
    submitted_at: Timestamp


class RejectionCreate(Schema):
    submission_id: UUID
    reason: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_REJECTION_REASON_LENGTH), CleanText
    ]


class Rejection(Schema):
    submission_id: UUID
    reason: str
    rejected_at: datetime
    rejected_by_name: str


class HistoryEntry(Schema):
    """One submission and its rejection, if any. The first photo in `attachments` is the cover."""

    submission_id: UUID
    form_version: int
    site_label: str
    location: Location
    answers: dict[str, AnswerValue]
    attachments: list[Attachment]
    created_at: datetime
    updated_at: datetime
    submitted_at: datetime
    received_at: datetime
    rejection: Rejection | None


class Survey(HistoryEntry):
    """A survey with the content of its current submission."""

    id: UUID
    project_id: UUID
    form_id: UUID
    author_id: UUID
    author_name: str
    status: SurveyStatus
    missing_attachment_ids: list[UUID]


class SurveyScope(StrEnum):
    MINE = auto()
    PROJECT = auto()


class PullQuery(Schema):
    scope: SurveyScope = SurveyScope.MINE
    project_id: UUID | None = None
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,18}$")
    limit: int = Field(default=200, ge=1, le=1000)


class SurveyPage(Schema):
    """`nextCursor` is valid for the next incremental pull even when `hasMore` is false."""

    items: list[Survey]
    next_cursor: str
    has_more: bool


class ReviewQuery(Schema):
    search: Label | None = None
    form_id: UUID | None = None
    status: SurveyStatus | None = None
    exclude_rejected: bool = False
    author_id: UUID | None = None
    submitted_from: Timestamp | None = None
    submitted_before: Timestamp | None = None
    received_from: Timestamp | None = None
    field_id: ElementId | None = None
    option: Label | None = None
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    limit: int = Field(default=50, ge=1, le=200)

    @model_validator(mode="after")
    def check_option_filter(self) -> Self:
        if (self.field_id is None) != (self.option is None):
            raise ValueError("fieldId and option must be given together")
        return self


class ReviewPage(Schema):
    """`nextCursor` is null on the last page. `total` counts the matches on all pages."""

    items: list[Survey]
    next_cursor: str | None
    total: int
