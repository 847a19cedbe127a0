import asyncio

import pytest

from app.database import open_database, release_connection


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.mark.anyio
async def test_released_connection_goes_to_the_request_that_waited(monkeypatch, settings):
    monkeypatch.setattr("app.database.POOL_SIZE", 1)
    served_names = []

    async def use_connection(name, session):
        await release_connection(session)
        await session.connection()
        served_names.append(name)
        await session.close()

    async with open_database(settings.database_url) as session_factory:
        holder, waiter = session_factory(), session_factory()
        await holder.connection()
        await asyncio.gather(use_connection("waiter", waiter), use_connection("holder", holder))

    assert served_names == ["waiter", "holder"]
