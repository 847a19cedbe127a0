"""The rows of one query, spooled to a temporary file.

A slow download then holds no database connection, memory does not grow with the row count, and
all members of a ZIP describe the same moment.
"""

from collections.abc import Iterator
from itertools import islice
from tempfile import TemporaryFile
from typing import IO, Any, NamedTuple

import orjson
from anyio import to_thread
from sqlalchemy import Text, cast, func, literal_column
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.auth.models import UserRecord
from app.exports.queries import SurveyFilter
from app.storage import CHUNK_BYTES
from app.surveys.models import RejectionRecord, SubmissionRecord, SurveyRecord
from app.surveys.queries import IS_CURRENT_SUBMISSION

BATCH_SIZE = 500


class SurveyRow(NamedTuple):
    """JSON values, in the order in which `select_rows` lists them."""

    id: str
    status: str
    author_name: str
    form_version: int
    site_label: str
    location: dict[str, Any]
    answers: dict[str, Any]
    created_at: str
    submitted_at: str
    received_at: str
    rejection_reason: str | None
    missing_attachment_ids: list[str]
    attachment_field_ids: list[str]
    manifest: list[dict[str, Any]]


def select_rows(survey_filter: SurveyFilter, *, include_manifest: bool) -> SelectOfScalar[str]:
    """Manifests are most of a submission's bytes, so they are left empty unless requested."""
    row = func.json_build_array(
        SurveyRecord.id,
        SurveyRecord.status,
        UserRecord.name,
        SubmissionRecord.form_version,
        SubmissionRecord.site_label,
        SubmissionRecord.location,
        SubmissionRecord.answers,
        SubmissionRecord.created_at,
        SubmissionRecord.submitted_at,
        SubmissionRecord.received_at,
        RejectionRecord.reason,
        SurveyRecord.missing_attachment_ids,
        func.jsonb_path_query_array(SubmissionRecord.attachments, literal_column("'$.fieldId'")),
        SubmissionRecord.attachments if include_manifest else func.json_build_array(),
    )
    return (
        select(cast(row, Text))
        .select_from(SurveyRecord)
        .join(SubmissionRecord, IS_CURRENT_SUBMISSION)
        .join(UserRecord, col(UserRecord.id) == SurveyRecord.author_id)
        .outerjoin(RejectionRecord, col(RejectionRecord.submission_id) == SubmissionRecord.id)
        .where(survey_filter)
        .order_by(col(SurveyRecord.submitted_at), col(SurveyRecord.id))
    )


async def create_snapshot(session: AsyncSession, rows: SelectOfScalar[str]) -> IO[bytes]:
    """Return an anonymous file with one row per line. The caller closes it."""
    snapshot = TemporaryFile(buffering=CHUNK_BYTES)  # noqa: SIM115
    try:
        connection = await session.connection()
        result = await connection.stream_scalars(rows.execution_options(yield_per=BATCH_SIZE))
        async for lines in result.partitions():
            await to_thread.run_sync(snapshot.write, "\n".join(lines).encode() + b"\n")
    except BaseException:
        snapshot.close()
        raise
    return snapshot


def read_batches(snapshot: IO[bytes]) -> Iterator[Iterator[SurveyRow]]:
    """Rows are parsed lazily, because a batch of live rows triggers full garbage collections."""
    snapshot.seek(0)
    while lines := list(islice(snapshot, BATCH_SIZE)):
        yield map(SurveyRow._make, map(orjson.loads, lines))
