"""Who may call each route. A route that is missing here fails the suite."""

from typing import NamedTuple

from tests.support.builders import PASSWORD, build_occurrence_body, build_series_body
from tests.support.polls import build_poll_body

OK = "ok"
UNAUTHENTICATED = "unauthenticated"
NOT_FOUND = "not_found"
ADMIN_REQUIRED = "admin_required"
READ_ONLY = "read_only"
PREMIUM_REQUIRED = "premium_required"


class Outcomes(NamedTuple):
    """OK, an error code, or the status of a page. Only `admin` has Premium."""

    anonymous: str | int
    non_member: str | int
    member: str | int
    admin: str | int
    lapsed_member: str | int
    lapsed_admin: str | int


def expect_for_everyone(outcome):
    return Outcomes(*[outcome] * len(Outcomes._fields))


def expect_for_users(outcome):
    return expect_for_everyone(outcome)._replace(anonymous=UNAUTHENTICATED)


PUBLIC = expect_for_everyone(OK)
USERS = expect_for_users(OK)
PREMIUM = expect_for_users(PREMIUM_REQUIRED)._replace(admin=OK)
WITHIN_TIER = PREMIUM._replace(non_member=OK)
READERS = USERS._replace(non_member=NOT_FOUND)
WRITERS = READERS._replace(lapsed_member=READ_ONLY, lapsed_admin=READ_ONLY)
ADMIN_READERS = READERS._replace(member=ADMIN_REQUIRED, lapsed_member=ADMIN_REQUIRED)
ADMIN_WRITERS = ADMIN_READERS._replace(lapsed_admin=READ_ONLY)
LINEUP_EDITORS = ADMIN_WRITERS._replace(admin="no_lineup")


class Route(NamedTuple):
    """`body` is JSON, FILE, or a function of the path values. `occurrence` names its state."""

    outcomes: Outcomes
    body: object = None
    occurrence: str = "imminent"
    query: dict | None = None


FILE = object()
GROUP = {"name": "Book Club", "timeZone": "Europe/London"}
ONE_OFF = build_occurrence_body(rsvpLeadDays=7, reminderLeadHours=24)
BALANCE = "/groups/{group_id}/balances/{user_id}"
AMOUNT = {"amountMinor": 500}
BREAK = {"startDate": "2027-02-01", "endDate": "2027-02-14"}
LOCATION = {"lat": 51.5, "lng": -0.1}
AWAY_DATES = {"startDate": "2027-01-23", "endDate": "2027-01-31"}
VACANCY = {"position": 0, "userId": None}
CREDENTIALS = {"email": "author@example.com", "password": PASSWORD}


def build_attendance_body(values):
    return {"records": [{"userId": str(values["user_id"]), "attended": True}]}


