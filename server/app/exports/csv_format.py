import csv
import io
import re
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import IO

from app.exports.snapshot import read_batches
from app.exports.table import Cell, SurveyTable

_TEXT_THAT_SPREADSHEETS_CONVERT = re.compile(
    r"""
    \s*[=+\-@]                                  # a formula
    | (?: 0\d+ | \d{12,} | \d+[eE]\d+ )$        # a number that loses digits: 0412345678
    | \d{1,2} [-/] \d{1,4} (?:[-/]\d{2,4})?$    # a date: unit 3/14, the option 1-5
    """,
    re.VERBOSE,
)


def generate_survey_csv(table: SurveyTable, snapshot: IO[bytes]) -> Iterator[bytes]:
    yield encode_csv_header(table.headers)
    for rows in read_batches(snapshot):
        yield encode_csv_rows(table.build_cells(row, format_csv_time) for row in rows)


def encode_csv_header(headers: list[str]) -> bytes:
    # Without a byte-order mark, Excel decodes the file with the system's legacy code page.
    return BOM_UTF8 + encode_csv_rows([headers])


def encode_csv_rows(rows: Iterable[Sequence[Cell]]) -> bytes:
    text = io.StringIO()
    csv.writer(text).writerows(map(_escape_cells, rows))
    return text.getvalue().encode()


def format_csv_time(time: datetime) -> str:
    """Omit the offset, with which Excel would read the time as text."""
    return time.isoformat(" ")[: len("YYYY-MM-DD HH:MM:SS")]


def _escape_cells(cells: Sequence[Cell]) -> list[Cell]:
    match_text = _TEXT_THAT_SPREADSHEETS_CONVERT.match
    return [f"'{cell}" if isinstance(cell, str) and match_text(cell) else cell for cell in cells]
