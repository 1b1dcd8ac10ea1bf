from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from belltower.models import load_metadata


def test_migrated_schema_matches_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []
