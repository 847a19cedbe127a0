import errno
from unittest.mock import patch

import pytest

from tests.support.factories import get_survey, upload_attachment
from tests.support.http import get_error

# The body is first spooled to the temporary directory, then copied to the media directory.
pytestmark = pytest.mark.parametrize(
    "failing_call", ["tempfile.SpooledTemporaryFile.write", "os.fsync"]
)


@pytest.fixture
def failed_upload(client, surveyor, survey, entry, failing_call):
    with patch(failing_call, side_effect=OSError(errno.ENOSPC, "No space left on device")):
        return upload_attachment(client, surveyor, survey, entry)


def test_upload_returns_a_retryable_status(failed_upload):
    assert get_error(failed_upload) == (503, "storage_unavailable")


@pytest.mark.usefixtures("failed_upload")
def test_survey_is_unchanged(client, surveyor, survey):
    assert get_survey(client, surveyor, survey) == survey


@pytest.mark.usefixtures("failed_upload")
def test_no_file_is_left(storage, entry):
    assert list(storage.get_path("partial").iterdir()) == []
    assert list(storage.get_path("").rglob(entry["id"])) == []


@pytest.mark.usefixtures("failed_upload")
def test_retry_succeeds_once_there_is_space(client, surveyor, survey, entry):
    assert upload_attachment(client, surveyor, survey, entry).json()["surveyStatus"] == "synced"
