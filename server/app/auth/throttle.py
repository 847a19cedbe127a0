"""Limits on guessing passwords and invite codes, counted in PostgreSQL so that workers agree.

Only failures count, so a crew that shares one address is not slowed by its successes.
"""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import FailureCounterRecord
from app.database import get_utc_now
from app.error_codes import ErrorCode
from app.errors import ApiError

WINDOW = timedelta(minutes=15)
MAX_PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS = 10
MAX_PASSWORD_FAILURES_PER_EMAIL = 50
MAX_PASSWORD_FAILURES_PER_ADDRESS = 200
MAX_INVITE_FAILURES_PER_ADDRESS = 100

COUNTER_COLUMNS = (
    col(FailureCounterRecord.key),
    col(FailureCounterRecord.failure_count),
    col(FailureCounterRecord.expires_at),
)


@dataclass(frozen=True)
class Throttle:
    max_failures_by_key: dict[str, int]

    async def check_limits(self, session: AsyncSession) -> None:
        counters = await session.exec(
            select(*COUNTER_COLUMNS).where(
                col(FailureCounterRecord.key).in_(self.max_failures_by_key)
            )
        )
        for key, failure_count, expires_at in counters:
            self._check_limit(key, failure_count, expires_at)

    async def record_attempt(self, session: AsyncSession, *, succeeded: bool) -> None:
        """Call once the outcome is known, so that a burst of parallel guesses is cut off too."""
        if succeeded:
            await self.check_limits(session)
            return
        await _delete_expired_counters(session)
        rows = [
            {"key": key, "failure_count": 1, "expires_at": get_utc_now() + WINDOW}
            for key in self.max_failures_by_key
        ]
        counters = await session.exec(
            insert(FailureCounterRecord)
            .values(rows)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={"failure_count": FailureCounterRecord.failure_count + 1},
            )
            .returning(*COUNTER_COLUMNS)
        )
        await session.commit()
        for key, failure_count, expires_at in counters:
            self._check_limit(key, failure_count - 1, expires_at)

    def _check_limit(self, key: str, earlier_failure_count: int, expires_at: datetime) -> None:
        retry_seconds = ceil((expires_at - get_utc_now()).total_seconds())
        if retry_seconds > 0 and earlier_failure_count >= self.max_failures_by_key[key]:
            raise ApiError(
                429,
                ErrorCode.TOO_MANY_ATTEMPTS,
                f"too many failed attempts; retry_seconds={retry_seconds}",
                {"Retry-After": str(retry_seconds)},
            )


async def _delete_expired_counters(session: AsyncSession) -> None:
    await session.exec(
        delete(FailureCounterRecord).where(col(FailureCounterRecord.expires_at) <= get_utc_now())
    )
    # Holding these row locks during the upsert that follows could deadlock two requests.
    await session.commit()


def _get_email_key(email: str) -> str:
    """Hashed, because people sometimes type their password into the email field."""
    return f"email:{hashlib.sha256(email.encode()).hexdigest()}"


def build_password_throttle(email: str, address: str) -> Throttle:
    email_key = _get_email_key(email)
    return Throttle(
        {
            f"{email_key}:{address}": MAX_PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS,
            email_key: MAX_PASSWORD_FAILURES_PER_EMAIL,
            f"password:{address}": MAX_PASSWORD_FAILURES_PER_ADDRESS,
        }
    )


def build_invite_throttle(address: str) -> Throttle:
    return Throttle({f"invite:{address}": MAX_INVITE_FAILURES_PER_ADDRESS})


async def clear_email_failures(session: AsyncSession, email: str) -> None:
    has_email = col(FailureCounterRecord.key).startswith(_get_email_key(email))
    await session.exec(delete(FailureCounterRecord).where(has_email))


async def get_client_address(request: Request) -> str:
    """Return the peer's address, or for IPv6 its /64, all of which one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
