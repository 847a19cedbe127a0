import pytest

from app.limits import MAX_ATTACHMENT_BYTES
from tests.support.factories import (
    PHOTO,
    build_entry,
    build_submission,
    create_survey,
    get_survey,
    put_survey,
    reject_survey,
    upload_attachment,
)
from tests.support.http import get_error, run_concurrently


def test_last_upload_marks_the_survey_synced(client, surveyor, survey, entry):
    response = upload_attachment(client, surveyor, survey, entry)

    assert response.json() == {
        "remoteUrl": f"/attachments/{entry['id']}",
        "surveyStatus": "synced",
        "missingAttachmentIds": [],
    }


def test_survey_stays_submitted_while_an_attachment_is_missing(client, surveyor, form):
    first, second = build_entry(), build_entry()
    survey = create_survey(client, surveyor, form, attachments=[first, second])

    receipt = upload_attachment(client, surveyor, survey, first).json()

    assert (receipt["surveyStatus"], receipt["missingAttachmentIds"]) == (
        "submitted",
        [second["id"]],
    )


def test_exactly_one_parallel_upload_completes_the_survey(client, surveyor, form):
    entries = [build_entry() for _ in range(8)]
    survey = create_survey(client, surveyor, form, attachments=entries)

    responses = run_concurrently(
        lambda entry: upload_attachment(client, surveyor, survey, entry), entries
    )

    assert sorted(item.json()["surveyStatus"] for item in responses) == ["submitted"] * 7 + [
        "synced"
    ]


def test_uploads_concurrent_with_resubmissions_end_synced(client, surveyor, form):
    entries = [build_entry() for _ in range(8)]
    survey = create_survey(client, surveyor, form, attachments=entries)

    def resubmit_and_upload(entry):
        put_survey(
            client, surveyor, build_submission(form, attachments=entries), survey["id"]
        ).raise_for_status()
        upload_attachment(client, surveyor, survey, entry).raise_for_status()

    run_concurrently(resubmit_and_upload, entries)

    assert get_survey(client, surveyor, survey)["status"] == "synced"


def test_repeated_upload_does_not_undo_a_rejection(client, admin, surveyor, survey, entry):
    upload_attachment(client, surveyor, survey, entry)
    reject_survey(client, admin, survey)

    assert upload_attachment(client, surveyor, survey, entry).json()["surveyStatus"] == "rejected"


def test_upload_for_an_earlier_submission_does_not_complete_a_newer_one(
    client, surveyor, form, survey, entry
):
    put_survey(client, surveyor, build_submission(form, attachments=[build_entry()]), survey["id"])

    assert upload_attachment(client, surveyor, survey, entry).json()["surveyStatus"] == "submitted"


@pytest.mark.parametrize(
    "content", [b"", PHOTO[:-1], PHOTO[::-1]], ids=["empty", "truncated", "altered"]
)
def test_file_that_differs_from_the_manifest_is_refused(client, surveyor, survey, entry, content):
    response = upload_attachment(client, surveyor, survey, entry, content)

    assert get_error(response) == (422, "attachment_mismatch")
    assert get_survey(client, surveyor, survey)["missingAttachmentIds"] == [entry["id"]]


def test_stored_file_cannot_be_replaced(client, surveyor, survey, entry):
    remote_url = upload_attachment(client, surveyor, survey, entry).json()["remoteUrl"]

    upload_attachment(client, surveyor, survey, entry, PHOTO[::-1])

    assert client.get(remote_url, headers=surveyor.headers).content == PHOTO


def test_attachment_outside_the_manifest_is_refused(client, surveyor, survey):
    response = upload_attachment(client, surveyor, survey, build_entry())

    assert get_error(response) == (422, "unknown_attachment")


def test_odd_metadata_parts_do_not_refuse_the_file(client, surveyor, survey, entry):
    response = client.post(
        f"/surveys/{survey['id']}/attachments",
        data={"id": entry["id"], "takenAt": "0000:00:00", "lat": "null", "lon": ""},
        files={"file": ("../../photo.jpg", PHOTO)},
        headers=surveyor.headers,
    )

    assert response.status_code == 200


def test_file_of_exactly_25_mb_is_stored(client, surveyor, form):
    content = bytes(MAX_ATTACHMENT_BYTES)
    entry = build_entry(content)
    survey = create_survey(client, surveyor, form, attachments=[entry])

    assert upload_attachment(client, surveyor, survey, entry, content).status_code == 200


def test_file_over_25_mb_is_refused(client, surveyor, survey, entry):
    response = upload_attachment(client, surveyor, survey, entry, bytes(MAX_ATTACHMENT_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
