from collections import Counter
from io import BytesIO

import pytest
import shapely
from fastapi.testclient import TestClient
from PIL import Image
from PIL.ExifTags import GPS, IFD

from dev.database import main
from dev.main import create_dev_app
from dev.seed.team import DEMO_LOGINS
from dev.temporary_database import create_temporary_database
from tests.support.factories import build_headers, log_in


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    """A client of the seeded development server, signed in as the admin."""
    with create_temporary_database() as database_url, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path_factory.mktemp("media")))
        main(["prepare"])
        with TestClient(create_dev_app()) as client:
            admin = DEMO_LOGINS.accounts[0]
            token = log_in(client, admin.email, admin.password).json()["token"]
            client.headers.update(build_headers(token))
            yield client


@pytest.fixture(scope="module")
def project_path(client):
    [project] = client.get("/projects").json()
    return f"/projects/{project['id']}"


@pytest.fixture(scope="module")
def surveys(client):
    return client.get("/surveys", params={"scope": "project"}).json()["items"]


@pytest.mark.parametrize("account", DEMO_LOGINS.accounts, ids=lambda account: account.email)
def test_account_signs_in_with_its_role(client, account):
    assert log_in(client, account.email, account.password).json()["user"]["role"] == account.role


def test_each_invite_code_has_its_state(client, project_path):
    invites = client.get(f"{project_path}/invites").json()

    codes = DEMO_LOGINS.invite_codes
    assert {invite["code"]: invite["state"] for invite in invites} == {
        codes.valid: "active",
        codes.expired: "expired",
        codes.used_up: "used_up",
        codes.revoked: "revoked",
    }


def test_repeated_prepare_does_not_seed_again(client):
    main(["prepare"])

    assert len(client.get("/projects").json()) == 1


def test_surveys_are_in_mixed_states(surveys):
    assert Counter(survey["status"] for survey in surveys) == {
        "synced": 21,
        "submitted": 2,
        "rejected": 2,
    }


def test_every_survey_is_on_a_parcel(client, project_path, surveys):
    layers = {layer["name"]: layer for layer in client.get(f"{project_path}/layers").json()}
    parcels = shapely.from_geojson(client.get(layers["Property parcels"]["geojsonUrl"]).content)

    sites = [(survey["location"]["lon"], survey["location"]["lat"]) for survey in surveys]

    assert parcels.contains(shapely.MultiPoint(sites))


def test_photo_exif_has_the_latitude_of_its_manifest_entry(client, surveys):
    photo = surveys[0]["attachments"][0]

    gps = Image.open(BytesIO(client.get(photo["remoteUrl"]).content)).getexif().get_ifd(IFD.GPSInfo)

    degrees, minutes, seconds = map(float, gps[GPS.GPSLatitude])
    assert gps[GPS.GPSLatitudeRef] == "S"
    assert degrees + minutes / 60 + seconds / 3600 == pytest.approx(-photo["lat"], abs=1e-6)


@pytest.mark.parametrize(
    ("origin", "expected"),
    [("http://localhost:8082", "http://localhost:8082"), ("https://example.org", None)],
)
def test_cors_allows_only_local_origins(client, origin, expected):
    response = client.get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected
