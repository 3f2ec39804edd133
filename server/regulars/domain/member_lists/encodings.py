"""From a file's bytes to text."""

from charset_normalizer import from_bytes

from regulars.domain.member_lists.tables import UnreadableListError

# A spreadsheet saves CSV in the code page of the system's language. A few names are too little
# text to tell one code page from another, so the uploader's language selects the candidate.
LANGUAGES_BY_CODE_PAGE = {
    "cp874": {"th"},
    "cp932": {"ja"},
    "cp949": {"ko"},
    "cp1250": {"bs", "cs", "hr", "hu", "pl", "ro", "sk", "sl", "sq"},
    "cp1251": {"be", "bg", "kk", "mk", "ru", "uk"},
    "cp1253": {"el"},
    "cp1254": {"az", "tr"},
    "cp1255": {"he"},
    "cp1256": {"ar", "fa", "ur"},
    "cp1257": {"et", "lt", "lv"},
}
DEFAULT_CODE_PAGE = "cp1252"
UNREADABLE_FILE_MESSAGE = (
    "We can’t read this file. Save it as “CSV UTF-8”, or copy its cells and paste them."
)


def decode_file(content: bytes, language_tag: str | None = None) -> str:
    encodings = ["utf_8", "utf_16", select_code_page(language_tag)]
    # The default threshold rejects a short text with many accents.
    match = from_bytes(content, cp_isolation=encodings, threshold=1).best()
    if match is None or "\0" in str(match):
        raise UnreadableListError(UNREADABLE_FILE_MESSAGE)
    return str(match)


def select_code_page(language_tag: str | None) -> str:
    language = (language_tag or "").replace("_", "-").partition("-")[0].lower()
    for code_page, languages in LANGUAGES_BY_CODE_PAGE.items():
        if language in languages:
            return code_page
    return DEFAULT_CODE_PAGE
