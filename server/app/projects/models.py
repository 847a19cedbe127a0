from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel, col

from app.database import build_enum_column, get_utc_now


class Role(StrEnum):
    SURVEYOR = auto()
    ADMIN = auto()


class ProjectRecord(SQLModel, table=True):
    __tablename__ = "projects"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    extent: list[float] = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_utc_now)


class MembershipRecord(SQLModel, table=True):
    __tablename__ = "memberships"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    project_id: UUID = Field(foreign_key="projects.id", primary_key=True, index=True)
    role: Role = Field(sa_column=build_enum_column(Role))
    joined_at: datetime = Field(default_factory=get_utc_now)
    # The row outlives a removal, because invites created before it must not readmit the user.
    removed_at: datetime | None = None


IS_ACTIVE_MEMBERSHIP = col(MembershipRecord.removed_at).is_(None)
