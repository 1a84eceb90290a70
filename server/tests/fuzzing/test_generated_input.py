"""Valid and invalid requests that Schemathesis generates from openapi.json, with a fixed seed."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from pydantic.alias_generators import to_snake

from flyday.planner.record_kinds import is_uuid_key

EXAMPLE_COUNT = 10
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def replace_ids(value, real_values, field_name=""):
    """Replace each generated UUID in a field such as memberIds or toVersionId with a real one."""
    if isinstance(value, dict):
        return {key: replace_ids(item, real_values, to_snake(key)) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, real_values, field_name) for item in value]
    if isinstance(value, str) and is_uuid_key(value.lower()):
        return next((real for name, real in real_values.items() if name in field_name), value)
    return value


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_input_never_gets_a_server_error(app, client, real_values, operation):
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        # A request changes the database, so a failing example cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]))
    def check_case(case):
        case.path_parameters = replace_ids(case.path_parameters, real_values)
        case.query = replace_ids(case.query, real_values)
        case.body = replace_ids(case.body, real_values)

        with app.app_context():
            response = case.call(app=app, headers={"Authorization": f"Bearer {client.token}"})

        assert response.status_code < 500

    check_case()
