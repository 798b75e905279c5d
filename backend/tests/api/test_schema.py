"""Schemathesis sends valid and invalid requests that it derives from openapi.yaml. conftest.py seeds it."""

import json
import re

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.base_settings import BASE_DIRECTORY
from tests.api.transactions import roll_back_changes

pytestmark = pytest.mark.django_db

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(BASE_DIRECTORY / "openapi.yaml")
schema.app = get_wsgi_application()

OPERATIONS = [result.ok() for result in schema.get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if len(operation.body) or len(operation.query)]


@pytest.fixture(autouse=True)
def keep_connection_open():
    """A WSGI request would close the connection that holds the scenario."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def convert_to_snake_case(text):
    return re.sub(r"[A-Z]", lambda match: f"_{match.group().lower()}", text)


def find_example(operation, examples):
    return examples[f"{operation.method.upper()} {convert_to_snake_case(operation.path)}"]


def build_path_parameters(operation, example):
    names = re.findall(r"\{(\w+)\}", operation.path)
    return {name: str(example.ids[convert_to_snake_case(name)]) for name in names}


def send_and_validate(case, headers):
    with roll_back_changes():
        # The WSGI transport does not decompress.
        response = case.call(headers={**headers, "Accept-Encoding": "identity"})
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_the_response_to_the_example_matches_the_schema(scenario, examples, operation):
    example = find_example(operation, examples)
    body = {"body": json.loads(example.content), "media_type": "application/json"} if example.content else {}
    case = operation.Case(
        path_parameters=build_path_parameters(operation, example), query=example.query, **body
    )

    assert send_and_validate(case, scenario.get_headers(example.actor)).status_code < 300


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=lambda operation: operation.label)
@settings(max_examples=20, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_a_generated_request_gets_a_documented_response(scenario, examples, operation, mode, data):
    example = find_example(operation, examples)
    # Random ids would only ever reach the 404, so the ids of the scenario replace them.
    path_parameters = build_path_parameters(operation, example)
    case = data.draw(operation.as_strategy(generation_mode=mode, path_parameters=path_parameters, headers={}))
    if isinstance(case.body, dict) and example.body:
        example_body = json.loads(example.content)
        case.body |= {key: value for key, value in example_body.items() if key.endswith(("Id", "version"))}

    send_and_validate(case, scenario.get_headers(example.actor))
