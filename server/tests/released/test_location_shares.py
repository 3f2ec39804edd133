from regulars.models import LocationShare


def test_released_share_ends_with_its_session(resume_session, load_rows):
    assert len(load_rows(LocationShare)) == 1

    resume_session("ben").post("/auth/sign-out")

    assert load_rows(LocationShare) == []
