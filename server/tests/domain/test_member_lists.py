import pytest

from regulars.domain.member_lists.encodings import decode_file
from regulars.domain.member_lists.entries import parse_member_list
from regulars.domain.member_lists.tables import UnreadableListError

RENEE = ("Renée Muñoz", "renee@example.org")
BJORN = ("Björn Falk", "bjorn@example.org")
OLA = ("Ola Reed", None)


def list_people(text):
    entries = parse_member_list(text)
    assert [entry.problem for entry in entries] == [None] * len(entries)
    return [(entry.display_name, entry.email) for entry in entries]


@pytest.mark.parametrize(
    "text",
    [
        "Name,Email\nRenée Muñoz,renee@example.org\nBjörn Falk,bjorn@example.org\nOla Reed,\n",
        "E-mail address;Full name\nrenee@example.org;Renée Muñoz\nBJORN@example.org ;Björn Falk\n"
        ";Ola Reed",
        "Squad 2026;;;\r\n;;;\r\nNo.;Surname;First name;Email\r\n1;Muñoz;Renée;renee@example.org"
        "\r\n2;Falk;Björn;bjorn@example.org\r\n3;Reed;Ola;\r\n;;;\r\n",
        "Members\nName;Vorname;E-Mail\nMuñoz;Renée;renee@example.org\nFalk;Björn;bjorn@example.org"
        "\nReed;Ola;-",
        "Name,First Name,Last Name,Position,Parent email,Email\n"
        'Renée Muñoz,Renée,Muñoz,"Left\nback",x@example.org,renee@example.org\n'
        "Björn Falk,Björn,Falk,Goal,,bjorn@example.org\nOla Reed,Ola,Reed,,y@example.org,",
        "\ufeffrenee@example.org\tRenée Muñoz\rbjorn@example.org\tBjörn Falk\r\tOla Reed\r",
        "1,Renée,Muñoz,renee@example.org,07700 900123\n2,Björn,Falk,bjorn@example.org,\n"
        "3,Ola,Reed,,",
        "```csv\nRenée Muñoz,renee@example.org\nBjörn Falk,bjorn@example.org\nOla Reed,\n```",
        "Renée Muñoz, renee@example.org\nBjörn Falk - bjorn@example.org\nOla Reed",
        "Renée Muñoz (renee@example.org)\nBjörn Falk <bjorn@example.org>\nOla Reed",
        "To: Renée Muñoz <renee@example.org>, Björn Falk <bjorn@example.org>, Ola Reed",
        "Renée Muñoz <renee@example.org>; Björn Falk <bjorn@example.org>; Ola Reed;",
        "Name,Email\nRenée Muñoz,renee@example.org\nName,Email\nBjörn Falk,bjorn@example.org\n"
        "Ola Reed",
        "Renée Muñoz,Defence,renee@example.org\nBjörn Falk,Goal,bjorn@example.org\n"
        "Ola Reed,Defence,",
        "sep=;\r\nRenée Muñoz;renee@example.org\r\nBjörn Falk;bjorn@example.org\r\nOla Reed;",
        "Paid\tRenée Muñoz\trenee@example.org\nPaid\tBjörn Falk\tbjorn@example.org\n"
        "Owes\tOla Reed\t",
        "Renée;Muñoz;Red team;renee@example.org\nBjörn;Falk;Red team;bjorn@example.org\n"
        "Ola;Reed;Blue team;",
        "Name,Email,Paid\nRenée Muñoz,renee@example.org,5\nBjörn Falk,bjorn@example.org,5\n"
        "Ola Reed,,5\nTotal,,15",
        "Renée Muñoz, renee@example.org\nBjörn Falk, bjorn@example.org\nOla Reed\nTotal: 3",
    ],
)
def test_list_gives_the_same_people_in_every_form(text):
    assert list_people(text) == [RENEE, BJORN, OLA]


@pytest.mark.parametrize(
    "text",
    [
        'Name,Email\n"Muñoz, Renée",renee@example.org\n"Falk, Björn",bjorn@example.org',
        "Muñoz, Renée\trenee@example.org\nFalk, Björn\tbjorn@example.org",
        "Muñoz, Renée;renee@example.org\nFalk, Björn;bjorn@example.org",
        '"Muñoz, Renée" <renee@example.org>, "Falk, Björn" <bjorn@example.org>',
        "Muñoz, Renée <renee@example.org>; Falk, Björn <bjorn@example.org>",
    ],
)
def test_comma_inside_a_name_is_kept(text):
    assert list_people(text) == [("Muñoz, Renée", RENEE[1]), ("Falk, Björn", BJORN[1])]


@pytest.mark.parametrize("separator", [", ", ";", "\n", " "])
def test_addresses_need_no_names(separator):
    text = separator.join(["renee@example.org", "1.bjorn@example.org", "42@example.org"])

    assert list_people(text) == [
        ("", "renee@example.org"),
        ("", "1.bjorn@example.org"),
        ("", "42@example.org"),
    ]


