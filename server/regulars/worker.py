"""The production entry of the Celery worker and beat."""

from regulars.wsgi import app

celery = app.extensions["celery"]
