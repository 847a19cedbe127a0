import asyncio

import httpx2

from tests.support.http import get_error


async def stall_body():
    yield b"{"
    await asyncio.Event().wait()


async def send_stalled_request(api):
    transport = httpx2.ASGITransport(api)
    async with httpx2.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post("/auth/login", content=stall_body())


def test_stalled_body_ends_with_a_retryable_status(monkeypatch, client):
    monkeypatch.setattr("app.body_limit.BODY_IDLE_TIMEOUT_SECONDS", 0)

    response = asyncio.run(send_stalled_request(client.app))

    assert get_error(response) == (503, "body_timeout")
