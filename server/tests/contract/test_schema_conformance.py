import schemathesis
from hypothesis import HealthCheck, settings
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from belltower.app import build_api
from dev.databases import SERVER_DIRECTORY

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schema.app = build_api()


def replace_ids(value, own_ids, name=""):
    """Point generated IDs at existing rows, so that requests get past the 404."""
    if isinstance(value, dict):
        return {key: replace_ids(item, own_ids, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, own_ids, name.removesuffix("s")) for item in value]
    return str(own_ids.get(to_snake(name), value)) if isinstance(value, str) else value


@schema.parametrize()
@settings(max_examples=15, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, app, factory, admin_client, own_ids):
    case.path_parameters = replace_ids(case.path_parameters, own_ids)
    case.body = replace_ids(case.body, own_ids)
    # A new token each time, because signing out revokes the last one.
    headers = {"Authorization": f"Bearer {factory.create_access_token(admin_client.user)}"}

    case.validate_response(case.call(app=app, headers=headers), checks=CHECKS)
