"""Probes for load balancers and uptime monitors."""

from apiflask import APIBlueprint
from sqlalchemy import select

from regulars.models import db
from regulars.rate_limits import limiter
from regulars.services.status import CHECK_BY_NAME, find_failure

# Each request writes to the media store.
STATUS_LIMIT = "60 per minute"

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def get_readiness() -> dict[str, str]:
    """Redis is not required: sign-in and RSVP work without it."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/status")
@limiter.limit(STATUS_LIMIT)
def get_status() -> tuple[dict[str, object], int]:
    """The route is public, so it omits the causes, which `flask status` prints."""
    status_by_check = {
        name: "failing" if find_failure(check) else "ok" for name, check in CHECK_BY_NAME.items()
    }
    if "failing" in status_by_check.values():
        return {"status": "failing", "checks": status_by_check}, 503
    return {"status": "ok", "checks": status_by_check}, 200
