from unittest.mock import Mock
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url

from dev.database import main
from dev.temporary_database import CONFIGURED_URL


@pytest.fixture
def database_url(monkeypatch, tmp_path):
    """The URL of a database that does not exist yet."""
    url = make_url(CONFIGURED_URL).set(database=f"banksia_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    yield database_url
    main(["drop"])


def count_projects(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT count(*) FROM projects").fetchone()[0]


def test_prepare_without_seed_creates_an_empty_migrated_database(database_url):
    main(["prepare", "--no-seed"])

    assert count_projects(database_url) == 0


def test_interrupted_seed_leaves_the_database_empty(database_url, monkeypatch):
    monkeypatch.setattr("dev.seed.surveys.reject_submission", Mock(side_effect=InterruptedError))

    with pytest.raises(InterruptedError):
        main(["prepare"])

    assert count_projects(database_url) == 0


def test_drop_removes_a_test_database(database_url):
    main(["prepare", "--no-seed"])

    main(["drop"])

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        count_projects(database_url)


def test_drop_refuses_a_name_without_the_test_prefix(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///banksia?host={tmp_path}")

    with pytest.raises(SystemExit, match="lacks prefix=banksia_test_"):
        main(["drop"])


def test_unreachable_server_is_reported_in_one_line(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///banksia?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"\Aerror: cannot use PostgreSQL.*\Z"):
        main(["prepare"])
