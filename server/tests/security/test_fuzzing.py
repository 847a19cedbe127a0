"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import os
import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from app.openapi import OPENAPI_PATH
from tests.support.scenario import create_resource_ids
from tests.support.server import TIMEOUT_SECONDS

EXAMPLES_PER_OPERATION = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
UUID_PATTERN = re.compile("[0-9a-f-]{36}")
BODY_KEYS_BY_PARAMETER = {
    "project_id": "projectId",
    "form_id": "formId",
    "version": "formVersion",
    "code": "inviteCode",
}

# The fixed seed makes every run of one commit send the same requests.
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=0))


@pytest.fixture
def resource_ids(client, session, storage, project, admin, form):
    """The admin is also the author, so that no route refuses the caller."""
    return create_resource_ids(client, session, storage, project, admin, form)


@pytest.fixture
def http_session():
    with requests.Session() as http_session:
        http_session.trust_env = False
        yield http_session


def substitute_ids(case, resource_ids):
    """Well-formed generated ids name nothing, which would end most requests at a 404."""
    case.path_parameters = {
        name: resource_ids[name] if UUID_PATTERN.fullmatch(str(value)) else value
        for name, value in case.path_parameters.items()
    }
    if isinstance(case.body, dict):
        case.body |= {
            key: resource_ids[name]
            for name, key in BODY_KEYS_BY_PARAMETER.items()
            if key in case.body
        }


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLES_PER_OPERATION,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_not_a_server_error(
    case, server, http_session, admin, resource_ids
):
    substitute_ids(case, resource_ids)

    case.call_and_validate(
        base_url=str(server.client.base_url),
        session=http_session,
        verify=str(server.authority_path),
        headers=admin.headers,
        timeout=TIMEOUT_SECONDS,
        checks=[not_a_server_error, response_schema_conformance],
    )
