import logging
import secrets
import time
from dataclasses import dataclass

from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_codes import ErrorCode
from app.error_handlers import build_error_response

logger = logging.getLogger("app.requests")

HSTS_HEADER = "max-age=31536000; includeSubDomains"


@dataclass
class RequestLogMiddleware:
    """Assigns a request id and logs one line per request, with any unhandled exception."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        Request(scope).state.request_id = request_id
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("request_id=%s unhandled exception", request_id)
            if status_code is not None:
                raise  # The server then aborts the connection, so the body cannot look complete.
            detail = f"unhandled exception in request_id={request_id}"
            response = build_error_response(500, ErrorCode.INTERNAL_ERROR, detail)
            await response(scope, receive, send_with_request_id)
        finally:
            # The route template is logged, because the path itself may hold an invite code.
            logger.info(
                "request_id=%s method=%s route=%s status=%s duration_ms=%.1f",
                request_id,
                scope["method"],
                scope["route"].path if "route" in scope else "unmatched",
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )


@dataclass
class DefaultHeadersMiddleware:
    """Adds each of `headers` to every response that lacks it."""

    app: ASGIApp
    headers: dict[str, str]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                response_headers = MutableHeaders(scope=message)
                for name, value in self.headers.items():
                    response_headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class RequireHttpsMiddleware:
    """Refuses plain HTTP. A redirect would hide that the token had already been exposed.

    uvicorn sets the scheme, from the socket or from a trusted proxy's X-Forwarded-Proto.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["scheme"] != "https":
            response = build_error_response(403, ErrorCode.HTTPS_REQUIRED, "scheme must be https")
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send)
