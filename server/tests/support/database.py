"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

from regulars.models import Place, db

# The place table holds read-only reference data.
APPLICATION_TABLES = [table for table in db.metadata.sorted_tables if table is not Place.__table__]

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/regulars")).set(
    drivername="postgresql+psycopg"
)


@contextmanager
def create_temporary_database(template="template1"):
    """Yield the URL of a copy of the database `template`, and drop it afterwards."""
    name = f"regulars_test_{secrets.token_hex(6)}"
    engine = create_engine(
        SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE {template}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
