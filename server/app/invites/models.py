from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import CheckConstraint, Field, SQLModel

from app.database import build_enum_column, get_utc_now
from app.projects.models import Role


class InviteState(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()
    USED_UP = auto()
    REVOKED = auto()


class InviteRecord(SQLModel, table=True):
    __tablename__ = "invites"
    __table_args__ = (CheckConstraint("uses <= max_uses", name="ck_invites_uses"),)

    code: str = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="projects.id", index=True)
    role: Role = Field(sa_column=build_enum_column(Role))
    max_uses: int
    uses: int = 0
    expires_at: datetime
    revoked: bool = False
    created_at: datetime = Field(default_factory=get_utc_now)

    @property
    def state(self) -> InviteState:
        if self.revoked:
            return InviteState.REVOKED
        if self.expires_at <= get_utc_now():
            return InviteState.EXPIRED
        if self.uses >= self.max_uses:
            return InviteState.USED_UP
        return InviteState.ACTIVE
