"""The dev entry of the Celery worker and beat."""

from dev.wsgi import app

celery = app.extensions["celery"]
