"""Schemathesis generates valid and invalid requests from openapi.json, with a fixed seed."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.operations import OPENAPI_PATH, OPERATIONS

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
SCHEMA.config.generation.update(with_security_parameters=False)
EXAMPLE_COUNT = 20


def has_input(operation):
    return bool(operation.path_parameters or operation.query or operation.headers or operation.body)


def list_operations():
    operations = {name: SCHEMA.find_operation_by_id(name) for name in OPERATIONS}
    return [pytest.param(item, id=name) for name, item in operations.items() if has_input(item)]


def insert_real_ids(case, scenario):
    """A generated id matches no row, so the request would end at the first look-up."""
    operation_id = case.operation.definition.raw["operationId"]
    parameters = scenario.get_path_parameters(operation_id)
    case.path_parameters = {name: parameters[name] for name in case.path_parameters}
    if isinstance(case.body, dict):
        valid_body = scenario.build_body(operation_id) or {}
        case.body |= {name: value for name, value in valid_body.items() if name.endswith("Id")}


async def send_case(client, case):
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return await client.request(request.method, request.url, headers=headers, content=request.body)


@pytest.mark.parametrize("operation", list_operations())
@settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
@given(data=st.data(), has_real_ids=st.booleans())
async def test_response_is_documented_and_no_server_error(scenario, operation, data, has_real_ids):
    case = data.draw(st.one_of(*map(operation.as_strategy, GenerationMode)))
    if has_real_ids:
        insert_real_ids(case, scenario)

    response = await send_case(scenario.partner, case)

    assert response.status_code < 500, response.text
    operation.validate_response(response)
