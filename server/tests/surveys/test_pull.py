from concurrent.futures import ThreadPoolExecutor

import pytest

from app.surveys.models import ChangeCounterRecord, SurveyRecord, SurveyStatus
from tests.support.factories import (
    accept_invite,
    build_entry,
    create_invite,
    create_survey,
    get_survey,
    reject_survey,
    upload_attachment,
)


def pull_surveys(client, account, scope="project", **params):
    response = client.get("/surveys", params={"scope": scope, **params}, headers=account.headers)
    return response.raise_for_status().json()


def list_ids(page):
    return [survey["id"] for survey in page["items"]]


def pull_until(client, account, is_finished):
    """Pull incrementally, ending with one pull after `is_finished`, and return the ids seen."""
    survey_ids, cursor, is_last_pull = [], "0", False
    while not is_last_pull:
        is_last_pull = is_finished()
        page = pull_surveys(client, account, cursor=cursor)
        survey_ids += list_ids(page)
        cursor = page["nextCursor"]
    return survey_ids


def test_pulled_survey_equals_the_single_survey_response(client, admin, surveyor, form):
    entry = build_entry(takenAt="2027-01-08T11:04:00+11:00", lat=-35, lon=150)
    survey = create_survey(
        client, surveyor, form, answers={"hazards": ["Gas"]}, attachments=[entry]
    )
    upload_attachment(client, surveyor, survey, entry)
    reject_survey(client, admin, survey)

    assert pull_surveys(client, surveyor)["items"] == [get_survey(client, surveyor, survey)]


def test_scope_mine_omits_other_authors(client, admin, surveyor, form):
    create_survey(client, admin, form)
    own_survey = create_survey(client, surveyor, form)

    assert list_ids(pull_surveys(client, surveyor, scope="mine")) == [own_survey["id"]]


def test_project_id_selects_among_memberships(
    client, session, project, surveyor, form, other_project_admin
):
    survey = create_survey(client, surveyor, form)
    accept_invite(client, other_project_admin, create_invite(session, project))

    assert list_ids(pull_surveys(client, other_project_admin)) == []
    assert list_ids(pull_surveys(client, other_project_admin, projectId=project.id)) == [
        survey["id"]
    ]


def test_pages_continue_from_the_cursor(client, surveyor, form):
    survey_ids = [create_survey(client, surveyor, form)["id"] for _ in range(4)]

    first = pull_surveys(client, surveyor, limit=2)
    second = pull_surveys(client, surveyor, limit=2, cursor=first["nextCursor"])

    assert list_ids(first) + list_ids(second) == survey_ids
    assert (first["hasMore"], second["hasMore"]) == (True, False)


def test_pull_without_changes_returns_the_same_cursor(client, surveyor, form):
    create_survey(client, surveyor, form)
    cursor = pull_surveys(client, surveyor)["nextCursor"]

    assert pull_surveys(client, surveyor, cursor=cursor) == {
        "items": [],
        "nextCursor": cursor,
        "hasMore": False,
    }


def test_upload_is_a_change(client, admin, surveyor, form):
    entry = build_entry()
    survey = create_survey(client, surveyor, form, attachments=[entry, build_entry()])
    cursor = pull_surveys(client, admin)["nextCursor"]

    upload_attachment(client, surveyor, survey, entry)

    [changed] = pull_surveys(client, admin, cursor=cursor)["items"]
    assert [item["remoteUrl"] for item in changed["attachments"]] == [
        f"/attachments/{entry['id']}",
        None,
    ]


def test_rejection_is_a_change(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)
    cursor = pull_surveys(client, surveyor)["nextCursor"]

    reject_survey(client, admin, survey)

    assert [item["status"] for item in pull_surveys(client, surveyor, cursor=cursor)["items"]] == [
        "rejected"
    ]


def test_write_that_starts_first_and_commits_last_is_not_skipped(client, session, surveyor, form):
    slow_survey = create_survey(client, surveyor, form)
    session.get(SurveyRecord, slow_survey["id"]).status = SurveyStatus.REJECTED
    session.flush()
    create_survey(client, surveyor, form)
    cursor = pull_surveys(client, surveyor)["nextCursor"]

    session.commit()

    assert list_ids(pull_surveys(client, surveyor, cursor=cursor)) == [slow_survey["id"]]


def test_pulls_during_concurrent_submissions_see_each_survey_once(client, admin, surveyor, form):
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(create_survey, client, surveyor, form) for _ in range(60)]
        pulled_ids = pull_until(client, admin, lambda: all(future.done() for future in futures))

    assert sorted(pulled_ids) == sorted(future.result()["id"] for future in futures)


def test_cursor_survives_a_restore_that_rewinds_the_counter(
    client, session, project, surveyor, form
):
    create_survey(client, surveyor, form)
    cursor = pull_surveys(client, surveyor)["nextCursor"]
    session.get(ChangeCounterRecord, project.id).change_number = 0
    session.commit()

    survey = create_survey(client, surveyor, form)

    assert list_ids(pull_surveys(client, surveyor, cursor=cursor)) == [survey["id"]]


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
def test_page_uses_the_accepted_encoding(client, surveyor, form, accepted, expected_encoding):
    create_survey(client, surveyor, form, answers={"notes": "ash " * 500})

    response = client.get("/surveys", headers=surveyor.headers | {"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert len(response.json()["items"]) == 1
