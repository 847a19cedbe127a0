import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from enum import StrEnum
from functools import cached_property
from typing import Annotated, Any

import orjson
from fastapi import Depends, Request
from sqlalchemy import (
    URL,
    AsyncAdaptedQueuePool,
    Column,
    CursorResult,
    Enum,
    Executable,
    PoolProxiedConnection,
    make_url,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.util import await_, immutabledict
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 30
CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


class FairPool(AsyncAdaptedQueuePool):
    """Serves requests in arrival order.

    The base pool lets a new request take a connection ahead of those that wait. When many phones
    sync at once, some then starve until they time out.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"no connection in timeout_seconds={self.timeout()}") from error


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def build_enum_column(enum_type: type[StrEnum]) -> Column[Any]:
    """Store an enum's values as text, so that adding a member needs no migration."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)


def build_driver_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        build_driver_url(database_url),
        poolclass=FairPool,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
        # Parameters include invite codes and password hashes, and exceptions are logged.
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: dict[str, Any]
) -> CursorResult[Any]:
    """Run a statement in the session's transaction, without the ORM's per-call overhead.

    The sync routes use this with statements built once. It does not flush pending records.
    """
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def insert_if_absent(session: AsyncSession, record: SQLModel) -> bool:
    """Return False if the key exists. Waits for a concurrent insert of the same key."""
    statement = insert(type(record)).values(record.model_dump()).on_conflict_do_nothing()
    return bool(await session.scalar(statement.returning(true())))


async def release_connection(session: AsyncSession) -> None:
    """Return the connection to the pool before slow work. Loaded records stay readable."""
    await session.commit()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory() as session:
        yield session


# Function scope closes the session before the response is sent, so a slow download holds no
# connection. Services commit explicitly; anything uncommitted is rolled back.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def enable_autocommit(session: SessionDep) -> None:
    session.execution_options = immutabledict(isolation_level="AUTOCOMMIT")


async def disable_autocommit(session: AsyncSession) -> None:
    """Run the session's later statements in a transaction."""
    await release_connection(session)
    session.execution_options = immutabledict()


# For a frequent route whose statements need no lock or atomicity between them. It saves the round
# trips of BEGIN and ROLLBACK, and keeps the prepared statements that psycopg drops on ROLLBACK.
AUTOCOMMIT = Depends(enable_autocommit)
