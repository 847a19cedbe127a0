from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import UserRecord
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import AuthSession, Credentials, PasswordChange, Registration, User
from app.auth.sessions import issue_token, revoke_user_tokens
from app.auth.throttle import build_password_throttle, clear_email_failures
from app.database import release_connection
from app.error_codes import ErrorCode
from app.errors import ApiError
from app.invites.service import find_invite, redeem_invite, require_active_invite
from app.projects.models import IS_ACTIVE_MEMBERSHIP, MembershipRecord


async def find_user(session: AsyncSession, email: str) -> UserRecord | None:
    return (await session.exec(select(UserRecord).where(UserRecord.email == email))).first()


async def describe_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get_one(UserRecord, user_id)
    memberships = await session.exec(
        select(MembershipRecord)
        .where(MembershipRecord.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
        .order_by(col(MembershipRecord.joined_at))
    )
    membership = memberships.first()
    return User(
        id=user.id,
        name=user.name,
        email=user.email,
        project_id=membership.project_id if membership else None,
        role=membership.role if membership else None,
        created_at=user.created_at,
    )


async def register_user(session: AsyncSession, body: Registration, address: str) -> AuthSession:
    invite = require_active_invite(await find_invite(session, body.invite_code, address))
    await release_connection(session)
    password_hash = await hash_password(body.password)

    user = UserRecord(name=body.name, email=body.email, password_hash=password_hash)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ApiError(409, ErrorCode.EMAIL_TAKEN, "email is already registered") from error
    await redeem_invite(session, invite, user.id)
    return await _commit_auth_session(session, user)


async def log_in(session: AsyncSession, body: Credentials, address: str) -> AuthSession:
    user = await _lock_user_by_credentials(session, body.email, body.password, address)
    if user is None:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return await _commit_auth_session(session, user)


async def change_password(
    session: AsyncSession, user_id: UUID, body: PasswordChange, token: str, address: str
) -> None:
    user = await session.get_one(UserRecord, user_id)
    await release_connection(session)
    password_hash = await hash_password(body.new_password)
    if not await _lock_user_by_credentials(session, user.email, body.current_password, address):
        # Not 401, which would end the session on the phone.
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    user.password_hash = password_hash
    await revoke_user_tokens(session, user.id, kept_token=token)
    await session.commit()


async def reset_password(session: AsyncSession, user: UserRecord, password: str) -> None:
    user.password_hash = await hash_password(password)
    await revoke_user_tokens(session, user.id, kept_token=None)
    await clear_email_failures(session, user.email)
    await session.commit()


async def _lock_user_by_credentials(
    session: AsyncSession, email: str, password: str, address: str
) -> UserRecord | None:
    """The row lock stops the old password from creating a session during a password change."""
    throttle = build_password_throttle(email, address)
    await throttle.check_limits(session)
    user = await find_user(session, email)
    password_hash = user.password_hash if user else None
    await release_connection(session)

    is_correct = await verify_password(password_hash, password)
    await throttle.record_attempt(session, succeeded=is_correct)
    if user is None or not is_correct:
        return None
    await session.refresh(user, with_for_update={"key_share": True})
    return user if user.password_hash == password_hash else None


async def _commit_auth_session(session: AsyncSession, user: UserRecord) -> AuthSession:
    token = issue_token(session, user.id)
    auth_session = AuthSession(token=token, user=await describe_user(session, user.id))
    await session.commit()
    return auth_session
