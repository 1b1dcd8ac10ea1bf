import pytest
from apiflask import APIBlueprint

from belltower import openapi
from belltower.app import build_api
from belltower.schemas.base import ResponseModel
from belltower.web.access import Access, require_access


class Note(ResponseModel):
    text: str


class Report(ResponseModel):
    errors: list[Note]
    warnings: list[Note]


def test_schema_without_properties_is_refused(monkeypatch):
    blueprint = APIBlueprint("reports", __name__)

    @blueprint.get("/reports")
    @require_access(Access.STAFF)
    @blueprint.output(Report)
    def get_report():
        return Report(errors=[], warnings=[])

    app = build_api()
    app.register_blueprint(blueprint)
    monkeypatch.setattr(openapi, "build_api", lambda: app)

    with pytest.raises(ValueError, match="no properties"):
        openapi.build_openapi_document()
