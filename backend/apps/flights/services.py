"""Writes to flights. The caller holds the tour lock and has checked the deadline and the actor."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.common.errors import ConflictError, ForbiddenError
from apps.common.formatting import format_time
from apps.common.match_requests import RequestStatus
from apps.flights.models import Flight, FlightMember
from apps.flights.selectors import FlightRoster, get_roster, select_accepted_members, select_members
from apps.matches.services import set_request_status, withdraw_requests
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_each_user
from apps.tours.models import Stop, Tour


@dataclass(frozen=True)
class Departure:
    """A golfer's departure from the flight at `stop`. `successor_id` is its new creator, if that changed."""

    stop: Stop
    remaining_ids: list[UUID]
    successor_id: UUID | None


def create_flight(*, tour: Tour, stop: Stop, creator: User) -> Flight:
    membership = select_accepted_members().filter(stop=stop, user=creator).select_related("flight").first()
    if membership is not None:
        if membership.flight.creator_id == creator.id:
            return membership.flight
        raise ConflictError("already_in_flight", "You already have a flight at this stop. Leave it first.")
    flight = Flight.objects.create(tour=tour, stop=stop, creator=creator)
    occupy_spot(tour=tour, member=FlightMember(flight=flight, tour=tour, stop=stop, user=creator))
    return flight


def require_open_spot(*, roster: FlightRoster, golfer: User) -> None:
    if roster.open_spot_count <= 0:
        raise ConflictError("flight_full", "This flight is full.")
    if select_accepted_members().filter(stop_id=roster.flight.stop_id, user=golfer).exists():
        raise ConflictError("already_in_flight", f"{golfer.name} already has a flight at this stop.")


def accept_member(*, tour: Tour, member: FlightMember, actor: User) -> None:
    roster = get_roster(flight_id=member.flight_id)
    require_open_spot(roster=roster, golfer=member.user)
    occupy_spot(tour=tour, member=member)
    course_name = member.stop.course_name
    texts = dict.fromkeys(roster.user_ids, f"{member.user.name} joined your flight at {course_name}.")
    texts[member.user_id] = f"You are in {member.flight.creator.name}'s flight at {course_name}."
    if roster.flight.tee_time is not None:
        texts[member.user_id] += f" You tee off at {format_time(roster.flight.tee_time)}."
    notify_members(
        flight=roster.flight, texts=texts, actor=actor, notification_type=NotificationType.ACCEPTED
    )


def cancel_member(*, tour: Tour, member: FlightMember, actor: User) -> None:
    """Cancel an accepted membership on behalf of the member or the flight's creator."""
    if member.is_drawn and actor.id != member.user_id:
        raise ForbiddenError(
            "member_drawn", "The organiser placed this golfer here. Ask the organiser to move them."
        )
    departure = vacate_spot(tour=tour, member=member)
    texts = describe_departures(tour=tour, golfer=member.user, departures=[departure])
    texts[member.user_id] = f"{actor.name} took you out of the flight at {member.stop.course_name}."
    notify_members(
        flight=member.flight, texts=texts, actor=actor, notification_type=NotificationType.FLIGHT_CHANGE
    )


def vacate_spot(*, tour: Tour, member: FlightMember) -> Departure:
    """Take an accepted member out. The earliest member succeeds a creator; an empty flight is deleted."""
    flight = member.flight
    remaining_members = [other for other in get_roster(flight_id=flight.id).members if other.id != member.id]
    set_request_status(request=member, status=RequestStatus.CANCELLED)

    successor_id = None
    if member.user_id == flight.creator_id:
        # The pending requests were between other golfers and this creator.
        course_name = member.stop.course_name
        text = f"{member.user.name} left the flight at {course_name}, so the request to join it has ended."
        withdraw_flight_requests(
            tour=tour, condition=Q(flight=flight), golfer_ids=[member.user_id], text=text
        )
        if remaining_members:
            flight.creator = remaining_members[0].user
            flight.save(update_fields=["creator"])
            successor_id = flight.creator_id
    if not remaining_members:
        Flight.objects.filter(id=flight.id).delete()
    return Departure(member.stop, [other.user_id for other in remaining_members], successor_id)


def describe_departures(*, tour: Tour, golfer: User, departures: Sequence[Departure]) -> dict[UUID, str]:
    """Return one text for each flightmate, however many of `departures` concern them."""
    texts = {}
    for user_id in {user_id for departure in departures for user_id in departure.remaining_ids}:
        stops = [departure.stop for departure in departures if user_id in departure.remaining_ids]
        if len(stops) == 1:
            texts[user_id] = f"{golfer.name} left your flight at {stops[0].course_name}."
        else:
            texts[user_id] = f"{golfer.name} left your flight at {len(stops)} stops of {tour.title}."
        if any(departure.successor_id == user_id for departure in departures):
            texts[user_id] += " You now answer requests to join it."
    return texts


def release_flights(*, tour: Tour, user: User) -> None:
    """Take `user` out of their flight at every stop, and cancel their pending flight requests."""
    members = select_members().filter(tour=tour, user=user, status=RequestStatus.ACCEPTED)
    departures = [vacate_spot(tour=tour, member=member) for member in members]
    notify_each_user(
        text_by_user_id=describe_departures(tour=tour, golfer=user, departures=departures),
        notification_type=NotificationType.FLIGHT_CHANGE,
        screen=NotificationScreen.FLIGHTS,
        tour_id=tour.id,
    )
    text = f"{user.name} is no longer looking for a flight on {tour.title}."
    withdraw_flight_requests(tour=tour, condition=Q(user=user), golfer_ids=[user.id], text=text)


def occupy_spot(*, tour: Tour, member: FlightMember) -> None:
    set_request_status(request=member, status=RequestStatus.ACCEPTED)
    withdraw_flight_requests(
        tour=tour,
        condition=Q(stop=member.stop, user=member.user),
        golfer_ids=[member.user_id],
        text=f"{member.user.name} now has another flight at {member.stop.course_name}.",
    )


def withdraw_flight_requests(*, tour: Tour, condition: Q, golfer_ids: Iterable[UUID], text: str) -> None:
    pending_members = FlightMember.objects.filter(condition, tour=tour, status=RequestStatus.REQUESTED)
    withdraw_requests(
        requests=pending_members.select_related("flight"),
        golfer_ids=golfer_ids,
        text=text,
        screen=NotificationScreen.FLIGHTS,
        tour_id=tour.id,
    )


def notify_members(
    *, flight: Flight, texts: Mapping[UUID, str], actor: User, notification_type: NotificationType
) -> None:
    notify_each_user(
        text_by_user_id={user_id: text for user_id, text in texts.items() if user_id != actor.id},
        notification_type=notification_type,
        screen=NotificationScreen.FLIGHTS,
        tour_id=flight.tour_id,
        ref_id=flight.stop_id,
    )
