"""Queries that psycopg runs directly behave like those that SQLAlchemy runs."""

import pytest
from sqlalchemy import NullPool, bindparam, create_engine, exc, inspect, select

from regulars.domain.enums import Status
from regulars.models import Group, Occurrence, Rsvp, Session, User, db
from regulars.models.entity_queries import EntityQuery
from regulars.models.prepared_queries import PreparedQuery

SELECT_NAME = select(Group.name).where(Group.id == bindparam("group_id"))
GROUP_QUERY = EntityQuery(select(Group).where(Group.id == bindparam("group_id")))


def test_enum_column_is_loaded_as_its_member(call_service, open_occurrence):
    query = PreparedQuery(select(Occurrence.status).where(Occurrence.id == open_occurrence.id))

    [[status]] = call_service(query.load_rows)

    assert status is Status.OPEN


def test_missing_parameter_is_an_error(call_service):
    with pytest.raises(exc.ProgrammingError, match="group_id"):
        call_service(PreparedQuery(SELECT_NAME).load_rows)


def test_pending_change_is_flushed_first(call_service, group):
    def rename_and_load():
        db.session.get_one(Group, group.id).name = "Renamed"
        return PreparedQuery(SELECT_NAME).load_rows(group_id=group.id)

    assert call_service(rename_and_load) == [["Renamed"]]


def test_change_to_a_loaded_entity_is_stored(call_service, group):
    def rename_group():
        [entity] = GROUP_QUERY.load_first(group_id=group.id)
        entity.name = "Renamed"

    call_service(rename_group)

    assert call_service(lambda: db.session.scalar(SELECT_NAME, {"group_id": group.id})) == "Renamed"


def test_entity_of_the_session_is_returned_again(call_service, group):
    def load_twice():
        return db.session.get(Group, group.id), *GROUP_QUERY.load_first(group_id=group.id)

    first, second = call_service(load_twice)

    assert first is second


def test_eager_relationship_is_not_joined():
    assert "users" not in EntityQuery(select(Session)).query.sql


def test_models_of_snapshots_have_no_relationship_that_would_stay_unloaded():
    models = (Group, Occurrence, Rsvp, Session, User)

    relationships = [str(item) for model in models for item in inspect(model).relationships]

    assert relationships == ["Session.user"]


def terminate_pooled_connections():
    """End every connection of a pool that has at least two, as a restart of PostgreSQL would."""
    with db.engine.connect(), db.engine.connect():
        pass
    with create_engine(db.engine.url, poolclass=NullPool).connect() as connection:
        connection.exec_driver_sql(
            """SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
               WHERE datname = current_database() AND pid <> pg_backend_pid()
                 AND usename = current_user"""
        )


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("put", "/rsvp")])
def test_lost_connections_fail_only_one_request(
    call_service, member_client, open_occurrence, method, suffix
):
    send_request = getattr(member_client, method)
    path = f"/occurrences/{open_occurrence.id}{suffix}"
    call_service(terminate_pooled_connections)

    responses = [send_request(path, json={"answer": "in"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]
