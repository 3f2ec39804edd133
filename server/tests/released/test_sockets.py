from regulars.models import SocketConnection


def test_open_socket_keeps_its_row(load_rows, released):
    assert [str(row.user_id) for row in load_rows(SocketConnection)] == [released.user_ids["ben"]]
