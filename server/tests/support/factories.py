"""Accounts are inserted directly. Forms, surveys and attachments go through the API."""

import asyncio
import hashlib
import json
from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlmodel import update

from app.auth.models import SessionRecord, UserRecord
from app.auth.passwords import hash_password
from app.auth.sessions import issue_token
from app.database import get_utc_now
from app.invites.models import InviteRecord
from app.projects.models import MembershipRecord, ProjectRecord, Role

PASSWORD = "correct horse battery"
PASSWORD_HASH = asyncio.run(hash_password(PASSWORD))
EXTENT = [150.1, -35.8, 150.3, -35.6]
DEFAULT_FIELDS = [
    {"id": "notes", "label": "Notes", "type": "text"},
    {"id": "damage", "label": "Damage", "type": "single_choice", "options": ["Minor", "Major"]},
    {"id": "hazards", "label": "Hazards", "type": "multi_choice", "options": ["Asbestos", "Gas"]},
    {"id": "photos", "label": "Photos", "type": "photo"},
    {"id": "files", "label": "Files", "type": "file"},
]


@dataclass
class Account:
    id: UUID
    name: str
    email: str
    project_id: UUID
    headers: dict[str, str]


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_email():
    return f"{uuid4().hex}@example.com"


def create_project(session, name="Wattle Creek fire"):
    project = ProjectRecord(name=name, extent=EXTENT)
    session.add(project)
    session.commit()
    return project


def create_account(session, project, role=Role.SURVEYOR, name="Sam Surveyor"):
    user = UserRecord(name=name, email=build_email(), password_hash=PASSWORD_HASH)
    session.add(user)
    session.flush()
    session.add(MembershipRecord(user_id=user.id, project_id=project.id, role=role))
    token = issue_token(session, user.id)
    session.commit()
    return Account(user.id, user.name, user.email, project.id, build_headers(token))


def create_invite(session, project, **overrides):
    values = {
        "code": uuid4().hex[:8].upper(),
        "role": Role.SURVEYOR,
        "max_uses": 5,
        "expires_at": get_utc_now() + timedelta(days=1),
    }
    invite = InviteRecord(project_id=project.id, **(values | overrides))
    session.add(invite)
    session.commit()
    return invite


def build_registration(invite_code, **overrides):
    registration = {"name": "Sam Surveyor", "email": build_email(), "password": PASSWORD}
    return {"inviteCode": invite_code, **registration, **overrides}


def build_form(fields=DEFAULT_FIELDS, **overrides):
    steps = [{"id": "step", "title": "Damage", "order": 0, "fields": fields}]
    return {"name": "Test form", "steps": steps, "layerIds": [], **overrides}


def create_form(client, admin, fields=DEFAULT_FIELDS, **overrides):
    response = client.post(
        f"/projects/{admin.project_id}/forms",
        json=build_form(fields, **overrides),
        headers=admin.headers,
    )
    return response.raise_for_status().json()


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


PHOTO = build_image()


def build_entry(content=PHOTO, **overrides):
    """Build the manifest entry of `content`."""
    return {
        "id": str(uuid4()),
        "fieldId": "photos",
        "kind": "photo",
        "mime": "image/jpeg",
        "bytes": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
        **overrides,
    }


def build_submission(form, **overrides):
    return {
        "submissionId": str(uuid4()),
        "projectId": form["projectId"],
        "formId": form["id"],
        "formVersion": form["version"],
        "siteLabel": "14 Ridge Road",
        "location": {"lat": -35.712, "lon": 150.1773, "accuracyM": 4},
        "answers": {},
        "attachments": [],
        "createdAt": "2027-01-08T11:00:00+11:00",
        "updatedAt": "2027-01-08T11:10:00+11:00",
        "submittedAt": "2027-01-08T11:15:00+11:00",
        **overrides,
    }


def put_survey(client, author, submission, survey_id=None):
    # Unlike the client's encoder, json.dumps can send NaN and lone surrogates.
    return client.put(
        f"/surveys/{survey_id or uuid4()}",
        content=json.dumps(submission),
        headers={**author.headers, "Content-Type": "application/json"},
    )


def create_survey(client, author, form, **overrides):
    return put_survey(client, author, build_submission(form, **overrides)).raise_for_status().json()


def get_survey(client, account, survey):
    response = client.get(f"/surveys/{survey['id']}", headers=account.headers)
    return response.raise_for_status().json()


def upload_attachment(client, author, survey, entry, content=PHOTO):
    return client.post(
        f"/surveys/{survey['id']}/attachments",
        data={"id": entry["id"], "fieldId": entry["fieldId"], "mime": entry["mime"]},
        files={"file": ("upload", content)},
        headers=author.headers,
    )


def reject_survey(client, admin, survey, reason="Photos are blurred"):
    return client.post(
        f"/surveys/{survey['id']}/reject",
        json={"submissionId": survey["submissionId"], "reason": reason},
        headers=admin.headers,
    )


def remove_member(client, admin, member, **params):
    return client.delete(
        f"/projects/{admin.project_id}/members/{member.id}", params=params, headers=admin.headers
    )


def accept_invite(client, account, invite):
    return client.post(f"/invites/{invite.code}/accept", headers=account.headers)


def log_in(client, email, password=PASSWORD, headers=None):
    return client.post("/auth/login", json={"email": email, "password": password}, headers=headers)


def set_session_expiry(session, account, expires_at):
    statement = update(SessionRecord).where(SessionRecord.user_id == account.id)
    session.exec(statement.values(expires_at=expires_at))
    session.commit()
