from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Column, ForeignKeyConstraint, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from app.database import build_enum_column, get_utc_now


class SurveyStatus(StrEnum):
    SUBMITTED = auto()
    SYNCED = auto()
    REJECTED = auto()


class SurveyRecord(SQLModel, table=True):
    """The mutable state of a survey. Its content is in the submission `submission_id`."""

    __tablename__ = "surveys"
    __table_args__ = (
        Index("ix_surveys_project_changes", "project_id", "change_number"),
        Index("ix_surveys_author_changes", "author_id", "project_id", "change_number"),
        Index("ix_surveys_received", "project_id", "received_at", "id"),
        Index("ix_surveys_form_submitted", "form_id", "submitted_at", "id"),
    )

    id: UUID = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="projects.id")
    form_id: UUID = Field(foreign_key="forms.id")
    author_id: UUID = Field(foreign_key="users.id")
    submission_id: UUID
    status: SurveyStatus = Field(sa_column=build_enum_column(SurveyStatus))
    missing_attachment_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    # Copies from the current submission, so that counting and ordering need no join.
    submitted_at: datetime
    received_at: datetime
    # Assigned at commit; see `ChangeCounterRecord`.
    change_number: int | None = Field(default=None, sa_type=BigInteger)


class SubmissionRecord(SQLModel, table=True):
    """Immutable. `received_at` is the server's clock; the other timestamps are the phone's."""

    __tablename__ = "submissions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["form_id", "form_version"], ["form_versions.form_id", "form_versions.version"]
        ),
    )

    id: UUID = Field(primary_key=True)
    survey_id: UUID = Field(foreign_key="surveys.id", index=True)
    form_id: UUID
    form_version: int
    site_label: str
    # JSON rather than JSONB, so that a pull copies the stored text without converting it.
    location: dict[str, Any] = Field(sa_type=JSON)  # A serialised `Location`.
    answers: dict[str, Any] = Field(sa_type=JSON)
    attachments: list[dict[str, Any]] = Field(sa_type=JSONB)  # Serialised `ManifestEntry`s.
    created_at: datetime
    updated_at: datetime
    submitted_at: datetime
    received_at: datetime


class RejectionRecord(SQLModel, table=True):
    __tablename__ = "rejections"

    submission_id: UUID = Field(foreign_key="submissions.id", primary_key=True)
    reason: str
    rejected_by_id: UUID = Field(foreign_key="users.id")
    rejected_at: datetime = Field(default_factory=get_utc_now)


class ChangeCounterRecord(SQLModel, table=True):
    """The last `change_number` of a project, written by the trigger `assign_change_number`.

    The trigger is deferred, so it locks this row from within COMMIT until the transaction is
    visible. Change numbers therefore follow commit order, and the lock never waits on Python.
    """

    __tablename__ = "change_counters"

    project_id: UUID = Field(foreign_key="projects.id", primary_key=True)
    change_number: int = Field(sa_type=BigInteger)
