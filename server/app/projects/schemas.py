from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from app.projects.models import Role
from app.schemas import Latitude, Longitude, Name, Schema

BoundingBox = tuple[Longitude, Latitude, Longitude, Latitude]


def _check_corner_order(extent: BoundingBox) -> BoundingBox:
    west, south, east, north = extent
    if west >= east or south >= north:
        raise ValueError(f"extent={list(extent)} must have west < east and south < north")
    return extent


Extent = Annotated[BoundingBox, AfterValidator(_check_corner_order)]


class ProjectCreate(Schema):
    project_id: UUID = Field(default_factory=uuid4)
    name: Name
    extent: Extent


class ProjectUpdate(Schema):
    name: Name | None = None
    extent: Extent | None = None


class Project(Schema):
    """`extent` is [west, south, east, north]. `role` is the caller's."""

    id: UUID
    name: str
    extent: Extent
    role: Role


class Member(Schema):
    user_id: UUID
    name: str
    email: str
    role: Role
    joined_at: datetime
    survey_count: int
    last_submitted_at: datetime | None


class MemberUpdate(Schema):
    role: Role


class ProjectOverview(Schema):
    survey_count: int
    received_today_count: int
    rejected_count: int
    published_form_count: int
    active_invite_count: int
    layer_count: int
    layer_bytes: int
    surveyor_count: int
    admin_count: int
