"""Pending requests of the three match types, by direction."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import Q, Value

from apps.carpools.models import CarSeat
from apps.common.match_requests import RequestStatus
from apps.flights.models import FlightMember
from apps.rooms.models import RoomShare


class MatchType(models.TextChoices):
    CARPOOL = "carpool"
    FLIGHTS = "flights"
    ROOMS = "rooms"


@dataclass(frozen=True)
class RequestReference:
    tour_id: UUID
    match_type: MatchType


def list_pending_requests(
    *, user_id: UUID, tour_ids: list[UUID], is_outgoing: bool
) -> list[RequestReference]:
    """Return the pending requests that `user_id` has sent, or those that await their answer."""
    is_pending = Q(tour_id__in=tour_ids, status=RequestStatus.REQUESTED)
    as_guest = Q(user_id=user_id, is_offer=not is_outgoing)
    seats = CarSeat.objects.filter(is_pending, as_guest | Q(car__driver_id=user_id, is_offer=is_outgoing))
    members = FlightMember.objects.filter(
        is_pending, as_guest | Q(flight__creator_id=user_id, is_offer=is_outgoing)
    )
    shares = RoomShare.objects.filter(
        is_pending, Q(requester_id=user_id) if is_outgoing else Q(partner_id=user_id)
    )
    rows = seats.values_list("tour_id", Value(MatchType.CARPOOL)).union(
        members.values_list("tour_id", Value(MatchType.FLIGHTS)),
        shares.values_list("tour_id", Value(MatchType.ROOMS)),
        all=True,
    )
    return [RequestReference(tour_id, MatchType(match_type)) for tour_id, match_type in rows]
