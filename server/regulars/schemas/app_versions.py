from regulars.schemas.base import ErrorResponse, Schema


class StoreUrlsView(Schema):
    ios: str | None
    android: str | None


class UpdateRequiredResponse(ErrorResponse):
    """The body of status 426. Every released app reads it, so fields may only be added."""

    store_urls: StoreUrlsView
