"""Promotion from the waitlist. The caller holds the tour lock."""

from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from apps.common.errors import ConflictError
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.models import Registration, RegistrationStatus
from apps.registrations.selectors import count_places_left, select_waitlist
from apps.tours.models import Tour, TourStatus


def promote_waitlist(*, tour: Tour) -> list[UUID]:
    """Fill the free places in waitlist order, and return the ids of the promoted users.

    After the deadline an organiser promotes by hand instead, and only the positions are refreshed.
    """
    place_count = count_places_left(tour=tour) if tour.status == TourStatus.OPEN else 0
    registrations = list(select_waitlist(tour_id=tour.id)[:place_count])
    give_places(tour=tour, registrations=registrations)
    return [registration.user_id for registration in registrations]


def promote_registration(*, registration: Registration) -> None:
    if registration.status == RegistrationStatus.SUBMITTED:
        return
    if registration.status != RegistrationStatus.WAITLISTED:
        raise ConflictError("not_waitlisted", "This golfer is not on the waitlist.")
    if count_places_left(tour=registration.tour) == 0:
        raise ConflictError("tour_full", "The tour is full. Raise its capacity or free a place first.")
    give_places(tour=registration.tour, registrations=[registration])


def give_places(*, tour: Tour, registrations: Sequence[Registration]) -> None:
    for registration in registrations:
        registration.status = RegistrationStatus.SUBMITTED
        registration.updated_at = timezone.now()
    Registration.objects.bulk_update(registrations, ["status", "updated_at"])
    notify_users(
        user_ids=[registration.user_id for registration in registrations],
        text=f"A place came free: you are now registered for {tour.title}.",
        notification_type=NotificationType.REGISTRATION_CHANGE,
        screen=NotificationScreen.SUMMARY,
        tour_id=tour.id,
    )
    # Everyone who still waits may have moved up.
    publish_invalidation(user_ids=select_waitlist(tour_id=tour.id).values_list("user_id", flat=True))
