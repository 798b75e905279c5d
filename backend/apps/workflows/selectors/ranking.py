"""What the ranked lists of cars, flights and room-mates share.

SQL narrows a tour down to the available candidates, as plain rows, and Python sorts them. For the hundreds
of rows that a tour has, that is faster than building the ORM expressions for the same order.
"""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import ClassVar, NamedTuple, TypeVar
from uuid import UUID

from django.db import models
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.match_requests import ACTIVE_STATUSES, RequestStatus
from apps.common.paging import Page
from apps.groups.models import GroupMemberStatus
from apps.groups.selectors import select_joined_members
from apps.registrations.models import Registration
from apps.tours.models import Stop
from apps.workflows.selectors.bill_effects import BillEffect

Row = TypeVar("Row")


class OptionKind(models.TextChoices):
    CAR = "car"
    SEAT_SEEKER = "seatSeeker"
    FLIGHT = "flight"
    FLIGHT_SEEKER = "flightSeeker"
    ROOM_MATE = "roomMate"


@dataclass(frozen=True)
class GolferProfile:
    """The fields of an account that any golfer of the tour may see."""

    id: UUID
    name: str
    club_name: str
    handicap: Decimal | None


@dataclass(frozen=True)
class Player:
    golfer: User
    holes: int


@dataclass(frozen=True)
class MatchOption:
    """A car, flight or golfer to which the viewer can send a request."""

    id: UUID
    tour_id: UUID
    kind: OptionKind
    golfer: GolferProfile | User
    reason: str
    car_id: UUID | None = None
    flight_id: UUID | None = None
    stop: Stop | None = None
    open_spot_count: int | None = None
    note: str = ""
    players: list[Player] = field(default_factory=list)
    bill_effect: BillEffect | None = None


@dataclass(frozen=True)
class ListPage(Page):
    """A page of a Connect list of one tour. A golfer who declined once can be asked again from there."""

    search: str

    excluded_statuses: ClassVar[tuple[RequestStatus, ...]] = ACTIVE_STATUSES

    def select_rows(self, ranked_rows: Sequence[Row], *, get_partition: Callable[[Row], UUID]) -> list[Row]:
        return list(ranked_rows[self.window])


@dataclass(frozen=True)
class TopSuggestions:
    """The best `count` rows of each tour or stop."""

    count: int

    search = ""
    excluded_statuses = (*ACTIVE_STATUSES, RequestStatus.DECLINED)

    def select_rows(self, ranked_rows: Sequence[Row], *, get_partition: Callable[[Row], UUID]) -> list[Row]:
        row_counts: Counter[UUID] = Counter()
        selected_rows = []
        for row in ranked_rows:
            partition = get_partition(row)
            if row_counts[partition] < self.count:
                row_counts[partition] += 1
                selected_rows.append(row)
        return selected_rows


Selection = ListPage | TopSuggestions


class Candidate(NamedTuple):
    tour_id: UUID
    departure_city: str
    user_id: UUID
    name: str
    club_name: str
    handicap: Decimal | None

    @property
    def profile(self) -> GolferProfile:
        return GolferProfile(self.user_id, self.name, self.club_name, self.handicap)


def list_candidates(*, registrations: QuerySet[Registration], search: str) -> list[Candidate]:
    """Return the golfers of `registrations` whose name contains `search`, earliest submission first."""
    rows = (
        registrations.filter(user__name__icontains=search)
        .order_by("submitted_at", "id")
        .values_list(
            "tour_id", "departure_city", "user_id", "user__name", "user__club_name", "user__handicap"
        )
    )
    return [Candidate(*row) for row in rows]


def load_group_mates(*, user: User, tour_ids: Sequence[UUID]) -> set[tuple[UUID, UUID]]:
    """Return the tour id and user id of each member of the groups of `user`."""
    members = select_joined_members().filter(
        tour_id__in=tour_ids, group__members__user=user, group__members__status=GroupMemberStatus.JOINED
    )
    return set(members.values_list("tour_id", "user__id"))


def describe_departure(*, city: str, own_city: str) -> str:
    return f"Also from {city}" if city == own_city else f"From {city}"


def join_reasons(*reasons: str | None) -> str:
    return " · ".join(reason for reason in reasons if reason)
