"""When and where a photo was taken, as the manifest and the site report state it."""

from datetime import datetime
from zoneinfo import ZoneInfo

from haversine import Unit, haversine  # type: ignore[import-untyped]

from app.attachments.schemas import ManifestEntry
from app.schemas import EARLIEST_TIMESTAMP, LATEST_TIMESTAMP, Location


def get_capture_time(entry: ManifestEntry, time_zone: ZoneInfo) -> datetime | None:
    """A time without an offset is the camera's local time, and is returned unconverted."""
    if entry.taken_at is None or entry.taken_at.tzinfo is None:
        return entry.taken_at
    if not EARLIEST_TIMESTAMP <= entry.taken_at <= LATEST_TIMESTAMP:
        return None
    return entry.taken_at.astimezone(time_zone)


def get_distance_from_site_m(entry: ManifestEntry, site: Location) -> float | None:
    if entry.lat is None or entry.lon is None:
        return None
    return float(haversine((entry.lat, entry.lon), (site.lat, site.lon), unit=Unit.METERS))
