from functools import partial

import pytest

from belltower.models.audit_entry import AuditEntry
from belltower.models.user import User
from tests.support.assertions import record_queries

HEADER = "name,email,role\n"
MAYA_ROW = "Maya Okafor,maya@northfield.example,student\n"


@pytest.fixture
def import_users(upload_file):
    return partial(upload_file, "/users/import")


def get_counts(response):
    return tuple(response.json[f"{name}Count"] for name in ("created", "updated", "unchanged"))


def test_import_creates_and_updates_by_email(factory, store, import_users):
    liam = factory.create_user(name="liam", email="liam@northfield.example")

    response = import_users(HEADER + MAYA_ROW + "Liam Chen,LIAM@Northfield.example,student")

    assert get_counts(response) == (1, 1, 0)
    assert store.reload(liam).name == "Liam Chen"
    assert store.count_rows(User, name="Maya Okafor", is_active=True, is_admin=False) == 1


def test_dry_run_previews_without_writing(store, import_users):
    response = import_users(HEADER + MAYA_ROW, dryRun="true")

    assert response.json["sampleRows"] == [
        {
            "rowNumber": 2,
            "change": "create",
            "name": "Maya Okafor",
            "detail": "Student · maya@northfield.example",
        }
    ]
    assert (store.count_rows(User), store.count_rows(AuditEntry)) == (1, 0)


def test_second_import_changes_nothing(store, import_users):
    import_users(HEADER + MAYA_ROW)

    assert get_counts(import_users(HEADER + MAYA_ROW)) == (0, 0, 1)
    assert store.count_rows(AuditEntry) == 1


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (",a@northfield.example,student", "name is missing"),
        ("A" * 121 + ",a@northfield.example,student", "longer than 120"),
        ("Ana,,student", "email address is missing"),
        ("Ana,ana at school,student", "isn't an email address"),
        ("Ana,a@northfield.example,wizard", "“wizard” isn't a role"),
        ("Ana,ana@mail.example,teacher", "ends in @northfield.example"),
        ("Ana,ana@mail.example,", "ends in @northfield.example"),
        ("Ana,MAYA@northfield.example,student", "also in row 2"),
    ],
)
def test_invalid_row_blocks_the_whole_file(store, import_users, row, expected_message):
    response = import_users(HEADER + MAYA_ROW + row)

    [error] = response.json["errors"]
    assert error["rowNumber"] == 3
    assert expected_message in error["message"]
    assert (response.json["createdCount"], store.count_rows(User)) == (0, 1)


@pytest.mark.parametrize(
    ("word", "expected_role"),
    [
        ("Teacher", "staff"),
        ("STAFF", "staff"),
        ("Pupils", "student"),
        ("Guardian", "parent"),
        ("Parent / Carer", "parent"),
        ("guest", "attendee"),
        ("", "student"),
    ],
)
def test_role_is_read_from_its_synonyms(store, import_users, word, expected_role):
    import_users(f"{HEADER}Ana,ana@northfield.example,{word}")

    assert store.list_rows(User, name="Ana")[0].role == expected_role


def test_identical_row_is_skipped_with_a_warning(import_users):
    response = import_users(HEADER + MAYA_ROW + MAYA_ROW)

    assert get_counts(response) == (1, 0, 0)
    assert [warning["rowNumber"] for warning in response.json["warnings"]] == [3]


def test_absent_role_column_keeps_roles(factory, store, import_users):
    user = factory.create_user("staff")

    import_users(f"name,email\nRenamed,{user.email}")

    assert (store.reload(user).name, store.reload(user).role) == ("Renamed", "staff")


def test_import_never_demotes_an_admin(factory, store, import_users):
    admin = factory.create_user("staff", is_admin=True)

    response = import_users(f"{HEADER}Renamed,{admin.email},parent")

    assert (store.reload(admin).role, store.reload(admin).is_admin) == ("staff", True)
    assert "is an admin" in response.json["warnings"][0]["message"]


def test_import_never_reactivates(factory, store, import_users):
    user = factory.create_user(is_active=False)

    import_users(f"{HEADER}Renamed,{user.email},student")

    assert not store.reload(user).is_active


def test_same_address_in_another_school_is_untouched(other_factory, store, import_users):
    user = other_factory.create_user("parent", name="Dana", email="dana@mail.example")

    assert get_counts(import_users(f"{HEADER}Renamed,dana@mail.example,guest")) == (1, 0, 0)
    assert store.reload(user).name == "Dana"


def test_errors_are_counted_beyond_those_listed(import_users):
    result = import_users(HEADER + "Ana,invalid,student\n" * 150).json

    assert (result["errorCount"], len(result["errors"])) == (150, 100)


def test_query_count_is_independent_of_row_count(store, import_users):
    with record_queries() as baseline_statements:
        import_users(HEADER + MAYA_ROW)
    rows = "".join(f"User {n},user{n}@northfield.example,student\n" for n in range(1400))

    with record_queries() as statements:
        import_users(HEADER + rows)

    assert len(statements) == len(baseline_statements)
    assert store.count_rows(User) == 1402
