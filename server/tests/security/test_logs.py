from unittest.mock import Mock

from tests.support.factories import PASSWORD, build_headers, build_registration, create_invite
from tests.support.http import get_error
from tests.support.server import run_server

WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


def test_log_holds_no_token_password_or_invite_code(settings, session, project):
    code = create_invite(session, project).code

    with run_server(settings) as server:
        client = server.client
        client.get(f"/invites/{code}/check")
        client.get(f"/invites/{code}/check", headers=WEBSOCKET_HEADERS)
        client.get(f"/invites/{code}/misspelt")
        token = client.post("/auth/register", json=build_registration(code)).json()["token"]
        client.post("/auth/login", json={"email": PASSWORD, "password": PASSWORD})
        client.post(f"/invites/{code}/accept", headers=build_headers(token))
        log = server.stop_and_read_log()

    assert log.count("request_id=") == 6
    assert [secret for secret in (code, token, PASSWORD) if secret in log] == []


def test_log_line_has_the_request_id_of_the_response(caplog, client):
    caplog.set_level("INFO", logger="app")

    request_id = client.head("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} method=HEAD route=/health status=204" in caplog.text


def test_unhandled_exception_is_logged_and_not_disclosed(monkeypatch, caplog, client, surveyor):
    monkeypatch.setattr("app.auth.service.describe_user", Mock(side_effect=RuntimeError("defect")))

    response = client.get("/auth/me", headers=surveyor.headers)

    assert get_error(response) == (500, "internal_error")
    assert "defect" in caplog.text
    assert "defect" not in response.text
