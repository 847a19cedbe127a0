import pytest

from tests.support.factories import build_entry, create_survey, upload_attachment

LARGE_CONTENT = bytes(200_000)


def get_estimate(client, admin, form, **params):
    response = client.get(
        f"/forms/{form['id']}/export/estimate", params=params, headers=admin.headers
    )
    return response.raise_for_status().json()


def test_only_received_attachments_are_counted(client, admin, form, entry):
    survey = create_survey(client, admin, form, attachments=[entry, build_entry()])
    upload_attachment(client, admin, survey, entry)

    estimate = get_estimate(client, admin, form)

    assert (estimate["surveyCount"], estimate["attachmentCount"]) == (1, 1)


def test_date_range_limits_the_estimate(client, admin, form, survey):
    assert (
        get_estimate(client, admin, form, submittedFrom="2027-02-01T00:00:00Z")["surveyCount"] == 0
    )


@pytest.mark.parametrize("export_format", ["csv", "geojson", "zip"])
def test_size_from_a_sample_is_near_the_export_size(
    client, admin, form, export_form, monkeypatch, export_format
):
    monkeypatch.setattr("app.exports.estimate.SAMPLE_SIZE", 2)
    for _ in range(5):
        entry = build_entry(LARGE_CONTENT)
        survey = create_survey(client, admin, form, attachments=[entry])
        upload_attachment(client, admin, survey, entry, LARGE_CONTENT)

    estimated_bytes = get_estimate(client, admin, form)["estimatedBytes"][export_format]

    assert estimated_bytes == pytest.approx(len(export_form(form, export_format).content), rel=0.02)
