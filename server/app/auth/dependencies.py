from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.caller import Caller
from app.auth.sessions import authenticate_token
from app.database import SessionDep
from app.error_codes import ErrorCode
from app.errors import ApiError

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_user(session: SessionDep, bearer: BearerCredentials) -> Caller:
    user = await authenticate_token(session, bearer.credentials)
    if user is None:
        detail = "bearer token is unknown, revoked or expired"
        raise ApiError(401, ErrorCode.UNAUTHENTICATED, detail, {"WWW-Authenticate": "Bearer"})
    return user


CurrentUser = Annotated[Caller, Depends(get_current_user)]
