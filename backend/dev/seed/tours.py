"""Sample tours on real courses. Their fees and hotels are made up."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from django.utils import timezone

from apps.tours.models import CaddyCategory, Stop, Tour, TourState

NORTHERN_COURSES = [
    ("Islamabad Golf Club", "Islamabad"),
    ("Rawalpindi Golf Club", "Rawalpindi"),
    ("Margalla Greens Golf Club", "Islamabad"),
    ("Bhurban Golf Club", "Bhurban"),
]
LAHORE_COURSES = [
    ("Lahore Gymkhana Golf Club", "Lahore"),
    ("Royal Palm Golf & Country Club", "Lahore"),
    ("Defence Raya Golf & Country Club", "Lahore"),
]
KARACHI_COURSES = [("Karachi Golf Club", "Karachi"), ("Arabian Sea Country Club", "Karachi")]
FRONTIER_COURSES = [("Peshawar Golf Club", "Peshawar"), ("Kabal Golf Course", "Swat")]

IMPORTANT_NOTES = """Collared shirts and soft spikes are required at every course.

Carry your CNIC: some clubs are inside cantonments.

Be at the first tee 20 minutes before your tee time.

Fees are estimates until registration closes, and are due a week before departure."""


def create_tour(
    *,
    title: str,
    description: str,
    courses: Sequence[tuple[str, str]],
    days_until_start: int,
    state: TourState = TourState.PUBLISHED,
    capacity: int | None = None,
) -> Tour:
    """Create a tour with one stop a day, whose registration closes a week before it starts."""
    start_date = timezone.localdate() + timedelta(days=days_until_start)
    tour = Tour.objects.create(
        title=title,
        description=description,
        important_notes=IMPORTANT_NOTES,
        contact_phone="+923000000001",
        start_date=start_date,
        end_date=start_date + timedelta(days=len(courses) - 1),
        registration_closes_at=timezone.make_aware(
            datetime.combine(start_date - timedelta(days=7), time(18))
        ),
        state=state,
        capacity=capacity,
        single_room_fee=18_000,
        shared_room_fee=10_000,
        accommodation_note="Breakfast is included.",
        organiser_transport_fee=6_000,
        transport_note="The coach leaves from the clubhouse car park at 5:30 am.",
        payment_instructions="Pay by bank transfer or JazzCash, with your name as the reference.",
    )
    Stop.objects.bulk_create(
        Stop(
            tour=tour,
            order=index + 1,
            course_name=course_name,
            city=city,
            date=start_date + timedelta(days=index),
            fee9=5_000 + 500 * (index % 2),
            fee18=8_000 + 1_000 * (index % 2),
            cart_fee=3_000,
            lunch_included=index % 2 == 0,
            lunch_note="barbecue, 1 pm" if index == 0 else "",
            hotel_name=f"{city} Club Lodge",
        )
        for index, (course_name, city) in enumerate(courses)
    )
    CaddyCategory.objects.create(tour=tour, order=1, name="A class", fee_per_round=1_500)
    CaddyCategory.objects.create(tour=tour, order=2, name="B class", fee_per_round=1_000)
    return tour
