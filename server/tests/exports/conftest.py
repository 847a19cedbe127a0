import pytest

from tests.support.factories import build_form


@pytest.fixture
def export_form(client, admin):
    def request_export(form, export_format, **params):
        response = client.get(
            f"/forms/{form['id']}/export",
            params={"format": export_format, **params},
            headers=admin.headers,
        )
        return response.raise_for_status()

    return request_export


@pytest.fixture
def publish_version(client, admin):
    def update_form(form, fields):
        body = build_form(fields, expectedVersion=form["version"])
        response = client.put(f"/forms/{form['id']}", json=body, headers=admin.headers)
        return response.raise_for_status().json()

    return update_form
