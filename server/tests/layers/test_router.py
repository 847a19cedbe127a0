import asyncio
import errno
import hashlib
from unittest.mock import Mock

import pytest

from app.database import open_database
from app.layers.download import build_download_response
from app.layers.models import get_layer_file_key
from app.limits import MAX_LAYER_BYTES
from tests.layers.builders import POLYGON, build_collection, build_feature, encode_document
from tests.support.factories import create_form
from tests.support.http import get_error
from tests.support.scenario import LAYER_CONTENT, insert_layer

PARCEL = build_feature(POLYGON, Address="14 Ridge Road")


@pytest.fixture
def layer(session, storage, project):
    layer = insert_layer(session, storage, project.id)
    layer.sqlmodel_update({"property_names": ["Address", "Lot"], "label_property": "Address"})
    session.commit()
    return layer


def upload_layer(client, admin, document, **overrides):
    return client.post(
        f"/projects/{admin.project_id}/layers",
        data={"name": "Parcels", "color": "#8e44ad", **overrides},
        files={"file": ("parcels.geojson", encode_document(document))},
        headers=admin.headers,
    )


def replace_file(client, admin, layer, document):
    files = {"file": ("parcels.geojson", encode_document(document))}
    return client.put(f"/layers/{layer.id}/geojson", files=files, headers=admin.headers)


def update_layer(client, admin, layer, **body):
    return client.patch(f"/layers/{layer.id}", json=body, headers=admin.headers)


def download_file(client, account, layer, encoding="gzip"):
    headers = account.headers | {"Accept-Encoding": encoding}
    return client.get(f"/layers/{layer.id}/geojson", headers=headers)


def list_resources(client, account, resource_name):
    return client.get(
        f"/projects/{account.project_id}/{resource_name}", headers=account.headers
    ).json()


