"""Tours together with the viewer's registration."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.utils import timezone

from apps.accounts.models import User
from apps.invoices.calculation import calculate_starting_amount
from apps.registrations.models import Registration, RegistrationStatus
from apps.registrations.selectors import count_places_left, select_active_registrations, select_participants
from apps.tours.models import Stop, Tour, TourState, TourStatus
from apps.tours.selectors import get_tour, select_published_tours


@dataclass(frozen=True)
class GolferTour:
    tour: Tour
    places_left: int | None
    registration: Registration | None

    def __getattr__(self, name: str) -> Any:
        """Expose the fields of `tour`, which the API returns at the same level as the fields above."""
        return getattr(self.tour, name)


@dataclass(frozen=True)
class TourCard(GolferTour):
    cities: list[str]


@dataclass(frozen=True)
class MyTours:
    drafts: list[TourCard]
    upcoming: list[TourCard]
    past: list[TourCard]


@dataclass(frozen=True)
class TourDetails(GolferTour):
    starting_amount: int


def select_upcoming_tours() -> QuerySet[Tour]:
    tours = select_published_tours().exclude(state=TourState.CANCELLED)
    return tours.filter(end_date__gte=timezone.localdate())


def list_tour_cards(*, tours: QuerySet[Tour], user: User, window: slice = slice(None)) -> list[TourCard]:
    """Return the cards for `tours[window]`, earliest first, in two queries."""
    participants = select_participants().filter(tour=OuterRef("id"), tour__capacity__isnull=False)
    annotated_tours = tours.annotate(
        stop_cities=ArraySubquery(Stop.objects.filter(tour=OuterRef("id")).values("city")),
        participant_count=Subquery(participants.values("tour").annotate(count=Count("*")).values("count")),
    ).order_by("start_date", "created_at")[window]
    registrations = select_active_registrations().filter(
        user=user, tour_id__in=[tour.id for tour in annotated_tours]
    )
    registration_by_tour_id = {registration.tour_id: registration for registration in registrations}
    cards = []
    for tour in annotated_tours:
        registration = registration_by_tour_id.get(tour.id)
        if registration is not None:
            registration.tour, registration.user = tour, user
        cards.append(
            TourCard(
                tour=tour,
                cities=list(dict.fromkeys(tour.stop_cities)),
                places_left=tour.calculate_places_left(participant_count=tour.participant_count or 0),
                registration=registration,
            )
        )
    return cards


def list_my_tours(*, user: User) -> MyTours:
    tour_ids = select_active_registrations().filter(user=user).values("tour_id")
    cards = list_tour_cards(tours=Tour.objects.filter(id__in=tour_ids), user=user)
    drafts, submitted = filter_cards(cards, is_draft=True), filter_cards(cards, is_draft=False)
    return MyTours(
        drafts=[card for card in drafts if card.tour.status == TourStatus.OPEN],
        upcoming=[card for card in submitted if card.tour.is_active],
        past=[card for card in reversed(submitted) if not card.tour.is_active],
    )


def filter_cards(cards: Sequence[TourCard], *, is_draft: bool) -> list[TourCard]:
    return [
        card
        for card in cards
        if card.registration and (card.registration.status == RegistrationStatus.DRAFT) == is_draft
    ]


def get_tour_details(*, tour_id: UUID, user: User) -> TourDetails:
    tour = get_tour(tour_id=tour_id, queryset=select_published_tours().prefetch_related("stops"))
    return TourDetails(
        tour=tour,
        places_left=count_places_left(tour=tour),
        starting_amount=calculate_starting_amount(tour=tour, stops=list(tour.stops.all())),
        registration=select_active_registrations().filter(tour=tour, user=user).first(),
    )
