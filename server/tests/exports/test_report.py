from io import BytesIO

import pytest
from PIL import Image
from PIL.ExifTags import Base
from pypdf import PdfReader

from app.exports.report.formatting import format_answer
from app.schemas import Location
from tests.support.factories import (
    build_entry,
    build_image,
    build_submission,
    create_survey,
    put_survey,
    reject_survey,
    upload_attachment,
)


@pytest.fixture
def read_report(client, surveyor):
    def request_report(survey):
        response = client.get(
            f"/surveys/{survey['id']}/report",
            params={"timeZone": "Australia/Sydney"},
            headers=surveyor.headers,
        )
        return PdfReader(BytesIO(response.raise_for_status().content))

    return request_report


def extract_text(report):
    return " ".join(word for page in report.pages for word in page.extract_text().split())


def create_survey_with_photo(client, author, form, content, **metadata):
    entry = build_entry(content, **metadata)
    survey = create_survey(client, author, form, attachments=[entry])
    upload_attachment(client, author, survey, entry, content).raise_for_status()
    return survey


def test_member_reads_the_location_and_answers_of_any_survey(client, admin, form, read_report):
    survey = create_survey(client, admin, form, answers={"damage": "Major", "hazards": ["Gas"]})

    text = extract_text(read_report(survey))

    assert "35.71200° S, 150.17730° E" in text
    assert "Notes Not answered Damage Major Hazards Gas" in text


@pytest.mark.parametrize(
    "notes",
    ["Nguyễn Thị Thảo, Whangārei, Łukasz Żółć", '#read("report.json") *bold* $x$ <b> \\n'],
    ids=["diacritics", "markup"],
)
def test_text_is_printed_as_typed(client, surveyor, form, read_report, notes):
    survey = create_survey(client, surveyor, form, answers={"notes": notes})

    assert notes in extract_text(read_report(survey))


def test_long_answer_continues_on_further_pages(client, surveyor, form, read_report):
    survey = create_survey(client, surveyor, form, answers={"notes": "ember " * 1600})

    report = read_report(survey)

    assert len(report.pages) > 1
    assert extract_text(report).count("ember") == 1600


def test_photo_has_its_caption_time_position_and_distance_flag(client, surveyor, form, read_report):
    metadata = {
        "caption": "Chimney",
        "takenAt": "2027-01-08T00:04:00Z",
        "lat": -35.722,
        "lon": 150.1773,
    }
    survey = create_survey_with_photo(client, surveyor, form, build_image(), **metadata)

    expected = (
        "Chimney 8 Jan 2027, 11:04 am AEDT 35.72200° S, 150.17730° E Taken 1.1 km from this site"
    )
    assert expected in extract_text(read_report(survey))


def test_photo_is_embedded_upright_at_print_size(client, surveyor, form, read_report):
    exif = Image.Exif()
    exif[Base.Orientation] = 6
    survey = create_survey_with_photo(client, surveyor, form, build_image((2048, 1536), exif=exif))

    sizes = [entry.image.size for page in read_report(survey).pages for entry in page.images]

    assert sizes == [(750, 1000)]


def test_undecodable_photo_has_a_placeholder(client, surveyor, form, read_report):
    survey = create_survey_with_photo(client, surveyor, form, b"not an image")

    assert "This photo cannot be displayed" in extract_text(read_report(survey))


def test_missing_attachment_marks_the_report_incomplete(survey, read_report):
    assert "Attachments not received yet: 1 of 1." in extract_text(read_report(survey))


def test_history_lists_submissions_and_rejections_in_order(
    client, admin, surveyor, form, read_report
):
    survey = create_survey(client, surveyor, form)
    reject_survey(client, admin, survey, "Wrong site")
    put_survey(client, surveyor, build_submission(form), survey["id"])

    text = extract_text(read_report(survey))

    assert (
        text.index("Submitted by Sam Surveyor")
        < text.index("Rejected by Alex Admin: Wrong site")
        < text.index("Resubmitted by Sam Surveyor")
    )


@pytest.mark.parametrize(
    ("field_type", "answer", "expected"),
    [
        ("number", 1970.0, "1970"),
        ("number", 0.0, "0"),
        ("number", -0.00005, "-0.00005"),
        ("date", "2027-01-02", "2 Jan 2027"),
        ("text", "2027-01-02", "2027-01-02"),
        ("gps_point", Location(lat=34, lon=-118), "34.00000° N, 118.00000° W · Placed by hand"),
    ],
)
def test_answer_is_formatted_for_its_field_type(field_type, answer, expected):
    assert format_answer(answer, field_type) == expected
