"""The `belltower` command. It reads the same environment as the server."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial

import click
from sqlalchemy.exc import OperationalError, ProgrammingError

from belltower.database import begin_transaction
from belltower.errors import ApiError
from belltower.jobs import run_worker
from belltower.models.enums import Role
from belltower.production import create_production_app
from belltower.services.administration import school_setup
from belltower.services.administration.schools import SchoolConfiguration
from belltower.settings import get_settings


def _require_text(value: str) -> str:
    if not value.strip():
        raise ValueError("value must not be empty")
    return value.strip()


_declare_text_option = partial(click.option, type=_require_text, required=True, metavar="TEXT")
declare_client_secret_option = _declare_text_option(
    "--client-secret",
    prompt=True,
    hide_input=True,
    help="The OpenID Connect client secret. Omit it to be prompted.",
)


@contextmanager
def _begin_command_transaction() -> Iterator[None]:
    try:
        with create_production_app().app_context(), begin_transaction():
            yield
    except ApiError as error:
        raise click.ClickException(error.message) from error
    except OperationalError as error:
        raise click.ClickException("cannot connect to the database at DATABASE_URL") from error
    except ProgrammingError as error:
        raise click.ClickException("the schema is outdated; run `alembic upgrade head`") from error


@click.group()
def main() -> None:
    """Operate a Belltower server. Needs DATABASE_URL, SECRET_KEY and PUBLIC_URL."""


@main.command("create-school")
@_declare_text_option("--name", help="The name in the app's school picker.")
@_declare_text_option("--timezone", help="An IANA zone, such as America/New_York.")
@_declare_text_option("--domain", "domains", multiple=True, help="An e-mail domain. Repeatable.")
@_declare_text_option("--issuer", help="The OpenID Connect issuer URL.")
@_declare_text_option("--client-id", help="The OpenID Connect client ID.")
@declare_client_secret_option
@_declare_text_option("--org-claim", help="hd for Google Workspace, tid for Microsoft Entra.")
@_declare_text_option("--org-id", help="The value that the organization claim must have.")
@_declare_text_option("--admin-email", help="The school account of the first admin.")
@click.option(
    "--default-role",
    type=click.Choice([Role.STUDENT.value, Role.ATTENDEE.value]),
    default=Role.STUDENT.value,
    show_default=True,
    help="The role of a member who was not imported.",
)
def create_school(
    domains: tuple[str, ...], admin_email: str, default_role: str, **options: str
) -> None:
    """Create a school, its categories and its first admin."""
    configuration = SchoolConfiguration(
        allowed_domains=list(domains), default_role=Role(default_role), **options
    )
    with _begin_command_transaction():
        school = school_setup.set_up_school(configuration, admin_email)
        callback_url = f"{get_settings().public_url}/auth/callback"
    click.echo(f"Created {school.name} with id {school.id}.")
    click.echo(f"The identity provider must allow the redirect URI {callback_url}")


@main.command("replace-client-secret")
@_declare_text_option("--name", help="The school's name.")
@declare_client_secret_option
def replace_client_secret(name: str, client_secret: str) -> None:
    """Store a new client secret. Running servers use it for the next sign-in."""
    with _begin_command_transaction():
        school_setup.replace_client_secret(name, client_secret)
    click.echo(f"Replaced the client secret of {name}.")


@main.command("run-worker")
def start_worker() -> None:
    """Run the periodic jobs until SIGINT or SIGTERM."""
    run_worker(create_production_app())
