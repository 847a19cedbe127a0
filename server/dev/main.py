"""The development entry: `uvicorn dev.main:create_dev_app --factory`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.main import build_api, configure_logging
from dev.settings import DevSettings


def create_dev_app() -> FastAPI:
    """Serve plain HTTP to a phone on the local network, and to the browser preview."""
    configure_logging()
    api = build_api(DevSettings())
    api.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Content-Encoding", "ETag", "Retry-After"],
    )
    return api
