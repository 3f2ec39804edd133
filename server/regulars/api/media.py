"""Uploads and GIF search."""

from uuid import UUID

from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_session, get_user
from regulars.api.uploads import accept_upload
from regulars.schemas.accounts import UserView
from regulars.schemas.media import GifListView, GifQuery, GroupPhotoView, PhotoView, UploadInput
from regulars.services.accounts import avatars
from regulars.services.accounts.user_views import build_user_view
from regulars.services.authorization import Permission, authorize_group
from regulars.services.chat import gifs, photos
from regulars.services.media import group_pictures
from regulars.services.media.storage import open_upload

blueprint = APIBlueprint("media", __name__)


@blueprint.post("/groups/<uuid:group_id>/photos")
@blueprint.auth_required(auth)
@accept_upload
@blueprint.input(UploadInput, location="files")
@blueprint.output(PhotoView, 201)
def upload_photo(group_id: UUID, files_data: UploadInput) -> PhotoView:
    access = authorize_group(get_user(), group_id, Permission.WRITE)
    return photos.build_photo_view(photos.create_photo(access, open_upload(files_data.file)))


@blueprint.post("/group-photos")
@blueprint.auth_required(auth)
@accept_upload
@blueprint.input(UploadInput, location="files")
@blueprint.output(GroupPhotoView, 201)
def upload_group_photo(files_data: UploadInput) -> GroupPhotoView:
    """Upload a photo, to send as the `photoId` of a new or edited group within an hour."""
    return group_pictures.upload_group_photo(open_upload(files_data.file))


@blueprint.put("/me/avatar")
@blueprint.auth_required(auth)
@accept_upload
@blueprint.input(UploadInput, location="files")
@blueprint.output(UserView)
def set_avatar(files_data: UploadInput) -> UserView:
    avatars.set_avatar(get_user(), open_upload(files_data.file))
    return build_user_view(get_session())


@blueprint.delete("/me/avatar")
@blueprint.auth_required(auth)
@blueprint.output(UserView)
def delete_avatar() -> UserView:
    avatars.delete_avatar(get_user())
    return build_user_view(get_session())


@blueprint.get("/gifs")
@blueprint.auth_required(auth)
@blueprint.input(GifQuery, location="query")
@blueprint.output(GifListView)
def search_gifs(query_data: GifQuery) -> GifListView:
    return gifs.search_gifs(query_data.query)