@pytest.mark.parametrize("marker", ["1. ", "12) ", "3.", "4 - ", "- ", "• ", "5. \u2060", "6. @"])
def test_list_marker_is_no_part_of_the_name(marker):
    assert list_people(f"{marker}Ola Reed") == [OLA]


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("Ola Reed, ola@example", "like name@example.com"),
        ("Ola, ola.example.org", "without its @"),
        ("Ola Reed, ola@example.org, reed@example.org", "more than one email"),
        ("Ola Reed, Goalkeeper", "“Goalkeeper” is part of the name"),
        ("Ola, Ben, Uma", "“Ben” is part of the name"),
        ("Ola <ola@>", "like name@example.com"),
        ('"Ola Reed\nUma Roy', "quotation mark"),
        ("O" * 61, "longer than 60"),
    ],
)
def test_ambiguous_row_has_its_number_and_cause(line, expected_cause):
    entry = parse_member_list(f"Renée Muñoz, renee@example.org\n\n{line}")[-1]

    assert entry.row_number == 3
    assert expected_cause in entry.problem


def test_heading_inside_a_messenger_list_is_not_taken_for_a_person():
    entries = parse_member_list("Players:\n1. Ola Reed\nReserves:\n1. Uma Roy")

    assert [entry.display_name for entry in entries if not entry.problem] == ["Ola Reed", "Uma Roy"]


def test_email_cell_without_an_address_is_a_problem():
    [entry] = parse_member_list("Name,Email\nOla Reed,ola at example")

    assert "like name@example.com" in entry.problem


@pytest.mark.parametrize(
    "text",
    ["Sunday run\n1. Ola Reed", "Squad 2026\nOla", "Coming:\nOla", "Squad\t\nola@example.org\tOla"],
)
def test_title_without_a_header_is_not_taken_for_a_person(text):
    title, person = parse_member_list(text)

    assert "title" in title.problem
    assert person.problem is None


@pytest.mark.parametrize(
    "text",
    [
        "Sunday run\nRenée Muñoz,renee@example.org\nBjörn Falk,bjorn@example.org\nOla Reed,",
        "Sunday run,\n,\nRenée Muñoz,renee@example.org\nBjörn Falk,bjorn@example.org\nOla Reed,",
        "Sunday run\n\nRenée Muñoz\nBjörn Falk\nOla Reed",
    ],
)
def test_title_that_is_set_apart_is_not_taken_for_a_person(text):
    entries = parse_member_list(text)

    assert [entry.display_name for entry in entries if entry.problem] == ["Sunday run"]


def test_empty_rows_between_all_names_make_no_title():
    assert len(list_people("Ola Reed\n\nUma Roy\n\nIan Poe\n\nKit Moss")) == 4


def test_shared_surname_is_not_replaced_by_a_later_column():
    entries = parse_member_list("Ola,Reed,Goal\nUma,Reed,Left\nIan,Reed,Right")

    assert all(entry.problem for entry in entries)


def test_category_is_not_the_name_of_an_address_without_one():
    people = list_people("Ola Reed,Goal,\nUma Roy,Goal,\n,Goal,ian@example.org")

    assert people[-1] == ("", "ian@example.org")


def test_shared_surname_is_kept():
    people = list_people("Ola,Reed\nUma,Reed\nIan,Reed")

    assert [name for name, _ in people] == ["Ola Reed", "Uma Reed", "Ian Reed"]


@pytest.mark.parametrize(
    ("language_tag", "encoding", "name"),
    [
        ("pl-PL", "cp1250", "Łukasz Wąs"),
        ("uk", "cp1251", "Іван Петренко"),
        ("el_GR", "cp1253", "Γιώργος Παπάς"),
        ("ja-JP", "cp932", "山田太郎"),
        ("pl-PL", "utf-8", "Łukasz Wąs"),
        ("ja-JP", "utf-8", "山田太郎"),
    ],
)
def test_file_is_decoded_for_the_language_of_its_uploader(language_tag, encoding, name):
    content = f"{name};ola@example.org\r\n".encode(encoding)

    assert list_people(decode_file(content, language_tag)) == [(name, "ola@example.org")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_file_is_decoded_in_each_spreadsheet_encoding(encoding):
    content = "Renée Muñoz;renee@example.org\r\n".encode(encoding)

    assert list_people(decode_file(content)) == [RENEE]


def test_workbook_is_refused_with_advice():
    with pytest.raises(UnreadableListError, match="CSV UTF-8"):
        decode_file(b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00[Content_Types].xml")


def test_limit_does_not_count_the_header():
    assert len(parse_member_list("Name\n" + "Ola Reed\n" * 2000)) == 2000


@pytest.mark.parametrize(
    "text", ["Ola Reed\n" * 2001, "ola@example.org, " * 2001], ids=["rows", "To line"]
)
def test_list_over_the_limit_is_refused(text):
    with pytest.raises(UnreadableListError, match="2,001 rows"):
        parse_member_list(text)


@pytest.mark.parametrize("text", ["a," * 60_000, "@ " * 60_000], ids=["cells", "addresses"])
def test_list_with_too_many_values_is_refused(text):
    with pytest.raises(UnreadableListError, match="too large"):
        parse_member_list(text)
