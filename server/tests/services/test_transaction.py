from sqlalchemy import select, update

from regulars.models import Occurrence, db
from regulars.services.transaction import discard_changes


def test_entity_loaded_after_a_discarded_write_reads_its_stored_value(app, open_occurrence):
    with app.app_context():
        with discard_changes():
            db.session.execute(update(Occurrence).values(title="Discarded"))
            occurrence = db.session.scalars(select(Occurrence)).one()

        assert occurrence.title == open_occurrence.title
