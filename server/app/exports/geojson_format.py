from collections.abc import Iterator
from datetime import datetime
from typing import IO

import orjson

from app.exports.snapshot import SurveyRow, read_batches
from app.exports.table import SurveyTable


def generate_survey_geojson(table: SurveyTable, snapshot: IO[bytes]) -> Iterator[bytes]:
    yield b'{"type":"FeatureCollection","features":['
    separator = b"\n"
    for rows in read_batches(snapshot):
        yield separator + b",\n".join(_serialize_feature(table, row) for row in rows)
        separator = b",\n"
    yield b"\n]}\n"


def _serialize_feature(table: SurveyTable, row: SurveyRow) -> bytes:
    feature = {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [row.location["lon"], row.location["lat"]]},
        "properties": dict(zip(table.headers, table.build_cells(row, _format_time), strict=True)),
    }
    return orjson.dumps(feature)


def _format_time(time: datetime) -> str:
    return time.isoformat(timespec="seconds")
