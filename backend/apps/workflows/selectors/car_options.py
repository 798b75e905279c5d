"""Cars for a golfer without one, and passengers for a driver with a free seat."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db.models import Count, Exists, F, FloatField, OuterRef, Q
from django.db.models.functions import Cast

from apps.carpools.models import Car, CarSeat
from apps.carpools.selectors import Carpool, select_accepted_seats
from apps.common.match_requests import RequestStatus
from apps.registrations.models import Registration, TransportMode
from apps.registrations.selectors import select_participants
from apps.workflows.selectors.bill_effects import calculate_joining_effect, calculate_occupancy_effect
from apps.workflows.selectors.ranking import (
    MatchOption,
    OptionKind,
    Selection,
    join_reasons,
    match_departure_city,
    order_matches_first,
)


def list_car_options(*, registrations: Sequence[Registration], selection: Selection) -> list[MatchOption]:
    """Rank by departure city, then by share. `registrations` are one golfer's, on tours without a car."""
    if not registrations:
        return []
    registration_by_tour_id = {registration.tour_id: registration for registration in registrations}
    own_seats = CarSeat.objects.filter(
        user_id=registrations[0].user_id, status__in=selection.excluded_statuses
    )
    cars = (
        Car.objects.filter(tour_id__in=registration_by_tour_id, is_cancelled=False)
        .exclude(id__in=own_seats.values("car_id"))
        .annotate(occupant_count=Count("seats", filter=Q(seats__status=RequestStatus.ACCEPTED)))
        .filter(occupant_count__lte=F("seats_total"))
        .select_related("driver")
        .order_by(
            order_matches_first(match_departure_city(registrations)),
            Cast("total_cost", FloatField()) / (F("occupant_count") + 1),
            "created_at",
        )
    )
    options = []
    for car in selection.select_rows(cars, name_path="driver__name", partition="tour_id"):
        registration = registration_by_tour_id[car.tour_id]
        options.append(
            MatchOption(
                id=car.id,
                tour_id=car.tour_id,
                kind=OptionKind.CAR,
                golfer=car.driver,
                reason=describe_departure(city=car.departure_city, own_city=registration.departure_city),
                car_id=car.id,
                open_spot_count=car.seats_total + 1 - car.occupant_count,
                note=car.note,
                bill_effect=calculate_joining_effect(
                    registration=registration, total_cost=car.total_cost, occupant_count=car.occupant_count
                ),
            )
        )
    return options


def list_seat_seekers(
    *, carpool_by_tour_id: Mapping[UUID, Carpool], selection: Selection
) -> list[MatchOption]:
    """Rank by departure city. `carpool_by_tour_id` holds the cars of one driver that have a free seat."""
    if not carpool_by_tour_id:
        return []
    cars = [carpool.car for carpool in carpool_by_tour_id.values()]
    is_own_seat = Q(tour=OuterRef("tour"), user=OuterRef("user"))
    seekers = (
        select_participants()
        .filter(
            ~Exists(select_accepted_seats().filter(is_own_seat)),
            ~Exists(
                CarSeat.objects.filter(is_own_seat, car__in=cars, status__in=selection.excluded_statuses)
            ),
            tour_id__in=carpool_by_tour_id,
            transport_mode=TransportMode.NEED_SEAT,
        )
        .select_related("user")
        .order_by(order_matches_first(match_departure_city(cars)), "submitted_at")
    )
    options = []
    for seeker in selection.select_rows(seekers, name_path="user__name", partition="tour_id"):
        carpool = carpool_by_tour_id[seeker.tour_id]
        departure = describe_departure(city=seeker.departure_city, own_city=carpool.car.departure_city)
        options.append(
            MatchOption(
                id=seeker.user_id,
                tour_id=seeker.tour_id,
                kind=OptionKind.SEAT_SEEKER,
                golfer=seeker.user,
                reason=join_reasons(departure, seeker.user.club_name),
                car_id=carpool.car.id,
                bill_effect=calculate_occupancy_effect(carpool=carpool, occupant_change=1),
            )
        )
    return options


def has_seat_to_offer(*, carpool: Carpool, user_id: UUID) -> bool:
    return carpool.car.driver_id == user_id and carpool.free_seat_count > 0


def describe_departure(*, city: str, own_city: str) -> str:
    return f"Also from {city}" if city == own_city else f"From {city}"
