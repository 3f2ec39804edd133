from celery import shared_task

from regulars.services.accounts.expiry import delete_expired_rows
from regulars.services.chat.photo_cleanup import delete_unsent_photos
from regulars.services.chat.reported_messages import delete_expired_reports
from regulars.services.idempotency import delete_expired_responses
from regulars.services.media.files import delete_due_media
from regulars.services.notifications.cleanup import delete_old_outbox_rows
from regulars.services.occurrences.away_periods import delete_expired_periods
from regulars.services.transaction import commit


@shared_task
def delete_expired_data() -> None:
    for delete_data in (
        delete_expired_rows,
        delete_expired_periods,
        delete_expired_reports,
        delete_expired_responses,
        delete_unsent_photos,
        delete_due_media,
        delete_old_outbox_rows,
    ):
        delete_data()
        commit()
