from fastapi import HTTPException

from app.error_codes import ErrorCode
from app.schemas import Schema


class ErrorBody(Schema):
    code: ErrorCode
    detail: str


class ApiError(HTTPException):
    """Becomes a response with an `ErrorBody`."""

    def __init__(
        self, status_code: int, code: ErrorCode, detail: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code


class NotFoundError(ApiError):
    """The same for a missing resource and for one in a project that the caller never joined."""

    def __init__(self) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, "resource not found in the caller's projects")
