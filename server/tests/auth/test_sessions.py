from datetime import timedelta

from sqlmodel import select

from app.auth.models import SessionRecord
from app.database import get_utc_now
from tests.support.factories import (
    PASSWORD,
    build_email,
    build_headers,
    log_in,
    remove_member,
    set_session_expiry,
)
from tests.support.http import get_error

NEW_PASSWORD = "a different password"


def get_me(client, headers):
    return client.get("/auth/me", headers=headers)


def get_session_record(session, account):
    return session.exec(select(SessionRecord).where(SessionRecord.user_id == account.id)).one()


def change_password(client, account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/auth/password", json=body, headers=account.headers)


def test_login_ignores_case_and_surrounding_spaces_in_the_email(client, surveyor):
    response = log_in(client, f" {surveyor.email.upper()} ")

    assert response.json()["user"]["id"] == str(surveyor.id)


def test_login_does_not_reveal_whether_an_email_exists(client, surveyor):
    wrong_password = log_in(client, surveyor.email, "wrong")
    unknown_email = log_in(client, build_email(), "wrong")

    assert get_error(wrong_password) == get_error(unknown_email) == (401, "invalid_credentials")
    assert wrong_password.text == unknown_email.text


def test_user_without_a_membership_can_log_in(client, admin, surveyor):
    remove_member(client, admin, surveyor)

    user = log_in(client, surveyor.email).json()["user"]

    assert (user["projectId"], user["role"]) == (None, None)


def test_stored_token_hash_is_not_a_credential(client, session, surveyor):
    token_hash = get_session_record(session, surveyor).token_hash

    assert get_me(client, build_headers(token_hash)).status_code == 401


def test_use_extends_a_session_to_30_days(client, session, surveyor):
    now = get_utc_now()
    set_session_expiry(session, surveyor, now + timedelta(days=1))

    get_me(client, surveyor.headers)

    assert (get_session_record(session, surveyor).expires_at - now).days == 30


def test_recently_extended_session_is_not_written_again(client, session, surveyor):
    expires_at = get_utc_now() + timedelta(days=30, minutes=-5)
    set_session_expiry(session, surveyor, expires_at)

    get_me(client, surveyor.headers)

    assert get_session_record(session, surveyor).expires_at == expires_at


def test_logout_revokes_only_its_own_session(client, surveyor):
    other_headers = build_headers(log_in(client, surveyor.email).json()["token"])

    client.post("/auth/logout", headers=surveyor.headers)

    assert get_error(get_me(client, surveyor.headers)) == (401, "unauthenticated")
    assert get_me(client, other_headers).status_code == 200


def test_password_change_replaces_the_password(client, surveyor):
    change_password(client, surveyor)

    assert log_in(client, surveyor.email, PASSWORD).status_code == 401
    assert log_in(client, surveyor.email, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_sessions(client, surveyor):
    other_headers = build_headers(log_in(client, surveyor.email).json()["token"])

    change_password(client, surveyor)

    assert get_me(client, other_headers).status_code == 401
    assert get_me(client, surveyor.headers).status_code == 200


def test_password_change_needs_the_current_password(client, surveyor):
    response = change_password(client, surveyor, current_password="wrong")

    assert get_error(response) == (403, "wrong_password")
    assert log_in(client, surveyor.email, PASSWORD).status_code == 200
