"""What an organiser does on behalf of a golfer, after the deadline too."""

from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.registrations.models import Registration
from apps.registrations.selectors import get_registration
from apps.registrations.waitlist import promote_registration
from apps.tours.services import lock_open_tour
from apps.workflows.services.assignments import assign_car, assign_room
from apps.workflows.services.group_updates import publish_to_group_mates
from apps.workflows.services.registration import start_registration


@transaction.atomic
def add_golfer(*, tour_id: UUID, organiser: User, phone: str, name: str, gender: str) -> Registration:
    """Start a draft for `phone`. An account that its owner has set up keeps its own name and gender."""
    # As in `lock_account`, the account is locked before the tour.
    user, _ = User.objects.select_for_update(no_key=True).get_or_create(phone=phone)
    lock_open_tour(tour_id=tour_id, by_organiser=True)
    if not user.is_profile_complete:
        user.name, user.gender = name, gender
        user.save(update_fields=["name", "gender"])
    return start_registration(tour_id=tour_id, user=user, organiser=organiser)


@transaction.atomic
def promote_golfer(*, tour_id: UUID, user_id: UUID) -> Registration:
    lock_open_tour(tour_id=tour_id, by_organiser=True)
    registration = get_registration(tour_id=tour_id, user_id=user_id)
    promote_registration(registration=registration)
    publish_to_group_mates(tour_id=tour_id, user_ids=[user_id])
    return registration


@transaction.atomic
def seat_golfer(*, tour_id: UUID, organiser: User, user_id: UUID, car_id: UUID | None) -> None:
    tour = lock_open_tour(tour_id=tour_id, by_organiser=True)
    assign_car(tour=tour, user_id=user_id, car_id=car_id, actor=organiser, allowed_user_ids=None)
    publish_to_group_mates(tour_id=tour_id, user_ids=[user_id])


@transaction.atomic
def pair_golfers(*, tour_id: UUID, organiser: User, user_id: UUID, partner_id: UUID | None) -> None:
    tour = lock_open_tour(tour_id=tour_id, by_organiser=True)
    assign_room(tour=tour, user_id=user_id, partner_id=partner_id, actor=organiser, allowed_user_ids=None)
    publish_to_group_mates(tour_id=tour_id, user_ids=[user_id, partner_id or user_id])
