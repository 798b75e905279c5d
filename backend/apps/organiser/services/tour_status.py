"""The transitions of a tour's state. Repeating one changes nothing."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.common.errors import ConflictError, InvalidInputError
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import Notification, NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.organiser.services.tour_validation import NO_STOPS_MESSAGE
from apps.registrations.selectors import select_active_registrations
from apps.registrations.waitlist import promote_waitlist
from apps.tours.models import Tour, TourState
from apps.tours.services import lock_tour, require_active_tour


@transaction.atomic
def publish_tour(*, tour_id: UUID) -> None:
    tour = lock_tour(tour_id=tour_id, include_drafts=True)
    require_active_tour(tour=tour)
    if tour.state != TourState.DRAFT:
        return
    if not tour.stops.exists():
        raise InvalidInputError({"stops": NO_STOPS_MESSAGE})
    require_future_deadline(tour=tour)
    save_state(tour=tour, state=TourState.PUBLISHED)


@transaction.atomic
def close_registration(*, tour_id: UUID) -> None:
    tour = lock_published_tour(tour_id=tour_id)
    require_active_tour(tour=tour)
    save_state(tour=tour, state=TourState.CLOSED_EARLY)


@transaction.atomic
def reopen_registration(*, tour_id: UUID) -> None:
    tour = lock_published_tour(tour_id=tour_id)
    require_active_tour(tour=tour)
    require_future_deadline(tour=tour)
    save_state(tour=tour, state=TourState.PUBLISHED)
    promote_waitlist(tour=tour)


@transaction.atomic
def cancel_tour(*, tour_id: UUID) -> None:
    tour = lock_published_tour(tour_id=tour_id)
    if tour.state == TourState.CANCELLED:
        return
    require_active_tour(tour=tour)
    save_state(tour=tour, state=TourState.CANCELLED)
    # Nobody can answer a request or an invitation of a cancelled tour.
    Notification.objects.filter(
        tour_id=tour.id, type__in=[NotificationType.REQUEST, NotificationType.INVITE]
    ).delete()
    notify_users(
        user_ids=list_registered_user_ids(tour=tour),
        text=f"{tour.title} was cancelled by the organiser.",
        notification_type=NotificationType.CANCELLED,
        screen=NotificationScreen.TOUR,
        tour_id=tour.id,
    )


@transaction.atomic
def delete_draft_tour(*, tour_id: UUID) -> None:
    if not Tour.objects.filter(id=tour_id).exists():
        return
    tour = lock_tour(tour_id=tour_id, include_drafts=True)
    if tour.state != TourState.DRAFT:
        raise ConflictError("tour_published", "A published tour cannot be deleted. Cancel it instead.")
    tour.delete()


def lock_published_tour(*, tour_id: UUID) -> Tour:
    tour = lock_tour(tour_id=tour_id, include_drafts=True)
    if tour.state == TourState.DRAFT:
        raise ConflictError("tour_not_published", "This tour is still a draft.")
    return tour


def require_future_deadline(*, tour: Tour) -> None:
    if tour.registration_closes_at <= timezone.now():
        raise InvalidInputError(
            {"registration_closes_at": "The registration deadline has passed. Move it to a later time first."}
        )


def save_state(*, tour: Tour, state: TourState) -> None:
    tour.state = state
    tour.save(update_fields=["state"])
    publish_invalidation(user_ids=list_registered_user_ids(tour=tour))


def list_registered_user_ids(*, tour: Tour) -> list[UUID]:
    return list(select_active_registrations().filter(tour=tour).values_list("user_id", flat=True))
