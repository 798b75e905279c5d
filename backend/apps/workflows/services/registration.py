"""The life of a registration. A golfer acts for themselves; an `organiser` may act after the deadline too."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.services import lock_account, require_complete_profile
from apps.carpools.services import release_carpool
from apps.common.errors import ConflictError
from apps.flights.services import release_flights
from apps.groups.services import release_group_membership
from apps.registrations.models import Registration, RegistrationStatus
from apps.registrations.selectors import get_registration, select_active_registrations
from apps.registrations.sequence import EditSequence, advance_sequence
from apps.registrations.services import create_registration, submit_draft, update_registration
from apps.registrations.waitlist import promote_waitlist
from apps.rooms.services import release_room
from apps.tours.models import TourStatus
from apps.tours.services import lock_tour, require_active_tour, require_open_registration
from apps.workflows.services.contradictions import resolve_contradictions
from apps.workflows.services.group_updates import publish_to_group_mates
from apps.workflows.services.registration_notifications import (
    notify_late_cancellation,
    notify_organiser_action,
)

EDIT_ACTION = "changed your choices for"


@transaction.atomic
def start_registration(*, tour_id: UUID, user: User, organiser: User | None = None) -> Registration:
    """Create a draft, or return the existing registration. A golfer who calls this has accepted the notes."""
    account = lock_account(user=user)
    tour = lock_tour(tour_id=tour_id)
    registration = select_active_registrations().filter(tour=tour, user=user).first()
    if registration is None:
        if organiser is None:
            require_complete_profile(user=account)
        require_open_registration(tour=tour, by_organiser=organiser is not None)
        registration = create_registration(tour=tour, user=user, notes_accepted=organiser is None)
        publish_to_group_mates(tour_id=tour_id, user_ids=[user.id])
    elif organiser is None and registration.notes_accepted_at is None:
        registration.notes_accepted_at = timezone.now()
        registration.save(update_fields=["notes_accepted_at"])
    return registration


def save_registration(
    *,
    tour_id: UUID,
    user: User,
    changes: Mapping[str, Any],
    organiser: User | None = None,
    sequence: EditSequence | None = None,
) -> Registration:
    """Apply the validated fields of `RegistrationChangeSerializer`."""
    field_changes = dict(changes)
    confirmed_ids = field_changes.pop("confirmed_cancellation_ids", [])

    # A draft has no arrangements, so its autosave does not queue for the tour lock.
    with transaction.atomic():
        drafts = Registration.objects.filter(tour_id=tour_id, user=user, status=RegistrationStatus.DRAFT)
        draft = drafts.select_related("tour").select_for_update(of=["self"], no_key=True).first()
        if draft is not None:
            require_open_registration(tour=draft.tour, by_organiser=organiser is not None)
            advance_sequence(registration=draft, sequence=sequence)
            has_changed = update_registration(registration=draft, changes=field_changes)
            # A draft that the organiser started is announced when they submit it.
            if has_changed and organiser is not None and draft.notes_accepted_at is not None:
                notify_organiser_action(registration=draft, organiser=organiser, action=EDIT_ACTION)
            if "current_step" in field_changes:
                publish_to_group_mates(tour_id=tour_id, user_ids=[user.id])
            return draft

    with transaction.atomic():
        tour = lock_tour(tour_id=tour_id)
        require_open_registration(tour=tour, by_organiser=organiser is not None)
        registration = get_registration(tour_id=tour_id, user_id=user.id)
        advance_sequence(registration=registration, sequence=sequence)
        resolve_contradictions(
            registration=registration,
            changes=field_changes,
            confirmed_ids=confirmed_ids,
            actor=organiser or user,
        )
        has_changed = update_registration(registration=registration, changes=field_changes)
        if has_changed and organiser is not None:
            notify_organiser_action(registration=registration, organiser=organiser, action=EDIT_ACTION)
        return registration


def submit_registration(*, tour_id: UUID, user: User, organiser: User | None = None) -> Registration:
    with transaction.atomic():
        tour = lock_tour(tour_id=tour_id)
        registration = get_registration(tour_id=tour_id, user_id=user.id, for_update=True)
        if registration.status != RegistrationStatus.DRAFT:
            return registration
        require_open_registration(tour=tour, by_organiser=organiser is not None)
        if organiser is None and registration.notes_accepted_at is None:
            raise ConflictError("notes_not_accepted", "Read and accept the important notes first.")
        submit_draft(registration=registration)
        if organiser is not None:
            is_waitlisted = registration.status == RegistrationStatus.WAITLISTED
            action = "put you on the waitlist for" if is_waitlisted else "registered you for"
            notify_organiser_action(registration=registration, organiser=organiser, action=action)
    # Outside the lock, whose duration caps the tour's submissions per minute.
    publish_to_group_mates(tour_id=tour_id, user_ids=[user.id])
    return registration


@transaction.atomic
def cancel_registration(*, tour_id: UUID, user: User, organiser: User | None = None) -> Registration:
    """Cancel the registration together with every arrangement, and pass its place on."""
    tour = lock_tour(tour_id=tour_id)
    registration = get_registration(tour_id=tour_id, user_id=user.id, include_cancelled=True)
    if registration.status == RegistrationStatus.CANCELLED:
        return registration
    require_active_tour(tour=tour)

    had_place = registration.status == RegistrationStatus.SUBMITTED
    if had_place:
        release_carpool(tour=tour, user=user, actor=user)
        release_flights(tour=tour, user=user)
        release_room(tour=tour, user=user, actor=user)
    release_group_membership(tour=tour, user=user)
    registration.status = RegistrationStatus.CANCELLED
    registration.save(update_fields=["status", "updated_at"])
    promoted_user_ids = promote_waitlist(tour=tour)
    publish_to_group_mates(tour_id=tour_id, user_ids=promoted_user_ids)

    if organiser is not None:
        notify_organiser_action(
            registration=registration, organiser=organiser, action="cancelled your registration for"
        )
    elif had_place and tour.status == TourStatus.CLOSED:
        notify_late_cancellation(registration=registration)
    return registration
