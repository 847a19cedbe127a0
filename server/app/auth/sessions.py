"""Opaque bearer tokens, stored as hashes, with a sliding expiry."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import SessionRecord, UserRecord
from app.database import get_utc_now

IDLE_TIMEOUT = timedelta(days=30)
# Extending the expiry at most this often keeps a write out of nearly every request.
RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_TOKEN_USER = (
    select(UserRecord, SessionRecord.expires_at)
    .join(SessionRecord)
    .where(SessionRecord.token_hash == bindparam("token_hash"))
)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: AsyncSession, user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_utc_now() + IDLE_TIMEOUT
    session.add(SessionRecord(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


async def authenticate_token(session: AsyncSession, token: str) -> UserRecord | None:
    token_hash = hash_token(token)
    row = (await session.exec(SELECT_TOKEN_USER, params={"token_hash": token_hash})).first()
    if row is None:
        return None
    user, expires_at = row
    now = get_utc_now()
    if expires_at <= now:
        return None
    if expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        await session.exec(
            update(SessionRecord)
            .where(col(SessionRecord.token_hash) == token_hash)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
        await session.commit()
    return user


async def revoke_token(session: AsyncSession, token: str) -> None:
    await session.exec(
        delete(SessionRecord).where(col(SessionRecord.token_hash) == hash_token(token))
    )


async def revoke_user_tokens(session: AsyncSession, user_id: UUID, kept_token: str | None) -> None:
    statement = delete(SessionRecord).where(col(SessionRecord.user_id) == user_id)
    if kept_token is not None:
        statement = statement.where(col(SessionRecord.token_hash) != hash_token(kept_token))
    await session.exec(statement)
