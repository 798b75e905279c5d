"""Cars for a golfer without one, and passengers for a driver with a free seat."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, Q

from apps.carpools.models import Car, CarSeat
from apps.carpools.selectors import Carpool
from apps.common.match_requests import RequestStatus
from apps.registrations.models import Registration, TransportMode
from apps.registrations.selectors import select_participants
from apps.workflows.selectors.bill_effects import calculate_joining_effect, calculate_occupancy_effect
from apps.workflows.selectors.ranking import (
    GolferProfile,
    MatchOption,
    OptionKind,
    Selection,
    describe_departure,
    join_reasons,
    list_candidates,
)


def list_car_options(*, registrations: Sequence[Registration], selection: Selection) -> list[MatchOption]:
    """Rank by departure city, then by share. `registrations` are one golfer's, on tours without a car."""
    if not registrations:
        return []
    own = {registration.tour_id: registration for registration in registrations}
    own_seats = CarSeat.objects.filter(
        user_id=registrations[0].user_id, status__in=selection.excluded_statuses
    )
    cars = (
        Car.objects.filter(
            tour_id__in=own, seats__status=RequestStatus.ACCEPTED, driver__name__icontains=selection.search
        )
        .exclude(id__in=own_seats.values("car_id"))
        .annotate(occupant_count=Count("seats"))
        .filter(occupant_count__lte=F("seats_total"))
        .values_list(
            "id",
            "tour_id",
            "departure_city",
            "total_cost",
            "seats_total",
            "occupant_count",
            "note",
            "created_at",
            "driver_id",
            "driver__name",
            "driver__club_name",
            "driver__handicap",
            named=True,
        )
    )
    ranked_cars = sorted(
        cars,
        key=lambda car: (
            car.departure_city != own[car.tour_id].departure_city,
            car.total_cost / (car.occupant_count + 1),
            car.created_at,
        ),
    )
    return [
        MatchOption(
            id=car.id,
            tour_id=car.tour_id,
            kind=OptionKind.CAR,
            golfer=GolferProfile(
                car.driver_id, car.driver__name, car.driver__club_name, car.driver__handicap
            ),
            reason=describe_departure(city=car.departure_city, own_city=own[car.tour_id].departure_city),
            car_id=car.id,
            open_spot_count=car.seats_total + 1 - car.occupant_count,
            note=car.note,
            bill_effect=calculate_joining_effect(
                registration=own[car.tour_id], total_cost=car.total_cost, occupant_count=car.occupant_count
            ),
        )
        for car in selection.select_rows(ranked_cars, get_partition=lambda car: car.tour_id)
    ]


def list_seat_seekers(
    *, carpool_by_tour_id: Mapping[UUID, Carpool], selection: Selection
) -> list[MatchOption]:
    """Rank by departure city. `carpool_by_tour_id` holds the cars of one driver that have a free seat."""
    if not carpool_by_tour_id:
        return []
    cars = {tour_id: carpool.car for tour_id, carpool in carpool_by_tour_id.items()}
    excluding_seats = CarSeat.objects.filter(
        Q(status=RequestStatus.ACCEPTED) | Q(car__in=cars.values(), status__in=selection.excluded_statuses),
        tour=OuterRef("tour"),
        user=OuterRef("user"),
    )
    available_registrations = select_participants().filter(
        ~Exists(excluding_seats), tour_id__in=cars, transport_mode=TransportMode.NEED_SEAT
    )
    seekers = list_candidates(registrations=available_registrations, search=selection.search)
    ranked_seekers = sorted(
        seekers, key=lambda seeker: seeker.departure_city != cars[seeker.tour_id].departure_city
    )
    return [
        MatchOption(
            id=seeker.user_id,
            tour_id=seeker.tour_id,
            kind=OptionKind.SEAT_SEEKER,
            golfer=seeker.profile,
            reason=join_reasons(
                describe_departure(city=seeker.departure_city, own_city=cars[seeker.tour_id].departure_city),
                seeker.club_name,
            ),
            car_id=cars[seeker.tour_id].id,
            bill_effect=calculate_occupancy_effect(
                carpool=carpool_by_tour_id[seeker.tour_id], occupant_change=1
            ),
        )
        for seeker in selection.select_rows(ranked_seekers, get_partition=lambda seeker: seeker.tour_id)
    ]
