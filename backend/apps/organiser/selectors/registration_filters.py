"""The subsets of a tour's registrations that the list shows and the dashboard counts."""

from collections.abc import Callable

from django.db import models
from django.db.models import Exists, OuterRef, QuerySet

from apps.carpools.models import CarSeat
from apps.common.match_requests import RequestStatus
from apps.flights.models import FlightMember
from apps.invoices.selectors import build_tour_invoices
from apps.registrations.models import Registration, RoomType, StopChoice, TransportMode
from apps.registrations.selectors import (
    select_active_registrations,
    select_newest_registrations,
    select_participants,
)
from apps.rooms.models import RoomOccupant
from apps.tours.models import Tour


class RegistrationFilter(models.TextChoices):
    SUBMITTED = "submitted"
    DRAFT = "draft"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"
    NEEDS_SEAT = "needsSeat"
    NEEDS_ROOM_MATE = "needsRoomMate"
    NEEDS_FLIGHT = "needsFlight"
    UNPAID = "unpaid"
    REFUND_DUE = "refundDue"


def select_filtered_registrations(
    *, tour: Tour, registration_filter: RegistrationFilter | None
) -> QuerySet[Registration]:
    """Return the registrations that match. Without a filter, these are all that are not cancelled."""
    match registration_filter:
        case None:
            return select_active_registrations().filter(tour=tour)
        case RegistrationFilter.NEEDS_SEAT:
            return select_registrations_without_seat(tour=tour)
        case RegistrationFilter.NEEDS_ROOM_MATE:
            return select_registrations_without_room_mate(tour=tour)
        case RegistrationFilter.NEEDS_FLIGHT:
            return select_registrations_without_flight(tour=tour)
        case RegistrationFilter.UNPAID:
            return select_registrations_by_balance(tour=tour, is_match=lambda balance: balance > 0)
        case RegistrationFilter.REFUND_DUE:
            return select_registrations_by_balance(tour=tour, is_match=lambda balance: balance < 0)
        case _:
            return select_newest_registrations(tour=tour).filter(status=registration_filter)


def select_registrations_without_seat(*, tour: Tour) -> QuerySet[Registration]:
    seats = CarSeat.objects.filter(tour=tour, user=OuterRef("user"), status=RequestStatus.ACCEPTED)
    return select_participants().filter(~Exists(seats), tour=tour, transport_mode=TransportMode.NEED_SEAT)


def select_registrations_without_room_mate(*, tour: Tour) -> QuerySet[Registration]:
    occupants = RoomOccupant.objects.filter(tour=tour, user=OuterRef("user"))
    return select_participants().filter(~Exists(occupants), tour=tour, room_type=RoomType.SHARED)


def select_registrations_without_flight(*, tour: Tour) -> QuerySet[Registration]:
    """Return the golfers who have no flight at one stop or more."""
    memberships = FlightMember.objects.filter(
        stop=OuterRef("stop"), user=OuterRef("registration__user"), status=RequestStatus.ACCEPTED
    )
    choices_without_flight = StopChoice.objects.filter(~Exists(memberships), registration=OuterRef("id"))
    return select_participants().filter(Exists(choices_without_flight), tour=tour)


def select_registrations_by_balance(*, tour: Tour, is_match: Callable[[int], bool]) -> QuerySet[Registration]:
    invoices = build_tour_invoices(tour=tour)
    return tour.registrations.filter(
        id__in=[
            registration_id
            for registration_id, invoice in invoices.items()
            if is_match(invoice.balance_amount)
        ]
    )
