"""Operator commands: `python -m app.cli --help`."""

import argparse
import asyncio
import secrets
import sys
from datetime import timedelta

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.service import find_user, reset_password
from app.database import get_utc_now, open_database
from app.invites.schemas import InviteCreate
from app.invites.service import add_invite
from app.projects.models import Role
from app.projects.schemas import ProjectCreate
from app.projects.service import add_project
from app.settings import DatabaseSettings

FIRST_INVITE_LIFETIME = timedelta(days=7)


async def run_create_project(session: AsyncSession, arguments: argparse.Namespace) -> None:
    body = ProjectCreate(name=arguments.name, extent=arguments.extent)
    await add_project(session, body)
    expires_at = get_utc_now() + FIRST_INVITE_LIFETIME
    invite = await add_invite(
        session, body.project_id, InviteCreate(role=Role.ADMIN, max_uses=1, expires_at=expires_at)
    )
    await session.commit()
    print(f'Created project "{body.name}".')
    print(f"Admin invite code, valid for one use within {FIRST_INVITE_LIFETIME.days} days:")
    print(invite.code)


async def run_reset_password(session: AsyncSession, arguments: argparse.Namespace) -> None:
    user = await find_user(session, arguments.email.strip().lower())
    if user is None:
        sys.exit(f"error: no user has email={arguments.email}")
    password = "-".join(secrets.token_hex(2) for _ in range(4))
    await reset_password(session, user, password)
    print(f"Signed {user.email} out on every device. New password:")
    print(password)


def parse_extent(text: str) -> list[float]:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError as error:
        raise argparse.ArgumentTypeError(f"expected four numbers W,S,E,N, got {text!r}") from error
    return [west, south, east, north]


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m app.cli")
    commands = parser.add_subparsers(required=True)

    create = commands.add_parser("create-project", help="create a project and its admin invite")
    create.add_argument("--name", required=True)
    create.add_argument("--extent", required=True, type=parse_extent, metavar="W,S,E,N")
    create.set_defaults(run=run_create_project)

    reset = commands.add_parser("reset-password", help="set a new password and revoke sessions")
    reset.add_argument("email")
    reset.set_defaults(run=run_reset_password)
    return parser


async def run_command(arguments: argparse.Namespace) -> None:
    database_url = DatabaseSettings().database_url
    async with open_database(database_url) as session_factory, session_factory() as session:
        await arguments.run(session, arguments)


def main(argv: list[str]) -> None:
    try:
        asyncio.run(run_command(build_parser().parse_args(argv)))
    except ValidationError as error:
        issue = error.errors()[0]
        sys.exit(f"error: {'.'.join(map(str, issue['loc']))}: {issue['msg']}")
    except DBAPIError as error:
        sys.exit(f"error: DATABASE_URL must name a reachable, migrated database: {error.orig}")


if __name__ == "__main__":
    main(sys.argv[1:])
