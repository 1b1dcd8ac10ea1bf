"""Builds a valid request for any operation of the OpenAPI file."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake

from dev.databases import SERVER_DIRECTORY
from dev.sample_values import SAMPLE_ID_OVERRIDES, build_sample_file, build_sample_values

JsonObject = dict[str, Any]
# Takes a field path, such as `sessions.venueId`, and the name of its ID in `create_sample_ids`.
IdResolver = Callable[[str, str], UUID]

OPENAPI_DOCUMENT: JsonObject = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
CLIENT_GENERATED_ID_NAMES = ("id", "idempotencyKey")


@dataclass(frozen=True)
class SampleRequest:
    method: str
    path: str
    json_body: JsonObject | None
    file: bytes | None


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: JsonObject

    def __str__(self) -> str:
        return f"{self.method} {self.path}"

    @property
    def access(self) -> str:
        return str(self.definition["x-access"])

    @property
    def is_paginated(self) -> bool:
        return any(item["name"] == "cursor" for item in self.definition.get("parameters", []))

    def list_id_fields(self) -> list[str]:
        """Return the path of every field that refers to a row."""
        field_paths = []

        def record_field(field_path: str, _id_name: str) -> UUID:
            field_paths.append(field_path)
            return uuid4()

        self.build_request(record_field)
        return field_paths

    def build_request(self, resolve_id: IdResolver) -> SampleRequest:
        """Fill the required fields and every field that refers to a row."""
        builder = _ValueBuilder(resolve_id, SAMPLE_ID_OVERRIDES.get(str(self), {}))
        path = self.path.format(**builder.build_object(self._get_parameter_schema("path")))
        query = urlencode(builder.build_object(self._get_parameter_schema("query")))
        content = self.definition.get("requestBody", {}).get("content", {})
        body_schema = content.get("application/json", {}).get("schema")
        return SampleRequest(
            self.method,
            f"{path}?{query}" if query else path,
            json_body=builder.build_value(body_schema, "") if body_schema else None,
            file=build_sample_file(self.path) if "multipart/form-data" in content else None,
        )

    def _get_parameter_schema(self, location: str) -> JsonObject:
        items = [item for item in self.definition.get("parameters", []) if item["in"] == location]
        return {
            "properties": {item["name"]: item["schema"] for item in items},
            "required": [item["name"] for item in items if item.get("required")],
        }


class _ValueBuilder:
    def __init__(self, resolve_id: IdResolver, id_overrides: dict[str, str]) -> None:
        self.resolve_id = resolve_id
        self.id_overrides = id_overrides
        self.sample_values = build_sample_values()

    def build_object(self, schema: JsonObject, prefix: str = "") -> JsonObject:
        return {
            name: self.build_value(field_schema, prefix + name)
            for name, field_schema in schema["properties"].items()
            if name in schema.get("required", []) or _contains_reference(name, field_schema)
        }

    def build_value(self, schema: JsonObject, field_path: str) -> Any:
        schema, name = _resolve_schema(schema), field_path.rpartition(".")[2]
        if name in self.sample_values:
            return self.sample_values[name]
        if "properties" in schema:
            return self.build_object(schema, f"{field_path}." if field_path else "")
        if "items" in schema:
            return [self.build_value(schema["items"], field_path)]
        if schema.get("format") == "uuid":
            id_name = to_snake(name).removesuffix("s")
            return str(self.resolve_id(field_path, self.id_overrides.get(id_name, id_name)))
        if "enum" in schema:
            return schema["enum"][0]
        return {"string": uuid4().hex[:12], "integer": 1, "number": 1, "boolean": True}[
            schema["type"]
        ]


def _resolve_schema(schema: JsonObject) -> JsonObject:
    if "$ref" in schema:
        return _resolve_schema(
            OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
        )
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _contains_reference(name: str, schema: JsonObject) -> bool:
    schema = _resolve_schema(schema)
    if "items" in schema:
        return _contains_reference(name, schema["items"])
    if "properties" in schema:
        return any(_contains_reference(*field) for field in schema["properties"].items())
    return schema.get("format") == "uuid" and name not in CLIENT_GENERATED_ID_NAMES


def list_operations() -> list[Operation]:
    return [
        Operation(method.upper(), path, definition)
        for path, definitions in sorted(OPENAPI_DOCUMENT["paths"].items())
        for method, definition in definitions.items()
    ]
