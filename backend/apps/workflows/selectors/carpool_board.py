from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, Subquery

from apps.carpools.selectors import Carpool, calculate_share, find_carpool, list_carpools, select_seats
from apps.common.match_requests import RequestStatus
from apps.registrations.models import Registration
from apps.registrations.selectors import get_participant, select_participants
from apps.tours.models import TourStatus
from apps.workflows.selectors.bill_effects import (
    BillEffect,
    calculate_joining_effect,
    calculate_occupancy_effect,
)
from apps.workflows.selectors.board import Board, PendingRequest
from apps.workflows.selectors.car_options import list_car_options, list_seat_seekers
from apps.workflows.selectors.companions import MyCar, build_my_car
from apps.workflows.selectors.pending_requests import MatchType
from apps.workflows.selectors.ranking import ListPage


@dataclass(frozen=True)
class CarpoolBoard(Board):
    my_car: MyCar | None


@dataclass(frozen=True)
class CarQuote:
    bill_effect: BillEffect
    full_car_share_amount: int


def build_carpool_board(*, tour_id: UUID, user_id: UUID, page: ListPage) -> CarpoolBoard:
    registration = get_participant(tour_id=tour_id, user_id=user_id)
    is_open = registration.tour.status == TourStatus.OPEN
    carpool = find_carpool(tour_id=tour_id, user_id=user_id)
    if carpool is None:
        options = list_car_options(registrations=[registration], selection=page) if is_open else []
        return CarpoolBoard(registration, list_passenger_requests(registration), page, options, my_car=None)

    is_driver = carpool.car.driver_id == user_id
    can_offer = is_open and is_driver and carpool.free_seat_count > 0
    return CarpoolBoard(
        registration=registration,
        requests=list_driver_requests(carpool) if is_driver else [],
        page=page,
        options=list_seat_seekers(carpool_by_tour_id={tour_id: carpool}, selection=page) if can_offer else [],
        my_car=build_my_car(registration=registration, carpool=carpool),
    )


def list_passenger_requests(registration: Registration) -> list[PendingRequest]:
    seats = (
        select_seats()
        .filter(tour_id=registration.tour_id, user_id=registration.user_id, status=RequestStatus.REQUESTED)
        .order_by("created_at")
    )
    occupant_counts = {
        carpool.car.id: len(carpool.seats)
        for carpool in list_carpools(car_ids=[seat.car_id for seat in seats])
    }
    return [
        PendingRequest(
            request=seat,
            match_type=MatchType.CARPOOL,
            golfer=seat.car.driver,
            description=f"{'Offers you a seat' if seat.is_offer else 'You asked for a seat'}"
            f" · from {seat.car.departure_city}",
            bill_effect=calculate_joining_effect(
                registration=registration,
                total_cost=seat.car.total_cost,
                occupant_count=occupant_counts[seat.car_id],
            ),
            note=seat.car.note,
        )
        for seat in seats
        # A car can be cancelled between the two queries.
        if seat.car_id in occupant_counts
    ]


def list_driver_requests(carpool: Carpool) -> list[PendingRequest]:
    passengers = select_participants().filter(tour=OuterRef("tour"), user=OuterRef("user"))
    seats = (
        select_seats()
        .filter(car=carpool.car, status=RequestStatus.REQUESTED)
        .annotate(passenger_city=Subquery(passengers.values("departure_city")))
        .order_by("created_at")
    )
    return [
        PendingRequest(
            request=seat,
            match_type=MatchType.CARPOOL,
            golfer=seat.user,
            description=f"{'You offered a seat' if seat.is_offer else 'Asks for a seat'}"
            f" · from {seat.passenger_city}",
            bill_effect=calculate_occupancy_effect(carpool=carpool, occupant_change=1),
        )
        for seat in seats
    ]


def quote_car(*, tour_id: UUID, user_id: UUID, total_cost: int, seats_total: int) -> CarQuote:
    """Return what listing a car, or changing the listed one, would do to the driver's bill."""
    registration = get_participant(tour_id=tour_id, user_id=user_id)
    carpool = find_carpool(tour_id=tour_id, user_id=user_id)
    if carpool is None:
        effect = calculate_joining_effect(registration=registration, total_cost=total_cost, occupant_count=0)
    else:
        new_share = calculate_share(total_cost=total_cost, occupant_count=len(carpool.seats))
        effect = BillEffect(carpool.share_amount, new_share)
    return CarQuote(effect, calculate_share(total_cost=total_cost, occupant_count=seats_total + 1))
