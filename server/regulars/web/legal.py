from flask import Blueprint, render_template

from regulars.context import get_settings
from regulars.domain.limits import INVITATION_LIFETIME_DAYS, REPORT_RETENTION_DAYS

blueprint = Blueprint("legal", __name__)


@blueprint.context_processor
def get_legal_context() -> dict[str, object]:
    settings = get_settings()
    return {
        "operator_name": settings.operator_name,
        "operator_email": settings.operator_email,
        "invitation_lifetime_days": INVITATION_LIFETIME_DAYS,
        "report_retention_days": REPORT_RETENTION_DAYS,
    }


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("web/terms.html")


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    return render_template("web/privacy.html")
