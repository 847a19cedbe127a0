"""Turns exceptions into responses with an `ErrorBody`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.error_codes import ErrorCode
from app.errors import ApiError, ErrorBody
from app.schemas import sanitize_text

logger = logging.getLogger(__name__)

MAX_DETAIL_LENGTH = 1000
CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


def build_error_response(
    status_code: int, code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, detail=sanitize_text(detail[:MAX_DETAIL_LENGTH]))
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        code = error.code
    else:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return build_error_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # The input is left out, because it may be a password.
    detail = "; ".join(
        f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
    )
    return build_error_response(422, ErrorCode.INVALID_REQUEST, detail)


async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    return build_error_response(400, ErrorCode.INVALID_REQUEST, "client disconnected mid-body")


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("request_id=%s database error: %s", request.state.request_id, error)
    return build_error_response(503, ErrorCode.DATABASE_UNAVAILABLE, "database is unavailable")


async def handle_storage_error(request: Request, error: OSError) -> JSONResponse:
    logger.error("request_id=%s storage error: %s", request.state.request_id, error)
    return build_error_response(503, ErrorCode.STORAGE_UNAVAILABLE, "storage is unavailable")


def register_error_handlers(api: FastAPI) -> None:
    api.exception_handler(HTTPException)(handle_http_error)
    api.exception_handler(RequestValidationError)(handle_validation_error)
    api.exception_handler(ClientDisconnect)(handle_disconnect)
    api.exception_handler(OSError)(handle_storage_error)
    for error_type in (OperationalError, InterfaceError, PoolTimeoutError):
        api.exception_handler(error_type)(handle_database_error)
