"""A golfer's accepted arrangements as that golfer sees them. Phone numbers leave the server only here."""

from dataclasses import dataclass
from uuid import UUID

from apps.accounts.models import User
from apps.carpools.models import Car
from apps.carpools.selectors import Carpool
from apps.flights.models import Flight
from apps.flights.selectors import FlightRoster
from apps.registrations.models import Registration
from apps.rooms.models import RoomOccupant
from apps.tours.models import Tour
from apps.workflows.selectors.arrangements import GroupRoster
from apps.workflows.selectors.bill_effects import (
    BillEffect,
    calculate_leaving_effect,
    calculate_occupancy_effect,
    calculate_unsharing_effect,
)


@dataclass(frozen=True)
class Companion:
    golfer: User
    phone: str | None
    is_me: bool


@dataclass(frozen=True)
class CarOccupant(Companion):
    seat_id: UUID
    is_driver: bool


@dataclass(frozen=True)
class Flightmate(Companion):
    member_id: UUID
    holes: int
    is_creator: bool
    is_removable: bool


@dataclass(frozen=True)
class MyCar:
    car: Car
    seat_id: UUID
    is_driver: bool
    share_amount: int
    free_seat_count: int
    occupants: list[CarOccupant]
    cancellation_effect: BillEffect
    removal_effect: BillEffect | None


@dataclass(frozen=True)
class MyRoom:
    room_share_id: UUID
    room_mate: Companion
    cancellation_effect: BillEffect


@dataclass(frozen=True)
class MyFlight:
    flight: Flight
    member_id: UUID
    is_creator: bool
    open_spot_count: int
    members: list[Flightmate]


@dataclass(frozen=True)
class MyGroup:
    id: UUID
    leader: User
    is_leader: bool
    members: list[Companion]


def build_my_car(*, registration: Registration, carpool: Carpool) -> MyCar:
    my_seat = carpool.get_seat(registration.user_id)
    can_remove_passenger = my_seat.is_driver and len(carpool.seats) > 1
    return MyCar(
        car=carpool.car,
        seat_id=my_seat.id,
        is_driver=my_seat.is_driver,
        share_amount=carpool.share_amount,
        free_seat_count=carpool.free_seat_count,
        occupants=[
            CarOccupant(seat.user, seat.user.phone or None, seat == my_seat, seat.id, seat.is_driver)
            for seat in carpool.seats
        ],
        cancellation_effect=calculate_leaving_effect(registration=registration, carpool=carpool),
        removal_effect=(
            calculate_occupancy_effect(carpool=carpool, occupant_change=-1) if can_remove_passenger else None
        ),
    )


def build_my_room(*, tour: Tour, occupant: RoomOccupant) -> MyRoom:
    return MyRoom(
        room_share_id=occupant.room_share_id,
        room_mate=Companion(occupant.room_mate, occupant.room_mate.phone or None, is_me=False),
        cancellation_effect=calculate_unsharing_effect(tour=tour),
    )


def build_my_flight(*, user_id: UUID, roster: FlightRoster) -> MyFlight:
    me = roster.get_member(user_id)
    is_creator = roster.flight.creator_id == user_id
    return MyFlight(
        flight=roster.flight,
        member_id=me.id,
        is_creator=is_creator,
        open_spot_count=roster.open_spot_count,
        members=[
            Flightmate(
                golfer=member.user,
                phone=None if me.is_drawn or member.is_drawn else member.user.phone or None,
                is_me=member == me,
                member_id=member.id,
                holes=roster.holes_by_user_id[member.user_id],
                is_creator=member.user_id == roster.flight.creator_id,
                is_removable=is_creator and member != me and not member.is_drawn,
            )
            for member in roster.members
        ],
    )


def build_my_group(*, user_id: UUID, roster: GroupRoster) -> MyGroup:
    return MyGroup(
        id=roster.group.id,
        leader=roster.leader,
        is_leader=roster.leader.id == user_id,
        members=[Companion(member, member.phone or None, member.id == user_id) for member in roster.members],
    )
