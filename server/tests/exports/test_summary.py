import pytest

from tests.support.factories import build_submission, create_survey, put_survey, reject_survey


@pytest.fixture
def get_summary(client, admin, form):
    def request_summary(**params):
        response = client.get(f"/forms/{form['id']}/summary", params=params, headers=admin.headers)
        return response.raise_for_status().json()

    return request_summary


def get_counts(summary):
    return {
        field["fieldId"]: {entry["option"]: entry["count"] for entry in field["options"]}
        for field in summary["fields"]
    }


def test_every_option_of_every_choice_field_is_counted(client, surveyor, form, get_summary):
    create_survey(client, surveyor, form, answers={"damage": "Major", "hazards": ["Gas"]})
    create_survey(
        client, surveyor, form, answers={"damage": "Major", "hazards": ["Asbestos", "Gas"]}
    )

    assert get_counts(get_summary()) == {
        "damage": {"Minor": 0, "Major": 2},
        "hazards": {"Asbestos": 1, "Gas": 2},
    }


def test_answered_count_counts_surveys_and_not_options(client, surveyor, form, get_summary):
    create_survey(client, surveyor, form, answers={"hazards": ["Asbestos", "Gas"]})
    create_survey(client, surveyor, form)

    summary = get_summary()

    assert (summary["surveyCount"], summary["fields"][1]["answeredCount"]) == (2, 1)


def test_rejected_survey_is_left_out(client, admin, surveyor, form, get_summary):
    reject_survey(client, admin, create_survey(client, surveyor, form, answers={"damage": "Major"}))

    summary = get_summary()

    assert (summary["surveyCount"], get_counts(summary)["damage"]["Major"]) == (0, 0)


def test_only_the_latest_submission_is_counted(client, surveyor, form, get_summary):
    survey = create_survey(client, surveyor, form, answers={"damage": "Minor"})
    put_survey(client, surveyor, build_submission(form, answers={"damage": "Major"}), survey["id"])

    assert get_counts(get_summary())["damage"] == {"Minor": 0, "Major": 1}


def test_date_range_starts_at_local_midnight(client, surveyor, form, get_summary):
    midnight = "2027-01-09T00:00:00+11:00"
    create_survey(
        client, surveyor, form, answers={"damage": "Minor"}, submittedAt="2027-01-08T23:59:00+11:00"
    )
    create_survey(client, surveyor, form, answers={"damage": "Major"}, submittedAt=midnight)

    assert get_counts(get_summary(submittedFrom=midnight))["damage"] == {"Minor": 0, "Major": 1}


def test_removed_options_and_fields_are_listed_only_if_chosen(
    client, surveyor, form, get_summary, publish_version
):
    create_survey(client, surveyor, form, answers={"damage": "Major"})
    field = {"id": "damage", "label": "Damage", "type": "multi_choice", "options": ["Destroyed"]}
    publish_version(form, [field])

    assert get_counts(get_summary()) == {"damage": {"Destroyed": 0, "Major": 1}}
