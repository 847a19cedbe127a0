"""The display text that template.typ lays out."""

from pathlib import Path

from app.schemas import Schema


class ReportRow(Schema):
    label: str
    value: str | None


class ReportStep(Schema):
    title: str
    rows: list[ReportRow]


class ReportPhoto(Schema):
    """`placeholder` is printed instead of the image when `image_path` is None."""

    image_path: Path | None
    placeholder: str
    title: str
    caption: str | None
    details: list[str]
    warning: str | None


class SiteReport(Schema):
    site_label: str
    project_name: str
    form_name: str
    author_name: str
    status: str
    status_label: str
    facts: list[ReportRow]
    notices: list[str]
    steps: list[ReportStep]
    photos: list[ReportPhoto]
    history: list[ReportRow]
    footer: str
