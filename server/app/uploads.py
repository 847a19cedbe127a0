"""Multipart bodies, read only after authorisation.

FastAPI parses `File` and `Form` parameters before it runs dependencies, which would let an
anonymous caller write to the disk.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import release_connection
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.schemas import Schema

MAX_TEXT_PART_COUNT = 256
MAX_TEXT_PART_BYTES = 4096
MULTIPART_OVERHEAD_BYTES = 65_536


class Upload(Schema):
    file: UploadFile


UploadT = TypeVar("UploadT", bound=Upload)


def describe_upload(schema: type[Upload]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `read_upload` with `schema`."""
    content = {"multipart/form-data": {"schema": schema.model_json_schema()}}
    return {"requestBody": {"required": True, "content": content}}


@asynccontextmanager
async def read_upload(
    request: Request, session: AsyncSession, schema: type[UploadT], max_file_bytes: int
) -> AsyncIterator[UploadT]:
    """Spool the body to a temporary file, holding no database connection meanwhile."""
    await release_connection(session)
    request.state.max_body_bytes = max_file_bytes + MULTIPART_OVERHEAD_BYTES
    async with request.form(
        max_files=1, max_fields=MAX_TEXT_PART_COUNT, max_part_size=MAX_TEXT_PART_BYTES
    ) as form:
        try:
            upload = schema.model_validate(dict(form))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        if (upload.file.size or 0) > max_file_bytes:
            detail = f"file bytes={upload.file.size} exceeds max_file_bytes={max_file_bytes}"
            raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, detail)
        yield upload
