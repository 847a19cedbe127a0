"""Manages the database that DATABASE_URL names: `python -m dev.database --help`."""

import argparse
import asyncio
import sys

import psycopg
from psycopg.conninfo import conninfo_to_dict
from psycopg.rows import TupleRow
from psycopg.sql import SQL, Identifier

from app.database import CONNECT_TIMEOUT_SECONDS
from app.migrate import upgrade_database
from dev.seed.project import seed_if_empty
from dev.settings import DevSettings

DROPPABLE_PREFIX = "banksia_test_"


def get_database_name(database_url: str) -> str:
    name = conninfo_to_dict(database_url).get("dbname")
    if not name:
        sys.exit("error: DATABASE_URL names no database")
    return str(name)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))


def run_prepare(settings: DevSettings, arguments: argparse.Namespace) -> None:
    create_database_if_missing(settings.database_url)
    upgrade_database(settings.database_url)
    if arguments.seed:
        asyncio.run(seed_if_empty(settings))


def run_drop(settings: DevSettings, _: argparse.Namespace) -> None:
    name = get_database_name(settings.database_url)
    if not name.startswith(DROPPABLE_PREFIX):
        sys.exit(f"error: database={name} was not dropped: it lacks prefix={DROPPABLE_PREFIX}")
    with connect_to_server(settings.database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m dev.database")
    commands = parser.add_subparsers(required=True)

    prepare = commands.add_parser("prepare", help="create if missing, migrate, and seed if empty")
    prepare.add_argument("--no-seed", dest="seed", action="store_false")
    prepare.set_defaults(run=run_prepare)

    drop = commands.add_parser("drop", help=f"drop a database named {DROPPABLE_PREFIX}*")
    drop.set_defaults(run=run_drop)
    return parser


def main(argv: list[str]) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        arguments.run(DevSettings(), arguments)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"error: cannot use PostgreSQL; start it or correct DATABASE_URL ({reason})")


if __name__ == "__main__":
    main(sys.argv[1:])
