"""How an action changes the viewer's transport or room line."""

from dataclasses import dataclass

from apps.carpools.selectors import Carpool, calculate_share
from apps.invoices.calculation import calculate_transport_line
from apps.registrations.models import Registration
from apps.tours.models import Tour


@dataclass(frozen=True)
class BillEffect:
    current_amount: int
    new_amount: int


def calculate_joining_effect(
    *, registration: Registration, total_cost: int, occupant_count: int
) -> BillEffect:
    """For a golfer without a car who joins `occupant_count` others in one."""
    line = calculate_transport_line(
        tour=registration.tour, transport_mode=registration.transport_mode, carpool=None
    )
    return BillEffect(line.amount, calculate_share(total_cost=total_cost, occupant_count=occupant_count + 1))


def calculate_leaving_effect(*, registration: Registration, carpool: Carpool) -> BillEffect:
    restored_mode = carpool.get_seat(registration.user_id).previous_transport_mode
    line = calculate_transport_line(tour=registration.tour, transport_mode=restored_mode, carpool=None)
    return BillEffect(carpool.share_amount, line.amount)


def calculate_occupancy_effect(*, carpool: Carpool, occupant_change: int) -> BillEffect:
    """For a golfer who stays in the car while others join or leave."""
    return BillEffect(carpool.share_amount, carpool.calculate_share_after(occupant_change=occupant_change))


def calculate_sharing_effect(*, tour: Tour) -> BillEffect:
    return BillEffect(tour.single_room_fee, tour.shared_room_fee)


def calculate_unsharing_effect(*, tour: Tour) -> BillEffect:
    return BillEffect(tour.shared_room_fee, tour.single_room_fee)
