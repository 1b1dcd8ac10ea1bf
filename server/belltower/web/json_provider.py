from typing import Any

from flask import Request, Response
from flask.json.provider import JSONProvider
from pydantic import BaseModel
from pydantic_core import from_json, to_json

from belltower.errors import InvalidInputError


class PydanticJsonProvider(JSONProvider):
    """Faster than the standard library, and refuses deep nesting, NaN and lone surrogates."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        if not self.get_data():
            return {}
        raise InvalidInputError({"body": f"body is not valid JSON: {e}"})


def send_json(model: BaseModel) -> Response:
    """For large or frequent responses: APIFlask would first copy the model into dictionaries."""
    return Response(model.model_dump_json(by_alias=True), mimetype="application/json")
