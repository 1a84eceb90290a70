"""Replaces one value of a valid request at a time, so that it reaches the code that uses it."""

import json
import re
from datetime import timedelta
from string import Template
from urllib.parse import quote
from uuid import uuid4

import pytest

from flyday.clock import get_current_time
from tests.fuzzing.valid_requests import VALID_REQUESTS

WRONG_TYPES = [None, True, 1.5, "x", [[]], {"x": {}}]
DEEPLY_NESTED_LIST = json.loads("[" * 500 + "]" * 500)
NUMBERS = [0, -1, 5000, 2**31, 2**53 - 1, 2**63, 10**400, 1e308, float("nan"), "NaN"]
DATES = [
    *("0001-01-01", "1950-01-01", "1999-12-31", "2000-01-01", "2027-02-29"),
    *("2099-10-01", "2099-12-31", "2100-01-01", "9999-12-31"),
]
INSTANTS = ["0001-01-01T00:00+23:59", "1970-01-01T00:00Z", "9999-12-31T23:59-23:59", 10**18]
TEXTS = ["", " ", "a\0b", "\ud800", "%s{0}\\'\r\n", "\ufdfa" * 120, "😀" * 2000, "9" * 5000]
# A query value, or a path variable that is not an id. Flask refuses a malformed id by itself.
URL_VALUE_PATTERN = re.compile(r"(?<==)[^&]+|\$\w+(?<!_id)\b")


def list_boundary_values(valid_value):
    text = str(valid_value)
    if text == "$now":
        return INSTANTS
    if re.fullmatch(r"\$date|\$quarter_start|\d{4}-\d\d-\d\d", text):
        return DATES
    return NUMBERS if re.fullmatch(r"[\d.]+", text) else TEXTS


def iterate_json_variants(value):
    yield from WRONG_TYPES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in iterate_json_variants(item))
    elif isinstance(value, list):
        yield from ([], value * 2, value * 501)
        for item in value:
            yield from ([variant] for variant in iterate_json_variants(item))
    elif value is not None and not isinstance(value, bool):
        yield from list_boundary_values(value)


def iterate_request_variants(request):
    for match in URL_VALUE_PATTERN.finditer(request.path):
        before, after = request.path[: match.start()], request.path[match.end() :]
        for value in ["x", *list_boundary_values(match[0])]:
            encoded_value = quote(str(value), errors="surrogatepass")
            yield request._replace(path=before + encoded_value + after)
    if request.body:
        for body in [DEEPLY_NESTED_LIST, *iterate_json_variants(request.body)]:
            yield request._replace(body=body)
    yield request


@pytest.fixture
def send_request(client, real_values, time_machine):
    def send_with_real_values(request):
        # The server ignores a write that repeats an id or an update time.
        time_machine.shift(timedelta(seconds=1))
        values = real_values | {"new_id": uuid4(), "now": get_current_time().isoformat()}
        return client.open(
            Template(request.path).substitute(values),
            method=request.method,
            data=Template(json.dumps(request.body)).substitute(values),
            content_type="application/json",
        )

    return send_with_real_values


def remove_variables(request_label):
    return re.sub(r"\?.*|\$\w+|\{\w+\}", "", request_label)


def test_valid_requests_cover_every_endpoint_with_a_query_or_json_body(app):
    covered_labels = {remove_variables(str(request)) for request in VALID_REQUESTS}
    expected_labels = {
        remove_variables(f"{method.upper()} {path}")
        for path, operations in app.spec["paths"].items()
        for method, operation in operations.items()
        if "application/json" in operation.get("requestBody", {}).get("content", {})
        or any(parameter["in"] == "query" for parameter in operation["parameters"])
    }

    assert expected_labels - covered_labels == set()


@pytest.mark.parametrize("valid_request", VALID_REQUESTS, ids=str)
def test_boundary_input_never_gets_a_server_error(send_request, valid_request):
    failed_requests = [
        request
        for request in iterate_request_variants(valid_request)
        if send_request(request).status_code >= 500
    ]

    assert failed_requests == []
