"""Changes that send no notification, but have to refresh somebody's open screen."""

import pytest

from apps.notifications import live_updates
from apps.tours.tests.factories import expire_deadline
from apps.workflows.tests.golfer import create_group


@pytest.fixture
def is_refreshed(monkeypatch):
    """Return a function that tells whether `action` invalidates the apps of `golfer`."""

    def run_action(golfer, action):
        published_names = set()
        monkeypatch.setattr(
            live_updates,
            "publish_on_commit",
            lambda group_names, **message: published_names.update(group_names),
        )
        action()
        return live_updates.get_user_group_name(golfer.user.id) in published_names

    return run_action


def test_a_listed_car_refreshes_the_group(is_refreshed, bilal, omar):
    create_group(bilal, omar)

    assert is_refreshed(bilal, omar.create_car)


def test_a_listed_car_refreshes_nobody_outside_the_group(is_refreshed, bilal, omar, hamza):
    create_group(bilal, omar)

    assert not is_refreshed(hamza, omar.create_car)


def test_a_room_share_with_an_outsider_refreshes_the_group(is_refreshed, bilal, omar, hamza):
    create_group(bilal, omar)
    request = omar.request_room(hamza)

    assert is_refreshed(bilal, lambda: hamza.accept(request))


def test_a_cancelled_room_share_refreshes_the_group(is_refreshed, bilal, omar, hamza):
    create_group(bilal, omar)
    share = hamza.accept(omar.request_room(hamza))

    assert is_refreshed(bilal, lambda: hamza.answer(share, "cancel"))


def test_a_promotion_refreshes_the_group(is_refreshed, bilal, hamza, create_golfer):
    create_group(bilal, create_golfer(status="waitlisted"))

    assert is_refreshed(bilal, lambda: hamza.post("registration/cancel"))


def test_a_late_withdrawal_from_the_waitlist_refreshes_the_positions(is_refreshed, tour, create_golfer):
    first, second = create_golfer(status="waitlisted"), create_golfer(status="waitlisted")
    expire_deadline(tour)

    assert is_refreshed(second, lambda: first.post("registration/cancel"))


def test_a_new_seat_count_refreshes_the_passengers(is_refreshed, bilal, omar):
    car_id = bilal.create_car()
    bilal.accept(omar.request_seat(car_id))

    assert is_refreshed(omar, lambda: bilal.client.patch(f"/api/v1/cars/{car_id}", {"seatsTotal": 5}))
