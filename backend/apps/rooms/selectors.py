from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from apps.rooms.models import RoomOccupant, RoomShare


def select_room_shares() -> QuerySet[RoomShare]:
    return RoomShare.objects.select_related("requester", "partner")


def load_room_occupants(*, tour_id: UUID, user_ids: Iterable[UUID]) -> dict[UUID, RoomOccupant]:
    """Return the accepted share, with the room-mate, of each of `user_ids` that has one."""
    occupants = RoomOccupant.objects.filter(tour_id=tour_id, user_id__in=user_ids).select_related("room_mate")
    return {occupant.user_id: occupant for occupant in occupants}


def find_room_occupant(*, tour_id: UUID, user_id: UUID) -> RoomOccupant | None:
    return load_room_occupants(tour_id=tour_id, user_ids=[user_id]).get(user_id)
