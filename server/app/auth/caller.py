"""Who sent a request. One query reads this for each request, so access checks need no other."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from app.projects.models import Role


class Membership(NamedTuple):
    project_id: UUID
    role: Role
    removed_at: datetime | None


class Caller(NamedTuple):
    id: UUID
    name: str
    # By project id, oldest first. Includes the projects that the user was removed from.
    memberships: dict[UUID, Membership]

    @property
    def active_memberships(self) -> list[Membership]:
        """The first is the user's default."""
        return [each for each in self.memberships.values() if each.removed_at is None]
