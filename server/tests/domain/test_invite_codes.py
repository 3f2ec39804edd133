import pytest

from regulars.domain.invite_codes import INVITE_CODE_ALPHABET, parse_invite_code


@pytest.mark.parametrize(
    "text",
    [
        "K7MQ4TXD",
        " k7mq-4txd ",
        "K7MQ\u00a04TXD",
        "Ｋ７ＭＱ４ＴＸＤ",
        "https://regulars.example/join/K7MQ4TXD",
        "regulars://join/k7mq4txd",
        "Join us: https://regulars.example/join/K7MQ4TXD?from=chat. See you!",
    ],
)
def test_code_is_parsed_from_typed_or_pasted_text(text):
    assert parse_invite_code(text) == "K7MQ4TXD"


def test_alphabet_avoids_confusable_characters():
    assert set(INVITE_CODE_ALPHABET).isdisjoint("0O1IL")
