from functools import partial

from apiflask import APIBlueprint, EmptySchema

from regulars.api.authentication import auth, find_session, get_session, get_user
from regulars.api.rate_limit_keys import (
    get_password_and_network_key,
    get_password_key,
    get_session_key,
    get_user_key,
)
from regulars.models import Session
from regulars.rate_limits import FAILED_ATTEMPT_LIMIT, IP_ADDRESS_LIMIT, is_refusal, limiter
from regulars.schemas.accounts import (
    EmailChangeInput,
    EmailChangeRequestInput,
    LinkRedemptionInput,
    LinkRedemptionView,
    PasswordChangeInput,
    ProfileInput,
    RegistrationInput,
    SessionView,
    SignInInput,
    SignInLinkInput,
    UserView,
    VerificationInput,
)
from regulars.schemas.locales import LocaleInput
from regulars.services.accounts import accounts, email_changes, email_verification, sign_in_links
from regulars.services.accounts.sessions import revoke_sessions
from regulars.services.accounts.user_views import build_session_view, build_user_view

# Counts every request, since each either tests the password or emails a new address.
EMAIL_CHANGE_LIMIT = "10 per hour"
NETWORK_PASSWORD_LIMIT = f"{FAILED_ATTEMPT_LIMIT}; 20 per day"
# For all networks together. It takes 50 networks to reach it, because of NETWORK_PASSWORD_LIMIT.
ACCOUNT_PASSWORD_LIMIT = "1000 per day"

blueprint = APIBlueprint("accounts", __name__)

limit_wrong_passwords = partial(
    limiter.limit,
    deduct_when=is_refusal,
    error_message="Too many wrong passwords were tried. Get a sign-in link, or try again later.",
)


@blueprint.post("/auth/register")
@blueprint.input(RegistrationInput)
@blueprint.output(SessionView, 201)
@limiter.limit(IP_ADDRESS_LIMIT)
def register_user(json_data: RegistrationInput) -> SessionView:
    return build_session_view(accounts.register_user(json_data))


@blueprint.post("/auth/sign-in")
@blueprint.input(SignInInput)
@blueprint.output(SessionView)
@limiter.limit(IP_ADDRESS_LIMIT, deduct_when=is_refusal)
@limit_wrong_passwords(NETWORK_PASSWORD_LIMIT, key_func=get_password_and_network_key)
@limit_wrong_passwords(ACCOUNT_PASSWORD_LIMIT, key_func=get_password_key)
def sign_in(json_data: SignInInput) -> SessionView:
    return build_session_view(accounts.sign_in_with_password(json_data))


@blueprint.post("/auth/sign-in-links")
@blueprint.input(SignInLinkInput)
@blueprint.output(EmptySchema, 204)
@limiter.limit(IP_ADDRESS_LIMIT)
def request_sign_in_link(json_data: SignInLinkInput) -> str:
    sign_in_links.request_sign_in_link(json_data.email)
    return ""


@blueprint.post("/auth/sign-in-links/redeem")
@blueprint.input(LinkRedemptionInput)
@blueprint.output(LinkRedemptionView)
def redeem_sign_in_link(json_data: LinkRedemptionInput) -> LinkRedemptionView:
    return sign_in_links.redeem_sign_in_link(json_data, find_session())


@blueprint.post("/auth/verification-codes")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def request_verification_code() -> str:
    email_verification.request_verification_code(get_user())
    return ""


@blueprint.post("/auth/verify-email")
@blueprint.auth_required(auth)
@blueprint.input(VerificationInput)
@blueprint.output(UserView)
def verify_email(json_data: VerificationInput) -> UserView:
    email_verification.verify_email(get_user(), json_data.verification_code)
    return build_user_view(get_session())


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, 204)
def sign_out() -> str:
    revoke_sessions(Session.id == get_session().id)
    return ""


@blueprint.get("/me")
@blueprint.auth_required(auth)
@blueprint.output(UserView)
def get_profile() -> UserView:
    return build_user_view(get_session())


@blueprint.patch("/me")
@blueprint.auth_required(auth)
@blueprint.input(ProfileInput)
@blueprint.output(UserView)
def update_profile(json_data: ProfileInput) -> UserView:
    accounts.update_profile(get_user(), json_data)
    return build_user_view(get_session())


@blueprint.put("/me/locale")
@blueprint.auth_required(auth)
@blueprint.input(LocaleInput)
@blueprint.output(EmptySchema, 204)
def update_locale(json_data: LocaleInput) -> str:
    """Set the date order and clock of the user's emails, pushes and web pages."""
    accounts.update_locale(get_user(), json_data)
    return ""


@blueprint.put("/me/password")
@blueprint.auth_required(auth)
@blueprint.input(PasswordChangeInput)
@blueprint.output(UserView)
@limiter.limit(FAILED_ATTEMPT_LIMIT, key_func=get_session_key, deduct_when=is_refusal)
def change_password(json_data: PasswordChangeInput) -> UserView:
    accounts.change_password(get_session(), json_data)
    return build_user_view(get_session())


@blueprint.post("/me/email-codes")
@blueprint.auth_required(auth)
@blueprint.input(EmailChangeRequestInput)
@blueprint.output(EmptySchema, 204)
@limiter.limit(EMAIL_CHANGE_LIMIT, key_func=get_user_key)
def request_email_change(json_data: EmailChangeRequestInput) -> str:
    email_changes.request_email_change(get_session(), json_data)
    return ""


@blueprint.put("/me/email")
@blueprint.auth_required(auth)
@blueprint.input(EmailChangeInput)
@blueprint.output(UserView)
def change_email(json_data: EmailChangeInput) -> UserView:
    email_changes.change_email(get_session(), json_data)
    return build_user_view(get_session())
