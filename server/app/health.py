from typing import Literal

from fastapi import APIRouter, Depends
from sqlmodel import literal, select

from app.database import AUTOCOMMIT, SessionDep
from app.schemas import Schema


class Health(Schema):
    status: Literal["ok"]


async def check_database(session: SessionDep) -> None:
    await session.exec(select(literal(1)))


router = APIRouter(tags=["health"], dependencies=[AUTOCOMMIT, Depends(check_database)])


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")


@router.head("/health", status_code=204)
async def check_reachability() -> None:
    """Answers 204, which a captive portal's sign-in page does not."""
