from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.database import get_utc_now


class UserRecord(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    email: str = Field(unique=True)  # Lower case.
    password_hash: str
    created_at: datetime = Field(default_factory=get_utc_now)


class SessionRecord(SQLModel, table=True):
    __tablename__ = "sessions"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime


class FailureCounterRecord(SQLModel, table=True):
    """Failed attempts in one throttling window, shared by all workers."""

    __tablename__ = "failure_counters"

    key: str = Field(primary_key=True)
    failure_count: int
    expires_at: datetime = Field(index=True)
