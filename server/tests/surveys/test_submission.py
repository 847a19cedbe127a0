from uuid import uuid4

import pytest

from tests.support.factories import (
    build_entry,
    build_form,
    build_submission,
    create_form,
    create_survey,
    get_survey,
    put_survey,
    reject_survey,
    upload_attachment,
)
from tests.support.http import get_error, run_concurrently, sort_statuses


def list_history(client, account, survey_id):
    return client.get(f"/surveys/{survey_id}/history", headers=account.headers).json()


def test_survey_without_attachments_is_synced_at_once(client, surveyor, form):
    survey = create_survey(client, surveyor, form)

    assert (survey["status"], survey["missingAttachmentIds"]) == ("synced", [])


def test_survey_lists_missing_attachments_in_manifest_order(client, surveyor, form):
    entries = [build_entry() for _ in range(5)]

    survey = create_survey(client, surveyor, form, attachments=entries)

    assert survey["status"] == "submitted"
    assert survey["missingAttachmentIds"] == [entry["id"] for entry in entries]


def test_other_members_read_the_content_and_its_author(client, admin, surveyor, form):
    answers = {"notes": " Nguyễn's shed 🔥\n", "damage": "Major", "hazards": ["Gas", "Asbestos"]}

    survey = get_survey(client, admin, create_survey(client, surveyor, form, answers=answers))

    assert survey["answers"] == answers
    assert survey["location"] == {"lat": -35.712, "lon": 150.1773, "accuracyM": 4}
    assert survey["submittedAt"] == "2027-01-08T00:15:00Z"
    assert (survey["authorId"], survey["authorName"]) == (str(surveyor.id), surveyor.name)


def test_response_to_a_new_survey_equals_the_stored_survey(client, surveyor, form):
    entry = build_entry(caption="North wall", takenAt="2027-01-08T11:04:00+10:30")
    answers = {"notes": "Shed\x00", "damage": None, "hazards": ["Gas", "Gas"]}

    survey = create_survey(client, surveyor, form, answers=answers, attachments=[entry])

    assert survey == get_survey(client, surveyor, survey)


def test_attachment_metadata_round_trips(client, surveyor, form):
    entry = build_entry(
        fileName="IMG_0001.jpg",
        caption="North wall",
        takenAt="2027-01-08T11:04:00+10:30",
        lat=-35.71204,
        lon=150.17731,
        accuracyM=4.5,
        source="camera",
        locationSource="device",
        width=2048,
        height=1536,
    )

    survey = create_survey(client, surveyor, form, attachments=[entry])

    assert survey["attachments"] == [{**entry, "remoteUrl": None}]


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("takenAt", "0000:00:00 00:00:00"),
        ("takenAt", "2027-02-30T00:00:00+99:00"),
        ("lat", 200),
        ("accuracyM", -1),
        ("width", 0),
    ],
)
def test_invalid_photo_metadata_is_stored_as_null(client, surveyor, form, key, value):
    survey = create_survey(client, surveyor, form, attachments=[build_entry(**{key: value})])

    assert survey["attachments"][0][key] is None


@pytest.mark.parametrize(
    "submitted_at",
    [
        "1970-01-01T00:00:00Z",
        "2099-01-01T00:00:00+08:00",
        "0001-01-01T00:00:00+11:00",
        "9999-12-31T23:59:59-12:00",
    ],
)
def test_wrong_phone_clock_is_accepted(client, surveyor, form, submitted_at):
    response = put_survey(client, surveyor, build_submission(form, submittedAt=submitted_at))

    assert response.status_code == 200


def test_nul_and_lone_surrogates_are_sanitised(client, surveyor, form):
    text = "Sh\x00ed \ud83d"
    submission = build_submission(
        form,
        siteLabel=text,
        answers={"notes": text},
        attachments=[build_entry(caption=text, fileName=text)],
    )

    survey = put_survey(client, surveyor, submission).json()

    [attachment] = survey["attachments"]
    assert survey["siteLabel"] == survey["answers"]["notes"] == "Shed \ufffd"
    assert attachment["caption"] == attachment["fileName"] == "Shed \ufffd"


def test_replay_changes_nothing(client, surveyor, form):
    submission = build_submission(form)
    survey = put_survey(client, surveyor, submission).json()

    replay = put_survey(client, surveyor, {**submission, "siteLabel": "Changed"}, survey["id"])

    assert replay.json() == survey


