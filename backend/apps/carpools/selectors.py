from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.carpools.models import Car, CarSeat
from apps.common.errors import NotFoundError
from apps.common.match_requests import RequestStatus


def calculate_share(*, total_cost: int, occupant_count: int) -> int:
    """Return `total_cost / occupant_count` rounded half up. Python's `round` rounds half to even."""
    return (2 * total_cost + occupant_count) // (2 * occupant_count)


@dataclass(frozen=True)
class Carpool:
    """A car and its accepted seats, the driver's first."""

    car: Car
    seats: list[CarSeat]

    @property
    def free_seat_count(self) -> int:
        return self.car.seats_total - len(self.passengers)

    @property
    def share_amount(self) -> int:
        return self.calculate_share_after(occupant_change=0)

    @property
    def next_share_amount(self) -> int:
        return self.calculate_share_after(occupant_change=1)

    @property
    def share_amount_after_removal(self) -> int:
        return self.calculate_share_after(occupant_change=-1 if self.passengers else 0)

    @property
    def passengers(self) -> list[User]:
        return [seat.user for seat in self.seats if seat.user_id != self.car.driver_id]

    def calculate_share_after(self, *, occupant_change: int) -> int:
        return calculate_share(
            total_cost=self.car.total_cost, occupant_count=len(self.seats) + occupant_change
        )

    def get_seat(self, user_id: UUID) -> CarSeat:
        return next(seat for seat in self.seats if seat.user_id == user_id)


def select_seats() -> QuerySet[CarSeat]:
    return CarSeat.objects.select_related("car__driver", "user")


def select_accepted_seats() -> QuerySet[CarSeat]:
    return CarSeat.objects.filter(status=RequestStatus.ACCEPTED)


def list_carpools(*, car_ids: Iterable[UUID]) -> list[Carpool]:
    seats_by_car_id = defaultdict(list)
    seats = select_accepted_seats().filter(car_id__in=car_ids).select_related("car", "user")
    for seat in seats.order_by("accepted_at"):
        seats_by_car_id[seat.car_id].append(seat)
    carpools = [Carpool(car=seats[0].car, seats=seats) for seats in seats_by_car_id.values()]
    for carpool in carpools:
        # The driver is among the occupants, which saves a join.
        carpool.car.driver = carpool.get_seat(carpool.car.driver_id).user
    return carpools


def load_carpools(*, tour_id: UUID, user_ids: Iterable[UUID]) -> dict[UUID, Carpool]:
    """Return the carpool of each of `user_ids` that has one, and of their companions."""
    seats = select_accepted_seats().filter(tour_id=tour_id, user_id__in=user_ids)
    carpools = list_carpools(car_ids=seats.values_list("car_id", flat=True))
    return {seat.user_id: carpool for carpool in carpools for seat in carpool.seats}


def find_carpool(*, tour_id: UUID, user_id: UUID) -> Carpool | None:
    return load_carpools(tour_id=tour_id, user_ids=[user_id]).get(user_id)


def get_carpool(*, car_id: UUID) -> Carpool:
    """Return the carpool of a listed car. A cancelled car has no accepted seat."""
    carpools = list_carpools(car_ids=[car_id])
    if not carpools:
        raise NotFoundError("car_not_found", "This car is no longer listed.")
    return carpools[0]


def get_car(*, car_id: UUID) -> Car:
    try:
        return Car.objects.get(id=car_id)
    except Car.DoesNotExist:
        raise NotFoundError("car_not_found", "This car is no longer listed.") from None