API_ROUTES = {
    "POST /auth/register": Route(
        PUBLIC, {"email": "new@example.com", "password": PASSWORD, "displayName": "Pat"}
    ),
    "POST /auth/sign-in": Route(PUBLIC, CREDENTIALS),
    "POST /auth/sign-in-links": Route(PUBLIC, CREDENTIALS),
    "POST /auth/sign-in-links/redeem": Route(expect_for_everyone("link_expired"), {"token": "x"}),
    "POST /auth/sign-out": Route(USERS),
    "POST /auth/verification-codes": Route(USERS),
    "POST /auth/verify-email": Route(USERS, {"verificationCode": "123456"}),
    "POST /rsvp-links/redeem": Route(
        expect_for_everyone("link_expired"), {"token": "x", "answer": "in"}
    ),
    "GET /me": Route(USERS),
    "PATCH /me": Route(USERS, {"theme": "dark"}),
    "DELETE /me": Route(USERS),
    "PUT /me/locale": Route(USERS, {"languageTag": "en-US"}),
    "PUT /me/password": Route(expect_for_users("wrong_password"), {"newPassword": PASSWORD}),
    "POST /me/email-codes": Route(expect_for_users("wrong_password"), {"email": "new@example.com"}),
    "PUT /me/email": Route(
        expect_for_users("code_expired"), {"email": "new@example.com", "verificationCode": "123456"}
    ),
    "GET /me/export": Route(USERS),
    "PUT /me/avatar": Route(PREMIUM, FILE),
    "DELETE /me/avatar": Route(USERS),
    "GET /me/blocks": Route(USERS),
    "PUT /me/blocks/{user_id}": Route(READERS),
    "DELETE /me/blocks/{user_id}": Route(USERS),
    "GET /me/calendar-feed": Route(PREMIUM),
    "POST /me/calendar-feed/rotate": Route(PREMIUM),
    "POST /me/receipts": Route(expect_for_users("purchases_unavailable"), {"receipt": "x"}),
    "PUT /me/device-token": Route(USERS, {"token": "x", "platform": "ios"}),
    "DELETE /me/device-token": Route(USERS),
    "GET /me/notification-preferences": Route(USERS),
    "PATCH /me/notification-preferences/{notification_type}": Route(PREMIUM, {"push": True}),
    "GET /me/away-periods": Route(USERS),
    "POST /me/away-periods": Route(USERS, AWAY_DATES),
    "DELETE /me/away-periods/{period_id}": Route(expect_for_users(NOT_FOUND)),
    "POST /me/away-periods/{period_id}/out-answers": Route(expect_for_users(NOT_FOUND)),
    "POST /me/invitations/{group_id}/accept": Route(READERS),
    "DELETE /me/invitations/{group_id}": Route(USERS),
    "GET /agenda": Route(USERS),
    "GET /gifs": Route(USERS),
    "GET /places/nearest": Route(USERS, query={"lat": 53.8, "lng": -1.5}),
    "GET /time-zones": Route(USERS),
    "GET /invitations/{invite_code}": Route(USERS),
    "GET /invitations/{invite_code}/card": Route(PUBLIC, query={"languageTag": "en-GB"}),
    "GET /default-group-emoji": Route(USERS, query={"name": "Padel"}),
    "GET /groups": Route(USERS),
    "POST /groups": Route(WITHIN_TIER, GROUP),
    "POST /groups/join": Route(WITHIN_TIER, lambda values: {"inviteCode": values["invite_code"]}),
    "GET /groups/{group_id}": Route(READERS),
    "PUT /groups/{group_id}": Route(ADMIN_WRITERS, GROUP),
    "DELETE /groups/{group_id}": Route(ADMIN_WRITERS),
    "DELETE /groups/{group_id}/setup-guide": Route(ADMIN_WRITERS),
    "POST /groups/{group_id}/leave": Route(READERS),
    "POST /groups/{group_id}/invite-code": Route(ADMIN_WRITERS),
    "GET /groups/{group_id}/members": Route(READERS),
    "PATCH /groups/{group_id}/members/{user_id}": Route(ADMIN_WRITERS, {"role": "admin"}),
    "DELETE /groups/{group_id}/members/{user_id}": Route(ADMIN_WRITERS),
    "POST /groups/{group_id}/members/{user_id}/claim-link": Route(
        ADMIN_WRITERS._replace(admin="has_account")
    ),
    "POST /groups/{group_id}/members/{user_id}/merge": Route(
        ADMIN_WRITERS._replace(admin="has_account"),
        lambda values: {"userId": str(values["user_id"])},
    ),
    "PUT /groups/{group_id}/members/{user_id}/name": Route(
        ADMIN_WRITERS._replace(admin="has_account"), {"displayName": "Pat"}
    ),
    "GET /groups/{group_id}/member-export": Route(ADMIN_READERS),
    "POST /groups/{group_id}/member-imports/preview": Route(ADMIN_WRITERS, {"text": "Pat"}),
    "POST /groups/{group_id}/member-imports": Route(
        ADMIN_WRITERS, {"items": [{"email": "new@example.com"}]}
    ),
    "POST /groups/{group_id}/email-invitations/{invitation_id}/resend": Route(ADMIN_WRITERS),
    "DELETE /groups/{group_id}/email-invitations/{invitation_id}": Route(ADMIN_WRITERS),
    "GET /groups/{group_id}/cost-settings": Route(ADMIN_READERS),
    "PUT /groups/{group_id}/cost-settings": Route(ADMIN_WRITERS, {"chargesNoShows": True}),
    "GET /groups/{group_id}/balance": Route(READERS),
    "PUT /groups/{group_id}/balance/claim": Route(READERS, AMOUNT),
    "DELETE /groups/{group_id}/balance/claim": Route(READERS),
    "GET /groups/{group_id}/balances": Route(ADMIN_READERS),
    "GET /groups/{group_id}/balance-export": Route(ADMIN_READERS),
    f"GET {BALANCE}": Route(ADMIN_READERS),
    f"POST {BALANCE}/payments": Route(ADMIN_WRITERS, AMOUNT),
    f"POST {BALANCE}/payments/{{payment_id}}/corrections": Route(ADMIN_WRITERS, AMOUNT),
    f"POST {BALANCE}/adjustments": Route(ADMIN_WRITERS, AMOUNT | {"note": "Bibs"}),
    f"POST {BALANCE}/claims/{{claim_id}}/confirm": Route(ADMIN_WRITERS, {}),
    f"POST {BALANCE}/claims/{{claim_id}}/reject": Route(ADMIN_WRITERS),
    "POST /groups/{group_id}/payment-reminders": Route(
        ADMIN_WRITERS._replace(admin="no_recipients")
    ),
    "PUT /occurrences/{occurrence_id}/cost": Route(
        ADMIN_WRITERS, {"costMinor": 6000}, occurrence="completed"
    ),
    "GET /groups/{group_id}/standing-answers": Route(READERS),
    "GET /groups/{group_id}/away-periods": Route(ADMIN_READERS),
    "POST /groups/{group_id}/away-periods": Route(
        ADMIN_WRITERS, lambda values: AWAY_DATES | {"userId": str(values["user_id"])}
    ),
    "DELETE /groups/{group_id}/away-periods/{period_id}": Route(ADMIN_WRITERS),
    "POST /groups/{group_id}/away-periods/{period_id}/out-answers": Route(ADMIN_WRITERS),
    "GET /groups/{group_id}/analytics": Route(ADMIN_READERS),
    "GET /groups/{group_id}/attendance-export": Route(ADMIN_READERS),
    "GET /groups/{group_id}/notification-settings": Route(ADMIN_READERS),
    "PUT /groups/{group_id}/notification-settings/{notification_type}": Route(
        ADMIN_WRITERS, {"isEnabled": False}
    ),
    "PUT /groups/{group_id}/mute": Route(READERS, {"isMuted": True}),
    "POST /groups/{group_id}/seen-revisions": Route(READERS, {"revisionIds": [1]}),
    "GET /groups/{group_id}/places": Route(ADMIN_READERS),
    "GET /groups/{group_id}/occurrences": Route(READERS),
    "POST /groups/{group_id}/occurrences": Route(ADMIN_WRITERS, ONE_OFF),
    "POST /groups/{group_id}/series": Route(ADMIN_WRITERS, build_series_body()),
    "POST /groups/{group_id}/series/preview": Route(ADMIN_READERS, build_series_body()),
    "POST /groups/{group_id}/breaks": Route(ADMIN_WRITERS, BREAK),
    "POST /groups/{group_id}/breaks/preview": Route(ADMIN_READERS, BREAK),
    "DELETE /groups/{group_id}/breaks/{break_id}": Route(ADMIN_WRITERS),
    "GET /groups/{group_id}/messages": Route(READERS),
    "POST /groups/{group_id}/messages": Route(WRITERS, {"clientId": "x", "text": "Hello"}),
    "POST /group-photos": Route(USERS, FILE),
    "POST /groups/{group_id}/photos": Route(WRITERS, FILE),
    "PUT /groups/{group_id}/read-marker": Route(READERS, {"sequence": 1}),
    "GET /groups/{group_id}/reports": Route(ADMIN_READERS),
    "DELETE /messages/{message_id}": Route(WRITERS._replace(member=ADMIN_REQUIRED)),
    "GET /messages/{message_id}/reactions": Route(READERS),
    "PUT /messages/{message_id}/reactions": Route(WRITERS, {"emoji": "👍", "isSelected": True}),
    "POST /messages/{message_id}/reports": Route(READERS),
    "DELETE /messages/{message_id}/reports": Route(ADMIN_WRITERS),
    "POST /groups/{group_id}/polls": Route(WRITERS, build_poll_body()),
    "PUT /polls/{poll_id}/vote": Route(WRITERS, {"optionIndexes": [0]}),
    "GET /polls/{poll_id}/voters": Route(READERS, query={"optionIndex": 0}),
    "POST /polls/{poll_id}/close": Route(WRITERS._replace(member=ADMIN_REQUIRED)),
    "POST /groups/{group_id}/announcements": Route(ADMIN_WRITERS, {"clientId": "x", "text": "Hi"}),
    "PUT /announcements/{announcement_id}/receipt": Route(READERS),
    "GET /announcements/{announcement_id}/receipts": Route(ADMIN_READERS, query={"isSeen": False}),
    "POST /announcements/{announcement_id}/resend": Route(ADMIN_WRITERS),
    "DELETE /announcements/{announcement_id}/pin": Route(ADMIN_WRITERS),
    "GET /series/{series_id}": Route(ADMIN_READERS),
    "PUT /series/{series_id}": Route(ADMIN_WRITERS, build_series_body()),
    "POST /series/{series_id}/preview": Route(ADMIN_READERS, build_series_body()),
    "POST /series/{series_id}/end": Route(ADMIN_WRITERS),
    "PUT /series/{series_id}/standing-answer": Route(WRITERS, {"answer": "in"}),
    "POST /occurrences/{occurrence_id}/standing-answer-offer": Route(READERS),
    "PUT /occurrences/{occurrence_id}/away": Route(READERS),
    "DELETE /occurrences/{occurrence_id}/away": Route(READERS),
    "GET /occurrences/{occurrence_id}": Route(READERS),
    "PUT /occurrences/{occurrence_id}": Route(ADMIN_WRITERS, build_occurrence_body()),
    "POST /occurrences/{occurrence_id}/cancel": Route(ADMIN_WRITERS),
    "POST /occurrences/{occurrence_id}/restore": Route(ADMIN_WRITERS),
    "POST /occurrences/{occurrence_id}/manual-reminders": Route(ADMIN_WRITERS),
    "POST /occurrences/{occurrence_id}/substitute-requests": Route(ADMIN_WRITERS),
    "PUT /occurrences/{occurrence_id}/rsvp": Route(WRITERS, {"answer": "in"}),
    "PUT /occurrences/{occurrence_id}/rsvps/{user_id}": Route(ADMIN_WRITERS, {"answer": "out"}),
    "GET /occurrences/{occurrence_id}/attendance": Route(ADMIN_READERS, occurrence="completed"),
    "PUT /occurrences/{occurrence_id}/attendance": Route(
        ADMIN_WRITERS, build_attendance_body, occurrence="completed"
    ),
    "PUT /occurrences/{occurrence_id}/not-held": Route(ADMIN_WRITERS, occurrence="completed"),
    "DELETE /occurrences/{occurrence_id}/not-held": Route(ADMIN_WRITERS, occurrence="completed"),
    "GET /occurrences/{occurrence_id}/lineup": Route(READERS),
    "POST /occurrences/{occurrence_id}/lineup/split": Route(
        ADMIN_WRITERS._replace(admin="too_few_players"), {"teamCount": 2}
    ),
    "POST /occurrences/{occurrence_id}/lineup/swap": Route(
        LINEUP_EDITORS, dict.fromkeys(["first", "second"], VACANCY)
    ),
    "POST /occurrences/{occurrence_id}/lineup/rename": Route(
        LINEUP_EDITORS, {"teamIndex": 0, "name": "Bibs"}
    ),
    "POST /occurrences/{occurrence_id}/lineup/publish": Route(LINEUP_EDITORS, {}),
    "POST /occurrences/{occurrence_id}/lineup/remove": Route(ADMIN_WRITERS, {}),
    "GET /occurrences/{occurrence_id}/skill-ratings": Route(ADMIN_READERS),
    "PUT /groups/{group_id}/members/{user_id}/skill-rating": Route(
        ADMIN_WRITERS, {"skillRating": 3}
    ),
    "GET /occurrences/{occurrence_id}/location-shares": Route(READERS),
    "POST /occurrences/{occurrence_id}/location-share": Route(WRITERS, LOCATION),
    "PUT /occurrences/{occurrence_id}/location-share": Route(
        WRITERS._replace(member="location_share_ended", admin="location_share_ended"), LOCATION
    ),
    "DELETE /occurrences/{occurrence_id}/location-share": Route(READERS),
}

