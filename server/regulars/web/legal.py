from flask import Blueprint, render_template

from regulars.context import get_settings

blueprint = Blueprint("legal", __name__)


@blueprint.context_processor
def get_operator_context() -> dict[str, str | None]:
    settings = get_settings()
    return {"operator_name": settings.operator_name, "operator_email": settings.operator_email}


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("web/terms.html")


@blueprint.get("/privacy")
def show_privacy_policy() -> str:
    return render_template("web/privacy.html")
