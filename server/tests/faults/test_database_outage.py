from contextlib import contextmanager
from unittest.mock import patch

import psycopg
import pytest
from psycopg.sql import SQL, Identifier

from tests.support.factories import build_submission, put_survey, upload_attachment
from tests.support.http import get_error

TERMINATE_TIMEOUT_MS = 10_000


class DatabaseControl:
    """Does to the test database what a restart of PostgreSQL would, and affects no other."""

    def __init__(self, connection, name):
        self._connection = connection
        self._name = name

    def terminate_connections(self):
        self._connection.execute(
            "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [TERMINATE_TIMEOUT_MS, self._name],
        )

    @contextmanager
    def refuse_connections(self):
        statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        self._connection.execute(statement.format(Identifier(self._name), False))
        try:
            self.terminate_connections()
            yield
        finally:
            self._connection.execute(statement.format(Identifier(self._name), True))


@pytest.fixture
def database(settings, engine, session):
    """Depends on `session`, so that the pool is reset before that fixture's clean-up."""
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:
        yield DatabaseControl(connection, engine.url.database)
    engine.dispose()


def test_health_follows_the_database(client, database):
    with database.refuse_connections():
        during_outage = client.get("/health")

    assert get_error(during_outage) == (503, "database_unavailable")
    assert client.get("/health").json() == {"status": "ok"}


def test_submission_is_retryable_until_the_database_returns(client, database, surveyor, form):
    submission = build_submission(form)

    with database.refuse_connections():
        on_lost_connection = put_survey(client, surveyor, submission)
        on_refused_connection = put_survey(client, surveyor, submission)

    assert get_error(on_lost_connection) == (503, "database_unavailable")
    assert get_error(on_refused_connection) == (503, "database_unavailable")
    assert put_survey(client, surveyor, submission).json()["status"] == "synced"


def test_file_stored_without_its_commit_is_not_served_until_the_retry(
    client, database, surveyor, survey, entry
):
    with patch("os.fsync", side_effect=lambda _: database.terminate_connections()):
        interrupted = upload_attachment(client, surveyor, survey, entry)

    assert get_error(interrupted) == (503, "database_unavailable")
    assert client.get(f"/attachments/{entry['id']}", headers=surveyor.headers).status_code == 404
    assert upload_attachment(client, surveyor, survey, entry).json()["surveyStatus"] == "synced"
