"""Writes to a registration itself. The caller holds the tour lock, or for a draft the row lock."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import InvalidInputError
from apps.registrations.carry_over import build_draft
from apps.registrations.models import LAST_STEP, Registration, RegistrationStatus, StopChoice
from apps.registrations.selectors import count_places_left, select_active_registrations, select_participants
from apps.tours.models import CaddyCategory, Stop, Tour

MISSING_FIELD_MESSAGES = {
    "departure_city": "Choose the city you leave from.",
    "transport_mode": "Choose how you will travel.",
    "room_type": "Choose a single or a shared room.",
}


def create_registration(*, tour: Tour, user: User, notes_accepted: bool) -> Registration:
    draft, choices = build_draft(tour=tour, user=user)
    draft.notes_accepted_at = timezone.now() if notes_accepted else None
    draft.save()
    StopChoice.objects.bulk_create(choices)
    return draft


def add_default_stop_choices(*, tour: Tour, stops: Iterable[Stop]) -> None:
    """Give every active registration of `tour` the default choice at each of the new `stops`."""
    registration_ids = list(select_active_registrations().filter(tour=tour).values_list("id", flat=True))
    StopChoice.objects.bulk_create(
        StopChoice(registration_id=registration_id, stop=stop)
        for stop in stops
        for registration_id in registration_ids
    )


def update_registration(*, registration: Registration, changes: Mapping[str, Any]) -> bool:
    """Write only the fields in `changes`, and return whether a choice now has a different value."""
    field_values = dict(changes)
    choice_changes = field_values.pop("stop_choices", [])
    changed_fields = assign_fields(instance=registration, field_values=field_values)
    if registration.status != RegistrationStatus.DRAFT:
        require_complete_registration(registration=registration)
    has_changed_stop_choice = update_stop_choices(registration=registration, choice_changes=choice_changes)
    registration.save(update_fields=[*changed_fields, "sequence_numbers", "updated_at"])
    return has_changed_stop_choice or bool(changed_fields - {"current_step"})


def update_stop_choices(*, registration: Registration, choice_changes: Sequence[Mapping[str, Any]]) -> bool:
    if not choice_changes:
        return False
    require_known_caddy_categories(tour_id=registration.tour_id, choice_changes=choice_changes)
    choice_by_stop_id = {choice.stop_id: choice for choice in registration.stop_choices.all()}
    changed_fields: set[str] = set()
    for index, change in enumerate(choice_changes):
        if change["stop_id"] not in choice_by_stop_id:
            raise InvalidInputError(
                {f"stop_choices.{index}.stop_id": "This stop is no longer part of the tour."},
                code="stop_not_found",
            )
        changed_fields |= assign_fields(instance=choice_by_stop_id[change["stop_id"]], field_values=change)
    if changed_fields:
        changed_choices = {choice_by_stop_id[change["stop_id"]] for change in choice_changes}
        StopChoice.objects.bulk_update(changed_choices, changed_fields)
    return bool(changed_fields)


def assign_fields(*, instance: Registration | StopChoice, field_values: Mapping[str, Any]) -> set[str]:
    """Set `field_values` on `instance`, and return the names of the fields that changed."""
    changed_fields = {name for name, value in field_values.items() if getattr(instance, name) != value}
    for name in changed_fields:
        setattr(instance, name, field_values[name])
    return changed_fields


def require_known_caddy_categories(*, tour_id: UUID, choice_changes: Sequence[Mapping[str, Any]]) -> None:
    chosen_ids = [change.get("caddy_category_id") for change in choice_changes]
    known_ids = {
        None,
        *CaddyCategory.objects.filter(tour_id=tour_id, id__in=filter(None, chosen_ids)).values_list(
            "id", flat=True
        ),
    }
    for index, chosen_id in enumerate(chosen_ids):
        if chosen_id not in known_ids:
            raise InvalidInputError(
                {f"stop_choices.{index}.caddy_category_id": "This caddy category is no longer offered."}
            )


def require_complete_registration(*, registration: Registration) -> None:
    field_errors = {
        name: message for name, message in MISSING_FIELD_MESSAGES.items() if not getattr(registration, name)
    }
    if field_errors:
        raise InvalidInputError(field_errors, code="registration_incomplete")


def submit_draft(*, registration: Registration) -> None:
    """Give `registration` a place, or the last position on the waitlist when the tour is full."""
    require_complete_registration(registration=registration)
    is_full = count_places_left(tour=registration.tour) == 0
    registration.status = RegistrationStatus.WAITLISTED if is_full else RegistrationStatus.SUBMITTED
    registration.submitted_at = timezone.now()
    registration.current_step = LAST_STEP
    registration.save(update_fields=["status", "submitted_at", "current_step", "updated_at"])


def replace_choice(*, tour_id: UUID, user_id: UUID, field_name: str, value: str) -> str:
    """Set a participant's `transport_mode` or `room_type` for an arrangement, and return the old value."""
    registrations = select_participants().filter(tour_id=tour_id, user_id=user_id)
    previous_value: str = registrations.values_list(field_name, flat=True).get()
    if previous_value != value:
        registrations.update(**{field_name: value}, updated_at=timezone.now())
    return previous_value


def lock_drafts(*, tour: Tour) -> None:
    """Wait for the autosaves of `tour`, which take no tour lock, and block new ones until the commit."""
    drafts = tour.registrations.filter(status=RegistrationStatus.DRAFT)
    list(drafts.select_for_update(no_key=True).values_list("id"))
