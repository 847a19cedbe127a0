from zoneinfo import ZoneInfo

from app.attachments.models import get_attachment_key
from app.attachments.schemas import Attachment, PhotoSource
from app.exports.evidence import get_capture_time, get_distance_from_site_m
from app.exports.report.formatting import format_distance, format_position, format_time
from app.exports.report.schemas import ReportPhoto
from app.forms.schemas import FieldType, FormField
from app.schemas import Location
from app.storage import Storage
from app.surveys.schemas import Survey

MAX_UNFLAGGED_DISTANCE_M = 250


def build_photos(
    survey: Survey, fields: list[FormField], storage: Storage, time_zone: ZoneInfo
) -> list[ReportPhoto]:
    report_photos = []
    for field in fields:
        if field.type != FieldType.PHOTO:
            continue
        photos = [entry for entry in survey.attachments if entry.field_id == field.id]
        for number, photo in enumerate(photos, start=1):
            title = f"{field.label} · {number} of {len(photos)}"
            report_photos.append(_build_photo(photo, title, survey.location, storage, time_zone))
    return report_photos


def _build_photo(
    photo: Attachment, title: str, site: Location, storage: Storage, time_zone: ZoneInfo
) -> ReportPhoto:
    is_received = photo.remote_url is not None
    return ReportPhoto(
        image_path=storage.get_path(get_attachment_key(photo.id)).absolute()
        if is_received
        else None,
        placeholder="This photo cannot be displayed" if is_received else "Not received yet",
        title=title,
        caption=photo.caption or None,
        details=[_describe_time(photo, time_zone), _describe_position(photo)],
        warning=_get_distance_warning(photo, site),
    )


def _describe_time(photo: Attachment, time_zone: ZoneInfo) -> str:
    capture_time = get_capture_time(photo, time_zone)
    text = format_time(capture_time) if capture_time else "No time recorded"
    return f"{text} · From the photo library" if photo.source == PhotoSource.LIBRARY else text


def _describe_position(photo: Attachment) -> str:
    if photo.lat is None or photo.lon is None:
        return "No location recorded"
    text = format_position(photo.lat, photo.lon)
    return text if photo.accuracy_m is None else f"{text} · ±{format_distance(photo.accuracy_m)}"


def _get_distance_warning(photo: Attachment, site: Location) -> str | None:
    distance_m = get_distance_from_site_m(photo, site)
    if distance_m is None or distance_m <= MAX_UNFLAGGED_DISTANCE_M:
        return None
    return f"Taken {format_distance(distance_m)} from this site"
