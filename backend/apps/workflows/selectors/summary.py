from dataclasses import dataclass
from uuid import UUID

from apps.announcements.models import Announcement
from apps.announcements.services import RECIPIENT_STATUSES
from apps.invoices.calculation import calculate_invoice
from apps.payments.selectors import load_payments
from apps.registrations.models import RegistrationStatus
from apps.registrations.selectors import (
    count_places_left,
    get_registration,
    get_waitlist_position,
    load_stop_choices,
)
from apps.tours.models import Tour
from apps.workflows.selectors.arrangements import load_arrangements
from apps.workflows.selectors.companions import (
    MyCar,
    MyFlight,
    MyGroup,
    MyRoom,
    build_my_car,
    build_my_flight,
    build_my_group,
    build_my_room,
)
from apps.workflows.selectors.registration_details import RegistrationDetails


@dataclass(frozen=True)
class Summary:
    tour: Tour
    registration: RegistrationDetails
    will_be_waitlisted: bool
    group: MyGroup | None
    car: MyCar | None
    room: MyRoom | None
    flights: list[MyFlight]
    announcements: list[Announcement]


def build_summary(*, tour_id: UUID, user_id: UUID) -> Summary:
    registration = get_registration(tour_id=tour_id, user_id=user_id, include_cancelled=True)
    tour = registration.tour
    is_draft = registration.status == RegistrationStatus.DRAFT
    arrangements = load_arrangements(tour_id=tour_id, user_ids=[user_id])[user_id]
    group, carpool, room = arrangements.group, arrangements.carpool, arrangements.room
    choices = load_stop_choices(registration_ids=[registration.id])[registration.id]
    invoice = calculate_invoice(
        tour=tour,
        registration=registration,
        choices=choices,
        carpool=carpool,
        room_occupant=room,
        payments=load_payments(tour_id=tour_id, user_ids=[user_id])[user_id],
    )
    return Summary(
        tour=tour,
        registration=RegistrationDetails(
            registration=registration,
            stop_choices=choices,
            invoice=invoice,
            group_id=group.group.id if group else None,
            waitlist_position=get_waitlist_position(registration=registration),
        ),
        will_be_waitlisted=is_draft and count_places_left(tour=tour) == 0,
        group=build_my_group(user_id=user_id, roster=group) if group else None,
        car=build_my_car(registration=registration, carpool=carpool) if carpool else None,
        room=build_my_room(tour=tour, occupant=room) if room else None,
        flights=[
            build_my_flight(user_id=user_id, roster=roster)
            for roster in arrangements.flight_by_stop_id.values()
        ],
        announcements=list(tour.announcements.all()) if registration.status in RECIPIENT_STATUSES else [],
    )
