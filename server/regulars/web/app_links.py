"""The files with which a phone opens the app's links in the app instead of a browser."""

from typing import Any

from flask import Blueprint

from regulars.context import get_settings
from regulars.domain.errors import NotFoundError

blueprint = Blueprint("app_links", __name__)

# The same paths as LINK_PATH_PREFIXES in the app's app.config.js.
APP_LINK_PATHS = ["/join/*", "/sign-in-link/*", "/events/*"]


@blueprint.app_template_global()
def get_store_urls() -> dict[str, str]:
    settings = get_settings()
    store_urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    return {name: url for name, url in store_urls.items() if url}


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_association() -> dict[str, Any]:
    settings = get_settings()
    if not settings.apple_team_id:
        raise NotFoundError
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.application_id}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [details]}}


@blueprint.get("/.well-known/assetlinks.json")
def get_android_association() -> list[dict[str, Any]]:
    settings = get_settings()
    if not settings.android_certificate_fingerprints:
        raise NotFoundError
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
