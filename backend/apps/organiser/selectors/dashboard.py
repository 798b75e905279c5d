from dataclasses import dataclass

from apps.invoices.selectors import build_tour_invoices
from apps.organiser.selectors.course_orders import CourseOrder, list_course_orders
from apps.organiser.selectors.registration_filters import (
    select_registrations_without_flight,
    select_registrations_without_room_mate,
    select_registrations_without_seat,
)
from apps.organiser.selectors.registrations import count_registrations_by_status
from apps.registrations.models import RegistrationStatus
from apps.tours.models import Tour


@dataclass(frozen=True)
class Dashboard:
    counts: dict[str, int]
    places_left: int | None
    needs_seat_count: int
    needs_room_mate_count: int
    needs_flight_count: int
    unpaid_count: int
    refund_due_count: int
    paid_amount: int
    unpaid_amount: int
    refund_due_amount: int
    course_orders: list[CourseOrder]


def build_dashboard(*, tour: Tour) -> Dashboard:
    counts = count_registrations_by_status(tour=tour)
    invoices = build_tour_invoices(tour=tour).values()
    balances = [invoice.balance_amount for invoice in invoices]
    unpaid_amounts = [balance for balance in balances if balance > 0]
    refund_amounts = [-balance for balance in balances if balance < 0]
    return Dashboard(
        counts=counts,
        places_left=tour.calculate_places_left(participant_count=counts[RegistrationStatus.SUBMITTED]),
        needs_seat_count=select_registrations_without_seat(tour=tour).count(),
        needs_room_mate_count=select_registrations_without_room_mate(tour=tour).count(),
        needs_flight_count=select_registrations_without_flight(tour=tour).count(),
        unpaid_count=len(unpaid_amounts),
        refund_due_count=len(refund_amounts),
        paid_amount=sum(invoice.paid_amount for invoice in invoices),
        unpaid_amount=sum(unpaid_amounts),
        refund_due_amount=sum(refund_amounts),
        course_orders=list_course_orders(tour=tour),
    )
