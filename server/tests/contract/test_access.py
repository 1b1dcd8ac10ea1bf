"""Tries every operation of the OpenAPI file, so a new route is covered without a new test."""

from io import BytesIO
from uuid import uuid4

import pytest

from dev.operations import list_operations
from tests.support.assertions import get_error

OPERATIONS = list_operations()
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.access != "public"]
INSUFFICIENT_ROLES = {"staff": ["attendee", "student", "parent"], "admin": ["student", "staff"]}


def send_request(client, operation, resolve_id=lambda *_: uuid4()):
    request = operation.build_request(resolve_id)
    if request.file is not None:
        data = {"file": (BytesIO(request.file), "upload")}
        return client.open(request.path, method=request.method, data=data)
    return client.open(request.path, method=request.method, json=request.json_body)


def test_only_the_listed_operations_are_public():
    assert {str(operation) for operation in OPERATIONS if operation.access == "public"} == {
        "GET /health",
        "GET /schools",
        "GET /auth/authorize",
        "GET /auth/callback",
        "POST /auth/token",
        "POST /auth/sign-in-code",
    }


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_request_without_a_token_is_unauthorized(session_app, operation):
    assert get_error(send_request(session_app.test_client(), operation)) == (401, "unauthorized")


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.access in INSUFFICIENT_ROLES], ids=str
)
def test_insufficient_role_is_forbidden(factory, operation):
    clients = [factory.create_client(role=role) for role in INSUFFICIENT_ROLES[operation.access]]

    assert {get_error(send_request(client, operation)) for client in clients} == {
        (403, "forbidden")
    }


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if "x-feature" in item.definition], ids=str
)
def test_disabled_feature_is_forbidden(factory, store, admin_client, operation):
    store.update(factory.school, features=[])

    assert get_error(send_request(admin_client, operation)) == (403, "feature_disabled")


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_request_with_own_ids_succeeds(admin_client, own_ids, operation):
    response = send_request(admin_client, operation, lambda _, id_name: own_ids[id_name])

    assert response.status_code < 300, response.text


@pytest.mark.parametrize(
    ("operation", "field_path"),
    [
        (operation, field_path)
        for operation in PROTECTED_OPERATIONS
        for field_path in operation.list_id_fields()
        # One bad scan must not fail its batch, so it gets an outcome instead of a status.
        if str(operation) != "POST /checkins/sync"
    ],
    ids=str,
)
def test_id_of_another_school_is_not_found(
    admin_client, own_ids, other_school_ids, operation, field_path
):
    def resolve_id(requested_path, id_name):
        return (other_school_ids if requested_path == field_path else own_ids)[id_name]

    assert get_error(send_request(admin_client, operation, resolve_id)) == (404, "not_found")
