from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from app.migrate import upgrade_database
from dev.settings import DevSettings

CONFIGURED_URL = DevSettings().database_url


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database at `revision`, on the server that DATABASE_URL names."""
    name = f"banksia_test_{uuid4().hex}"
    database_url = make_url(CONFIGURED_URL).set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(CONFIGURED_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
        try:
            upgrade_database(database_url, revision)
            yield database_url
        finally:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
