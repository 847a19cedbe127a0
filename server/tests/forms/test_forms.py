import pytest

from app.forms.schemas import FieldType
from tests.support.factories import build_form, create_form
from tests.support.http import get_error, run_concurrently, sort_statuses
from tests.support.scenario import insert_layer


def save_form(client, admin, form, **changes):
    body = {**form, "expectedVersion": form["version"], **changes}
    return client.put(f"/forms/{form['id']}", json=body, headers=admin.headers)


def list_forms(client, account):
    return client.get(f"/projects/{account.project_id}/forms", headers=account.headers).json()


def get_version(client, account, form, version):
    return client.get(f"/forms/{form['id']}/versions/{version}", headers=account.headers)


def build_field(field_type="text", **overrides):
    return {"id": "field", "label": "Field", "type": field_type, **overrides}


def build_step(*fields, **overrides):
    return {"id": "step", "title": "Step", "order": 0, "fields": list(fields), **overrides}


def test_saving_a_changed_form_publishes_a_new_version(client, admin, form):
    save_form(client, admin, form, steps=[build_step(build_field())])

    [latest] = list_forms(client, admin)

    assert (latest["version"], latest["steps"][0]["fields"][0]["id"]) == (2, "field")


def test_saving_an_unchanged_form_keeps_its_version(client, admin, form):
    assert save_form(client, admin, form).json() == form


def test_earlier_version_is_unaffected_by_a_change(client, admin, surveyor, form):
    save_form(client, admin, form, name="Renamed", steps=[build_step(build_field())])

    assert get_version(client, surveyor, form, 1).json() == form


def test_unknown_version_is_not_found(client, surveyor, form):
    assert get_error(get_version(client, surveyor, form, 2)) == (404, "not_found")


def test_unpublished_form_is_still_listed(client, admin, surveyor, form):
    save_form(client, admin, form, published=False)

    assert [item["published"] for item in list_forms(client, surveyor)] == [False]


def test_layer_links_apply_to_earlier_versions(client, session, storage, admin, form):
    layer_ids = [str(insert_layer(session, storage, admin.project_id).id)]

    save_form(client, admin, form, layerIds=layer_ids)

    assert get_version(client, admin, form, 1).json()["layerIds"] == layer_ids


@pytest.mark.parametrize("first_change", [{"name": "First"}, {"published": False}])
def test_stale_save_overwrites_nothing(client, admin, form, first_change):
    saved_form = save_form(client, admin, form, **first_change).json()

    response = save_form(client, admin, form, name="Second")

    assert get_error(response) == (409, "form_version_conflict")
    assert list_forms(client, admin) == [saved_form]


def test_stale_save_does_not_drop_a_link_made_from_the_layer(client, session, storage, admin, form):
    layer = insert_layer(session, storage, admin.project_id)
    client.patch(f"/layers/{layer.id}", json={"formIds": [form["id"]]}, headers=admin.headers)

    response = save_form(client, admin, form, name="Second")

    assert get_error(response) == (409, "form_version_conflict")


def test_one_of_several_concurrent_saves_succeeds(client, admin, form):
    responses = run_concurrently(lambda name: save_form(client, admin, form, name=name), "ABCD")

    assert sort_statuses(responses) == [200, 409, 409, 409]


def test_repeated_save_is_not_a_conflict(client, admin, form):
    save_form(client, admin, form, name="Renamed")

    assert save_form(client, admin, form, name="Renamed").json()["version"] == 2


def test_steps_are_sorted_by_order(client, admin):
    steps = [
        build_step(build_field(id="b"), id="second", order=1),
        build_step(build_field(id="a"), id="first"),
    ]

    form = create_form(client, admin, steps=steps)

    assert [step["id"] for step in form["steps"]] == ["first", "second"]


@pytest.mark.parametrize(
    ("steps", "expected_detail"),
    [
        ([], "steps is empty"),
        ([build_step()], "step_id=step: fields is empty"),
        ([build_step(build_field(), title=" ")], "step_id=step: title is empty"),
        (
            [build_step(build_field()), build_step(build_field(id="other"))],
            "step_id=step: id is duplicated",
        ),
        ([build_step(build_field(), build_field())], "field_id=field: id is duplicated"),
        ([build_step(build_field(label=" "))], "field_id=field: label is empty"),
        ([build_step(build_field("single_choice"))], "field_id=field: options is empty"),
        (
            [build_step(build_field("multi_choice", options=["Gas", " "]))],
            "field_id=field: an option is empty",
        ),
        (
            [build_step(build_field("multi_choice", options=["Gas", " gas"]))],
            "field_id=field: option='gas' is duplicated",
        ),
        (
            [build_step(build_field("number", min=1, max=0))],
            "field_id=field: min=1.0 exceeds max=0.0",
        ),
        (
            [build_step(build_field("photo", minCount=3, maxCount=2))],
            "field_id=field: minCount=3 exceeds maxCount=2",
        ),
        (
            [build_step(build_field("photo", minCount=21))],
            "field_id=field: minCount=21 exceeds maxCount=20",
        ),
        ([build_step(build_field("file", maxCount=0))], "field_id=field: maxCount is 0"),
        (
            [
                build_step(*(build_field(id=str(index)) for index in range(300))),
                build_step(build_field(), id="other"),
            ],
            "field_count=301 exceeds 300",
        ),
        (
            [build_step(*(build_field("photo", id=str(index)) for index in range(51)))],
            "sum of maxCount=1020 exceeds 1000",
        ),
    ],
)
def test_form_that_nobody_could_complete_is_refused(client, admin, steps, expected_detail):
    path = f"/projects/{admin.project_id}/forms"

    response = client.post(path, json=build_form(steps=steps), headers=admin.headers)

    assert response.json() == {"code": "invalid_form", "detail": expected_detail}


def test_update_applies_the_form_rules(client, admin, form):
    assert get_error(save_form(client, admin, form, steps=[])) == (422, "invalid_form")


def test_each_template_saves_as_a_form(client, admin):
    templates = client.get("/form-templates", headers=admin.headers).json()

    forms = [
        create_form(client, admin, name=item["name"], steps=item["steps"]) for item in templates
    ]

    assert [form["name"] for form in forms] == [
        "Rapid damage assessment",
        "Building construction survey",
        "Rural property losses",
    ]


def test_templates_use_every_field_type(client, admin):
    templates = client.get("/form-templates", headers=admin.headers).json()

    steps = [step for template in templates for step in template["steps"]]

    assert {field["type"] for step in steps for field in step["fields"]} == set(FieldType)
