from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app import limits
from app.invites.schemas import InviteCode
from app.projects.models import Role
from app.schemas import CleanText, Name, Schema

Email = Annotated[
    str,
    Field(max_length=limits.MAX_EMAIL_LENGTH, pattern=r"^[^@\s]+@[^@\s]+\.[^@\s]+$"),
    CleanText,
    AfterValidator(str.lower),
]
Password = Annotated[str, Field(max_length=limits.MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=limits.MIN_PASSWORD_LENGTH)]


class Registration(Schema):
    invite_code: InviteCode
    name: Name
    email: Email
    password: NewPassword


class Credentials(Schema):
    email: Email
    password: Password


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class User(Schema):
    """`projectId` and `role` describe the oldest active membership, and are null without one."""

    id: UUID
    name: str
    email: str
    project_id: UUID | None
    role: Role | None
    created_at: datetime


class AuthSession(Schema):
    token: str
    user: User
