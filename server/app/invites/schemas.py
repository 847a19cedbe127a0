import re
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.invites.models import InviteState
from app.limits import MAX_INVITE_USES
from app.projects.models import Role
from app.schemas import Schema, Timestamp


def _normalize_code(code: str) -> str:
    return re.sub(r"\W", "", code).upper()


InviteCode = Annotated[str, Field(max_length=64), AfterValidator(_normalize_code)]


class InviteStatus(StrEnum):
    VALID = auto()
    INVALID = auto()
    EXPIRED = auto()
    USED_UP = auto()


class InviteCheck(Schema):
    """`projectName` and `role` are null unless the code is valid. A revoked code is invalid."""

    status: InviteStatus
    project_name: str | None
    role: Role | None


class InviteCreate(Schema):
    role: Role
    max_uses: int = Field(ge=1, le=MAX_INVITE_USES)
    expires_at: Timestamp


class Invite(Schema):
    code: str
    project_id: UUID
    role: Role
    max_uses: int
    uses: int
    expires_at: datetime
    revoked: bool
    state: InviteState
    created_at: datetime
