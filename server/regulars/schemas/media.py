from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from regulars.schemas.base import InputSchema, Schema


class UploadInput(InputSchema):
    file: UploadFile


class SignatureQuery(InputSchema):
    expires: int = 0
    signature: str = ""


class GifQuery(InputSchema):
    query: Annotated[str, Field(max_length=100)] = ""


class PhotoView(Schema):
    id: UUID
    url: str = Field(description="Signed; valid for 24 to 48 hours.")
    thumbnail_url: str
    width: int
    height: int


class GroupPhotoView(Schema):
    id: str
    url: str = Field(description="A square JPEG. It needs no session, and does not expire.")


class GroupPictureView(Schema):
    emoji: str = Field(description="Shown unless `photo` is set and loads.")
    photo: GroupPhotoView | None


class GifView(Schema):
    id: str
    title: str
    url: str
    width: int
    height: int


class GifListView(Schema):
    items: list[GifView]
    next_cursor: None
