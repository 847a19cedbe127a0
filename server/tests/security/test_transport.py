import pytest

from tests.support.http import get_error
from tests.support.server import run_server

FORWARDED_HTTPS = {"X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def proxied_server(settings):
    """The test client stands where a trusted proxy would."""
    with run_server(settings, "--forwarded-allow-ips=127.0.0.1", use_tls=False) as server:
        yield server


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/auth/me", 401)])
def test_tls_response_has_hsts(server, path, expected_status):
    response = server.client.get(path)

    assert response.status_code == expected_status
    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_json_responses_are_not_cached(server, surveyor):
    response = server.client.get("/auth/me", headers=surveyor.headers)

    assert response.headers["Cache-Control"] == "no-store"


def test_plain_http_is_refused(proxied_server):
    assert get_error(proxied_server.client.get("/health")) == (403, "https_required")


def test_forwarded_protocol_from_a_trusted_proxy_is_accepted(proxied_server):
    assert proxied_server.client.get("/health", headers=FORWARDED_HTTPS).status_code == 200


def test_forwarded_protocol_from_an_untrusted_peer_is_ignored(settings):
    with run_server(settings, "--forwarded-allow-ips=192.0.2.1", use_tls=False) as server:
        response = server.client.get("/health", headers=FORWARDED_HTTPS)

    assert get_error(response) == (403, "https_required")
