"""The API's operations, read from `openapi.json`, and minimal valid requests for them."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from tests.support.api import format_time

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    media_type: str | None
    body_schema: dict | None

    @property
    def path_parameters(self):
        return re.findall(r"{(\w+)}", self.path)


def list_operations():
    operations = []
    for path, path_item in OPENAPI["paths"].items():
        for method, definition in path_item.items():
            content = definition.get("requestBody", {}).get("content", {None: {"schema": None}})
            [(media_type, body)] = content.items()
            name = definition["operationId"]
            operations.append(Operation(name, method, path, media_type, body["schema"]))
    return operations


def build_value(schema, choose_id, text, name=None):
    """Fills every field of `schema`: ids with `choose_id(name)`, and free text with `text`."""
    if "$ref" in schema:
        definition = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        return build_value(definition, choose_id, text, name)
    if "anyOf" in schema:
        return build_value(schema["anyOf"][0], choose_id, text, name)
    if "enum" in schema:
        return schema["enum"][0]
    match schema["type"], schema.get("format"):
        case "object", _:
            return {
                key: build_value(property_schema, choose_id, text, key)
                for key, property_schema in schema["properties"].items()
                if key != "deletedAt"
            }
        case "array", _:
            item = build_value(schema["items"], choose_id, text, name)
            return [item] * max(1, schema.get("minItems", 1))
        case "string", "uuid":
            return choose_id(name)
        case "string", "date-time":
            return format_time()
        case "string", _:
            return text
        case "boolean", _:
            return False
        case _:
            return 1
