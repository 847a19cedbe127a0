"""Values as the app displays them, in Australian English."""

from datetime import date, datetime
from decimal import Decimal

from app.forms.schemas import FieldType
from app.limits import MEGABYTE
from app.schemas import Location
from app.surveys.schemas import AnswerValue


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime) -> str:
    """Return, for example, "8 Jan 2027, 11:04 am AEDT"."""
    clock = f"{value:%I:%M %p}".lstrip("0").lower()
    return f"{format_date(value)}, {clock} {value.tzname() or '(camera time)'}"


def format_position(lat: float, lon: float) -> str:
    north_south = "S" if lat < 0 else "N"
    east_west = "W" if lon < 0 else "E"
    return f"{abs(lat):.5f}° {north_south}, {abs(lon):.5f}° {east_west}"


def format_distance(distance_m: float) -> str:
    return f"{distance_m:.0f} m" if round(distance_m) < 1000 else f"{distance_m / 1000:,.1f} km"


def format_accuracy(location: Location) -> str:
    if location.accuracy_m is None:
        return "Placed by hand"
    return f"GPS ±{format_distance(location.accuracy_m)}"


def format_file_size(byte_count: int) -> str:
    if byte_count < MEGABYTE:
        return f"{max(1, round(byte_count / 1024))} KB"
    return f"{byte_count / MEGABYTE:.1f} MB"


def format_answer(answer: AnswerValue, field_type: FieldType) -> str:
    if isinstance(answer, Location):
        return f"{format_position(answer.lat, answer.lon)} · {format_accuracy(answer)}"
    if isinstance(answer, list):
        return "\n".join(answer)
    if isinstance(answer, str):
        return format_date(date.fromisoformat(answer)) if field_type == FieldType.DATE else answer
    return f"{Decimal(str(answer)).normalize():f}"
