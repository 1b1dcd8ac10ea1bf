from itertools import chain

import pytest
from click.testing import CliRunner

from belltower import cli
from belltower.models.category import Category
from belltower.models.school import School
from belltower.models.user import User
from belltower.services.keys import decrypt_secret
from tests.support.sign_in import SignInFlow, build_google_claims
from tests.support.table_search import find_text_in_tables

SCHOOL_OPTIONS = {
    "--name": "Hillcrest High",
    "--timezone": "Europe/London",
    "--domain": "Hillcrest.example",
    "--issuer": "https://sso.hillcrest.example",
    "--client-id": "belltower",
    "--client-secret": "first-secret",
    "--org-claim": "hd",
    "--org-id": "hillcrest.example",
    "--admin-email": "Head@hillcrest.example",
    "--default-role": "student",
}


@pytest.fixture
def run_command(app, monkeypatch):
    monkeypatch.setattr(cli, "create_production_app", lambda: app)
    return lambda *arguments, **options: CliRunner().invoke(cli.main, arguments, **options)


@pytest.fixture
def create_school(run_command):
    return lambda overrides=(): run_command(
        "create-school", *chain(*(SCHOOL_OPTIONS | dict(overrides)).items())
    )


def test_new_school_has_seven_categories(create_school, store):
    assert create_school().exit_code == 0
    assert store.count_rows(Category) == 7


def test_first_admin_signs_in_as_an_admin(app, create_school, store, provider_url):
    create_school({"--issuer": provider_url})
    sign_in_flow = SignInFlow(app, store.list_rows(School)[0], provider_url)
    claims = build_google_claims("head@hillcrest.example", hd="hillcrest.example", name="Ada Head")

    me = sign_in_flow.get_me(sign_in_flow.sign_in(claims)).json

    assert (me["name"], me["role"], me["isAdmin"]) == ("Ada Head", "staff", True)


def test_client_secret_is_encrypted_at_rest(create_school, engine):
    assert create_school().exit_code == 0
    assert find_text_in_tables(engine, "first-secret") == []


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"--domain": "Gmail.com"}, "public mail domain"),
        ({"--domain": "yahoo.co.uk"}, "public mail domain"),
        ({"--domain": "@hillcrest.example"}, "not a domain name"),
        ({"--timezone": "Mars/Olympus"}, "not an IANA time zone"),
        ({"--timezone": "US/Eastern"}, "not an IANA time zone"),
        ({"--admin-email": "head,deputy@hillcrest.example"}, "not an address at"),
        ({"--issuer": "http://sso.hillcrest.example"}, "must use HTTPS"),
        ({"--issuer": "https://login.microsoftonline.com/common/v2.0"}, "the tenant's issuer"),
        ({"--admin-email": "head@other.example"}, "not an address at hillcrest.example"),
        ({"--default-role": "staff"}, "'staff' is not one of"),
        ({"--org-id": " "}, "must not be empty"),
    ],
)
def test_invalid_option_is_refused_with_its_cause(create_school, store, overrides, expected_text):
    result = create_school(overrides)

    assert result.exit_code != 0
    assert expected_text in result.output
    assert store.count_rows(School) == 0


def test_entra_tenant_is_accepted(create_school):
    issuer = "https://login.microsoftonline.com/tenant-1/v2.0"

    result = create_school({"--issuer": issuer, "--org-claim": "tid", "--org-id": "tenant-1"})

    assert result.exit_code == 0


def test_duplicate_name_is_refused(create_school, store):
    create_school()

    result = create_school({"--name": "hillcrest high"})

    assert "a school with name='hillcrest high' exists" in result.output
    assert store.count_rows(User) == 1


def test_client_secret_is_replaced_from_the_prompt(app, factory, store, run_command):
    run_command("replace-client-secret", "--name", factory.school.name, input="second-secret\n")

    with app.app_context():
        client_secret = decrypt_secret(store.reload(factory.school).encrypted_oidc_client_secret)
    assert client_secret == b"second-secret"


def test_replacing_the_secret_of_an_unknown_school_is_refused(run_command):
    result = run_command("replace-client-secret", "--name", "Nowhere", "--client-secret", "secret")

    assert (result.exit_code, result.output) == (1, "Error: name: no school has name='Nowhere'\n")


def test_run_worker_starts_the_jobs_with_the_production_app(app, run_command, monkeypatch):
    worker_apps = []
    monkeypatch.setattr(cli, "run_worker", worker_apps.append)

    run_command("run-worker")

    assert worker_apps == [app]
