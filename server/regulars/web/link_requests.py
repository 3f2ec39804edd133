"""The request for an emailed link, which every way into the pages starts with."""

from contextlib import suppress

from flask import render_template, request

from regulars.services.accounts.email_limits import REFILL_INTERVAL, EmailLimitError
from regulars.services.accounts.sign_in_links import LINK_LIFETIME, request_sign_in_link
from regulars.web.browser_sessions import find_user


def submit_link_request(
    email: str,
    *,
    next_path: str,
    display_name: str | None = None,
    invite_code: str | None = None,
    shows_email: bool = True,
) -> str:
    """Request a link, and return the "Check your email" page.

    The page is the same over the mailbox's limit, because a verified address has its own
    allowance and a refusal would therefore show that an address has no account.
    """
    with suppress(EmailLimitError):
        request_sign_in_link(
            email, next_path=next_path, display_name=display_name, invite_code=invite_code
        )
    return render_template(
        "web/link_sent.html",
        email=email if shows_email else None,
        is_joining=invite_code is not None,
        next_path=next_path,
        lifetime_minutes=LINK_LIFETIME.seconds // 60,
        refill_minutes=REFILL_INTERVAL.seconds // 60,
    )


def render_sign_in_page(next_path: str, errors: dict[str, str] | None = None) -> str:
    """The page depends on `next_path` and the visitor only, so it shows nothing of a group."""
    return render_template(
        "web/sign_in.html",
        user=find_user(),
        next_path=next_path,
        form=request.form,
        errors=errors or {},
    )
