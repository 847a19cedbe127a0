"""Tests share one database and one API. Each test works in a project of its own."""

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session, create_engine, delete

from app.auth.models import FailureCounterRecord
from app.database import build_driver_url
from app.main import build_api
from app.projects.models import Role
from app.settings import Settings
from app.storage import Storage
from dev.temporary_database import create_temporary_database
from tests.support.factories import (
    build_entry,
    create_account,
    create_form,
    create_project,
    create_survey,
)
from tests.support.scenario import create_resource_ids
from tests.support.server import run_server


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(database_url=database_url, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(build_api(settings)) as client:
        yield client


@pytest.fixture(scope="session")
def storage(settings):
    return Storage(settings.media_directory)


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(build_driver_url(settings.database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session
        session.rollback()
        # Throttling is per address, which all tests share.
        session.exec(delete(FailureCounterRecord))
        session.commit()


@pytest.fixture
def project(session):
    return create_project(session)


@pytest.fixture
def admin(session, project):
    return create_account(session, project, Role.ADMIN, name="Alex Admin")


@pytest.fixture
def surveyor(session, project):
    return create_account(session, project)


@pytest.fixture
def other_project_admin(session):
    return create_account(session, create_project(session, name="Other fire"), Role.ADMIN)


@pytest.fixture
def form(client, admin):
    return create_form(client, admin)


@pytest.fixture
def entry():
    return build_entry()


@pytest.fixture
def survey(client, surveyor, form, entry):
    """A survey by `surveyor` whose only attachment, `entry`, is not uploaded yet."""
    return create_survey(client, surveyor, form, attachments=[entry])


@pytest.fixture
def resource_ids(client, session, storage, project, surveyor, form):
    return create_resource_ids(client, session, storage, project, surveyor, form)


@pytest.fixture(scope="module")
def server(settings):
    """One for each module, because the outage tests terminate a running server's connections."""
    with run_server(settings) as server:
        yield server