# These ignore the session. Where the URL is the credential, the test sends a wrong one.
OUTCOME_BY_SESSIONLESS_ROUTE = {
    "GET /health": OK,
    "GET /ready": OK,
    "GET /status": 503,
    "GET /terms": OK,
    "GET /privacy": OK,
    "GET /assets/{filename}": 404,
    "GET /.well-known/apple-app-site-association": 404,
    "GET /.well-known/assetlinks.json": 404,
    "GET /sign-in-link/{token}": 410,
    "GET /continue/{token}": 410,
    "GET /calendar/{calendar_token}.ics": 404,
    "GET /rsvp/{token}/{answer}": 410,
    "POST /rsvp/{token}/{answer}": 410,
    "GET /unsubscribe/{token}": 404,
    "POST /unsubscribe/{token}": 404,
    "GET /invitation/{token}": 410,
    "GET /claim/{token}": 410,
    "GET /message-link/{token}": 404,
    "GET /stop-invitations/{token}": 404,
    "POST /stop-invitations/{token}": 404,
    "GET /delete-account": OK,
    "POST /delete-account": 422,
    "GET /delete-account/{token}": 410,
    "POST /delete-account/{token}": 410,
    "GET /media/avatars/{avatar_key}": NOT_FOUND,
    "GET /media/groups/{photo_id}.jpg": NOT_FOUND,
    "GET /media/{directory}/{photo_id}.webp": "link_expired",
    "GET /media/reported/{photo_id}.webp": "link_expired",
    "GET /media/gifs/{gif_id}.gif": OK,
}
