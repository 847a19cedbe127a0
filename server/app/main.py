import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from app.attachments.router import router as attachments_router
from app.auth.router import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.compression import MIN_COMPRESSED_BYTES
from app.database import open_database
from app.error_handlers import register_error_handlers
from app.errors import ErrorBody
from app.exports.router import router as exports_router
from app.forms.router import router as forms_router
from app.health import router as health_router
from app.invites.router import router as invites_router
from app.layers.router import router as layers_router
from app.middleware import (
    HSTS_HEADER,
    DefaultHeadersMiddleware,
    RequestLogMiddleware,
    RequireHttpsMiddleware,
)
from app.projects.router import router as projects_router
from app.settings import Settings
from app.storage import Storage
from app.surveys.router import router as surveys_router

# Routes are matched in order, so the sync routes come first.
ROUTERS = (
    surveys_router,
    attachments_router,
    health_router,
    auth_router,
    invites_router,
    projects_router,
    forms_router,
    layers_router,
    exports_router,
)
UNCOMPRESSED_CONTENT_TYPES = (
    "application/octet-stream",
    "application/pdf",
    "application/zip",
    "image/*",
)


def build_api(settings: Settings) -> FastAPI:
    """Build the API without transport rules. Nothing is opened until its lifespan starts."""

    @asynccontextmanager
    async def open_resources(api: FastAPI) -> AsyncIterator[None]:
        api.state.storage = Storage(settings.media_directory)
        api.state.storage.prepare_directories()
        async with open_database(settings.database_url) as session_factory:
            api.state.session_factory = session_factory
            yield

    api = FastAPI(
        title="Banksia API",
        version="1.0.0",
        lifespan=open_resources,
        openapi_url=None,
        redirect_slashes=False,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    for router in ROUTERS:
        api.include_router(router)
    register_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_COMPRESSED_BYTES,
        compresslevel=3,
        exclude_content_types=UNCOMPRESSED_CONTENT_TYPES,
    )
    api.add_middleware(RequestLogMiddleware)
    api.add_middleware(
        DefaultHeadersMiddleware,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
    return api


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    # uvicorn's access log prints paths, and some paths hold invite codes.
    logging.getLogger("uvicorn.access").disabled = True


def create_app() -> FastAPI:
    """The production entry: settings from the environment, HTTPS only."""
    configure_logging()
    api = build_api(Settings())
    api.add_middleware(DefaultHeadersMiddleware, headers={"Strict-Transport-Security": HSTS_HEADER})
    api.add_middleware(RequireHttpsMiddleware)
    # Without this, each full collection during a large pull rescans every imported module.
    gc.freeze()
    return api
