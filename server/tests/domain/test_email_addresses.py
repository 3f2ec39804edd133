import pytest

from regulars.domain.email_addresses import parse_email_address


@pytest.mark.parametrize(
    "text",
    [
        " Pat@Example.com\n",
        "\ufeffpat@example.com",
        "pat\u200b@example.com",
        "\u202apat@example.com\u202c",
        "\u200epat@example.com\xa0",
        "mailto:pat@example.com",
        "MAILTO:pat%40example.com?subject=Hi",
        "Pat Lee <pat@example.com>",
        "Lee, Pat J. <pat@example.com>;",
        "José <pat@example.com>",
        '"pat@example.com" <pat@example.com>',
        "pat@example.com<mailto:pat@example.com>",
        "<pat@example.com>",
        "pat@example.com,",
        "Pat Lee (pat@example.com)",
        "pat@example.com (Pat Lee)",
        "'pat@example.com'",
        "[Pat@example.com](mailto:pat@example.com)",
        "Email: pat@example.com",
        "(pat@example.com).",
        "ｐａｔ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    ],
    ids=ascii,
)
def test_address_is_extracted_from_pasted_text(text):
    assert parse_email_address(text) == "pat@example.com"


@pytest.mark.parametrize(
    "address", ["o'neill+club@example.com", "'t.hart@example.com", "pat@bücher.de"]
)
def test_unusual_valid_address_is_unchanged(address):
    assert parse_email_address(address) == address


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("josé@example.com", "“é” before the @"),
        ("Jürgen <jürgen@example.com>", "“ü” before the @"),
        ("pat@example.com, sam@example.com", "one email address"),
        ("pat@example.com, Sam <sam@example.com>", "one email address"),
        ("pat lee@example.com", "like name@example.com"),
        ("pat,lee@example.com", "like name@example.com"),
        ("pat(lee@example.com", "like name@example.com"),
        ("pat@example", "like name@example.com"),
        ("Pat <>", "like name@example.com"),
        ("mailto://[", "like name@example.com"),
    ],
)
def test_refusal_names_the_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_email_address(text)
