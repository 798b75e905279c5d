"""The Cars and Rooms tabs of a group."""

from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.carpools.selectors import Carpool, load_carpools
from apps.common.errors import NotFoundError
from apps.flights.selectors import list_golfer_rosters
from apps.registrations.models import Registration
from apps.registrations.selectors import select_participants
from apps.rooms.models import RoomOccupant
from apps.rooms.selectors import load_room_occupants
from apps.tours.models import Stop, Tour
from apps.tours.selectors import get_tour
from apps.workflows.selectors.arrangements import GroupRoster, find_group_roster
from apps.workflows.selectors.room_options import is_same_gender_pair


@dataclass(frozen=True)
class MemberTravel:
    golfer: User
    is_me: bool
    is_registered: bool
    registration: Registration | None
    carpool: Carpool | None
    room: RoomOccupant | None
    has_outside_car: bool
    has_outside_room: bool
    assignable_room_mate_ids: list[UUID]


@dataclass(frozen=True)
class GroupTravel:
    tour: Tour
    is_leader: bool
    plays_together: bool
    members: list[MemberTravel]
    cars: list[Carpool]


def get_group_roster(*, tour_id: UUID, user_id: UUID) -> GroupRoster:
    roster = find_group_roster(tour_id=tour_id, user_id=user_id)
    if roster is None:
        raise NotFoundError("group_not_found", "You are not in a group for this tour.")
    return roster


def has_shared_flight_at_every_stop(*, tour_id: UUID, user_ids: set[UUID]) -> bool:
    if len(user_ids) < 2:
        return False
    rosters = list_golfer_rosters(tour_id=tour_id, user_ids=user_ids)
    shared_stop_ids = [roster.flight.stop_id for roster in rosters if user_ids <= roster.user_ids]
    return not Stop.objects.filter(tour_id=tour_id).exclude(id__in=shared_stop_ids).exists()


def build_group_travel(*, tour_id: UUID, user_id: UUID) -> GroupTravel:
    roster = get_group_roster(tour_id=tour_id, user_id=user_id)
    member_ids = {member.id for member in roster.members}
    participants = select_participants().filter(tour_id=tour_id, user_id__in=member_ids)
    registrations = {registration.user_id: registration for registration in participants}
    registered_ids = set(registrations)
    carpools = load_carpools(tour_id=tour_id, user_ids=member_ids)
    rooms = load_room_occupants(tour_id=tour_id, user_ids=member_ids)
    outside_room_ids = {golfer_id for golfer_id, room in rooms.items() if room.room_mate_id not in member_ids}
    assignable_members = [
        member for member in roster.members if member.id in registered_ids - outside_room_ids
    ]
    members = [
        MemberTravel(
            golfer=member,
            is_me=member.id == user_id,
            is_registered=member.id in registered_ids,
            registration=registrations.get(member.id),
            carpool=carpools.get(member.id),
            room=rooms.get(member.id),
            has_outside_car=member.id in carpools and carpools[member.id].car.driver_id not in member_ids,
            has_outside_room=member.id in outside_room_ids,
            assignable_room_mate_ids=[
                other.id
                for other in assignable_members
                if member in assignable_members and other != member and is_same_gender_pair(member, other)
            ],
        )
        for member in roster.members
    ]
    return GroupTravel(
        tour=get_tour(tour_id=tour_id),
        is_leader=roster.leader.id == user_id,
        plays_together=has_shared_flight_at_every_stop(tour_id=tour_id, user_ids=registered_ids),
        members=members,
        cars=[
            each.carpool for each in members if each.carpool and each.carpool.car.driver_id == each.golfer.id
        ],
    )
