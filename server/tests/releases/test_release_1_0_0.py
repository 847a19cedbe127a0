"""Data stored by release 1.0.0 must open whole in every later release. Never edit 1.0.0/."""

import hashlib
import json
import shutil
from pathlib import Path

import psycopg
import pytest
from fastapi.testclient import TestClient

from app.main import build_api
from app.migrate import upgrade_database
from app.settings import Settings
from dev.temporary_database import create_temporary_database
from tests.support.factories import build_headers, log_in

RELEASE_DIRECTORY = Path(__file__).with_name("1.0.0")
RELEASE_REVISION = "0001"
RELEASE_PASSWORD = "correct horse battery"
RESPONSES_BY_PATH = json.loads((RELEASE_DIRECTORY / "responses.json").read_bytes())


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    """A client of the release's data after every migration, signed in as its admin."""
    media_directory = tmp_path_factory.mktemp("media")
    shutil.copytree(RELEASE_DIRECTORY / "media", media_directory, dirs_exist_ok=True)
    with create_temporary_database(RELEASE_REVISION) as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute((RELEASE_DIRECTORY / "data.sql").read_bytes())
        upgrade_database(database_url)
        settings = Settings(database_url=database_url, media_directory=media_directory)
        with TestClient(build_api(settings)) as client:
            token = log_in(client, "alex@example.com", RELEASE_PASSWORD).json()["token"]
            client.headers.update(build_headers(token))
            yield client


def flatten_json(value, path=""):
    """Key each scalar by its path, so that a comparison can ignore properties added later."""
    if not isinstance(value, dict | list):
        return {path: value}
    members = value.items() if isinstance(value, dict) else enumerate(value)
    return {
        scalar_path: scalar
        for key, member in members
        for scalar_path, scalar in flatten_json(member, f"{path}/{key}").items()
    }


@pytest.mark.parametrize("path", RESPONSES_BY_PATH)
def test_response_has_every_value_that_the_release_returned(client, path):
    expected = flatten_json(RESPONSES_BY_PATH[path])

    actual = flatten_json(client.get(path).json())

    assert actual.items() >= expected.items()


def test_photo_has_the_hash_in_its_manifest(client):
    [photo] = RESPONSES_BY_PATH["/surveys?scope=project"]["items"][0]["attachments"]

    content = client.get(photo["remoteUrl"]).content

    assert hashlib.sha256(content).hexdigest() == photo["sha256"]


def test_layer_file_has_its_published_hash(client):
    [project] = RESPONSES_BY_PATH["/projects"]
    [layer] = RESPONSES_BY_PATH[f"/projects/{project['id']}/layers"]

    content = client.get(layer["geojsonUrl"]).content

    assert hashlib.sha256(content).hexdigest() == layer["sha256"]
