from flask import Response, jsonify, request

from regulars.context import get_settings
from regulars.domain.app_versions import APP_VERSION_HEADER, is_app_outdated
from regulars.schemas.app_versions import StoreUrlsView, UpdateRequiredResponse
from regulars.schemas.base import ErrorDetail

UPDATE_REQUIRED = ErrorDetail(
    code="update_required", message="Update Regulars to carry on", field_errors={}
)


def refuse_outdated_app() -> tuple[Response, int] | None:
    """Runs before routing errors, so an outdated app also gets 426 for a removed route."""
    settings = get_settings()
    if not is_app_outdated(request.headers.get(APP_VERSION_HEADER), settings.minimum_app_version):
        return None
    store_urls = StoreUrlsView(ios=settings.app_store_url, android=settings.play_store_url)
    body = UpdateRequiredResponse(error=UPDATE_REQUIRED, store_urls=store_urls)
    return jsonify(body.model_dump()), 426
