from uuid import uuid4

import pytest

from app.database import get_utc_now
from tests.support.factories import (
    EXTENT,
    create_account,
    create_form,
    create_invite,
    create_survey,
    reject_survey,
    remove_member,
)
from tests.support.http import get_error
from tests.support.scenario import insert_layer


def get_overview(client, admin, today_starts_at):
    path = f"/projects/{admin.project_id}/overview"
    params = {"todayStartsAt": today_starts_at.isoformat()}
    return client.get(path, params=params, headers=admin.headers).json()


def test_creator_becomes_the_admin_of_a_new_project(client, admin):
    client.post("/projects", json={"name": "Second fire", "extent": EXTENT}, headers=admin.headers)

    created = client.get("/projects", headers=admin.headers).json()[1]

    assert (created["name"], created["extent"], created["role"]) == ("Second fire", EXTENT, "admin")


def test_repeated_creation_updates_the_project(client, project, admin):
    body = {"projectId": str(uuid4()), "name": "Second fire", "extent": EXTENT}
    client.post("/projects", json=body, headers=admin.headers)

    client.post("/projects", json=body | {"name": "Renamed"}, headers=admin.headers)

    projects = client.get("/projects", headers=admin.headers).json()
    assert [each["name"] for each in projects] == [project.name, "Renamed"]


@pytest.mark.parametrize(
    "extent",
    [
        [151, -36, 150, -35],
        [150, -35, 151, -36],
        [-36, 150, -35, 151],
        [150, -36, 150, -36],
        [150, -36, 151],
    ],
)
def test_invalid_extent_is_refused(client, admin, extent):
    response = client.post(
        "/projects", json={"name": "Fire", "extent": extent}, headers=admin.headers
    )

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("change", [{"name": "Renamed"}, {"extent": [115, -33, 116, -32]}])
def test_update_changes_only_the_given_property(client, project, admin, change):
    [original] = client.get("/projects", headers=admin.headers).json()

    client.patch(f"/projects/{project.id}", json=change, headers=admin.headers)

    assert client.get("/projects", headers=admin.headers).json() == [original | change]


def test_overview_counts_only_its_own_project(
    client, session, project, admin, surveyor, form, other_project_admin
):
    reject_survey(client, admin, create_survey(client, surveyor, form))
    today_starts_at = get_utc_now()
    create_survey(client, surveyor, form)
    create_survey(client, surveyor, form)
    create_form(client, admin, published=False)
    create_invite(session, project)
    create_invite(session, project, revoked=True)
    remove_member(client, admin, create_account(session, project))
    create_survey(client, other_project_admin, create_form(client, other_project_admin))

    overview = get_overview(client, admin, today_starts_at)

    assert overview == {
        "surveyCount": 3,
        "receivedTodayCount": 2,
        "rejectedCount": 1,
        "publishedFormCount": 1,
        "activeInviteCount": 1,
        "layerCount": 0,
        "layerBytes": 0,
        "surveyorCount": 1,
        "adminCount": 1,
    }


def test_overview_sums_layer_sizes(client, session, storage, project, admin):
    layer = insert_layer(session, storage, project.id)
    insert_layer(session, storage, project.id)

    overview = get_overview(client, admin, get_utc_now())

    assert (overview["layerCount"], overview["layerBytes"]) == (2, 2 * layer.byte_count)
