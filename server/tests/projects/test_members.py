import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import text

from app.database import get_utc_now
from app.projects.models import MembershipRecord, ProjectRecord, Role
from tests.support.factories import (
    accept_invite,
    build_entry,
    create_account,
    create_invite,
    create_survey,
    get_survey,
    remove_member,
    upload_attachment,
)
from tests.support.http import get_error, run_concurrently, sort_statuses
from tests.support.server import TIMEOUT_SECONDS


def change_role(client, admin, member, role):
    path = f"/projects/{admin.project_id}/members/{member.id}"
    return client.patch(path, json={"role": role}, headers=admin.headers)


def demote_member(client, admin, member):
    return change_role(client, admin, member, "surveyor")


def list_members(client, admin):
    return client.get(f"/projects/{admin.project_id}/members", headers=admin.headers)


def get_invite_status(client, invite):
    return client.get(f"/invites/{invite.code}/check").json()["status"]


def wait_until_blocking(session):
    """Wait until another connection waits for a lock that `session` holds."""
    query = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while session.scalar(query) == 0:
        assert time.monotonic() < deadline


def test_list_shows_survey_count_and_last_submission(client, admin, surveyor, form):
    create_survey(client, surveyor, form, submittedAt="2027-01-08T03:00:00Z")
    create_survey(client, surveyor, form, submittedAt="2027-01-07T03:00:00Z")

    members = list_members(client, admin).json()

    assert [(item["name"], item["surveyCount"], item["lastSubmittedAt"]) for item in members] == [
        (admin.name, 0, None),
        (surveyor.name, 2, "2027-01-08T03:00:00Z"),
    ]


def test_promotion_grants_admin_access(client, admin, surveyor):
    change_role(client, admin, surveyor, "admin")

    assert list_members(client, surveyor).status_code == 200


@pytest.mark.parametrize("withdraw_role", [demote_member, remove_member])
def test_last_admin_keeps_the_role(client, admin, withdraw_role):
    assert get_error(withdraw_role(client, admin, admin)) == (409, "last_admin")


@pytest.mark.parametrize("withdraw_role", [demote_member, remove_member])
def test_two_admins_cannot_both_step_down_at_once(client, session, project, admin, withdraw_role):
    admins = [admin, create_account(session, project, Role.ADMIN)]

    responses = run_concurrently(lambda account: withdraw_role(client, account, account), admins)

    assert sorted(response.is_success for response in responses) == [False, True]


def test_token_renewal_does_not_let_two_admins_remove_each_other(
    monkeypatch, client, session, project, admin
):
    monkeypatch.setattr("app.auth.sessions.RENEWAL_INTERVAL", timedelta(0))
    other_admin = create_account(session, project, Role.ADMIN)
    removals = [(admin, other_admin), (other_admin, admin)]

    responses = run_concurrently(lambda accounts: remove_member(client, *accounts), removals)

    assert sort_statuses(responses) == [204, 403]


def test_admin_who_is_removed_while_waiting_for_the_lock_cannot_act(
    client, session, project, admin, surveyor
):
    session.get(ProjectRecord, project.id, with_for_update=True)
    session.get(MembershipRecord, (admin.id, project.id)).removed_at = get_utc_now()

    with ThreadPoolExecutor(1) as executor:
        promotion = executor.submit(change_role, client, admin, surveyor, "admin")
        wait_until_blocking(session)
        session.commit()

    assert get_error(promotion.result()) == (403, "membership_removed")


@pytest.mark.parametrize("withdraw_role", [demote_member, remove_member])
def test_withdrawing_an_admin_revokes_only_admin_invites(
    client, session, project, admin, withdraw_role
):
    admin_invite = create_invite(session, project, role=Role.ADMIN)
    surveyor_invite = create_invite(session, project)

    withdraw_role(client, admin, create_account(session, project, Role.ADMIN))

    assert get_invite_status(client, admin_invite) == "invalid"
    assert get_invite_status(client, surveyor_invite) == "valid"


@pytest.mark.parametrize(
    ("params", "expected_status"), [({}, "valid"), ({"revokeInvites": True}, "invalid")]
)
def test_removing_a_surveyor_revokes_invites_on_request(
    client, session, project, admin, surveyor, params, expected_status
):
    invite = create_invite(session, project)

    remove_member(client, admin, surveyor, **params)

    assert get_invite_status(client, invite) == expected_status


def test_removal_ends_the_membership(client, admin, surveyor):
    remove_member(client, admin, surveyor)

    assert client.get("/projects", headers=surveyor.headers).json() == []
    assert [member["name"] for member in list_members(client, admin).json()] == [admin.name]


def test_removal_keeps_the_members_surveys(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)

    remove_member(client, admin, surveyor)

    assert get_survey(client, admin, survey) == survey


def test_member_invited_back_finishes_an_upload(client, session, project, admin, surveyor, form):
    entry = build_entry()
    survey = create_survey(client, surveyor, form, attachments=[entry])
    remove_member(client, admin, surveyor)

    accept_invite(client, surveyor, create_invite(session, project))

    assert upload_attachment(client, surveyor, survey, entry).json()["surveyStatus"] == "synced"
