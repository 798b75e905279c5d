from uuid import UUID

from apps.common.errors import ConflictError
from apps.tours.models import Tour, TourStatus
from apps.tours.selectors import get_tour, select_published_tours

CANCELLED_MESSAGE = "This tour was cancelled."


def lock_tour(*, tour_id: UUID, include_drafts: bool = False) -> Tour:
    """Serialise the writes to one tour until the current transaction ends.

    Every write that checks capacity or exclusivity takes this lock before any other, so none can deadlock.
    """
    tours = Tour.objects.all() if include_drafts else select_published_tours()
    return get_tour(tour_id=tour_id, queryset=tours.select_for_update(no_key=True))


def require_open_registration(*, tour: Tour, by_organiser: bool = False) -> None:
    """Refuse a change after the deadline. With `by_organiser`, refuse it only once the tour is over."""
    if by_organiser:
        require_active_tour(tour=tour)
    elif tour.status != TourStatus.OPEN:
        is_cancelled = tour.status == TourStatus.CANCELLED
        raise ConflictError(
            "registration_closed", CANCELLED_MESSAGE if is_cancelled else "Registration closed"
        )


def require_active_tour(*, tour: Tour) -> None:
    """Refuse a change, such as a cancellation, that stays possible after the deadline."""
    if tour.status == TourStatus.CANCELLED:
        raise ConflictError("tour_cancelled", CANCELLED_MESSAGE)
    if tour.status == TourStatus.COMPLETED:
        raise ConflictError("tour_completed", "This tour is over, so it can no longer be changed.")


def lock_open_tour(*, tour_id: UUID, by_organiser: bool = False) -> Tour:
    tour = lock_tour(tour_id=tour_id)
    require_open_registration(tour=tour, by_organiser=by_organiser)
    return tour
