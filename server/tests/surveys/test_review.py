import pytest

from tests.support.factories import (
    build_entry,
    build_submission,
    create_form,
    create_survey,
    get_survey,
    put_survey,
    reject_survey,
)
from tests.support.http import get_error


def search_surveys(client, admin, **params):
    return client.get(f"/projects/{admin.project_id}/surveys", params=params, headers=admin.headers)


def list_labels(response):
    return [survey["siteLabel"] for survey in response.json()["items"]]


@pytest.fixture
def _surveys(client, admin, surveyor, form):
    create_survey(
        client,
        surveyor,
        form,
        siteLabel="Ridge Road",
        answers={"damage": "Major", "hazards": ["Asbestos", "Gas"]},
        submittedAt="2027-01-07T23:59:59+11:00",
    )
    rejected = create_survey(
        client,
        surveyor,
        form,
        siteLabel="Lot_5",
        answers={"damage": "Major"},
        submittedAt="2027-01-08T00:00:00+11:00",
    )
    reject_survey(client, admin, rejected)
    create_survey(
        client,
        admin,
        form,
        siteLabel="Hall 50%",
        answers={"damage": "Minor"},
        attachments=[build_entry()],
    )


@pytest.mark.usefixtures("_surveys")
@pytest.mark.parametrize(
    ("params", "expected_labels"),
    [
        ({}, ["Hall 50%", "Lot_5", "Ridge Road"]),
        ({"search": " road  RIDGE "}, ["Ridge Road"]),
        ({"search": "alex"}, ["Hall 50%"]),
        ({"search": "%"}, ["Hall 50%"]),
        ({"search": "_"}, ["Lot_5"]),
        ({"search": "\\"}, []),
        ({"status": "submitted"}, ["Hall 50%"]),
        ({"submittedFrom": "2027-01-08T00:00:00+11:00"}, ["Hall 50%", "Lot_5"]),
        ({"submittedBefore": "2027-01-08T00:00:00+11:00"}, ["Ridge Road"]),
        ({"fieldId": "damage", "option": "Major"}, ["Lot_5", "Ridge Road"]),
        ({"fieldId": "damage", "option": "Major", "excludeRejected": True}, ["Ridge Road"]),
        ({"fieldId": "hazards", "option": "Gas"}, ["Ridge Road"]),
    ],
)
def test_filter_selects_and_counts_matches(client, admin, params, expected_labels):
    response = search_surveys(client, admin, **params)

    assert list_labels(response) == expected_labels
    assert response.json()["total"] == len(expected_labels)


@pytest.mark.usefixtures("_surveys")
def test_filter_by_author(client, admin):
    assert list_labels(search_surveys(client, admin, authorId=admin.id)) == ["Hall 50%"]


@pytest.mark.usefixtures("_surveys")
def test_filter_by_time_received(client, admin, form):
    survey = create_survey(client, admin, form, siteLabel="Late", submittedAt="2020-01-01T00:00Z")

    assert list_labels(search_surveys(client, admin, receivedFrom=survey["receivedAt"])) == ["Late"]


@pytest.mark.usefixtures("_surveys")
def test_filter_by_form(client, admin):
    other_form = create_form(client, admin)
    create_survey(client, admin, other_form, siteLabel="Farm")

    assert list_labels(search_surveys(client, admin, formId=other_form["id"])) == ["Farm"]


@pytest.mark.usefixtures("_surveys")
def test_last_page_has_the_full_total_and_no_cursor(client, admin):
    cursor = search_surveys(client, admin, limit=2).json()["nextCursor"]

    response = search_surveys(client, admin, limit=2, cursor=cursor)

    assert list_labels(response) == ["Ridge Road"]
    assert (response.json()["total"], response.json()["nextCursor"]) == (3, None)


def test_option_without_a_field_is_refused(client, admin):
    assert get_error(search_surveys(client, admin, option="Gas")) == (422, "invalid_request")


def test_author_sees_the_rejection(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)

    reject_survey(client, admin, survey, reason="Wrong address")

    rejection = get_survey(client, surveyor, survey)["rejection"]
    assert rejection["submissionId"] == survey["submissionId"]
    assert (rejection["reason"], rejection["rejectedByName"]) == ("Wrong address", admin.name)


def test_rejection_needs_a_reason(client, admin, surveyor, form):
    response = reject_survey(client, admin, create_survey(client, surveyor, form), reason=" ")

    assert get_error(response) == (422, "invalid_request")


def test_survey_with_missing_attachments_cannot_be_rejected(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form, attachments=[build_entry()])

    assert get_error(reject_survey(client, admin, survey)) == (409, "survey_not_synced")


def test_late_rejection_does_not_apply_to_a_correction(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)
    put_survey(client, surveyor, build_submission(form), survey["id"])

    assert get_error(reject_survey(client, admin, survey)) == (409, "submission_superseded")


def test_repeated_rejection_changes_nothing(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)
    rejected = reject_survey(client, admin, survey).raise_for_status().json()

    assert reject_survey(client, admin, survey).json() == rejected


def test_second_reason_does_not_replace_the_first(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)
    reject_survey(client, admin, survey, reason="First")

    assert get_error(reject_survey(client, admin, survey, reason="Second")) == (
        409,
        "already_rejected",
    )
