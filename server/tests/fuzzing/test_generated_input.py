"""Valid and invalid requests that Schemathesis generates from openapi.json, with a fixed seed."""

import re
from pathlib import Path
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from pydantic.alias_generators import to_snake

from flyday.planner.record_kinds import is_uuid_key
from flyday.schemas import MAX_DATE, MIN_DATE

EXAMPLE_COUNT = 20
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
INPUT_OPERATIONS = [operation for operation in OPERATIONS if operation.body or operation.query]
PATH_PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")

# Nearly every date of the default strategy is outside the range that the API accepts.
schemathesis.openapi.format("date", strategies.dates(MIN_DATE, MAX_DATE).map(str))


def replace_ids(value, real_values, field_name=""):
    """Replace each generated UUID in a field such as memberIds or toVersionId with a real one."""
    if isinstance(value, dict):
        return {key: replace_ids(item, real_values, to_snake(key)) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, real_values, field_name) for item in value]
    if isinstance(value, str) and is_uuid_key(value.lower()):
        return next((real for name, real in real_values.items() if name in field_name), value)
    return value


@pytest.mark.parametrize("value", ["x", "%00", "%FF", "9" * 5000, str(UUID(int=0))], ids=range(5))
def test_invalid_path_parameter_gets_a_client_error(client, value):
    statuses = {
        client.open(
            PATH_PARAMETER_PATTERN.sub(value, operation.path), method=operation.method
        ).status_code
        for operation in OPERATIONS
        if operation.path_parameters
    }

    assert {status // 100 for status in statuses} == {4}


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=lambda operation: operation.label)
def test_generated_input_never_gets_a_server_error(app, client, real_values, operation):
    path_parameters = {
        name: real_values[to_snake(name)] for name in PATH_PARAMETER_PATTERN.findall(operation.path)
    }
    headers = {"Authorization": f"Bearer {client.token}"}
    case_strategies = [
        operation.as_strategy(mode, path_parameters=path_parameters, headers=headers)
        for mode in schemathesis.GenerationMode
    ]

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        # A request changes the database, so a failing example cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of(case_strategies))
    def check_case(case):
        case.query = replace_ids(case.query, real_values)
        case.body = replace_ids(case.body, real_values)

        with app.app_context():
            response = case.call(app=app, headers=headers)

        assert response.status_code < 500

    check_case()
