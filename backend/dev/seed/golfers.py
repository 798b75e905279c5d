"""Fills a tour with made-up golfers. The same tour size always gives the same choices."""

import random
from decimal import Decimal

from django.utils import timezone

from apps.accounts.models import Gender, User
from apps.registrations.models import (
    LAST_STEP,
    Equipment,
    Holes,
    Registration,
    RegistrationStatus,
    RoomType,
    StopChoice,
    TransportMode,
)
from apps.tours.models import Tour

FIRST_NAMES = {
    Gender.FEMALE: ["Sana", "Mahnoor", "Zara", "Hina", "Nadia", "Rabia", "Amna", "Sadia", "Mariam"],
    Gender.MALE: [
        "Bilal",
        "Omar",
        "Hamza",
        "Faisal",
        "Imran",
        "Usman",
        "Kamran",
        "Tariq",
        "Danish",
        "Saad",
        "Zain",
    ],
}
LAST_NAMES = [
    "Malik",
    "Raza",
    "Sheikh",
    "Qureshi",
    "Butt",
    "Chaudhry",
    "Afridi",
    "Mirza",
    "Abbasi",
    "Siddiqui",
    "Niazi",
    "Baig",
    "Gill",
]
CLUB_BY_CITY = {
    "Lahore": "Lahore Gymkhana",
    "Islamabad": "Islamabad Club",
    "Karachi": "Karachi Golf Club",
    "Peshawar": "Peshawar Golf Club",
}
INSTRUCTIONS = [
    "Vegetarian lunch, please.",
    "I need left-handed rental clubs.",
    "An early tee time, if possible.",
]


def register_golfers(*, tour: Tour, golfer_count: int) -> list[Registration]:
    """Create `golfer_count` accounts, each with a submitted registration for `tour`."""
    generator = random.Random(golfer_count)
    first_index = User.objects.count()
    registrations = [
        build_registration(tour=tour, index=first_index + offset, generator=generator)
        for offset in range(golfer_count)
    ]
    User.objects.bulk_create(registration.user for registration in registrations)
    Registration.objects.bulk_create(registrations)

    stops = list(tour.stops.all())
    caddy_categories = [None, *tour.caddy_categories.all()]
    choices = []
    for registration in registrations:
        holes = Holes.NINE if generator.random() < 0.15 else Holes.EIGHTEEN
        caddy_category = generator.choice(caddy_categories)
        equipment = generator.choice(Equipment.values)
        instructions = generator.choice(INSTRUCTIONS) if generator.random() < 0.08 else ""
        choices += [
            StopChoice(
                registration=registration,
                stop=stop,
                holes=holes,
                caddy_category=caddy_category,
                equipment=equipment,
                instructions=instructions,
            )
            for stop in stops
        ]
    StopChoice.objects.bulk_create(choices)
    return registrations


def build_registration(*, tour: Tour, index: int, generator: random.Random) -> Registration:
    now = timezone.now()
    gender = Gender.FEMALE if generator.random() < 0.3 else Gender.MALE
    first_names = FIRST_NAMES[gender]
    city = generator.choices(list(CLUB_BY_CITY), weights=[4, 3, 1, 1])[0]
    is_club_member = generator.random() < 0.7
    user = User(
        phone=f"+92333{index:07}",
        name=f"{first_names[index % len(first_names)]} {LAST_NAMES[index % len(LAST_NAMES)]}",
        gender=gender,
        is_club_member=is_club_member,
        club_name=CLUB_BY_CITY[city] if is_club_member else "",
        handicap=Decimal(generator.randint(20, 280)) / 10,
        profile_completed_at=now,
    )
    return Registration(
        tour=tour,
        user=user,
        status=RegistrationStatus.SUBMITTED,
        current_step=LAST_STEP,
        departure_city=city,
        transport_mode=generator.choices(TransportMode.values, weights=[2, 5, 3])[0],
        room_type=generator.choices(RoomType.values, weights=[1, 2])[0],
        notes_accepted_at=now,
        submitted_at=now,
    )