def test_concurrent_replays_store_one_submission(client, surveyor, form):
    survey_id = uuid4()
    submission = build_submission(form, attachments=[build_entry()])

    responses = run_concurrently(
        lambda _: put_survey(client, surveyor, submission, survey_id), range(8)
    )

    assert sort_statuses(responses) == [200] * 8
    assert len(list_history(client, surveyor, survey_id)) == 1


def test_late_replay_does_not_undo_a_rejection(client, admin, surveyor, form):
    submission = build_submission(form)
    survey = put_survey(client, surveyor, submission).json()
    reject_survey(client, admin, survey)

    replay = put_survey(client, surveyor, submission, survey["id"])

    assert replay.json()["status"] == "rejected"


def test_late_replay_does_not_replace_a_newer_submission(client, surveyor, form):
    first = build_submission(form)
    survey = put_survey(client, surveyor, first).json()
    put_survey(client, surveyor, build_submission(form, siteLabel="Corrected"), survey["id"])

    replay = put_survey(client, surveyor, first, survey["id"])

    assert replay.json()["siteLabel"] == "Corrected"


def test_resubmission_clears_the_rejection(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)
    reject_survey(client, admin, survey)

    corrected = put_survey(client, surveyor, build_submission(form), survey["id"]).json()

    assert (corrected["status"], corrected["rejection"]) == ("synced", None)


def test_resubmission_lacks_only_attachments_that_are_not_stored(client, surveyor, form):
    stored, unsent, added = build_entry(), build_entry(), build_entry()
    survey = create_survey(client, surveyor, form, attachments=[stored, unsent])
    upload_attachment(client, surveyor, survey, stored)

    submission = build_submission(form, attachments=[stored, unsent, added])
    corrected = put_survey(client, surveyor, submission, survey["id"]).json()

    assert corrected["missingAttachmentIds"] == [unsent["id"], added["id"]]


def test_history_lists_submissions_and_rejections_oldest_first(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form, siteLabel="Original")
    reject_survey(client, admin, survey, reason="Wrong address")
    put_survey(client, surveyor, build_submission(form, siteLabel="Corrected"), survey["id"])

    first, second = list_history(client, admin, survey["id"])

    assert (first["siteLabel"], first["rejection"]["reason"]) == ("Original", "Wrong address")
    assert (second["siteLabel"], second["rejection"]) == ("Corrected", None)


def test_attachment_of_an_earlier_submission_stays_downloadable(client, surveyor, form):
    entry = build_entry()
    survey = create_survey(client, surveyor, form, attachments=[entry])
    upload_attachment(client, surveyor, survey, entry)
    put_survey(client, surveyor, build_submission(form), survey["id"])

    remote_url = list_history(client, surveyor, survey["id"])[0]["attachments"][0]["remoteUrl"]

    assert client.get(remote_url, headers=surveyor.headers).status_code == 200


def test_draft_on_an_earlier_version_of_an_unpublished_form_is_accepted(
    client, admin, surveyor, form
):
    fields = [{"id": "new", "label": "New", "type": "text", "required": True}]
    update = build_form(fields, expectedVersion=1, published=False)
    client.put(f"/forms/{form['id']}", json=update, headers=admin.headers).raise_for_status()

    survey = create_survey(client, surveyor, form, answers={"damage": "Minor"})

    assert (survey["formVersion"], survey["status"]) == (1, "synced")


def test_unknown_form_version_is_refused(client, surveyor, form):
    response = put_survey(client, surveyor, build_submission(form, formVersion=2))

    assert get_error(response) == (422, "unknown_form_version")


def test_survey_cannot_move_to_another_form(client, admin, surveyor, form):
    survey = create_survey(client, surveyor, form)

    response = put_survey(
        client, surveyor, build_submission(create_form(client, admin)), survey["id"]
    )

    assert get_error(response) == (409, "id_conflict")


def test_attachment_id_cannot_take_another_hash(client, surveyor, form):
    entry = build_entry()
    survey = create_survey(client, surveyor, form, attachments=[entry])
    submission = build_submission(form, attachments=[{**entry, "sha256": "0" * 64}])

    response = put_survey(client, surveyor, submission, survey["id"])

    assert get_error(response) == (409, "id_conflict")
    assert len(list_history(client, surveyor, survey["id"])) == 1
