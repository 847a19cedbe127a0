import mimetypes
import re
import zlib
from collections.abc import Iterator
from datetime import datetime
from itertools import chain
from stat import S_IFREG
from typing import IO

from stream_zip import ZIP_32, ZIP_AUTO, MemberFile, stream_zip

from app.attachments.models import get_attachment_key
from app.attachments.schemas import AttachmentKind, ManifestEntry
from app.exports.csv_format import (
    encode_csv_header,
    encode_csv_rows,
    format_csv_time,
    generate_survey_csv,
)
from app.exports.evidence import get_capture_time, get_distance_from_site_m
from app.exports.file_names import sanitize_name
from app.exports.geojson_format import generate_survey_geojson
from app.exports.snapshot import SurveyRow, read_batches
from app.exports.table import Cell, SurveyTable
from app.schemas import Location
from app.storage import CHUNK_BYTES, Storage, read_chunks

FILE_MODE = S_IFREG | 0o644
MANIFEST_HEADERS = [
    "Path",
    "Site",
    "Field",
    "Caption",
    "Taken",
    "Time zone",
    "Latitude",
    "Longitude",
    "Accuracy (m)",
    "Distance from site (m)",
    "Source",
    "Location source",
    "Original name",
    "Bytes",
    "SHA-256",
    "Received",
    "Survey ID",
]

_NAME_WITH_EXTENSION = re.compile(r"(.+)(\.[A-Za-z0-9]{1,10})", re.DOTALL)


def generate_survey_zip(
    table: SurveyTable, snapshot: IO[bytes], storage: Storage
) -> Iterator[bytes]:
    yield from stream_zip(
        _generate_members(table, snapshot, storage),
        chunk_size=CHUNK_BYTES,
        get_compressobj=lambda: zlib.compressobj(wbits=-zlib.MAX_WBITS),
    )


def _generate_members(
    table: SurveyTable, snapshot: IO[bytes], storage: Storage
) -> Iterator[MemberFile]:
    now = datetime.now(table.time_zone)
    yield "surveys.csv", now, FILE_MODE, ZIP_32, generate_survey_csv(table, snapshot)
    yield "surveys.geojson", now, FILE_MODE, ZIP_32, generate_survey_geojson(table, snapshot)
    yield "manifest.csv", now, FILE_MODE, ZIP_32, _generate_manifest(table, snapshot)
    for row in chain.from_iterable(read_batches(snapshot)):
        for entry, path in _list_attachments(table, row):
            if path is not None:
                file = storage.get_path(get_attachment_key(entry.id)).open("rb")
                # Photos are already compressed. ZIP_AUTO switches to ZIP64 beyond 4 GB.
                yield path, now, FILE_MODE, ZIP_AUTO(entry.bytes, level=0), read_chunks(file)


def _list_attachments(
    table: SurveyTable, row: SurveyRow
) -> Iterator[tuple[ManifestEntry, str | None]]:
    """Yield each attachment with its path in the archive, or None if it was not received."""
    # The id's last group separates sites with one label, and is the same in every export.
    directory = f"sites/{sanitize_name(row.site_label)} ({row.id.rpartition('-')[2]})"
    for number, stored_entry in enumerate(row.manifest, start=1):
        entry = ManifestEntry.model_validate(stored_entry)
        file_name = _get_file_name(entry, table.get_attachment_label(entry.field_id))
        is_missing = str(entry.id) in row.missing_attachment_ids
        yield entry, None if is_missing else f"{directory}/{number:02} {file_name}"


def _get_file_name(entry: ManifestEntry, field_label: str) -> str:
    stem, extension = field_label, mimetypes.guess_extension(entry.mime) or ""
    if entry.kind == AttachmentKind.FILE and entry.file_name:
        match = _NAME_WITH_EXTENSION.fullmatch(entry.file_name)
        stem, extension = match.groups() if match else (entry.file_name, extension)
    return sanitize_name(stem) + extension


def _generate_manifest(table: SurveyTable, snapshot: IO[bytes]) -> Iterator[bytes]:
    yield encode_csv_header(MANIFEST_HEADERS)
    for rows in read_batches(snapshot):
        yield encode_csv_rows(
            _build_manifest_cells(table, row, entry, path)
            for row in rows
            for entry, path in _list_attachments(table, row)
        )


def _build_manifest_cells(
    table: SurveyTable, row: SurveyRow, entry: ManifestEntry, path: str | None
) -> list[Cell]:
    capture_time = get_capture_time(entry, table.time_zone)
    distance_m = get_distance_from_site_m(entry, Location.model_validate(row.location))
    return [
        path,
        row.site_label,
        table.get_attachment_label(entry.field_id),
        entry.caption,
        format_csv_time(capture_time) if capture_time else None,
        table.time_zone.key if capture_time and capture_time.tzinfo else None,
        entry.lat,
        entry.lon,
        entry.accuracy_m,
        None if distance_m is None else round(distance_m),
        entry.source,
        entry.location_source,
        entry.file_name,
        entry.bytes,
        entry.sha256,
        "No" if path is None else "Yes",
        row.id,
    ]
