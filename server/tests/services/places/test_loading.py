from sqlalchemy import func, select

from regulars.models import Place, db


def test_upgrade_loads_every_town(app):
    with app.app_context():
        town_count = db.session.scalar(select(func.count(Place.geonames_id.distinct())))

    assert town_count > 230_000


def test_second_upgrade_does_not_reload_the_table(app, record_queries):
    with record_queries() as statements:
        result = app.test_cli_runner().invoke(args=["db", "upgrade"])

    assert result.exit_code == 0
    assert not any("DROP INDEX" in statement for statement in statements)
