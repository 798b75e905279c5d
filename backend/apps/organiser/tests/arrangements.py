"""Accepted arrangements, written straight to the database."""

from django.utils import timezone

from apps.carpools.models import Car
from apps.flights.models import Flight
from apps.groups.models import Group
from apps.payments.models import Payment
from apps.rooms.models import RoomShare


def arrange_car(driver, *passengers):
    tour = driver.tour
    car = Car.objects.create(
        tour=tour, driver=driver.user, seats_total=3, total_cost=12_000, departure_city="Lahore"
    )
    for registration in (driver, *passengers):
        car.seats.create(tour=tour, user=registration.user, status="accepted", accepted_at=timezone.now())


def arrange_room(first, second):
    tour = first.tour
    share = RoomShare.objects.create(tour=tour, requester=first.user, partner=second.user, status="accepted")
    for occupant, room_mate in ((first, second), (second, first)):
        share.occupants.create(
            tour=tour, user=occupant.user, room_mate=room_mate.user, previous_room_type="shared"
        )


def arrange_flight(stop, *registrations, tee_time=None):
    flight = Flight.objects.create(
        tour=stop.tour, stop=stop, creator=registrations[0].user, tee_time=tee_time
    )
    for registration in registrations:
        flight.members.create(
            tour=stop.tour, stop=stop, user=registration.user, status="accepted", accepted_at=timezone.now()
        )


def arrange_group(leader, *members):
    group = Group.objects.create(tour=leader.tour, leader=leader.user, invite_code=leader.id.hex[:8])
    for registration in (leader, *members):
        group.members.create(
            tour=leader.tour, user=registration.user, status="joined", joined_at=timezone.now()
        )


def arrange_payment(registration, amount):
    Payment.objects.create(
        tour=registration.tour,
        user=registration.user,
        kind="payment",
        amount=amount,
        date=timezone.localdate(),
        method="cash",
        recorded_by=registration.user,
    )


def arrange_everything(first, second, *, tee_time=None):
    """Put two golfers in one group, car and room, and in one flight at every stop."""
    arrange_group(first, second)
    arrange_car(first, second)
    arrange_room(first, second)
    for stop in first.tour.stops.all():
        arrange_flight(stop, first, second, tee_time=tee_time)
