from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factories import (
    PHOTO,
    build_entry,
    build_image,
    create_survey,
    upload_attachment,
)
from tests.support.http import get_error

HTML = b"<html><script>alert(1)</script></html>"
SVG = b'<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'


@pytest.fixture
def store_file(client, surveyor, form):
    """Upload `content` in a new survey, and return its remoteUrl."""

    def store_content(content=PHOTO, **overrides):
        entry = build_entry(content, **overrides)
        survey = create_survey(client, surveyor, form, attachments=[entry])
        return upload_attachment(client, surveyor, survey, entry, content).json()["remoteUrl"]

    return store_content


@pytest.fixture
def download_file(client, admin):
    return lambda url, **headers: client.get(url, headers=admin.headers | headers)


def test_original_is_returned_unchanged_and_uncompressed(store_file, download_file):
    content = bytes(range(256)) * 8192

    response = download_file(store_file(content))

    assert response.content == content
    assert "Content-Encoding" not in response.headers


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_download_is_private_and_not_sniffed(store_file, download_file, suffix):
    headers = download_file(store_file() + suffix).headers

    assert headers["Cache-Control"].startswith("private")
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_matching_etag_returns_304(store_file, download_file, suffix):
    url = store_file() + suffix

    response = download_file(url, **{"If-None-Match": download_file(url).headers["ETag"]})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(
    ("content", "declared_mime", "expected_type", "expected_disposition"),
    [
        pytest.param(PHOTO, "image/jpeg", "image/jpeg", "inline", id="jpeg"),
        pytest.param(
            build_image(image_format="PNG"),
            "text/html",
            "image/png",
            "inline",
            id="mislabelled png",
        ),
        pytest.param(b"%PDF-1.7", "application/pdf", "application/pdf", "attachment", id="pdf"),
        pytest.param(
            HTML, "image/jpeg", "application/octet-stream", "attachment", id="mislabelled html"
        ),
        pytest.param(SVG, "image/svg+xml", "application/octet-stream", "attachment", id="svg"),
    ],
)
def test_only_real_images_are_inline(
    store_file, download_file, content, declared_mime, expected_type, expected_disposition
):
    headers = download_file(store_file(content, mime=declared_mime)).headers

    assert headers["Content-Type"] == expected_type
    assert headers["Content-Disposition"].startswith(expected_disposition)


def test_file_name_cannot_alter_headers(store_file, download_file):
    headers = download_file(store_file(fileName='Café"\r\nX-Injected: 1/.jpg')).headers

    assert headers["Content-Disposition"] == "inline; filename*=utf-8''Caf%C3%A9X-Injected%201.jpg"


@pytest.mark.usefixtures("survey")
def test_attachment_that_is_not_uploaded_is_not_found(download_file, entry):
    assert get_error(download_file(f"/attachments/{entry['id']}")) == (404, "not_found")


def test_thumbnail_is_small_and_upright(store_file, download_file):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = download_file(store_file(build_image((2048, 1536), exif=exif)) + "/thumbnail")

    assert Image.open(BytesIO(response.content)).size == (360, 480)


def test_thumbnail_shows_transparency_as_white(store_file, download_file):
    response = download_file(
        store_file(build_image(image_format="PNG", mode="RGBA")) + "/thumbnail"
    )

    assert Image.open(BytesIO(response.content)).getpixel((0, 0)) == (255, 255, 255)


def test_thumbnail_is_rendered_once(storage, store_file, download_file):
    url = store_file()
    download_file(f"{url}/thumbnail")
    [path] = storage.get_path("thumbnails").rglob(f"{url.split('/')[-1]}.jpg")
    path.write_bytes(b"cached")

    assert download_file(f"{url}/thumbnail").content == b"cached"


@pytest.mark.parametrize(
    "content",
    [HTML, PHOTO[:-30], build_image((5000, 5000), "PNG", mode="1")],
    ids=["html", "truncated", "too many pixels"],
)
def test_undecodable_file_has_no_thumbnail(store_file, download_file, content):
    assert get_error(download_file(store_file(content) + "/thumbnail")) == (415, "not_an_image")
