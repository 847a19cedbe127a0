import asyncio
from dataclasses import dataclass

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_codes import ErrorCode
from app.errors import ApiError
from app.limits import MAX_JSON_BODY_BYTES

# uvicorn has no read timeout, and a phone can lose its signal during an upload.
BODY_IDLE_TIMEOUT_SECONDS = 300


@dataclass
class BodyLimitMiddleware:
    """Stops reading a body that stalls or exceeds `request.state.max_body_bytes`.

    Starlette's own limit answers in plain text, without the error code that the app needs.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request = Request(scope, receive)
            request.state.max_body_bytes = MAX_JSON_BODY_BYTES  # `read_upload` raises it.
            receive = LimitedBody(request).receive_message
        await self.app(scope, receive, send)


@dataclass
class LimitedBody:
    request: Request
    received_bytes: int = 0
    is_complete: bool = False

    async def receive_message(self) -> Message:
        if self.is_complete:
            # A streaming response waits here for a disconnect, however long it runs.
            return await self.request.receive()
        self._check_size(int(self.request.headers.get("Content-Length", 0)))
        message = await self._receive_with_timeout()
        self.is_complete = not message.get("more_body", False)
        self.received_bytes += len(message.get("body", b""))
        self._check_size(self.received_bytes)
        return message

    async def _receive_with_timeout(self) -> Message:
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                return await self.request.receive()
        except TimeoutError as error:
            detail = f"no body data for timeout_seconds={BODY_IDLE_TIMEOUT_SECONDS}"
            # Not 408, because the app never retries a 4xx.
            raise ApiError(503, ErrorCode.BODY_TIMEOUT, detail, {"Connection": "close"}) from error

    def _check_size(self, body_bytes: int) -> None:
        max_body_bytes = self.request.state.max_body_bytes
        if body_bytes > max_body_bytes:
            detail = f"body bytes={body_bytes} exceeds max_body_bytes={max_body_bytes}"
            raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, detail)
