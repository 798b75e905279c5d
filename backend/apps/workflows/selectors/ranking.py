"""What the ranked lists of cars, flights and room-mates share."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import ClassVar, TypeVar, cast
from uuid import UUID

from django.db import models
from django.db.models import Case, Exists, F, OrderBy, Q, QuerySet, Value, When, Window
from django.db.models.functions import Abs, RowNumber

from apps.accounts.models import User
from apps.carpools.models import Car
from apps.common.conditions import match_any
from apps.common.match_requests import ACTIVE_STATUSES, RequestStatus
from apps.common.paging import Page
from apps.registrations.models import Registration
from apps.tours.models import Stop
from apps.workflows.selectors.arrangements import list_group_rosters
from apps.workflows.selectors.bill_effects import BillEffect

RankedQuerySet = TypeVar("RankedQuerySet", bound=QuerySet)


class OptionKind(models.TextChoices):
    CAR = "car"
    SEAT_SEEKER = "seatSeeker"
    FLIGHT = "flight"
    FLIGHT_SEEKER = "flightSeeker"
    ROOM_MATE = "roomMate"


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
    golfer: User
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

    def select_rows(self, queryset: RankedQuerySet, *, name_path: str, partition: str) -> RankedQuerySet:
        if self.search:
            queryset = queryset.filter(**{f"{name_path}__icontains": self.search})
        return cast(RankedQuerySet, queryset[self.window])


@dataclass(frozen=True)
class TopSuggestions:
    """The best `count` rows of each tour or stop."""

    count: int

    excluded_statuses = (*ACTIVE_STATUSES, RequestStatus.DECLINED)

    def select_rows(self, queryset: RankedQuerySet, *, name_path: str, partition: str) -> RankedQuerySet:
        ordering = cast(Sequence[OrderBy | str], queryset.query.order_by)
        rank = Window(RowNumber(), partition_by=partition, order_by=ordering)
        return queryset.alias(rank=rank).filter(rank__lte=self.count)


Selection = ListPage | TopSuggestions


def load_group_mate_ids(*, user: User, tour_ids: Sequence[UUID]) -> dict[UUID, set[UUID]]:
    """Return, for each of `tour_ids`, the ids of `user` and of the other members of their group."""
    group_mate_ids = {tour_id: {user.id} for tour_id in tour_ids}
    for roster in list_group_rosters(tour_ids=tour_ids, user_ids=[user.id]):
        group_mate_ids[roster.group.tour_id] = {member.id for member in roster.members}
    return group_mate_ids


def match_departure_city(departures: Iterable[Registration | Car]) -> Q:
    return match_any(
        Q(tour_id=departure.tour_id, departure_city=departure.departure_city) for departure in departures
    )


def order_matches_first(condition: Q | Exists) -> OrderBy:
    return Case(When(condition, then=0), default=1).asc()


def order_by_handicap_distance(*, handicap: F, user: User) -> OrderBy:
    """Without a handicap of their own, `user` sees the highest handicaps first."""
    own_handicap = Decimal(54) if user.handicap is None else user.handicap
    return Abs(handicap - Value(own_handicap)).asc(nulls_last=True)


def join_reasons(*reasons: str | None) -> str:
    return " · ".join(reason for reason in reasons if reason)
