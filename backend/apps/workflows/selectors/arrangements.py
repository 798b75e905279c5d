"""What golfers have arranged with each other on a tour."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.carpools.selectors import Carpool, load_carpools
from apps.flights.selectors import FlightRoster, list_golfer_rosters
from apps.groups.models import Group, GroupMember
from apps.groups.selectors import select_joined_members
from apps.rooms.models import RoomOccupant
from apps.rooms.selectors import load_room_occupants


@dataclass(frozen=True)
class GroupRoster:
    """A group and its joined members, the leader first."""

    group: Group
    members: list[User]

    @property
    def leader(self) -> User:
        return next(member for member in self.members if member.id == self.group.leader_id)


@dataclass(frozen=True)
class Arrangements:
    group: GroupRoster | None
    carpool: Carpool | None
    room: RoomOccupant | None
    flight_by_stop_id: dict[UUID, FlightRoster]


def list_group_rosters(*, tour_ids: Iterable[UUID], user_ids: Iterable[UUID]) -> list[GroupRoster]:
    """Return the groups on `tour_ids` that any of `user_ids` has joined."""
    group_ids = select_joined_members().filter(tour_id__in=tour_ids, user_id__in=user_ids).values("group_id")
    memberships = select_joined_members().filter(group_id__in=group_ids).select_related("group", "user")
    memberships_by_group: defaultdict[Group, list[GroupMember]] = defaultdict(list)
    for membership in memberships.order_by("joined_at"):
        memberships_by_group[membership.group].append(membership)
    return [
        GroupRoster(group, [membership.user for membership in group_memberships if membership.user])
        for group, group_memberships in memberships_by_group.items()
    ]


def find_group_roster(*, tour_id: UUID, user_id: UUID) -> GroupRoster | None:
    return next(iter(list_group_rosters(tour_ids=[tour_id], user_ids=[user_id])), None)


def load_arrangements(*, tour_id: UUID, user_ids: Collection[UUID]) -> dict[UUID, Arrangements]:
    """Return the arrangements of each of `user_ids`, in four queries."""
    groups = {
        member.id: roster
        for roster in list_group_rosters(tour_ids=[tour_id], user_ids=user_ids)
        for member in roster.members
    }
    carpools = load_carpools(tour_id=tour_id, user_ids=user_ids)
    rooms = load_room_occupants(tour_id=tour_id, user_ids=user_ids)
    flights: defaultdict[UUID, dict[UUID, FlightRoster]] = defaultdict(dict)
    for roster in list_golfer_rosters(tour_id=tour_id, user_ids=user_ids):
        for member in roster.members:
            flights[member.user_id][member.stop_id] = roster
    return {
        user_id: Arrangements(
            groups.get(user_id), carpools.get(user_id), rooms.get(user_id), flights[user_id]
        )
        for user_id in user_ids
    }
