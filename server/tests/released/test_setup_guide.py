from regulars.models import Group


def test_released_groups_have_no_setup_guide(load_rows):
    assert {group.setup_guide_expires_at for group in load_rows(Group)} == {None}
