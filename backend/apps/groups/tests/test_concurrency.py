import threading
from collections import Counter
from functools import partial

import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from apps.common.tests.concurrency import run_concurrently
from apps.groups import services
from apps.groups.tests.factories import GroupFactory, GroupMemberFactory
from apps.groups.tests.helpers import INVITE_URL
from apps.tours.selectors import get_tour

pytestmark = pytest.mark.django_db(transaction=True)


def join_concurrently(golfer_count):
    clients = [create_client(user) for user in UserFactory.create_batch(golfer_count)]
    responses = run_concurrently([partial(client.post, f"{INVITE_URL}/join") for client in clients])
    return Counter(response.status_code for response in responses)


def test_one_of_twenty_golfers_gets_the_last_slot(group):
    GroupMemberFactory.create_batch(2, group=group)

    assert join_concurrently(20) == {200: 1, 409: 19}
    assert group.members.count() == 4


def test_without_the_tour_lock_the_group_exceeds_its_capacity(group, monkeypatch):
    """The control for the test above: every request passes the capacity check before any inserts."""
    GroupMemberFactory.create_batch(2, group=group)
    barrier = threading.Barrier(2)
    add_joined_member = services.add_joined_member

    def add_member_after_barrier(**kwargs):
        barrier.wait(timeout=20)
        add_joined_member(**kwargs)

    monkeypatch.setattr(services, "lock_tour", get_tour)
    monkeypatch.setattr(services, "add_joined_member", add_member_after_barrier)

    join_concurrently(2)

    assert group.members.count() == 5


def test_a_golfer_who_joins_two_groups_at_once_ends_in_one(group, friend):
    codes = [group.invite_code, GroupFactory(tour=group.tour).invite_code]

    responses = run_concurrently(
        [partial(create_client(friend).post, f"/api/v1/invites/{code}/join") for code in codes]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
