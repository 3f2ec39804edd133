from celery import shared_task

from regulars.services import status


@shared_task
def record_heartbeat() -> None:
    status.record_heartbeat()
