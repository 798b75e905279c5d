import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from apps.groups.tests.factories import GroupFactory


@pytest.fixture
def group(db):
    return GroupFactory(leader__name="Ayesha Khan", invite_code="K7QM4TXD")


@pytest.fixture
def group_url(group):
    return f"/api/v1/tours/{group.tour_id}/group"


@pytest.fixture
def leader_client(group):
    return create_client(group.leader)


@pytest.fixture
def friend(db):
    return UserFactory(name="Sana Malik", phone="+923001234567")
