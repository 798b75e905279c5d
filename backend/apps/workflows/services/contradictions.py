"""Edits of a registration that contradict its car or room."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from apps.accounts.models import User
from apps.carpools.selectors import find_carpool
from apps.carpools.services import release_carpool
from apps.common.errors import ArrangementConflict, ConflictError
from apps.common.formatting import format_amount
from apps.registrations.models import Registration, RoomType, TransportMode
from apps.rooms.selectors import find_room_occupant
from apps.rooms.services import release_room
from apps.workflows.services.group_updates import publish_to_group_mates


def resolve_contradictions(
    *, registration: Registration, changes: Mapping[str, Any], confirmed_ids: Collection[UUID], actor: User
) -> None:
    """Cancel what `changes` contradict. Refuse while an accepted arrangement is not in `confirmed_ids`."""
    tour, user = registration.tour, registration.user
    transport_mode = changes.get("transport_mode", registration.transport_mode)
    # An accepted seat always matches the stored mode, so every change of mode contradicts it.
    changes_transport = transport_mode != registration.transport_mode
    gives_up_sharing = (
        registration.room_type == RoomType.SHARED and changes.get("room_type") == RoomType.SINGLE
    )

    car_conflict = find_car_conflict(registration) if changes_transport else None
    room_conflict = find_room_conflict(registration) if gives_up_sharing else None
    conflicts = [conflict for conflict in (car_conflict, room_conflict) if conflict is not None]
    if any(conflict.id not in confirmed_ids for conflict in conflicts):
        message = " ".join(conflict.message for conflict in conflicts)
        raise ConflictError("arrangement_conflict", message, conflicts=conflicts)

    if car_conflict or (changes_transport and transport_mode != TransportMode.NEED_SEAT):
        release_carpool(tour=tour, user=user, actor=actor)
    if gives_up_sharing:
        release_room(tour=tour, user=user, actor=actor)
    if conflicts:
        publish_to_group_mates(tour_id=tour.id, user_ids=[user.id])


def find_car_conflict(registration: Registration) -> ArrangementConflict | None:
    carpool = find_carpool(tour_id=registration.tour_id, user_id=registration.user_id)
    if carpool is None:
        return None
    seat = carpool.get_seat(registration.user_id)
    if not seat.is_driver:
        return ArrangementConflict(seat.id, f"This cancels the seat in {carpool.car.driver.name}'s car.")
    passenger_names = ", ".join(passenger.name for passenger in carpool.passengers)
    consequence = f", and the seat of {passenger_names}" if passenger_names else ""
    return ArrangementConflict(carpool.car.id, f"This cancels the listed car{consequence}.")


def find_room_conflict(registration: Registration) -> ArrangementConflict | None:
    occupant = find_room_occupant(tour_id=registration.tour_id, user_id=registration.user_id)
    if occupant is None:
        return None
    return ArrangementConflict(
        occupant.room_share_id,
        f"This cancels the room share with {occupant.room_mate.name}, "
        f"who then pays the single rate, {format_amount(registration.tour.single_room_fee)}.",
    )
