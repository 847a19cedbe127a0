from io import BytesIO
from pathlib import PurePosixPath
from zipfile import ZipFile

import pytest

from tests.exports.readers import read_csv
from tests.support.factories import PHOTO, build_entry, create_survey, upload_attachment


@pytest.fixture
def create_synced_survey(client, surveyor, form):
    def create_with_upload(entry, **overrides):
        survey = create_survey(client, surveyor, form, attachments=[entry], **overrides)
        upload_attachment(client, surveyor, survey, entry).raise_for_status()
        return survey

    return create_with_upload


@pytest.fixture
def export_archive(form, export_form):
    return lambda **params: ZipFile(BytesIO(export_form(form, "zip", **params).content))


def list_attachment_paths(archive):
    return [PurePosixPath(name) for name in archive.namelist() if "/" in name]


@pytest.mark.parametrize("export_format", ["csv", "geojson"])
def test_archive_contains_the_standalone_export(
    form, survey, export_form, export_archive, export_format
):
    expected = export_form(form, export_format).content

    assert export_archive().read(f"surveys.{export_format}") == expected


def test_original_is_stored_unchanged_in_its_site_directory(
    entry, create_synced_survey, export_archive
):
    survey = create_synced_survey(entry)

    path = f"sites/14 Ridge Road ({survey['id'][-12:]})/01 Photos.jpg"
    assert export_archive().read(path) == PHOTO


def test_manifest_has_caption_time_position_and_hash(create_synced_survey, export_archive):
    entry = build_entry(
        caption="North wall", takenAt="2027-01-08T00:04:00Z", lat=-35.722, lon=150.1773
    )
    create_synced_survey(entry)

    archive = export_archive(timeZone="Australia/Sydney")

    expected = {
        "Path": str(list_attachment_paths(archive)[0]),
        "Caption": "North wall",
        "Taken": "2027-01-08 11:04:00",
        "Latitude": "-35.722",
        "Longitude": "150.1773",
        "Distance from site (m)": "1112",
        "SHA-256": entry["sha256"],
    }
    assert read_csv(archive.read("manifest.csv"))[0].items() >= expected.items()


def test_capture_time_without_an_offset_is_not_converted(create_synced_survey, export_archive):
    create_synced_survey(build_entry(takenAt="2027-01-08T11:04:00"))

    [row] = read_csv(export_archive(timeZone="Australia/Sydney").read("manifest.csv"))

    assert (row["Taken"], row["Time zone"]) == ("2027-01-08 11:04:00", "")


def test_missing_attachment_is_listed_without_a_file(survey, export_archive):
    archive = export_archive()

    [row] = read_csv(archive.read("manifest.csv"))
    assert (row["Received"], row["Path"]) == ("No", "")
    assert list_attachment_paths(archive) == []


def test_sites_with_one_label_get_separate_directories(create_synced_survey, export_archive):
    create_synced_survey(build_entry())
    create_synced_survey(build_entry())

    first_path, second_path = list_attachment_paths(export_archive())

    assert first_path.parent != second_path.parent


@pytest.mark.parametrize(
    ("site_label", "expected_name"),
    [
        ("Unit 3/14: rear", "Unit 3-14- rear"),
        ("..", "Unnamed"),
        ("../..\\up", "-..-up"),
        ("Whangārei", "Whangārei"),
        ("ễ" * 200, "ễ" * 23),
    ],
    ids=["separators", "dots", "traversal", "diacritic", "long"],
)
def test_site_label_becomes_one_valid_directory_name(
    entry, create_synced_survey, export_archive, site_label, expected_name
):
    survey = create_synced_survey(entry, siteLabel=site_label)

    [path] = list_attachment_paths(export_archive())

    assert path.parent.parts == ("sites", f"{expected_name} ({survey['id'][-12:]})")


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Plan v1.2.PDF", "01 Plan v1.2.PDF"),
        ("a/b?.pdf", "01 a-b-.pdf"),
        ("Plan", "01 Plan.pdf"),
        (None, "01 Files.pdf"),
    ],
)
def test_file_keeps_its_name_and_extension(
    create_synced_survey, export_archive, file_name, expected_name
):
    create_synced_survey(
        build_entry(fieldId="files", kind="file", mime="application/pdf", fileName=file_name)
    )

    assert list_attachment_paths(export_archive())[0].name == expected_name
