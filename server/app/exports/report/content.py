"""Turns a survey into the text of its site report."""

from datetime import datetime
from zoneinfo import ZoneInfo

from app.attachments.schemas import Attachment
from app.exports.report import formatting
from app.exports.report.photos import build_photos
from app.exports.report.schemas import ReportRow, ReportStep, SiteReport
from app.forms.models import FormVersionRecord
from app.forms.schemas import ATTACHMENT_TYPES, FieldType, FormField, list_fields, parse_steps
from app.storage import Storage
from app.surveys.models import SurveyStatus
from app.surveys.schemas import HistoryEntry, Survey

# The reader is outside the project, and does not know the app's terms.
STATUS_LABELS = {
    SurveyStatus.SUBMITTED: "Waiting for attachments",
    SurveyStatus.SYNCED: "Received in full",
    SurveyStatus.REJECTED: "Rejected",
}


def build_report(
    survey: Survey,
    history: list[HistoryEntry],
    form: FormVersionRecord,
    project_name: str,
    storage: Storage,
    time_zone: ZoneInfo,
) -> SiteReport:
    steps = parse_steps(form.steps)
    return SiteReport(
        site_label=survey.site_label,
        project_name=project_name,
        form_name=form.name,
        author_name=survey.author_name,
        status=survey.status,
        status_label=STATUS_LABELS[survey.status],
        facts=_build_facts(survey, time_zone),
        notices=_build_notices(survey),
        steps=[
            ReportStep(title=step.title, rows=[_build_row(survey, field) for field in step.fields])
            for step in steps
        ],
        photos=build_photos(survey, list_fields(steps), storage, time_zone),
        history=_build_history(history, survey.author_name, time_zone),
        footer=f"Survey {survey.id} · Produced {formatting.format_time(datetime.now(time_zone))}",
    )


def _build_facts(survey: Survey, time_zone: ZoneInfo) -> list[ReportRow]:
    values_by_label = {
        "Location": formatting.format_position(survey.location.lat, survey.location.lon),
        "Location accuracy": formatting.format_accuracy(survey.location),
        "Form version": str(survey.form_version),
        "Submitted": formatting.format_time(survey.submitted_at.astimezone(time_zone)),
        "Surveyor": survey.author_name,
    }
    return [ReportRow(label=label, value=value) for label, value in values_by_label.items()]


def _build_notices(survey: Survey) -> list[str]:
    notices = []
    if rejection := survey.rejection:
        notices.append(f"Rejected by {rejection.rejected_by_name}: {rejection.reason}")
    if survey.missing_attachment_ids:
        notices.append(
            "This report is incomplete. Attachments not received yet: "
            f"{len(survey.missing_attachment_ids)} of {len(survey.attachments)}."
        )
    return notices


def _build_row(survey: Survey, field: FormField) -> ReportRow:
    attachments = [entry for entry in survey.attachments if entry.field_id == field.id]
    value = None
    if field.id in survey.answers:
        value = formatting.format_answer(survey.answers[field.id], field.type)
    elif field.type in ATTACHMENT_TYPES and not attachments:
        value = "None attached"
    elif field.type == FieldType.FILE:
        value = "\n".join(map(_describe_file, attachments))
    elif attachments:
        noun = "photo" if len(attachments) == 1 else "photos"
        value = f"{len(attachments)} {noun}, under Photo evidence"
    return ReportRow(label=field.label, value=value or None)


def _describe_file(attachment: Attachment) -> str:
    size = formatting.format_file_size(attachment.bytes)
    note = size if attachment.remote_url else f"{size}, not received yet"
    return f"{attachment.file_name or 'File'} ({note})"


def _build_history(
    history: list[HistoryEntry], author_name: str, time_zone: ZoneInfo
) -> list[ReportRow]:
    events: list[tuple[datetime, str]] = []
    for entry in sorted(history, key=lambda entry: entry.received_at):
        action = "Resubmitted" if events else "Submitted"
        events.append((entry.submitted_at, f"{action} by {author_name}"))
        if rejection := entry.rejection:
            description = f"Rejected by {rejection.rejected_by_name}: {rejection.reason}"
            events.append((rejection.rejected_at, description))
    return [
        ReportRow(label=formatting.format_time(time.astimezone(time_zone)), value=description)
        for time, description in events
    ]
