"""Runs migrations on the application's engine; Flask-Migrate provides the app context."""

from alembic import context

from regulars.models import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
