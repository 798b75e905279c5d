from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from apps.common.errors import NotFoundError
from apps.common.match_requests import RequestStatus
from apps.flights.models import FLIGHT_CAPACITY, Flight, FlightMember
from apps.registrations.models import RegistrationStatus, StopChoice


@dataclass(frozen=True)
class FlightRoster:
    """A flight and its accepted members, in the order in which they joined."""

    flight: Flight
    members: list[FlightMember]
    holes_by_user_id: dict[UUID, int]

    @property
    def open_spot_count(self) -> int:
        return FLIGHT_CAPACITY - len(self.members)

    @property
    def user_ids(self) -> set[UUID]:
        return {member.user_id for member in self.members}

    def get_member(self, user_id: UUID) -> FlightMember:
        return next(member for member in self.members if member.user_id == user_id)


def select_members() -> QuerySet[FlightMember]:
    return FlightMember.objects.select_related("flight__creator", "stop", "user")


def select_accepted_members() -> QuerySet[FlightMember]:
    return FlightMember.objects.filter(status=RequestStatus.ACCEPTED)


def list_rosters(*, flight_ids: Iterable[UUID]) -> list[FlightRoster]:
    choices = StopChoice.objects.filter(
        stop=OuterRef("stop"),
        registration__user=OuterRef("user"),
        registration__status=RegistrationStatus.SUBMITTED,
    )
    members = (
        select_accepted_members()
        .filter(flight_id__in=flight_ids)
        .select_related("flight", "user")
        .annotate(holes=Subquery(choices.values("holes")))
        .order_by("accepted_at", "created_at")
    )
    rosters: dict[UUID, FlightRoster] = {}
    for member in members:
        roster = rosters.setdefault(member.flight_id, FlightRoster(member.flight, [], {}))
        roster.members.append(member)
        roster.holes_by_user_id[member.user_id] = member.holes
    return list(rosters.values())


def list_golfer_rosters(*, tour_id: UUID, user_ids: Iterable[UUID]) -> list[FlightRoster]:
    """Return the flights, at every stop, in which any of `user_ids` plays."""
    members = select_accepted_members().filter(tour_id=tour_id, user_id__in=user_ids)
    return list_rosters(flight_ids=members.values_list("flight_id", flat=True))


def get_roster(*, flight_id: UUID) -> FlightRoster:
    rosters = list_rosters(flight_ids=[flight_id])
    if not rosters:
        raise NotFoundError("flight_not_found", "This flight no longer exists.")
    return rosters[0]


def get_flight(*, flight_id: UUID) -> Flight:
    try:
        return Flight.objects.select_related("stop", "creator").get(id=flight_id)
    except Flight.DoesNotExist:
        raise NotFoundError("flight_not_found", "This flight no longer exists.") from None
