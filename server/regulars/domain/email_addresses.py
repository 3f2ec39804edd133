"""Email addresses as users type or paste them. A ValueError's text is shown to the user."""

import re
import unicodedata
from urllib.parse import unquote

from email_validator import EmailNotValidError, validate_email

from regulars.domain.text import clean_line

MAILTO_SCHEME = "mailto:"
# Splits at a label's colon and at paired brackets, whose content it captures. A space, a comma or
# an unpaired bracket can be a typo inside an address, so none of them is a delimiter.
DELIMITER_PATTERN = re.compile(r": |<(.*?)>|\((.*?)\)|\[(.*?)\]")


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
    """Remove a display name, a label, a mailto: scheme and the surrounding punctuation."""
    # NFKC converts the full-width characters of East Asian keyboards.
    segments = DELIMITER_PATTERN.split(unicodedata.normalize("NFKC", clean_line(text)))
    candidates = (unwrap_address(segment) for segment in segments if segment)
    addresses = {candidate for candidate in candidates if "@" in candidate}
    if sum(address.count("@") for address in addresses) > 1:
        raise ValueError("Enter one email address, with a single @")
    return next(iter(addresses), "")


def unwrap_address(segment: str) -> str:
    address = segment.strip(' ,;."“”‘’').lower()
    if address.startswith(MAILTO_SCHEME):
        return unquote(address.removeprefix(MAILTO_SCHEME).partition("?")[0])
    # An apostrophe can start an address, but cannot end one.
    return address.strip("'") if address.endswith("'") else address
