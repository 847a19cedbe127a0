"""Ids inside a request body that belong to another project or another author."""

from app.projects.models import Role
from tests.support.factories import (
    accept_invite,
    build_form,
    build_registration,
    build_submission,
    create_account,
    create_form,
    create_invite,
    create_project,
    create_survey,
    get_survey,
    put_survey,
    reject_survey,
    remove_member,
    upload_attachment,
)
from tests.support.http import get_error
from tests.support.scenario import insert_layer


def test_survey_cannot_use_another_projects_form(client, other_project_admin, form):
    submission = build_submission(form, projectId=str(other_project_admin.project_id))

    response = put_survey(client, other_project_admin, submission)

    assert get_error(response) == (422, "unknown_form_version")


def test_survey_id_cannot_be_taken_over_from_another_project(
    client, surveyor, other_project_admin, survey
):
    submission = build_submission(create_form(client, other_project_admin))

    response = put_survey(client, other_project_admin, submission, survey["id"])

    assert get_error(response) == (403, "not_author")
    assert get_survey(client, surveyor, survey) == survey


def test_removed_author_cannot_reach_a_survey_through_another_project(
    client, session, admin, surveyor, survey
):
    second_project = create_project(session)
    second_form = create_form(client, create_account(session, second_project, Role.ADMIN))
    accept_invite(client, surveyor, create_invite(session, second_project))
    remove_member(client, admin, surveyor)

    response = put_survey(client, surveyor, build_submission(second_form), survey["id"])

    assert get_error(response) == (409, "id_conflict")


def test_another_authors_submission_id_creates_no_survey(client, admin, form, survey):
    response = put_survey(
        client, admin, build_submission(form, submissionId=survey["submissionId"])
    )

    assert get_error(response) == (409, "id_conflict")
    assert client.get("/surveys?scope=mine", headers=admin.headers).json()["items"] == []


def test_manifest_cannot_list_another_authors_attachment(client, admin, form, survey, entry):
    response = put_survey(client, admin, build_submission(form, attachments=[entry]))

    assert get_error(response) == (409, "id_conflict")


def test_refused_manifest_creates_no_survey(client, admin, form, survey, entry):
    put_survey(client, admin, build_submission(form, attachments=[entry]))

    assert client.get("/surveys?scope=mine", headers=admin.headers).json()["items"] == []


def test_resubmission_cannot_use_another_surveys_submission_id(client, admin, form, survey):
    own_survey = create_survey(client, admin, form)
    submission = build_submission(form, submissionId=survey["submissionId"])

    response = put_survey(client, admin, submission, own_survey["id"])

    assert get_error(response) == (409, "id_conflict")
    assert get_survey(client, admin, own_survey) == own_survey


def test_resubmission_cannot_list_another_surveys_attachment(client, admin, form, survey, entry):
    own_survey = create_survey(client, admin, form)
    submission = build_submission(form, attachments=[entry])

    response = put_survey(client, admin, submission, own_survey["id"])

    assert get_error(response) == (409, "id_conflict")
    history = client.get(f"/surveys/{own_survey['id']}/history", headers=admin.headers).json()
    assert len(history) == 1


def test_upload_cannot_target_another_authors_attachment(client, admin, form, survey, entry):
    response = upload_attachment(client, admin, create_survey(client, admin, form), entry)

    assert get_error(response) == (422, "unknown_attachment")


def test_rejection_cannot_name_another_projects_submission(client, other_project_admin, survey):
    own_survey = create_survey(
        client, other_project_admin, create_form(client, other_project_admin)
    )

    response = reject_survey(
        client, other_project_admin, own_survey | {"submissionId": survey["submissionId"]}
    )

    assert get_error(response) == (409, "submission_superseded")


def repeat_project_creation(client, account, project):
    body = {"projectId": str(project.id), "name": "Renamed", "extent": project.extent}
    return client.post("/projects", json=body, headers=account.headers)


def test_non_member_cannot_repeat_a_projects_creation(client, project, other_project_admin):
    response = repeat_project_creation(client, other_project_admin, project)

    assert get_error(response) == (409, "id_conflict")


def test_surveyor_cannot_repeat_a_projects_creation(client, session, project, other_project_admin):
    accept_invite(client, other_project_admin, create_invite(session, project)).raise_for_status()

    response = repeat_project_creation(client, other_project_admin, project)

    assert get_error(response) == (409, "id_conflict")


def test_removed_admin_cannot_repeat_a_projects_creation(
    client, session, project, admin, other_project_admin
):
    accept_invite(client, other_project_admin, create_invite(session, project, role=Role.ADMIN))
    remove_member(client, admin, other_project_admin).raise_for_status()

    response = repeat_project_creation(client, other_project_admin, project)

    assert get_error(response) == (409, "id_conflict")


def test_new_form_cannot_take_another_projects_form_id(client, other_project_admin, form):
    response = client.post(
        f"/projects/{other_project_admin.project_id}/forms",
        json=build_form(formId=form["id"]),
        headers=other_project_admin.headers,
    )

    assert get_error(response) == (409, "id_conflict")


def test_form_cannot_link_another_projects_layer(
    client, session, storage, admin, other_project_admin
):
    layer = insert_layer(session, storage, other_project_admin.project_id)

    response = client.post(
        f"/projects/{admin.project_id}/forms",
        json=build_form(layerIds=[str(layer.id)]),
        headers=admin.headers,
    )

    assert get_error(response) == (422, "unknown_layer")


def test_layer_cannot_link_another_projects_form(
    client, session, storage, admin, other_project_admin, form
):
    layer = insert_layer(session, storage, other_project_admin.project_id)

    response = client.patch(
        f"/layers/{layer.id}", json={"formIds": [form["id"]]}, headers=other_project_admin.headers
    )

    assert response.is_client_error
    assert client.get(f"/projects/{admin.project_id}/forms", headers=admin.headers).json() == [form]


def test_review_filter_cannot_select_another_projects_form(client, other_project_admin, survey):
    path = f"/projects/{other_project_admin.project_id}/surveys?formId={survey['formId']}"

    assert client.get(path, headers=other_project_admin.headers).json()["total"] == 0


def test_registration_cannot_choose_its_role_or_project(
    client, session, project, other_project_admin
):
    registration = build_registration(
        create_invite(session, project).code,
        role="admin",
        projectId=str(other_project_admin.project_id),
    )

    user = client.post("/auth/register", json=registration).json()["user"]

    assert (user["role"], user["projectId"]) == ("surveyor", str(project.id))
