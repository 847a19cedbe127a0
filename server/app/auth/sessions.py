"""Opaque bearer tokens, stored as hashes, with a sliding expiry."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.caller import Caller, Membership
from app.auth.models import SessionRecord, UserRecord
from app.database import execute_statement, get_utc_now
from app.projects.models import MembershipRecord

IDLE_TIMEOUT = timedelta(days=30)
# Extending the expiry at most this often keeps a write out of nearly every request.
RENEWAL_INTERVAL = timedelta(hours=1)

# One row per membership, or one row with nulls for a user who has none.
SELECT_CALLER = (
    select(
        col(SessionRecord.expires_at),
        col(UserRecord.id),
        col(UserRecord.name),
        col(MembershipRecord.project_id),
        col(MembershipRecord.role),
        col(MembershipRecord.removed_at),
    )
    .join_from(SessionRecord, UserRecord)
    .outerjoin(MembershipRecord)
    .where(col(SessionRecord.token_hash) == bindparam("token_hash"))
    .order_by(col(MembershipRecord.joined_at))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: AsyncSession, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_utc_now() + IDLE_TIMEOUT
    session.add(SessionRecord(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


async def authenticate_token(session: AsyncSession, token: str) -> Caller | None:
    token_hash = hash_token(token)
    rows = (await execute_statement(session, SELECT_CALLER, {"token_hash": token_hash})).all()
    now = get_utc_now()
    if not rows or rows[0].expires_at <= now:
        return None
    if rows[0].expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        await session.exec(
            update(SessionRecord)
            .where(col(SessionRecord.token_hash) == token_hash)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
        await session.commit()
    memberships = {
        row.project_id: Membership(row.project_id, row.role, row.removed_at)
        for row in rows
        if row.project_id is not None
    }
    return Caller(rows[0].id, rows[0].name, memberships)


async def revoke_token(session: AsyncSession, token: str) -> None:
    await session.exec(
        delete(SessionRecord).where(col(SessionRecord.token_hash) == hash_token(token))
    )


async def revoke_user_tokens(session: AsyncSession, user_id: UUID, kept_token: str | None) -> None:
    statement = delete(SessionRecord).where(col(SessionRecord.user_id) == user_id)
    if kept_token is not None:
        statement = statement.where(col(SessionRecord.token_hash) != hash_token(kept_token))
    await session.exec(statement)
