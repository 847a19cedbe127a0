from fastapi import APIRouter

from app.auth import service
from app.auth.dependencies import BearerCredentials, CurrentUser
from app.auth.schemas import AuthSession, Credentials, PasswordChange, Registration, User
from app.auth.sessions import revoke_token
from app.auth.throttle import ClientAddress
from app.database import SessionDep

router = APIRouter(tags=["auth"])


@router.post("/auth/register", status_code=201)
async def register_user(
    body: Registration, session: SessionDep, address: ClientAddress
) -> AuthSession:
    return await service.register_user(session, body, address)


@router.post("/auth/login")
async def log_in(body: Credentials, session: SessionDep, address: ClientAddress) -> AuthSession:
    return await service.log_in(session, body, address)


@router.get("/auth/me")
async def get_me(session: SessionDep, user: CurrentUser) -> User:
    return await service.describe_user(session, user.id)


@router.post("/auth/logout", status_code=204)
async def log_out(session: SessionDep, _user: CurrentUser, bearer: BearerCredentials) -> None:
    await revoke_token(session, bearer.credentials)
    await session.commit()


@router.put("/auth/password", status_code=204)
async def change_password(
    body: PasswordChange,
    session: SessionDep,
    user: CurrentUser,
    bearer: BearerCredentials,
    address: ClientAddress,
) -> None:
    """Also revokes the user's other sessions."""
    await service.change_password(session, user.id, body, bearer.credentials, address)
