"""Post-processing of the OpenAPI document that the app's types are generated from."""

import json
import re
from typing import Any

from pydantic.alias_generators import to_camel

from flyday.realtime import SiteEvent

NESTED_REFERENCE_PATTERN = re.compile(r"(#/components/schemas/)\w+\.")
PATH_PARAMETER_PATTERN = re.compile(r"(?<=\{)\w+")

JsonObject = dict[str, Any]


def flatten_schema_names(qualified_schemas: JsonObject) -> JsonObject:
    """Rename APIFlask's Parent.Child schemas to Child."""
    schemas: JsonObject = {}
    for qualified_name, schema in qualified_schemas.items():
        name = qualified_name.split(".")[-1]
        schema.pop("$defs", None)
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schema classes are named {name}; rename one")
    return schemas


def camelize_path_parameters(paths: JsonObject) -> JsonObject:
    for operations in paths.values():
        for operation in operations.values():
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])
    return {
        PATH_PARAMETER_PATTERN.sub(lambda match: to_camel(match[0]), path): operations
        for path, operations in paths.items()
    }


def finalize_spec(generated_spec: JsonObject | str) -> JsonObject:
    spec: JsonObject = json.loads(NESTED_REFERENCE_PATTERN.sub(r"\1", json.dumps(generated_spec)))
    spec["paths"] = camelize_path_parameters(spec["paths"])
    spec["components"]["schemas"] = flatten_schema_names(spec["components"]["schemas"])
    spec["components"]["schemas"]["SiteEvent"] = SiteEvent.model_json_schema()
    return spec
