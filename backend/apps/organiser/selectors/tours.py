from uuid import UUID

from django.db.models import Case, Count, F, Q, QuerySet, When
from django.utils import timezone

from apps.registrations.models import RegistrationStatus
from apps.tours.models import Tour, TourState
from apps.tours.selectors import get_tour


def select_organiser_tours() -> QuerySet[Tour]:
    """Return every tour with its counts: current ones soonest first, then past ones latest first."""
    is_current = Q(state=TourState.DRAFT) | (
        Q(end_date__gte=timezone.localdate()) & ~Q(state=TourState.CANCELLED)
    )
    return (
        Tour.objects.annotate(
            submitted_count=count_registrations(RegistrationStatus.SUBMITTED),
            waitlisted_count=count_registrations(RegistrationStatus.WAITLISTED),
            draft_count=count_registrations(RegistrationStatus.DRAFT),
        )
        .prefetch_related("stops")
        .order_by(Case(When(is_current, then=F("start_date"))).asc(nulls_last=True), "-start_date", "id")
    )


def get_any_tour(*, tour_id: UUID) -> Tour:
    """Return the tour even when it is a draft."""
    return get_tour(tour_id=tour_id, queryset=Tour.objects.all())


def get_organiser_tour(*, tour_id: UUID) -> Tour:
    return get_tour(tour_id=tour_id, queryset=select_organiser_tours())


def count_registrations(status: RegistrationStatus) -> Count:
    return Count("registrations", filter=Q(registrations__status=status))
