from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.auth.schemas import Registration
from app.auth.service import register_user
from app.database import get_utc_now
from app.invites.models import InviteRecord
from app.projects.models import MembershipRecord, Role
from app.schemas import Schema

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
PROJECT_AGE = timedelta(days=5)


class DemoAccount(Schema):
    name: str
    email: str
    password: str
    role: Role


class InviteCodes(Schema):
    valid: str
    expired: str
    used_up: str
    revoked: str


class DemoLogins(Schema):
    accounts: list[DemoAccount]
    invite_codes: InviteCodes


DEMO_LOGINS = DemoLogins.model_validate_json(ACCOUNTS_PATH.read_bytes())


async def seed_invites(session: AsyncSession, project_id: UUID) -> None:
    """Insert the invites directly, because the product would generate random codes."""
    codes = DEMO_LOGINS.invite_codes
    now = get_utc_now()
    for code, role, max_uses, days_to_expiry in [
        (codes.used_up, Role.ADMIN, 1, 90),
        (codes.expired, Role.SURVEYOR, 10, -1),
        (codes.revoked, Role.SURVEYOR, 5, 90),
        (codes.valid, Role.SURVEYOR, 50, 90),
    ]:
        invite = InviteRecord(
            code=code,
            project_id=project_id,
            role=role,
            max_uses=max_uses,
            expires_at=now + timedelta(days=days_to_expiry),
            revoked=code == codes.revoked,
            created_at=get_utc_now() - PROJECT_AGE,
        )
        session.add(invite)
    await session.commit()


async def register_accounts(
    session: AsyncSession, project_id: UUID, role: Role
) -> list[UserRecord]:
    codes = DEMO_LOGINS.invite_codes
    users = []
    for account in DEMO_LOGINS.accounts:
        if account.role != role:
            continue
        registration = Registration(
            invite_code=codes.used_up if role == Role.ADMIN else codes.valid,
            name=account.name,
            email=account.email,
            password=account.password,
        )
        user_id = (await register_user(session, registration, address="seed")).user.id
        membership = await session.get_one(MembershipRecord, (user_id, project_id))
        membership.joined_at -= PROJECT_AGE
        users.append(await session.get_one(UserRecord, user_id))
    await session.commit()
    return users
