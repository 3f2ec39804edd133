from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from regulars.models import db


def test_migrations_from_empty_match_the_models(migrated_app):
    with migrated_app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []
