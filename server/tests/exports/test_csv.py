from codecs import BOM_UTF8

import pytest

from tests.exports.readers import read_csv
from tests.support.factories import (
    build_entry,
    build_submission,
    create_account,
    create_form,
    create_survey,
    put_survey,
    reject_survey,
)
from tests.support.http import get_error


def build_field(field_id, label, field_type="text", **rules):
    return {"id": field_id, "label": label, "type": field_type, **rules}


@pytest.fixture
def export_rows(export_form):
    return lambda form, **params: read_csv(export_form(form, "csv", **params).content)


def test_row_has_status_author_times_and_coordinates(client, surveyor, form, export_rows):
    survey = create_survey(client, surveyor, form)

    [row] = export_rows(form, timeZone="Australia/Adelaide")

    expected = {
        "Site": "14 Ridge Road",
        "Status": "Synced",
        "Author": "Sam Surveyor",
        "Started": "2027-01-08 10:30:00",
        "Submitted": "2027-01-08 10:45:00",
        "Time zone": "Australia/Adelaide",
        "Latitude": "-35.712",
        "Longitude": "150.1773",
        "Survey ID": survey["id"],
    }
    assert row.items() >= expected.items()


def test_empty_export_is_a_byte_order_mark_and_the_header(form, export_form):
    [header] = export_form(form, "csv").content.splitlines()

    assert header.startswith(BOM_UTF8 + b"Site,Status,")


@pytest.mark.parametrize(
    ("field_type", "answer", "expected"),
    [
        ("text", 'Thảo said "no",\nthen left', 'Thảo said "no",\nthen left'),
        ("text", "=1+1", "'=1+1"),
        ("text", "+61 400 000 000", "'+61 400 000 000"),
        ("text", "-5", "'-5"),
        ("text", "@home", "'@home"),
        ("text", "0400000000", "'0400000000"),
        ("text", "3/14", "'3/14"),
        ("number", -0.05, "-0.05"),
        ("number", 3, "3"),
        ("number", 0, "0"),
        ("date", "2027-01-02", "2027-01-02"),
        ("multi_choice", ["Shed", "Tank"], "Shed; Tank"),
    ],
)
def test_answer_is_written_for_a_spreadsheet(
    client, admin, export_rows, field_type, answer, expected
):
    form = create_form(
        client, admin, [build_field("a", "Answer", field_type, options=["Shed", "Tank"])]
    )
    create_survey(client, admin, form, answers={"a": answer})

    assert export_rows(form)[0]["Answer"] == expected


def test_formula_in_a_header_or_site_label_stays_text(client, admin, export_rows):
    form = create_form(client, admin, [build_field("a", "=A1")])
    create_survey(client, admin, form, siteLabel="=B1")

    assert export_rows(form)[0].items() >= {"'=A1": "", "Site": "'=B1"}.items()


@pytest.mark.parametrize(
    ("field_type", "answer", "expected"),
    [("single_choice", "1-5", "'1-5"), ("multi_choice", ["=A1", "None"], "'=A1; None")],
)
def test_option_that_a_spreadsheet_converts_stays_text(
    client, admin, export_rows, field_type, answer, expected
):
    field = build_field("a", "Answer", field_type, options=["None", "1-5", "=A1"])
    form = create_form(client, admin, [field])
    create_survey(client, admin, form, answers={"a": answer})

    assert export_rows(form)[0]["Answer"] == expected


def test_formula_stays_text_after_its_field_becomes_a_number(
    client, admin, export_rows, publish_version
):
    form = create_form(client, admin, [build_field("a", "Storeys")])
    create_survey(client, admin, form, answers={"a": "=1+1"})
    publish_version(form, [build_field("a", "Storeys", "number")])

    assert export_rows(form)[0]["Storeys"] == "'=1+1"


def test_formula_in_an_author_name_or_rejection_reason_stays_text(
    client, session, project, admin, form, export_rows
):
    author = create_account(session, project, name="=A1")
    reject_survey(client, admin, create_survey(client, author, form), "=B1")

    assert export_rows(form)[0].items() >= {"Author": "'=A1", "Rejection reason": "'=B1"}.items()


