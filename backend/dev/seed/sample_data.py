"""What `npm run dev` puts into an empty database: a tour in each status, golfers and an organiser."""

from collections.abc import Sequence
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import Gender, Role, User
from apps.registrations.models import Registration, RoomType, TransportMode
from apps.registrations.services import create_registration, submit_draft, update_registration
from apps.tours.models import Tour, TourState
from apps.workflows.services.hosting import create_own_car, start_flight
from apps.workflows.services.request_sending import send_room_request
from dev.seed.golfers import register_golfers
from dev.seed.tours import FRONTIER_COURSES, KARACHI_COURSES, LAHORE_COURSES, NORTHERN_COURSES, create_tour

ORGANISER_PHONE = "+923000000001"
GOLFER_PHONE = "+923000000002"


@transaction.atomic
def create_sample_data() -> None:
    now = timezone.now()
    User.objects.create(
        phone=ORGANISER_PHONE,
        name="Farhan Ali",
        gender=Gender.MALE,
        role=Role.ORGANISER,
        profile_completed_at=now,
    )
    golfer = User.objects.create(
        phone=GOLFER_PHONE,
        name="Ayesha Khan",
        gender=Gender.FEMALE,
        is_club_member=True,
        club_name="Lahore Gymkhana",
        handicap=Decimal("12.4"),
        profile_completed_at=now,
    )
    create_open_tours(golfer=golfer)
    create_other_tours(golfer=golfer)


def create_open_tours(*, golfer: User) -> None:
    margalla_tour = create_tour(
        title="Margalla Tour",
        description="Four courses in four days, from the capital to the pines of Bhurban.",
        courses=NORTHERN_COURSES,
        days_until_start=16,
        capacity=80,
    )
    offer_cars_and_flights(registrations=register_golfers(tour=margalla_tour, golfer_count=66))

    lahore_tour = create_tour(
        title="Lahore Classic",
        description="A long weekend on the three great parkland courses of Lahore.",
        courses=LAHORE_COURSES,
        days_until_start=30,
    )
    registrations = register_golfers(tour=lahore_tour, golfer_count=24)
    offer_cars_and_flights(registrations=registrations)
    register_golfer(tour=lahore_tour, golfer=golfer)
    requester = next(each.user for each in registrations if each.user.gender == golfer.gender)
    send_room_request(tour_id=lahore_tour.id, actor=requester, partner_id=golfer.id)


def create_other_tours(*, golfer: User) -> None:
    closed_tour = create_tour(
        title="Arabian Sea Weekend",
        description="Two rounds in the sea breeze.",
        courses=KARACHI_COURSES,
        days_until_start=4,
    )
    register_golfers(tour=closed_tour, golfer_count=18)
    completed_tour = create_tour(
        title="Frontier Cup",
        description="From the old city of Peshawar up into the Swat valley.",
        courses=FRONTIER_COURSES,
        days_until_start=-45,
    )
    register_golfers(tour=completed_tour, golfer_count=12)
    register_golfer(tour=completed_tour, golfer=golfer)
    create_tour(
        title="Pines and Peaks",
        description="Hill golf, away from the heat.",
        courses=NORTHERN_COURSES[2:],
        days_until_start=90,
        state=TourState.DRAFT,
    )
    create_tour(
        title="Twin Cities Challenge",
        description="Islamabad against Rawalpindi, over two days.",
        courses=NORTHERN_COURSES[:2],
        days_until_start=50,
        state=TourState.CANCELLED,
    )


def register_golfer(*, tour: Tour, golfer: User) -> None:
    registration = create_registration(tour=tour, user=golfer, notes_accepted=True)
    changes = {
        "departure_city": "Islamabad",
        "transport_mode": TransportMode.NEED_SEAT,
        "room_type": RoomType.SHARED,
    }
    update_registration(registration=registration, changes=changes)
    submit_draft(registration=registration)


def offer_cars_and_flights(*, registrations: Sequence[Registration]) -> None:
    tour = registrations[0].tour
    drivers = [each for each in registrations if each.transport_mode == TransportMode.OWN_CAR]
    for index, driver in enumerate(drivers[:5]):
        details = {
            "seats_total": 3,
            "total_cost": 12_000 + 1_500 * index,
            "departure_city": driver.departure_city,
        }
        create_own_car(tour_id=tour.id, driver=driver.user, details=details)
    for index, stop in enumerate(tour.stops.all()):
        for creator in registrations[2 * index : 2 * index + 2]:
            start_flight(tour_id=tour.id, stop_id=stop.id, creator=creator.user)
