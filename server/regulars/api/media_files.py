"""Serves the image files. An image view sends no session, so the URL is the credential."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, send_from_directory

from regulars.adapters.gif_search import BUNDLED_GIF_DIRECTORY, BUNDLED_GIF_URL_PREFIX
from regulars.schemas.media import SignatureQuery
from regulars.services.chat.photos import check_photo_exists
from regulars.services.media.storage import (
    URL_PERIOD_SECONDS,
    build_avatar_store_key,
    build_group_photo_key,
    build_photo_keys,
    check_signature,
    load_media,
)

blueprint = APIBlueprint("media_files", __name__, enable_openapi=False)

PICTURE_HEADERS = {
    "Cache-Control": f"private, max-age={URL_PERIOD_SECONDS}, immutable",
    "X-Content-Type-Options": "nosniff",
}


@blueprint.get("/media/<any(photos, thumbnails):directory>/<uuid:photo_id>.webp")
@blueprint.input(SignatureQuery, location="query")
def get_photo(directory: str, photo_id: UUID, query_data: SignatureQuery) -> Response:
    key = f"{directory}/{photo_id}.webp"
    check_signature(key, query_data.expires, query_data.signature)
    # The files of a deleted photo still exist while a report retains them.
    check_photo_exists(photo_id)
    return build_picture_response(key)


@blueprint.get("/media/reported/<uuid:photo_id>.webp")
@blueprint.input(SignatureQuery, location="query")
def get_reported_photo(photo_id: UUID, query_data: SignatureQuery) -> Response:
    check_signature(f"reported/{photo_id}.webp", query_data.expires, query_data.signature)
    key, _thumbnail_key = build_photo_keys(photo_id)
    return build_picture_response(key)


@blueprint.get("/media/avatars/<uuid:avatar_key>")
def get_avatar(avatar_key: UUID) -> Response:
    return build_picture_response(build_avatar_store_key(str(avatar_key)))


@blueprint.get("/media/groups/<uuid:photo_id>.jpg")
def get_group_photo(photo_id: UUID) -> Response:
    return build_picture_response(build_group_photo_key(str(photo_id)), "image/jpeg")


@blueprint.get(f"{BUNDLED_GIF_URL_PREFIX}/<gif_id>.gif")
def get_gif(gif_id: str) -> Response:
    return send_from_directory(BUNDLED_GIF_DIRECTORY, f"{gif_id}.gif", max_age=URL_PERIOD_SECONDS)


def build_picture_response(key: str, mimetype: str = "image/webp") -> Response:
    return Response(load_media(key), mimetype=mimetype, headers=PICTURE_HEADERS)
