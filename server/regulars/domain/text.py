"""Cleaning of text that users type or paste."""

import unicodedata

import regex

# U+2800, the blank Braille pattern, renders as a space but has neither property.
BLANK_CLASS = r"\p{White_Space}\p{Default_Ignorable_Code_Point}\u2800"
# Joiners, variation selectors and tags change how the preceding character is rendered.
MODIFIER_CLASS = r"\p{Join_Control}\p{Variation_Selector}\p{Block=Tags}"
# Embeddings, overrides and isolates reorder the text after them. Direction marks do not.
REORDERING_CLASS = r"[\p{Bidi_Control}--[\p{Bidi_Class=L}\p{Bidi_Class=R}\p{Bidi_Class=AL}]]"
# iOS dictation and pasted rich text leave U+FFFC behind. U+1D159 has no glyph.
PLACEHOLDER_CLASS = r"\N{OBJECT REPLACEMENT CHARACTER}\N{MUSICAL SYMBOL NULL NOTEHEAD}"

LINE_BREAK_PATTERN = regex.compile(r"\R")
CONTROL_PATTERN = regex.compile(
    rf"(?V1)[[\p{{Control}}--[\n\t]]{REORDERING_CLASS}{PLACEHOLDER_CLASS}]"
)
INVISIBLE_PATTERN = regex.compile(rf"(?V1)[\p{{Default_Ignorable_Code_Point}}--[{MODIFIER_CLASS}]]")
SPACE_PATTERN = regex.compile(r"[\p{White_Space}\u2800]+")
# A combining mark needs a base character.
VISIBLE_PATTERN = regex.compile(rf"[^{BLANK_CLASS}\p{{Mark}}]")


def clean_text(text: str) -> str:
    """Return `text` trimmed and without control characters, or "" if nothing in it is visible."""
    text = CONTROL_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
    return unicodedata.normalize("NFC", text).strip() if VISIBLE_PATTERN.search(text) else ""


def clean_line(text: str) -> str:
    """Like `clean_text`, but on one line, with single spaces and no invisible characters."""
    return SPACE_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", clean_text(text))).strip()
