import pytest

from tests.support.costs import record_payment


@pytest.fixture
def export_lines(admin_client, group):
    def list_data_lines(delimiter=","):
        path = f"/groups/{group.id}/balance-export"
        response = admin_client.get(path, query_string={"delimiter": delimiter})
        return response.json["content"].splitlines()[1:]

    return list_data_lines


def test_rows_have_a_running_balance(group, admin_client, member, charge, export_lines):
    charge([member], 550)
    record_payment(admin_client, group, member, 1000, note="Cash")

    assert export_lines() == [
        '"User 2","2027-01-09","Share","Five-a-side",0,5.50,5.50,"GBP","",""',
        '"User 2","2027-01-10","Payment","",0,-10.00,-4.50,"GBP","Cash","User 1"',
    ]


def test_semicolons_come_with_a_decimal_comma(group, admin_client, member, export_lines):
    record_payment(admin_client, group, member, 550)

    assert ';"-5,50";"-5,50";' in export_lines(";")[0]


def test_formulas_are_escaped(builder, group, admin_client, export_lines):
    user = builder.create_member(group, display_name="=1+1")
    record_payment(admin_client, group, user, 550, note="@SUM(A1)")

    cells = export_lines()[0].split(",")

    assert (cells[0], cells[8]) == ('"\'=1+1"', '"\'@SUM(A1)"')


def test_deleted_account_has_no_name_or_note(
    group, admin_client, member, member_client, export_lines
):
    record_payment(admin_client, group, member, 550, note="From Pat")

    member_client.delete("/me")

    assert export_lines() == [
        '"(Deleted accounts)","2027-01-10","Payment","",0,-5.50,-5.50,"GBP","","User 1"'
    ]
