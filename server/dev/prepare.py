"""Creates the development database if it is missing, migrates it and seeds it once."""

import argparse

from sqlalchemy import make_url, update
from sqlalchemy.exc import OperationalError

from belltower.database import begin_transaction, db_session
from belltower.models.school import School
from belltower.services.administration.schools import list_schools
from dev.app import create_development_app
from dev.databases import create_database, drop_database
from dev.seed import seed_database
from dev.settings import DevelopmentSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevelopmentSettings()
    try:
        if arguments.reset:
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except OperationalError:
        address = make_url(settings.database_url).set(drivername="postgresql")
        raise SystemExit(
            f"Cannot connect to {address}. Start PostgreSQL, or set DATABASE_URL."
        ) from None
    with create_development_app().app_context(), begin_transaction():
        if not list_schools():
            seed_database(settings.issuer)
        # The machine's address changes between networks, and the issuer contains it.
        db_session.execute(
            update(School)
            .where(School.sso_org_id.endswith(".example"))
            .values(oidc_issuer=settings.issuer)
            .execution_options(all_schools=True)
        )


if __name__ == "__main__":
    main()
