from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from apps.accounts.models import User
from apps.common.errors import ConflictError, NotFoundError
from apps.registrations.models import Registration, RegistrationStatus, StopChoice
from apps.tours.models import Tour


def select_active_registrations() -> QuerySet[Registration]:
    """Return the registrations that are not cancelled. A golfer has at most one in a tour."""
    return Registration.objects.exclude(status=RegistrationStatus.CANCELLED)


def select_participants() -> QuerySet[Registration]:
    """Return the registrations that hold a place, and therefore take part in matches."""
    return Registration.objects.filter(status=RegistrationStatus.SUBMITTED)


def select_newest_registrations(*, tour: Tour) -> QuerySet[Registration]:
    """Return one registration per golfer: the one whose invoice holds their payments."""
    newer_registrations = tour.registrations.filter(
        user=OuterRef("user"), created_at__gt=OuterRef("created_at")
    )
    return tour.registrations.filter(~Exists(newer_registrations))


def get_registration(
    *, tour_id: UUID, user_id: UUID, include_cancelled: bool = False, for_update: bool = False
) -> Registration:
    """Return the golfer's newest registration, with its tour and user. `for_update` waits for an autosave."""
    registrations = Registration.objects.all() if include_cancelled else select_active_registrations()
    if for_update:
        registrations = registrations.select_for_update(of=["self"], no_key=True)
    registration = (
        registrations.filter(tour_id=tour_id, user_id=user_id)
        .select_related("tour", "user")
        .order_by("-created_at")
        .first()
    )
    if registration is None:
        raise NotFoundError("registration_not_found", "There is no registration for this tour.")
    return registration


def get_participant(*, tour_id: UUID, user_id: UUID) -> Registration:
    """Return the golfer's submitted registration, with its tour and user."""
    try:
        return select_participants().select_related("tour", "user").get(tour_id=tour_id, user_id=user_id)
    except Registration.DoesNotExist:
        raise ConflictError(
            "not_registered", "Only golfers with a confirmed place on this tour can do this."
        ) from None


def get_participating_golfer(*, tour_id: UUID, user_id: UUID, actor: User) -> User:
    """Return the user of a submitted registration. The refusal says whether it is `actor` who has none."""
    if user_id == actor.id:
        return get_participant(tour_id=tour_id, user_id=user_id).user
    registration = (
        select_participants().select_related("user").filter(tour_id=tour_id, user_id=user_id).first()
    )
    if registration is None:
        raise ConflictError("not_registered", "This golfer does not have a place on the tour.")
    return registration.user


def select_stop_choices() -> QuerySet[StopChoice]:
    return StopChoice.objects.select_related("stop", "caddy_category").order_by("stop__order")


def load_stop_choices(*, registration_ids: Iterable[UUID]) -> defaultdict[UUID, list[StopChoice]]:
    """Return the choices of each registration in the order of the stops."""
    choices_by_registration_id = defaultdict(list)
    for choice in select_stop_choices().filter(registration_id__in=registration_ids):
        choices_by_registration_id[choice.registration_id].append(choice)
    return choices_by_registration_id


def count_places_left(*, tour: Tour) -> int | None:
    """Return None for a tour without a capacity."""
    if tour.capacity is None:
        return None
    return tour.calculate_places_left(participant_count=select_participants().filter(tour=tour).count())


def select_waitlist(*, tour_id: UUID) -> QuerySet[Registration]:
    return Registration.objects.filter(tour_id=tour_id, status=RegistrationStatus.WAITLISTED).order_by(
        "submitted_at"
    )


def get_waitlist_position(*, registration: Registration) -> int | None:
    """Return the 1-based position, or None unless `registration` is waitlisted."""
    if registration.status != RegistrationStatus.WAITLISTED:
        return None
    waitlist = select_waitlist(tour_id=registration.tour_id)
    return waitlist.filter(submitted_at__lte=registration.submitted_at).count()


def load_tour_stop_choices(*, tour: Tour) -> defaultdict[UUID, list[StopChoice]]:
    """Like `load_stop_choices` for a whole tour, for reading only.

    Equal choices share one unsaved instance, because building thousands of models dominates a report's time.
    """
    stops = {stop.id: stop for stop in tour.stops.all()}
    caddy_categories = {category.id: category for category in tour.caddy_categories.all()}

    @cache
    def build_choice(
        stop_id: UUID, caddy_category_id: UUID, holes: int, equipment: str, instructions: str
    ) -> StopChoice:
        return StopChoice(
            stop=stops[stop_id],
            caddy_category=caddy_categories.get(caddy_category_id),
            holes=holes,
            equipment=equipment,
            instructions=instructions,
        )

    rows = (
        StopChoice.objects.filter(stop_id__in=stops)
        .order_by("stop__order")
        .values_list("registration_id", "stop_id", "caddy_category_id", "holes", "equipment", "instructions")
    )
    choices_by_registration_id = defaultdict(list)
    for registration_id, *values in rows:
        choices_by_registration_id[registration_id].append(build_choice(*values))
    return choices_by_registration_id