def test_options_are_joined_after_their_field_becomes_text(
    client, admin, export_rows, publish_version
):
    field = build_field("a", "Damage", "multi_choice", options=["Shed", "Tank"])
    form = create_form(client, admin, [field])
    create_survey(client, admin, form, answers={"a": ["Shed", "Tank"]})
    publish_version(form, [build_field("a", "Damage")])

    assert export_rows(form)[0]["Damage"] == "Shed; Tank"


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
def test_export_uses_the_accepted_encoding(client, admin, form, accepted, expected_encoding):
    create_survey(client, admin, form)

    response = client.get(
        f"/forms/{form['id']}/export?format=csv",
        headers=admin.headers | {"Accept-Encoding": accepted},
    )

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert len(read_csv(response.content)) == 1


def test_gps_answer_has_numeric_columns(client, admin, export_rows):
    form = create_form(client, admin, [build_field("gate", "Gate", "gps_point")])
    create_survey(
        client, admin, form, answers={"gate": {"lat": -35.5, "lon": 150.5, "accuracyM": None}}
    )

    expected = {"Gate (latitude)": "-35.5", "Gate (longitude)": "150.5", "Gate (accuracy in m)": ""}
    assert export_rows(form)[0].items() >= expected.items()


def test_attachments_are_counted_per_field(client, surveyor, form, export_rows):
    create_survey(client, surveyor, form, attachments=[build_entry(), build_entry()])

    expected = {"Photos": "2 attached", "Files": "", "Missing attachments": "2"}
    assert export_rows(form)[0].items() >= expected.items()


def test_renamed_field_has_one_column_under_its_newest_label(
    client, admin, export_rows, publish_version
):
    form = create_form(client, admin, [build_field("a", "Notes")])
    create_survey(client, admin, form, answers={"a": "first"})
    renamed_form = publish_version(form, [build_field("a", "Comments")])
    create_survey(client, admin, renamed_form, answers={"a": "second"})

    rows = export_rows(form)

    assert {row["Comments"] for row in rows} == {"first", "second"}
    assert "Notes" not in rows[0]


@pytest.mark.parametrize(
    "replacement", [build_field("b", "Other"), build_field("a", "Gate", "gps_point")]
)
def test_removed_or_retyped_field_keeps_its_answers(
    client, admin, export_rows, publish_version, replacement
):
    form = create_form(client, admin, [build_field("a", "Gate")])
    create_survey(client, admin, form, answers={"a": "North side"})
    publish_version(form, [replacement])

    assert export_rows(form)[0]["Gate"] == "North side"


def test_repeated_labels_get_separate_columns(client, admin, export_rows):
    form = create_form(client, admin, [build_field("a", "Status"), build_field("b", "status")])
    create_survey(client, admin, form, answers={"a": "Vacant", "b": "Sold"})

    expected = {"Status": "Synced", "Status (2)": "Vacant", "status (3)": "Sold"}
    assert export_rows(form)[0].items() >= expected.items()


def test_rejected_survey_has_its_reason(client, admin, surveyor, form, export_rows):
    reject_survey(client, admin, create_survey(client, surveyor, form), "Wrong site")

    expected = {"Status": "Rejected", "Rejection reason": "Wrong site"}
    assert export_rows(form)[0].items() >= expected.items()


def test_resubmitted_survey_has_one_row_with_its_latest_answers(
    client, surveyor, form, export_rows
):
    survey = create_survey(client, surveyor, form, answers={"damage": "Minor"})
    put_survey(client, surveyor, build_submission(form, answers={"damage": "Major"}), survey["id"])

    assert [row["Damage"] for row in export_rows(form)] == ["Major"]


def test_surveys_of_other_forms_are_omitted(client, admin, form, export_rows):
    create_survey(client, admin, create_form(client, admin))

    assert export_rows(form) == []


def test_date_range_includes_its_start_and_excludes_its_end(client, surveyor, form, export_rows):
    times = [f"2027-01-0{day}T00:00:00+11:00" for day in (7, 8, 9)]
    for time in times:
        create_survey(client, surveyor, form, siteLabel=time, submittedAt=time)

    rows = export_rows(form, submittedFrom=times[1], submittedBefore=times[2])

    assert [row["Site"] for row in rows] == [times[1]]


def test_file_name_is_sanitised_and_percent_encoded(client, admin, export_form):
    form = create_form(client, admin, name='Māori/"sites"')

    header = export_form(form, "csv").headers["Content-Disposition"]

    assert header.startswith("attachment; filename*=utf-8''M%C4%81ori--sites-%20")


def test_unknown_time_zone_is_refused(client, admin, form):
    params = {"format": "csv", "timeZone": "Australia/Atlantis"}

    response = client.get(f"/forms/{form['id']}/export", params=params, headers=admin.headers)

    assert get_error(response) == (422, "invalid_request")
