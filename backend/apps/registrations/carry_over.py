"""Starts a returning golfer's draft from the choices that they last submitted."""

from apps.accounts.models import User
from apps.registrations.models import Registration, StopChoice
from apps.registrations.selectors import select_stop_choices
from apps.tours.models import Tour


def build_draft(*, tour: Tour, user: User) -> tuple[Registration, list[StopChoice]]:
    """Return an unsaved draft and its choice for each stop."""
    draft = Registration(tour=tour, user=user)
    choices = [StopChoice(registration=draft, stop=stop) for stop in tour.stops.all()]
    previous_choice = (
        select_stop_choices()
        .filter(registration__user=user, registration__submitted_at__isnull=False)
        .select_related("registration")
        .order_by("-registration__submitted_at", "stop__order")
        .first()
    )
    if previous_choice is None:
        return draft, choices

    draft.departure_city = previous_choice.registration.departure_city
    draft.transport_mode = previous_choice.registration.transport_mode
    draft.room_type = previous_choice.registration.room_type
    caddy_category = None
    if previous_choice.caddy_category is not None:
        caddy_category = tour.caddy_categories.filter(
            name__iexact=previous_choice.caddy_category.name
        ).first()
    for choice in choices:
        choice.holes = previous_choice.holes
        choice.equipment = previous_choice.equipment
        choice.caddy_category = caddy_category
    return draft, choices
