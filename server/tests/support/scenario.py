"""A project with one of every resource, for tests that call every route."""

import gzip
import hashlib
from uuid import uuid4

from app.layers.models import LayerRecord, get_layer_file_key
from tests.support.factories import (
    build_entry,
    create_account,
    create_invite,
    create_survey,
    upload_attachment,
)

LAYER_CONTENT = (
    b'{"type":"FeatureCollection","features":[\n'
    b'{"type":"Feature","geometry":{"type":"Point","coordinates":[150.2,-35.7]},"properties":{}}\n'
    b"]}\n"
)


def insert_layer(session, storage, project_id):
    """Store a layer without the import process, which takes about a second to start."""
    layer = LayerRecord(
        project_id=project_id,
        name="Water points",
        color="#2368bd",
        label_property=None,
        file_id=uuid4(),
        byte_count=len(LAYER_CONTENT),
        sha256=hashlib.sha256(LAYER_CONTENT).hexdigest(),
        bbox=[150.2, -35.7, 150.2, -35.7],
        property_names=[],
        geometry_kind="point",
        feature_count=1,
        skipped_feature_count=0,
    )
    with storage.open_for_write(get_layer_file_key(layer.file_id)) as file:
        file.write(gzip.compress(LAYER_CONTENT))
    session.add(layer)
    session.commit()
    return layer


def create_resource_ids(client, session, storage, project, author, form):
    """Return ids of existing resources, keyed by the API's path parameter names."""
    entry = build_entry()
    survey = create_survey(client, author, form, attachments=[entry])
    upload_attachment(client, author, survey, entry).raise_for_status()
    return {
        "project_id": str(project.id),
        "user_id": str(create_account(session, project).id),
        "code": create_invite(session, project, max_uses=100).code,
        "form_id": form["id"],
        "version": form["version"],
        "layer_id": str(insert_layer(session, storage, project.id).id),
        "survey_id": survey["id"],
        "submission_id": survey["submissionId"],
        "attachment_id": entry["id"],
    }
