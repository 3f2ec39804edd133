"""Probes for load balancers. Redis is not required: sign-in and RSVP work without it."""

from apiflask import APIBlueprint
from sqlalchemy import select

from regulars.models import db

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    db.session.execute(select(1))
    return {"status": "ok"}
