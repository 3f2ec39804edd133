from celery import shared_task

from regulars.services.accounts.expiry import delete_expired_rows
from regulars.services.chat.photo_cleanup import delete_orphaned_media
from regulars.services.notifications.cleanup import delete_old_outbox_rows
from regulars.services.transaction import commit


@shared_task
def delete_expired_data() -> None:
    for delete_data in (delete_expired_rows, delete_orphaned_media, delete_old_outbox_rows):
        delete_data()
        commit()
