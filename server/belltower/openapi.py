"""Writes the OpenAPI file: `python -m belltower.openapi openapi.json`."""

import json
import re
import sys
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from belltower.app import build_api
from belltower.schemas.base import ErrorResponse
from belltower.schemas.socket_frames import ClientFrame, ServerFrame
from belltower.web.access import Access

JsonObject = dict[str, Any]

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def build_openapi_document() -> JsonObject:
    app = build_api()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"bearer": {"type": "http", "scheme": "bearer"}},
    )
    document = _flatten_schema_names(app.spec)
    document["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    _describe_socket_frames(document)
    _describe_operations(app, document)
    _require_described_objects(document)
    return document


def _require_described_objects(document: JsonObject) -> None:
    """APIFlask writes an empty schema, without an error, for a model that nests another twice."""
    for name, schema in document["components"]["schemas"].items():
        if schema.get("type") == "object" and not schema.get("properties"):
            raise ValueError(f"schema={name} has no properties; give each nested use its own class")


def _describe_socket_frames(document: JsonObject) -> None:
    _, frame_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(frame_schemas["$defs"])


def _flatten_schema_names(document: object) -> JsonObject:
    """APIFlask names a nested model `Parent.Child` once for each parent. Keep one `Child`."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    flattened: JsonObject = json.loads(text)
    schemas: JsonObject = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    flattened["components"]["schemas"] = dict(sorted(schemas.items()))
    return flattened


def _describe_operations(app: APIFlask, document: JsonObject) -> None:
    for rule in app.url_map.iter_rules():
        view = vars(app.view_functions[rule.endpoint])
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = rule.endpoint.replace(".", "_")
                _describe_operation(operation, view)


def _describe_operation(operation: JsonObject, view: JsonObject) -> None:
    operation["x-access"] = view["access"]
    if view["feature"] is not None:
        operation["x-feature"] = view["feature"]
    if view["access"] is not Access.PUBLIC:
        operation["security"] = [{"bearer": []}]
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"] = {"type": "string", "format": "uuid"}
    # APIFlask declares a JSON body for every status but 204.
    operation["responses"].get("302", {}).pop("content", None)
    operation["responses"].update({"4XX": ERROR_RESPONSE, "503": ERROR_RESPONSE})


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
