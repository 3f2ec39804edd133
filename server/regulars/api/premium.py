from apiflask import APIBlueprint

from regulars.api.authentication import auth, get_session, get_user
from regulars.api.rate_limit_keys import get_user_key
from regulars.rate_limits import limiter
from regulars.schemas.accounts import UserView
from regulars.schemas.premium import CalendarFeedView, ReceiptInput
from regulars.services.accounts.user_views import build_user_view
from regulars.services.premium import calendar_feed, entitlements

# Each receipt costs a request to the store.
RECEIPT_LIMIT = "60 per 15 minutes"

blueprint = APIBlueprint("premium", __name__)


@blueprint.post("/me/receipts")
@blueprint.auth_required(auth)
@blueprint.input(ReceiptInput)
@blueprint.output(UserView)
@limiter.limit(RECEIPT_LIMIT, key_func=get_user_key)
def redeem_receipt(json_data: ReceiptInput) -> UserView:
    entitlements.redeem_receipt(get_user(), json_data.receipt)
    return build_user_view(get_session())


@blueprint.get("/me/calendar-feed")
@blueprint.auth_required(auth)
@blueprint.output(CalendarFeedView)
def get_calendar_feed() -> CalendarFeedView:
    return calendar_feed.build_feed_view(get_user())


@blueprint.post("/me/calendar-feed/rotate")
@blueprint.auth_required(auth)
@blueprint.output(CalendarFeedView)
def rotate_calendar_feed() -> CalendarFeedView:
    calendar_feed.rotate_calendar_token(get_user())
    return calendar_feed.build_feed_view(get_user())
