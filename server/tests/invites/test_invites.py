import re
from datetime import UTC, datetime

import pytest

from app.projects.models import Role
from tests.support.factories import accept_invite, create_invite, remove_member
from tests.support.http import get_error

REVOKED = {"revoked": True}
EXPIRED = {"expires_at": datetime(2020, 1, 1, tzinfo=UTC)}
USED_UP = {"uses": 1, "max_uses": 1}


def post_invite(client, admin):
    body = {"role": "surveyor", "maxUses": 3, "expiresAt": "2099-01-01T10:00:00+10:00"}
    return client.post(
        f"/projects/{admin.project_id}/invites", json=body, headers=admin.headers
    ).json()


def check_code(client, code):
    return client.get(f"/invites/{code}/check").json()


def test_check_names_the_project_and_role_of_a_new_invite(client, project, admin):
    invite = post_invite(client, admin)

    assert check_code(client, invite["code"]) == {
        "status": "valid",
        "projectName": project.name,
        "role": "surveyor",
    }


def test_codes_have_eight_characters_and_no_look_alikes(client, admin):
    codes = [post_invite(client, admin)["code"] for _ in range(20)]

    assert all(re.fullmatch("[A-Z0-9]{8}", code) for code in codes)
    assert set("".join(codes)).isdisjoint("0O1IL5S2Z8B")


def test_check_ignores_case_spaces_and_hyphens(client, admin):
    code = post_invite(client, admin)["code"].lower()

    assert check_code(client, f" {code[:4]} - {code[4:]}")["status"] == "valid"


@pytest.mark.parametrize(
    ("overrides", "status"), [(REVOKED, "invalid"), (EXPIRED, "expired"), (USED_UP, "used_up")]
)
def test_check_hides_the_project_of_an_inactive_invite(client, session, project, overrides, status):
    invite = create_invite(session, project, **overrides)

    assert check_code(client, invite.code) == {"status": status, "projectName": None, "role": None}


@pytest.mark.usefixtures("session")
@pytest.mark.parametrize("code", ["UNKNOWN1", "SHORT", "%00"])
def test_unknown_code_is_invalid(client, code):
    assert check_code(client, code)["status"] == "invalid"


def test_list_shows_each_state_newest_first(client, session, project, admin):
    for overrides in (REVOKED, EXPIRED, USED_UP, {}):
        create_invite(session, project, **overrides)

    invites = client.get(f"/projects/{project.id}/invites", headers=admin.headers).json()

    assert [invite["state"] for invite in invites] == ["active", "used_up", "expired", "revoked"]


def test_revoke_invalidates_the_code(client, admin):
    code = post_invite(client, admin)["code"]

    client.post(f"/invites/{code}/revoke", headers=admin.headers)

    assert check_code(client, code)["status"] == "invalid"


def test_accept_adds_a_project_after_the_default_one(client, session, project, other_project_admin):
    accept_invite(client, other_project_admin, create_invite(session, project))

    projects = client.get("/projects", headers=other_project_admin.headers).json()

    assert [(item["name"], item["role"]) for item in projects] == [
        ("Other fire", "admin"),
        (project.name, "surveyor"),
    ]


def test_repeated_accept_of_a_single_use_invite_succeeds(
    client, session, project, other_project_admin
):
    invite = create_invite(session, project, max_uses=1)
    accept_invite(client, other_project_admin, invite)

    assert accept_invite(client, other_project_admin, invite).json()["id"] == str(project.id)


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        (REVOKED, (404, "invite_invalid")),
        (EXPIRED, (410, "invite_expired")),
        (USED_UP, (410, "invite_used_up")),
    ],
)
def test_accept_refuses_an_inactive_invite(
    client, session, project, other_project_admin, overrides, expected_error
):
    invite = create_invite(session, project, **overrides)

    assert get_error(accept_invite(client, other_project_admin, invite)) == expected_error


def test_surveyor_invite_does_not_demote_an_admin(client, session, project, admin):
    assert accept_invite(client, admin, create_invite(session, project)).json()["role"] == "admin"


def test_admin_invite_promotes_a_surveyor(client, session, project, surveyor):
    invite = create_invite(session, project, role=Role.ADMIN)

    assert accept_invite(client, surveyor, invite).json()["role"] == "admin"


def test_used_up_admin_invite_does_not_promote_a_surveyor(client, session, project, surveyor):
    invite = create_invite(session, project, role=Role.ADMIN, **USED_UP)

    assert get_error(accept_invite(client, surveyor, invite)) == (410, "invite_used_up")


def test_invite_created_before_a_removal_does_not_readmit(
    client, session, project, admin, surveyor
):
    invite = create_invite(session, project)
    remove_member(client, admin, surveyor)

    assert get_error(accept_invite(client, surveyor, invite)) == (403, "invite_predates_removal")
