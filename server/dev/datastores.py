"""Creates and removes what a dev server keeps in PostgreSQL and Redis."""

import psycopg
import redis
from click import ClickException
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_postgresql(settings: DevSettings) -> psycopg.Connection:
    """Connect to the maintenance database, from which others can be created and dropped."""
    url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"Cannot connect to PostgreSQL: start it or set DATABASE_URL ({reason})"
        raise ClickException(message) from error


def connect_to_redis(settings: DevSettings) -> redis.Redis:
    try:
        client = redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
        client.ping()
    except (redis.RedisError, ValueError) as error:
        message = f"Cannot connect to Redis: start it or set REDIS_URL ({error})"
        raise ClickException(message) from error
    return client


def create_database_if_missing(settings: DevSettings) -> None:
    name = make_url(settings.database_url).database
    with connect_to_postgresql(settings) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            message = f"Cannot create database {name}: set DATABASE_URL to a role with CREATEDB"
            raise ClickException(message) from error


def drop_database(settings: DevSettings) -> None:
    name = sql.Identifier(make_url(settings.database_url).database)
    with connect_to_postgresql(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_keys(settings: DevSettings) -> None:
    """Delete Celery's keys. Rate-limit counters have another format and expire by themselves."""
    with connect_to_redis(settings) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)
