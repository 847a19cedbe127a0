"""The requests on `server` never finish their bodies, so a response proves an early refusal."""

import json

import pytest

from app.limits import MAX_JSON_BODY_BYTES, MEGABYTE
from tests.support.http import MULTIPART_FILE_PREFIX, MULTIPART_HEADERS

JSON_HEADERS = {"Content-Type": "application/json"}
CHUNKED_HEADERS = {"Transfer-Encoding": "chunked"}


def read_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def send_chunk(connection, content):
    connection.send(b"%x\r\n%b\r\n" % (len(content), content))


@pytest.mark.parametrize("type_headers", [JSON_HEADERS, MULTIPART_HEADERS])
def test_declared_oversize_on_a_json_route_is_refused_unread(server, type_headers):
    headers = type_headers | {"Content-Length": MAX_JSON_BODY_BYTES + 1}

    with server.start_request("POST", "/auth/login", headers) as connection:
        assert read_error(connection) == (413, "payload_too_large")


def test_chunked_json_is_refused_at_the_limit(server):
    with server.start_request("POST", "/auth/login", JSON_HEADERS | CHUNKED_HEADERS) as connection:
        send_chunk(connection, b" " * (MAX_JSON_BODY_BYTES + 1))

        assert read_error(connection) == (413, "payload_too_large")


def test_declared_oversize_upload_is_refused_unread(server, surveyor, survey):
    headers = surveyor.headers | MULTIPART_HEADERS | {"Content-Length": 26 * MEGABYTE}

    with server.start_request(
        "POST", f"/surveys/{survey['id']}/attachments", headers
    ) as connection:
        assert read_error(connection) == (413, "payload_too_large")


def test_chunked_upload_is_refused_at_the_limit(server, surveyor, survey):
    headers = surveyor.headers | MULTIPART_HEADERS | CHUNKED_HEADERS

    with server.start_request(
        "POST", f"/surveys/{survey['id']}/attachments", headers
    ) as connection:
        send_chunk(connection, MULTIPART_FILE_PREFIX + bytes(26 * MEGABYTE))

        assert read_error(connection) == (413, "payload_too_large")


def test_anonymous_upload_is_refused_unread(server, survey):
    headers = MULTIPART_HEADERS | {"Content-Length": MEGABYTE}

    with server.start_request(
        "POST", f"/surveys/{survey['id']}/attachments", headers
    ) as connection:
        assert read_error(connection) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "content",
    [
        b"[" * 100_000 + b"]" * 100_000,
        b"9" * 100_000,
        b"\xff\xfe\xfd",
        b"{",
        b"NaN",
        b'{"email": "a@b.c", "password": "\\ud800"}',
    ],
    ids=["deep nesting", "huge integer", "not UTF-8", "truncated", "NaN", "lone surrogate"],
)
def test_unusable_json_is_an_invalid_request(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", MULTIPART_FILE_PREFIX],
    ids=["empty", "no boundary", "truncated"],
)
def test_malformed_multipart_is_an_invalid_request(client, surveyor, survey, content):
    response = client.post(
        f"/surveys/{survey['id']}/attachments",
        content=content,
        headers=surveyor.headers | MULTIPART_HEADERS,
    )

    assert response.json()["code"] == "invalid_request"
