"""Geotagged photos made from the illustrations in scenes/, and a PDF."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image
from PIL.ExifTags import GPS, IFD, Base
from shapely import Point

from app.attachments.schemas import AttachmentKind, LocationSource, ManifestEntry, PhotoSource

SCENES_DIRECTORY = Path(__file__).with_name("scenes")


@dataclass(frozen=True)
class DemoAttachment:
    entry: ManifestEntry
    content: bytes


def build_photo(
    field_id: str, scene_number: int, caption: str, position: Point, taken_at: datetime
) -> DemoAttachment:
    output = BytesIO()
    with _open_scene(scene_number) as image:
        image.save(output, "JPEG", quality="keep", exif=_build_exif(position, taken_at))
    return _build_attachment(
        output.getvalue(),
        field_id=field_id,
        kind=AttachmentKind.PHOTO,
        mime="image/jpeg",
        caption=caption,
        taken_at=taken_at,
        lat=round(position.y, 6),
        lon=round(position.x, 6),
        accuracy_m=4,
        source=PhotoSource.CAMERA,
        location_source=LocationSource.DEVICE,
        width=image.width,
        height=image.height,
    )


def build_document(field_id: str, file_name: str) -> DemoAttachment:
    output = BytesIO()
    with _open_scene(scene_number=6) as image:
        image.save(output, "PDF", resolution=150, title=Path(file_name).stem)
    return _build_attachment(
        output.getvalue(),
        field_id=field_id,
        kind=AttachmentKind.FILE,
        mime="application/pdf",
        file_name=file_name,
    )


def _open_scene(scene_number: int) -> Image.Image:
    return Image.open(SCENES_DIRECTORY / f"site-scene-{scene_number}.jpg")


def _build_attachment(content: bytes, **metadata: object) -> DemoAttachment:
    identity = {"id": uuid4(), "bytes": len(content), "sha256": hashlib.sha256(content).hexdigest()}
    return DemoAttachment(ManifestEntry.model_validate(identity | metadata), content)


def _build_exif(position: Point, taken_at: datetime) -> Image.Exif:
    exif = Image.Exif()
    exif[IFD.Exif] = {
        Base.DateTimeOriginal: f"{taken_at:%Y:%m:%d %H:%M:%S}",
        Base.OffsetTimeOriginal: taken_at.isoformat()[-len("+00:00") :],
    }
    exif[IFD.GPSInfo] = {
        GPS.GPSLatitudeRef: "S",
        GPS.GPSLatitude: _convert_to_sexagesimal(position.y),
        GPS.GPSLongitudeRef: "E",
        GPS.GPSLongitude: _convert_to_sexagesimal(position.x),
    }
    return exif


def _convert_to_sexagesimal(decimal_degrees: float) -> tuple[float, float, float]:
    total_minutes, seconds = divmod(abs(decimal_degrees) * 3600, 60)
    degrees, minutes = divmod(total_minutes, 60)
    return degrees, minutes, round(seconds, 4)
