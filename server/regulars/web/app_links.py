"""Landing pages for the app's links, and the files with which a phone skips them."""

from typing import Any
from uuid import UUID

from flask import Blueprint, render_template, request

from regulars.context import get_settings
from regulars.domain.errors import InvalidFieldError, NotFoundError
from regulars.rate_limits import limiter
from regulars.services.groups.invitations import find_invited_group
from regulars.services.groups.memberships import count_members

blueprint = Blueprint("app_links", __name__)

# The same paths as LINK_PATH_PREFIXES in the app's app.config.js.
APP_LINK_PATHS = ["/join/*", "/sign-in-link/*", "/events/*"]
# Only unknown codes count, so a whole club can open its invitation from one network.
UNKNOWN_CODE_LIMIT = "60 per 10 minutes"


def render_landing_page(template_name: str, **context: Any) -> str:
    settings = get_settings()
    store_urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    return render_template(
        f"web/{template_name}",
        store_urls={name: url for name, url in store_urls.items() if url},
        **context,
    )


@blueprint.get("/sign-in-link/<token>")
def show_sign_in_link(token: str) -> str:
    """The token is neither checked nor used here: the app redeems it."""
    return render_landing_page("sign_in_link.html", token=token)


@blueprint.get("/join/<invite_code>")
@limiter.limit(UNKNOWN_CODE_LIMIT, deduct_when=lambda response: response.status_code == 404)
def show_invitation(invite_code: str) -> tuple[str, int]:
    try:
        group = find_invited_group(invite_code)
    except InvalidFieldError:
        return render_template("web/unknown_invitation.html"), 404
    page = render_landing_page("invitation.html", group=group, member_count=count_members(group.id))
    return page, 200


@blueprint.get("/events/<uuid:occurrence_id>")
def show_occurrence_link(occurrence_id: UUID) -> str:
    """The page is the same for every id, since its visitor may not be a member."""
    return render_landing_page("members_only.html", noun="event", path=f"events/{occurrence_id}")


@blueprint.get("/groups/<uuid:group_id>")
def show_group_link(group_id: UUID) -> str:
    if request.args.get("tab") == "chat":
        noun, path = "chat", f"groups/{group_id}?tab=chat"
    else:
        noun, path = "group", f"groups/{group_id}"
    return render_landing_page("members_only.html", noun=noun, path=path)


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