def test_upload_returns_the_layer_metadata(client, admin):
    document = build_collection(PARCEL, build_feature(None))

    response = upload_layer(client, admin, document, labelProperty="Address")

    expected = {
        "name": "Parcels",
        "style": {"color": "#8e44ad"},
        "labelProperty": "Address",
        "propertyNames": ["Address"],
        "bbox": [150, -36, 151, -35],
        "geometryKind": "polygon",
        "featureCount": 1,
        "skippedFeatureCount": 1,
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


def test_download_matches_the_published_size_and_hash(client, admin, surveyor):
    layer = upload_layer(client, admin, PARCEL).json()

    content = client.get(layer["geojsonUrl"], headers=surveyor.headers).content

    assert (len(content), hashlib.sha256(content).hexdigest()) == (layer["bytes"], layer["sha256"])


def test_upload_of_exactly_the_size_limit_is_accepted(client, admin):
    content = encode_document(PARCEL).ljust(MAX_LAYER_BYTES)

    assert upload_layer(client, admin, content).status_code == 201


def test_upload_over_the_size_limit_is_refused(client, admin):
    content = encode_document(PARCEL).ljust(MAX_LAYER_BYTES + 1)

    assert get_error(upload_layer(client, admin, content)) == (413, "payload_too_large")


def test_refused_upload_creates_no_layer(client, admin):
    response = upload_layer(client, admin, b"")

    assert get_error(response) == (422, "layer_not_json")
    assert list_resources(client, admin, "layers") == []


def test_import_timeout_is_refused_as_too_complex(client, admin, monkeypatch):
    monkeypatch.setattr("app.layers.service.IMPORT_TIMEOUT_SECONDS", 0)

    assert get_error(upload_layer(client, admin, PARCEL)) == (422, "layer_too_complex")


def test_list_omits_layers_of_other_projects(client, other_project_admin, layer):
    assert list_resources(client, other_project_admin, "layers") == []


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
def test_download_uses_the_accepted_encoding(client, surveyor, layer, accepted, expected_encoding):
    response = download_file(client, surveyor, layer, accepted)

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.content == LAYER_CONTENT


def test_update_leaves_omitted_properties_unchanged(client, admin, layer):
    updated = update_layer(client, admin, layer, color="#d9480f").json()

    expected = {"style": {"color": "#d9480f"}, "name": layer.name, "labelProperty": "Address"}
    assert updated.items() >= expected.items()


@pytest.mark.parametrize(
    ("requested", "expected"), [("Lot", "Lot"), (" lot ", "Lot"), (None, None), ("", None)]
)
def test_update_sets_the_label_property(client, admin, layer, requested, expected):
    response = update_layer(client, admin, layer, labelProperty=requested)

    assert response.json()["labelProperty"] == expected


def test_update_refuses_an_unknown_label_property(client, admin, layer):
    response = update_layer(client, admin, layer, labelProperty="Owner")

    assert get_error(response) == (422, "layer_unknown_label_property")


def test_update_replaces_the_form_links(client, admin, layer):
    create_form(client, admin, layerIds=[str(layer.id)])
    second_form = create_form(client, admin)

    response = update_layer(client, admin, layer, formIds=[second_form["id"]])

    forms = list_resources(client, admin, "forms")
    assert response.json()["formIds"] == [second_form["id"]]
    assert [form["layerIds"] for form in forms] == [[], [str(layer.id)]]


def test_unchanged_form_link_publishes_no_form_version(client, admin, layer):
    form = create_form(client, admin, layerIds=[str(layer.id)])

    update_layer(client, admin, layer, formIds=[form["id"]]).raise_for_status()

    assert list_resources(client, admin, "forms") == [form]


def test_update_refuses_a_form_of_another_project(client, admin, other_project_admin, layer):
    foreign_form = create_form(client, other_project_admin)

    response = update_layer(client, admin, layer, formIds=[foreign_form["id"]])

    assert get_error(response) == (422, "invalid_request")


def test_replacement_is_served_with_its_own_hash(client, admin, layer):
    replaced = replace_file(client, admin, layer, PARCEL).json()

    response = download_file(client, admin, layer)

    assert response.json() == build_collection(PARCEL)
    assert hashlib.sha256(response.content).hexdigest() == replaced["sha256"]


def test_replacement_deletes_the_previous_file(client, storage, admin, layer):
    replace_file(client, admin, layer, PARCEL)

    assert not storage.get_path(get_layer_file_key(layer.file_id)).exists()


@pytest.mark.parametrize(("name", "expected"), [("ADDRESS", "ADDRESS"), ("Owner", None)])
def test_replacement_matches_the_label_property_again(client, admin, layer, name, expected):
    response = replace_file(client, admin, layer, build_feature(**{name: "text"}))

    assert response.json()["labelProperty"] == expected


def test_refused_replacement_keeps_the_previous_file(client, admin, layer):
    response = replace_file(client, admin, layer, build_collection())

    assert get_error(response) == (422, "layer_no_features")
    assert download_file(client, admin, layer).content == LAYER_CONTENT


def test_replacement_on_a_full_disk_keeps_the_previous_file(client, admin, layer, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = replace_file(client, admin, layer, PARCEL)

    assert response.json()["code"] == "storage_unavailable"
    assert download_file(client, admin, layer).content == LAYER_CONTENT


def test_deletion_removes_the_layer_and_its_file(client, storage, admin, layer):
    client.delete(f"/layers/{layer.id}", headers=admin.headers)

    assert list_resources(client, admin, "layers") == []
    assert not storage.get_path(get_layer_file_key(layer.file_id)).exists()


def test_deletion_unlinks_forms(client, admin, layer):
    create_form(client, admin, layerIds=[str(layer.id)])

    client.delete(f"/layers/{layer.id}", headers=admin.headers)

    assert list_resources(client, admin, "forms")[0]["layerIds"] == []


def test_started_download_completes_after_deletion(client, settings, storage, admin, layer):
    async def download_across_deletion():
        async with open_database(settings.database_url) as factory, factory() as session:
            response = await build_download_response(session, storage, layer.id, accepts_gzip=False)
        client.delete(f"/layers/{layer.id}", headers=admin.headers).raise_for_status()
        return b"".join([chunk async for chunk in response.body_iterator])

    assert asyncio.run(download_across_deletion()) == LAYER_CONTENT
