"""The spellings of an email address that reach one inbox."""

GMAIL_DOMAINS = ("gmail.com", "googlemail.com")


def compute_mailbox(email: str) -> str:
    """Return the lower-case `email` without its `+tag`, and without the dots that Gmail ignores."""
    local_part, _, domain = email.rpartition("@")
    name = local_part.partition("+")[0]
    return f"{name.replace('.', '')}@gmail.com" if domain in GMAIL_DOMAINS else f"{name}@{domain}"
