from uuid import UUID

from django.db.models import QuerySet

from apps.common.errors import NotFoundError
from apps.tours.models import Stop, Tour, TourState


def select_published_tours() -> QuerySet[Tour]:
    """Return the tours that golfers can see."""
    return Tour.objects.exclude(state=TourState.DRAFT)


def get_tour(*, tour_id: UUID, queryset: QuerySet[Tour] | None = None) -> Tour:
    """Return the tour from `queryset`, which defaults to the published tours."""
    try:
        return (select_published_tours() if queryset is None else queryset).get(id=tour_id)
    except Tour.DoesNotExist:
        raise NotFoundError("tour_not_found", "This tour is no longer available.") from None


def get_stop(*, tour: Tour, stop_id: UUID) -> Stop:
    try:
        return tour.stops.get(id=stop_id)
    except Stop.DoesNotExist:
        raise NotFoundError("stop_not_found", "This stop is no longer part of the tour.") from None
