from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlmodel import update

from app.auth import throttle
from app.auth.models import FailureCounterRecord
from app.database import get_utc_now
from app.main import build_api
from tests.support.factories import build_email, build_registration, create_invite, log_in
from tests.support.http import get_error, run_concurrently, sort_statuses

pytestmark = pytest.mark.usefixtures("session")


@pytest.fixture
def connect_from(settings):
    """Connect from `address` to a separate instance of the API, as another worker would be."""
    with ExitStack() as stack:
        yield lambda address: stack.enter_context(
            TestClient(build_api(settings), client=(address, 1))
        )


def fail_logins(client, email, failure_count=10):
    return [log_in(client, email, "wrong") for _ in range(failure_count)]


def test_ten_failures_block_even_the_correct_password(client, surveyor):
    failures = fail_logins(client, surveyor.email)

    response = log_in(client, surveyor.email)

    assert sort_statuses(failures) == [401] * 10
    assert get_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_unknown_email_is_throttled_like_a_known_one(client):
    responses = fail_logins(client, build_email(), failure_count=11)

    assert sort_statuses(responses) == [401] * 10 + [429]


def test_failures_do_not_block_a_colleague_at_the_same_address(client, admin, surveyor):
    fail_logins(client, surveyor.email)

    assert log_in(client, admin.email).status_code == 200


def test_failures_do_not_block_sync(client, surveyor):
    fail_logins(client, surveyor.email)

    assert client.get("/surveys", headers=surveyor.headers).status_code == 200


@pytest.mark.parametrize(
    ("failing_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_workers_share_failures_by_address(
    connect_from, surveyor, failing_address, next_address, expected_status
):
    fail_logins(connect_from(failing_address), surveyor.email)

    assert log_in(connect_from(next_address), surveyor.email).status_code == expected_status


def test_failures_on_one_email_add_up_across_addresses(monkeypatch, client, connect_from, surveyor):
    monkeypatch.setattr(throttle, "MAX_PASSWORD_FAILURES_PER_EMAIL", 2)
    fail_logins(connect_from("192.0.2.1"), surveyor.email, failure_count=2)

    assert log_in(client, surveyor.email).status_code == 429


def test_failures_from_one_address_add_up_across_emails(monkeypatch, client):
    monkeypatch.setattr(throttle, "MAX_PASSWORD_FAILURES_PER_ADDRESS", 2)

    responses = [log_in(client, build_email()) for _ in range(3)]

    assert sort_statuses(responses) == [401, 401, 429]


def test_parallel_guesses_are_cut_off(client, surveyor):
    responses = run_concurrently(lambda _: log_in(client, surveyor.email, "wrong"), range(40))

    assert sort_statuses(responses) == [401] * 10 + [429] * 30


def test_count_restarts_after_the_window(client, session, surveyor):
    fail_logins(client, surveyor.email)
    session.exec(update(FailureCounterRecord).values(expires_at=get_utc_now()))
    session.commit()

    responses = fail_logins(client, surveyor.email, failure_count=11)

    assert sort_statuses(responses) == [401] * 10 + [429]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/invites/UNKNOWN1/check", None),
        ("POST", "/invites/UNKNOWN1/accept", None),
        ("POST", "/invites/UNKNOWN1/revoke", None),
        ("POST", "/auth/register", build_registration("UNKNOWN1")),
    ],
)
def test_unknown_codes_on_any_route_block_a_valid_code(
    monkeypatch, client, session, project, admin, method, path, body
):
    monkeypatch.setattr(throttle, "MAX_INVITE_FAILURES_PER_ADDRESS", 1)
    client.request(method, path, json=body, headers=admin.headers)

    response = client.get(f"/invites/{create_invite(session, project).code}/check")

    assert get_error(response) == (429, "too_many_attempts")


def test_thirty_people_who_each_mistype_twice_register_from_one_address(client, session, project):
    invite = create_invite(session, project, max_uses=30)

    def join_project(_):
        for code in ("MISTYPE1", "MISTYPE2", invite.code):
            client.get(f"/invites/{code}/check").raise_for_status()
        return client.post("/auth/register", json=build_registration(invite.code))

    assert sort_statuses(run_concurrently(join_project, range(30))) == [201] * 30
