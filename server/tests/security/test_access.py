"""Every route against every kind of caller. `surveyor` is the author of the survey."""

import pytest

from app.database import get_utc_now
from app.projects.models import Role
from tests.support.factories import (
    EXTENT,
    PASSWORD,
    PHOTO,
    build_form,
    build_registration,
    build_submission,
    create_account,
    remove_member,
    set_session_expiry,
)
from tests.support.scenario import LAYER_CONTENT

ALLOWED = "allowed"
PUBLIC = dict.fromkeys(
    ["anonymous", "expired", "removed", "other_project", "surveyor", "admin"], ALLOWED
)
SIGNED_IN = PUBLIC | {"anonymous": "401 unauthenticated", "expired": "401 unauthenticated"}
MEMBER = SIGNED_IN | {"removed": "403 membership_removed", "other_project": "404 not_found"}
AUTHOR = MEMBER | {"admin": "403 not_author"}
ADMIN = MEMBER | {"surveyor": "403 admin_required"}
ADMIN_OF_ANY_PROJECT = SIGNED_IN | dict.fromkeys(["removed", "surveyor"], "403 admin_required")

OUTCOMES_BY_ROUTE = {
    "GET /health": PUBLIC,
    "HEAD /health": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/login": PUBLIC,
    "GET /auth/me": SIGNED_IN,
    "POST /auth/logout": SIGNED_IN,
    "PUT /auth/password": SIGNED_IN,
    "GET /invites/{code}/check": PUBLIC,
    "POST /invites/{code}/accept": SIGNED_IN | {"removed": "403 invite_predates_removal"},
    "POST /invites/{code}/revoke": ADMIN,
    "GET /projects": SIGNED_IN,
    "POST /projects": ADMIN_OF_ANY_PROJECT,
    "PATCH /projects/{project_id}": ADMIN,
    "GET /projects/{project_id}/overview": ADMIN,
    "GET /projects/{project_id}/members": ADMIN,
    "PATCH /projects/{project_id}/members/{user_id}": ADMIN,
    "DELETE /projects/{project_id}/members/{user_id}": ADMIN,
    "GET /projects/{project_id}/invites": ADMIN,
    "POST /projects/{project_id}/invites": ADMIN,
    "GET /projects/{project_id}/forms": MEMBER,
    "POST /projects/{project_id}/forms": ADMIN,
    "GET /projects/{project_id}/layers": MEMBER,
    "POST /projects/{project_id}/layers": ADMIN,
    "GET /projects/{project_id}/surveys": ADMIN,
    "GET /form-templates": ADMIN_OF_ANY_PROJECT,
    "PUT /forms/{form_id}": ADMIN,
    "GET /forms/{form_id}/versions/{version}": MEMBER,
    "GET /forms/{form_id}/summary": ADMIN,
    "GET /forms/{form_id}/export": ADMIN,
    "GET /forms/{form_id}/export/estimate": ADMIN,
    "PATCH /layers/{layer_id}": ADMIN,
    "DELETE /layers/{layer_id}": ADMIN,
    "GET /layers/{layer_id}/geojson": MEMBER,
    "PUT /layers/{layer_id}/geojson": ADMIN,
    "GET /surveys": MEMBER,
    "PUT /surveys/{survey_id}": AUTHOR,
    "GET /surveys/{survey_id}": MEMBER,
    "GET /surveys/{survey_id}/history": MEMBER,
    "GET /surveys/{survey_id}/report": MEMBER,
    "POST /surveys/{survey_id}/reject": ADMIN,
    "POST /surveys/{survey_id}/attachments": AUTHOR,
    "GET /attachments/{attachment_id}": MEMBER,
    "GET /attachments/{attachment_id}/thumbnail": MEMBER,
}


@pytest.fixture
def headers_by_caller(client, session, project, admin, surveyor, other_project_admin, resource_ids):
    """The expired and removed callers were admins, so that no role check can mask a gap."""
    expired = create_account(session, project, Role.ADMIN)
    set_session_expiry(session, expired, get_utc_now())
    removed = create_account(session, project, Role.ADMIN)
    remove_member(client, admin, removed).raise_for_status()
    return {
        "anonymous": {},
        "expired": expired.headers,
        "removed": removed.headers,
        "other_project": other_project_admin.headers,
        "surveyor": surveyor.headers,
        "admin": admin.headers,
    }


def build_request_options(route, resource_ids, form, email):
    """Return a valid body or query, so that only authorisation can refuse the request."""
    layer_files = {"file": ("layer.geojson", LAYER_CONTENT)}
    options_by_route = {
        "POST /auth/register": {"json": build_registration(resource_ids["code"])},
        "POST /auth/login": {"json": {"email": email, "password": PASSWORD}},
        "PUT /auth/password": {"json": {"currentPassword": PASSWORD, "newPassword": PASSWORD}},
        "POST /projects": {"json": {"name": "Fire", "extent": EXTENT}},
        "PATCH /projects/{project_id}": {"json": {"name": "Fire"}},
        "GET /projects/{project_id}/overview": {"params": {"todayStartsAt": "2027-01-08T00:00Z"}},
        "PATCH /projects/{project_id}/members/{user_id}": {"json": {"role": "admin"}},
        "POST /projects/{project_id}/invites": {
            "json": {"role": "admin", "maxUses": 1, "expiresAt": "2099-01-01T00:00Z"}
        },
        "POST /projects/{project_id}/forms": {"json": build_form()},
        "POST /projects/{project_id}/layers": {
            "files": layer_files,
            "data": {"name": "Water points", "color": "#2368bd"},
        },
        "PUT /forms/{form_id}": {"json": build_form(name="Renamed", expectedVersion=1)},
        "GET /forms/{form_id}/export": {"params": {"format": "csv"}},
        "PATCH /layers/{layer_id}": {"json": {"name": "Renamed"}},
        "PUT /layers/{layer_id}/geojson": {"files": layer_files},
        "GET /surveys": {"params": {"scope": "project", "projectId": resource_ids["project_id"]}},
        "PUT /surveys/{survey_id}": {"json": build_submission(form)},
        "POST /surveys/{survey_id}/reject": {
            "json": {"submissionId": resource_ids["submission_id"], "reason": "Blurred"}
        },
        "POST /surveys/{survey_id}/attachments": {
            "files": {"file": ("photo.jpg", PHOTO)},
            "data": {"id": resource_ids["attachment_id"]},
        },
    }
    return options_by_route.get(route, {})


def describe_outcome(response):
    return ALLOWED if response.is_success else f"{response.status_code} {response.json()['code']}"


def list_routes(client):
    paths = client.app.openapi()["paths"]
    return {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


def test_table_has_every_route(client):
    assert set(OUTCOMES_BY_ROUTE) == list_routes(client)


def test_no_route_deletes_a_survey_or_an_attachment(client):
    assert {route for route in list_routes(client) if route.startswith("DELETE")} == {
        "DELETE /layers/{layer_id}",
        "DELETE /projects/{project_id}/members/{user_id}",
    }


@pytest.mark.parametrize("route", OUTCOMES_BY_ROUTE)
def test_route_admits_only_its_callers(client, resource_ids, headers_by_caller, form, admin, route):
    method, path = route.format(**resource_ids).split()

    def send_request(headers):
        options = build_request_options(route, resource_ids, form, admin.email)
        return client.request(method, path, headers=headers, **options)

    outcomes = {
        caller: describe_outcome(send_request(headers))
        for caller, headers in headers_by_caller.items()
    }

    assert outcomes == OUTCOMES_BY_ROUTE[route]
