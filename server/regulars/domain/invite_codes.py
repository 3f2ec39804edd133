import re
import secrets
import unicodedata

INVITE_CODE_LENGTH = 8
# Omits 0, O, 1, I and L, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def parse_invite_code(text: str) -> str:
    """Return the code in `text`: a typed code, or any text that contains an invitation link."""
    normalized_text = unicodedata.normalize("NFKC", text).upper()
    link_match = re.search(r"/JOIN/([A-Z0-9-]+)", normalized_text)
    return re.sub(r"[^A-Z0-9]", "", link_match[1] if link_match else normalized_text)
