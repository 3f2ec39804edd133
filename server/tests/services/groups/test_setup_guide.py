import pytest

GROUP_BODY = {"name": "Run club", "description": "", "timeZone": "UTC", "defaultThreshold": 0}


@pytest.fixture
def creator(builder):
    return builder.create_user()


@pytest.fixture
def creator_client(creator, create_client):
    return create_client(creator)


@pytest.fixture
def new_group(creator_client):
    return creator_client.post("/groups", json=GROUP_BODY).json


@pytest.fixture
def join_new_group(builder, create_client, new_group):
    """Return a function that makes a new user join, and returns the user and their client."""

    def join():
        user = builder.create_user()
        client = create_client(user)
        client.post("/groups/join", json={"inviteCode": new_group["inviteCode"]})
        return user, client

    return join


def get_setup_guide(client, group):
    return client.get(f"/groups/{group['id']}").json["setupGuide"]


def set_role(client, group, user, role):
    response = client.patch(f"/groups/{group['id']}/members/{user.id}", json={"role": role})
    assert response.status_code < 300


def test_creator_of_a_new_group_has_the_guide(new_group):
    assert new_group["setupGuide"] == {"hasPeople": False}


def test_second_member_completes_the_people_step(creator_client, new_group, join_new_group):
    join_new_group()

    assert get_setup_guide(creator_client, new_group) == {"hasPeople": True}


@pytest.mark.parametrize("email", [None, "noor@example.com"])
def test_added_person_completes_the_people_step(creator_client, new_group, email):
    items = [{"displayName": "Noor", "email": email}]

    creator_client.post(f"/groups/{new_group['id']}/member-imports", json={"items": items})

    assert get_setup_guide(creator_client, new_group) == {"hasPeople": True}


@pytest.mark.parametrize("role", ["member", "admin"])
def test_other_members_have_no_guide(creator_client, new_group, join_new_group, role):
    user, client = join_new_group()

    set_role(creator_client, new_group, user, role)

    assert get_setup_guide(client, new_group) is None


def test_demoted_creator_has_no_guide(creator, creator_client, new_group, join_new_group):
    user, client = join_new_group()
    set_role(creator_client, new_group, user, "admin")

    set_role(client, new_group, creator, "member")

    assert get_setup_guide(creator_client, new_group) is None


def test_deletion_ends_the_guide(creator_client, new_group):
    creator_client.delete(f"/groups/{new_group['id']}/setup-guide")

    assert get_setup_guide(creator_client, new_group) is None


def test_guide_expires_after_14_days(creator_client, new_group, clock):
    clock.advance(days=14)

    assert get_setup_guide(creator_client, new_group) is None
