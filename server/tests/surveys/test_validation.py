import json
from pathlib import Path

import pytest

from app.limits import MAX_TEXT_ANSWER_LENGTH
from tests.support.factories import (
    build_entry,
    build_submission,
    create_form,
    create_survey,
    put_survey,
)
from tests.support.http import get_error

CASES_PATH = Path(__file__).parents[3] / "test/contract/validation-cases.json"
CASES = json.loads(CASES_PATH.read_bytes())


def select_cases(key):
    return [pytest.param(case, id=case["name"]) for case in CASES if key in case]


def get_violation(response):
    if response.is_success:
        return None
    assert get_error(response) == (422, "invalid_answer")
    return response.json()["detail"].split(": ")[-1]


@pytest.fixture
def number_form(client, admin):
    return create_form(client, admin, [{"id": "count", "label": "Count", "type": "number"}])


@pytest.mark.parametrize("case", select_cases("answer"))
def test_shared_answer_case(client, admin, case):
    form = create_form(client, admin, [case["field"]])

    response = put_survey(client, admin, build_submission(form, answers={"field": case["answer"]}))

    assert get_violation(response) == case["expectedError"]


@pytest.mark.parametrize("case", select_cases("attachmentCount"))
def test_shared_attachment_case(client, admin, case):
    form = create_form(client, admin, [case["field"]])
    entries = [
        build_entry(fieldId="field", kind=case["field"]["type"])
        for _ in range(case["attachmentCount"])
    ]

    response = put_survey(client, admin, build_submission(form, attachments=entries))

    assert get_violation(response) == case["expectedError"]


@pytest.mark.parametrize(
    ("content", "expected_violation"),
    [
        ({"answers": {"notes": "x" * MAX_TEXT_ANSWER_LENGTH}}, None),
        ({"answers": {"notes": "x" * (MAX_TEXT_ANSWER_LENGTH + 1)}}, "too_long"),
        ({"answers": {"hazards": [["Gas"]]}}, "wrong_type"),
        ({"answers": {"absent\x00\ud800": "x"}}, "unknown_field"),
        ({"answers": {"photos": "x"}}, "unknown_field"),
        ({"attachments": [build_entry(fieldId="notes")]}, "unknown_field"),
        ({"attachments": [build_entry(kind="file")]}, "wrong_type"),
    ],
)
def test_content_is_checked_against_the_form(client, surveyor, form, content, expected_violation):
    response = put_survey(client, surveyor, build_submission(form, **content))

    assert get_violation(response) == expected_violation


@pytest.mark.parametrize(
    "value", [float("nan"), float("inf"), pytest.param(10**400, id="1e400"), True]
)
def test_value_that_is_not_a_finite_number_is_refused(client, surveyor, number_form, value):
    response = put_survey(client, surveyor, build_submission(number_form, answers={"count": value}))

    assert get_violation(response) == "wrong_type"


@pytest.mark.parametrize("value", [0, -0.05, 0.1 + 0.2, 10**20, 1.5e300, 5e-324])
def test_number_round_trips(client, surveyor, number_form, value):
    survey = create_survey(client, surveyor, number_form, answers={"count": value})

    assert survey["answers"] == {"count": value}


def test_empty_answers_are_not_stored(client, surveyor, form):
    survey = create_survey(
        client, surveyor, form, answers={"notes": " ", "damage": None, "hazards": []}
    )

    assert survey["answers"] == {}


def test_repeated_option_is_stored_once(client, surveyor, form):
    survey = create_survey(client, surveyor, form, answers={"hazards": ["Gas", "Gas"]})

    assert survey["answers"] == {"hazards": ["Gas"]}


@pytest.mark.parametrize(
    "content",
    [
        {"siteLabel": " "},
        {"location": {"lat": float("nan"), "lon": 150, "accuracyM": None}},
        {"submittedAt": "2027-01-08T11:15:00"},
        {"attachments": [build_entry()] * 2},
        {"attachments": [build_entry(bytes=26_214_401)]},
    ],
)
def test_malformed_submission_is_refused(client, surveyor, form, content):
    response = put_survey(client, surveyor, build_submission(form, **content))

    assert get_error(response) == (422, "invalid_request")
