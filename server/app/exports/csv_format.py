import csv
import io
import re
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import IO

import orjson

from app.exports.snapshot import read_batches
from app.exports.table import USER_TEXT_HEADERS, Cell, SurveyTable
from app.forms.schemas import ATTACHMENT_TYPES, CHOICE_TYPES, FieldType, FormField

_TEXT_THAT_SPREADSHEETS_CONVERT = re.compile(
    r"""
    \s*[=+\-@]                                  # a formula
    | (?: 0\d+ | \d{12,} | \d+[eE]\d+ )$        # a number that loses digits: 0412345678
    | \d{1,2} [-/] \d{1,4} (?:[-/]\d{2,4})?$    # a date: unit 3/14, the option 1-5
    """,
    re.VERBOSE,
)
_TYPES_WITHOUT_USER_TEXT = ATTACHMENT_TYPES | {
    FieldType.NUMBER,
    FieldType.DATE,
    FieldType.GPS_POINT,
}


def generate_survey_csv(table: SurveyTable, snapshot: IO[bytes]) -> Iterator[bytes]:
    yield encode_csv_header(table.headers)
    escaped_indexes = _list_escaped_indexes(table)
    for rows in read_batches(snapshot):
        cell_rows = (table.build_cells(row, format_csv_time) for row in rows)
        yield _write_rows(_escape_cells(cells, escaped_indexes) for cells in cell_rows)


def encode_csv_header(headers: list[str]) -> bytes:
    # Without a byte-order mark, Excel decodes the file with the system's legacy code page.
    return BOM_UTF8 + encode_csv_rows([headers])


def encode_csv_rows(rows: Iterable[Sequence[Cell]]) -> bytes:
    return _write_rows(_escape_cells(cells, range(len(cells))) for cells in rows)


def format_csv_time(time: datetime) -> str:
    """Omit the offset, with which Excel would read the time as text."""
    # orjson takes half the time of `isoformat`, and each survey has three times.
    json_text = orjson.dumps(time).decode()
    return json_text[1 : len('"YYYY-MM-DDTHH:MM:SS')].replace("T", " ")


def _write_rows(rows: Iterable[Sequence[Cell]]) -> bytes:
    text = io.StringIO()
    csv.writer(text).writerows(rows)
    return text.getvalue().encode()


def _escape_cells(cells: Sequence[Cell], indexes: Iterable[int]) -> list[Cell]:
    escaped_cells = list(cells)
    for index in indexes:
        cell = cells[index]
        if isinstance(cell, str) and _TEXT_THAT_SPREADSHEETS_CONVERT.match(cell):
            escaped_cells[index] = f"'{cell}"
    return escaped_cells


def _list_escaped_indexes(table: SurveyTable) -> list[int]:
    """The other columns hold numbers, dates, fixed text or options that need no escape."""
    field_headers = [
        header
        for header, fields in table.fields_by_header.items()
        if any(map(_can_need_escape, fields))
    ]
    return [table.headers.index(header) for header in USER_TEXT_HEADERS + field_headers]


def _can_need_escape(field: FormField) -> bool:
    if field.type in CHOICE_TYPES:
        return any(map(_TEXT_THAT_SPREADSHEETS_CONVERT.match, field.options))
    return field.type not in _TYPES_WITHOUT_USER_TEXT
