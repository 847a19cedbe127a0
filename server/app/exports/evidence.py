"""When and where a photo was taken, as the manifest and the site report state it."""

from datetime import datetime
from math import asin, cos, radians, sin, sqrt
from zoneinfo import ZoneInfo

from app.attachments.schemas import ManifestEntry
from app.schemas import EARLIEST_TIMESTAMP, LATEST_TIMESTAMP, Location

EARTH_RADIUS_M = 6_371_008.8


def get_capture_time(entry: ManifestEntry, time_zone: ZoneInfo) -> datetime | None:
    """A time without an offset is the camera's local time, and is returned unconverted."""
    if entry.taken_at is None or entry.taken_at.tzinfo is None:
        return entry.taken_at
    if not EARLIEST_TIMESTAMP <= entry.taken_at <= LATEST_TIMESTAMP:
        return None
    return entry.taken_at.astimezone(time_zone)


def get_distance_from_site_m(entry: ManifestEntry, site: Location) -> float | None:
    """Use the haversine formula directly, since the libraries for it load NumPy in each worker."""
    if entry.lat is None or entry.lon is None:
        return None
    lat_term = sin(radians(entry.lat - site.lat) / 2) ** 2
    lon_term = sin(radians(entry.lon - site.lon) / 2) ** 2
    haversine = lat_term + cos(radians(entry.lat)) * cos(radians(site.lat)) * lon_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine)))
