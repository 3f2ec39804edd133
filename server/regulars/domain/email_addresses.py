"""Email addresses as users type or paste them. A ValueError's text is shown to the user."""

import unicodedata
from email.utils import getaddresses
from urllib.parse import unquote

from email_validator import EmailNotValidError, validate_email

from regulars.domain.text import clean_line

MAILTO_SCHEME = "mailto:"


def parse_email_address(text: str) -> str:
    """Return the one address in `text`, in the lowercase form that is stored."""
    try:
        address = validate_email(extract_address(text), check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com") from error
    # Delivery to a non-ASCII local part needs SMTPUTF8, which many SMTP services lack.
    if address.smtputf8:
        character = next(character for character in address.local_part if not character.isascii())
        raise ValueError(
            f"We can’t send email to an address with “{character}” before the @. "
            "Check the spelling, or use another address."
        )
    return address.normalized.lower()


def extract_address(text: str) -> str:
    """Remove a display name, a mailto: scheme and the punctuation of a list or sentence."""
    # NFKC converts the full-width characters of East Asian keyboards.
    address = unicodedata.normalize("NFKC", clean_line(text))
    if "<" in address:
        mailboxes = getaddresses([address.replace(f"<{MAILTO_SCHEME}", "<")])
        address = ", ".join(dict.fromkeys(mailbox for _, mailbox in mailboxes if "@" in mailbox))
    elif address.lower().startswith(MAILTO_SCHEME):
        address = unquote(address[len(MAILTO_SCHEME) :].partition("?")[0])
    if address.count("@") > 1:
        raise ValueError("Enter one email address, with a single @")
    return address.strip(' ,;."“”()')
