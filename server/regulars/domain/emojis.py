"""The canonical spelling of an emoji."""

from emoji import EMOJI_DATA, STATUS

VARIATION_SELECTORS = dict.fromkeys([0xFE0E, 0xFE0F])
QUALIFIED_EMOJI_BY_BARE_FORM = {
    emoji.translate(VARIATION_SELECTORS): emoji
    for emoji, data in EMOJI_DATA.items()
    if data["status"] == STATUS["fully_qualified"]
}


def normalize_emoji(text: str) -> str | None:
    """Return the fully qualified form of one emoji, or None if `text` is anything else.

    Keyboards disagree on where they put U+FE0F, and a phone needs it to draw some in colour.
    """
    return QUALIFIED_EMOJI_BY_BARE_FORM.get(text.translate(VARIATION_SELECTORS))
