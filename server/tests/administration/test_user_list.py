import pytest

from belltower.clock import get_current_time
from tests.support.assertions import get_error, record_queries


def list_names(client, **query):
    return [user["name"] for user in client.get("/users", query_string=query).json["items"]]


@pytest.mark.parametrize("query", ["nunez", "NÚÑ", "ana.n@"])
def test_search_matches_name_and_email_without_case_or_accents(factory, admin_client, query):
    factory.create_user(name="Ana Núñez", email="ana.n@northfield.example")

    assert list_names(admin_client, q=query) == ["Ana Núñez"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"role": "parent"}, ["Deactivated", "New", "Signed in"]),
        ({"role": "parent", "state": "signed_in"}, ["Signed in"]),
        ({"state": "not_signed_in"}, ["New"]),
        ({"state": "deactivated"}, ["Deactivated"]),
        ({"role": "student", "state": "signed_in"}, ["Linked"]),
    ],
)
def test_filters_by_role_and_state(factory, admin_client, query, expected_names):
    factory.create_user("parent", name="New")
    factory.create_user("parent", name="Deactivated", is_active=False)
    factory.create_client(role="parent", name="Signed in")
    factory.create_user("student", name="Linked", sso_subject="subject")

    assert list_names(admin_client, **query) == expected_names


def test_filters_by_admin_flag(admin_client, staff_client):
    assert list_names(admin_client, isAdmin="true") == [admin_client.user.name]


def test_omits_deleted_users_and_other_schools(factory, other_factory, admin_client):
    factory.create_user(deleted_at=get_current_time(), is_active=False)
    other_factory.create_user()

    page = admin_client.get("/users").json

    assert (len(page["items"]), page["totalCount"]) == (1, 1)


def test_pages_cover_every_user_once(factory, admin_client):
    for _ in range(55):
        factory.create_user(name="Sam Lee")

    first_page = admin_client.get("/users").json
    second_page = admin_client.get("/users", query_string={"cursor": first_page["nextCursor"]}).json

    assert len({user["id"] for user in first_page["items"] + second_page["items"]}) == 56


def test_query_count_is_independent_of_user_count(factory, admin_client):
    with record_queries() as baseline_statements:
        admin_client.get("/users")
    for _ in range(10):
        factory.create_user("parent")

    with record_queries() as statements:
        admin_client.get("/users")

    assert len(statements) == len(baseline_statements)


@pytest.mark.parametrize("path", ["/users", "/audit-entries", "/sign-in-slips/counts"])
def test_staff_without_admin_flag_is_refused(staff_client, path):
    assert get_error(staff_client.get(path)) == (403, "forbidden")
