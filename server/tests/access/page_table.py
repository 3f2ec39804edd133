"""Who may open each page that reads the session cookie. A missing page fails the suite."""

from tests.access.table import AWAY_DATES, OK, PUBLIC, Route, expect_for_everyone

SIGNED_IN = PUBLIC._replace(anonymous=401)
MEMBERS = SIGNED_IN._replace(non_member=404)
# An anonymous visitor gets the sign-in form.
MEMBERS_OR_FORM = MEMBERS._replace(anonymous=OK)

# `body` is the form, and a redirect counts as OK.
PAGE_ROUTES = {
    "GET /sign-in": Route(PUBLIC),
    "POST /sign-in": Route(PUBLIC, {"email": "new@example.com", "nextPath": "/account"}),
    "POST /sign-in-link/{token}": Route(expect_for_everyone(410)),
    "POST /continue/{token}": Route(expect_for_everyone(410)),
    "POST /rsvp/{token}/change": Route(expect_for_everyone(410)),
    "POST /invitation/{token}": Route(expect_for_everyone(410)),
    "POST /claim/{token}": Route(expect_for_everyone(410)),
    "POST /sign-out": Route(PUBLIC),
    "GET /join/{invite_code}": Route(PUBLIC),
    "POST /join/{invite_code}": Route(PUBLIC._replace(anonymous=422)),
    "GET /groups/{group_id}": Route(MEMBERS_OR_FORM),
    "GET /events/{occurrence_id}": Route(MEMBERS_OR_FORM),
    "POST /events/{occurrence_id}": Route(
        MEMBERS._replace(lapsed_member=403, lapsed_admin=403), {"answer": "out"}
    ),
    "GET /groups/{group_id}/balance": Route(MEMBERS_OR_FORM),
    "POST /groups/{group_id}/balance": Route(MEMBERS, {"amount": "5", "baseOwedMinor": 0}),
    "POST /groups/{group_id}/balance/withdraw": Route(MEMBERS),
    "GET /messages/{message_id}": Route(MEMBERS_OR_FORM),
    "POST /messages/{message_id}": Route(
        MEMBERS._replace(lapsed_member=403, lapsed_admin=403), {"option": "0"}
    ),
    "POST /message-link/{token}": Route(expect_for_everyone(404)),
    "POST /events/{occurrence_id}/away": Route(MEMBERS, {"isAway": "true"}),
    "GET /groups/{group_id}/usual-answer": Route(MEMBERS_OR_FORM),
    "POST /groups/{group_id}/usual-answer": Route(MEMBERS, AWAY_DATES),
    "POST /groups/{group_id}/usual-answer/{period_id}/remove": Route(MEMBERS),
    "POST /groups/{group_id}/usual-answer/{period_id}/out": Route(
        expect_for_everyone(404)._replace(anonymous=401)
    ),
    "POST /series/{series_id}/usual-answer": Route(
        MEMBERS._replace(lapsed_member=403, lapsed_admin=403), {"answer": "in"}
    ),
    "GET /account": Route(PUBLIC),
    "POST /account": Route(SIGNED_IN, {"displayName": "Pat"}),
    "POST /account/emails": Route(SIGNED_IN),
    "GET /account/groups/{group_id}/leave": Route(MEMBERS),
    "POST /account/groups/{group_id}/leave": Route(MEMBERS),
    "GET /account/export": Route(SIGNED_IN),
    "GET /account/delete": Route(SIGNED_IN),
    "POST /account/delete": Route(SIGNED_IN),
}
