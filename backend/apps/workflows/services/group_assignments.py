"""What a leader arranges for the group."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.common.conditions import match_any
from apps.common.errors import ConflictError
from apps.common.match_requests import RequestStatus
from apps.flights.models import Flight, FlightMember
from apps.flights.selectors import FlightRoster, list_golfer_rosters
from apps.flights.services import withdraw_flight_requests
from apps.groups.selectors import list_joined_user_ids
from apps.groups.services import lock_led_group
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.registrations.selectors import select_participants
from apps.tours.models import Stop, Tour
from apps.workflows.services.assignments import assign_car, assign_room


@transaction.atomic
def assign_group_car(*, tour_id: UUID, leader: User, user_id: UUID, car_id: UUID | None) -> None:
    group = lock_led_group(tour_id=tour_id, leader=leader)
    member_ids = list_joined_user_ids(group=group)
    assign_car(tour=group.tour, user_id=user_id, car_id=car_id, actor=leader, allowed_user_ids=member_ids)
    publish_invalidation(user_ids=member_ids)


@transaction.atomic
def assign_group_room(*, tour_id: UUID, leader: User, user_id: UUID, partner_id: UUID | None) -> None:
    group = lock_led_group(tour_id=tour_id, leader=leader)
    member_ids = list_joined_user_ids(group=group)
    assign_room(
        tour=group.tour, user_id=user_id, partner_id=partner_id, actor=leader, allowed_user_ids=member_ids
    )
    publish_invalidation(user_ids=member_ids)


@dataclass(frozen=True)
class StopPlan:
    """How the group comes together at one stop."""

    flight: Flight
    is_new_flight: bool
    joining_ids: list[UUID]
    obsolete_flights: list[Flight]


@transaction.atomic
def assign_group_flights(*, tour_id: UUID, leader: User) -> list[User]:
    """Put the registered members in one flight at every stop.

    Return the members who stay in a flight with a golfer from outside the group at one stop or more.
    """
    group = lock_led_group(tour_id=tour_id, leader=leader)
    tour = group.tour
    participants = select_participants().filter(tour=tour, user_id__in=list_joined_user_ids(group=group))
    golfers = [registration.user for registration in participants.select_related("user")]
    if len(golfers) < 2:
        raise ConflictError(
            "too_few_registered", "At least two members have to submit their registration first."
        )
    # The leader comes first, and so answers for each new flight.
    golfer_ids = sorted((golfer.id for golfer in golfers), key=lambda golfer_id: golfer_id != leader.id)

    rosters = list_golfer_rosters(tour_id=tour_id, user_ids=golfer_ids)
    plans = [
        plan_stop(
            stop=stop,
            golfer_ids=golfer_ids,
            rosters=[each for each in rosters if each.flight.stop_id == stop.id],
        )
        for stop in tour.stops.all()
    ]
    apply_plans(tour=tour, plans=[plan for plan in plans if plan and plan.joining_ids], leader=leader)
    kept_ids = {
        user_id for roster in rosters if not roster.user_ids <= set(golfer_ids) for user_id in roster.user_ids
    }
    return [golfer for golfer in golfers if golfer.id in kept_ids]


def plan_stop(*, stop: Stop, golfer_ids: Sequence[UUID], rosters: Sequence[FlightRoster]) -> StopPlan | None:
    own_rosters = [roster for roster in rosters if roster.user_ids <= set(golfer_ids)]
    kept_ids = {user_id for roster in rosters if roster not in own_rosters for user_id in roster.user_ids}
    movable_ids = [golfer_id for golfer_id in golfer_ids if golfer_id not in kept_ids]
    if len(movable_ids) < 2:
        return None
    if not own_rosters:
        return StopPlan(
            Flight(tour_id=stop.tour_id, stop=stop, creator_id=movable_ids[0]), True, movable_ids, []
        )
    # A flight with a published tee time is kept before a larger one, so that nobody loses their time.
    target, *others = sorted(
        own_rosters, key=lambda roster: (roster.flight.tee_time is None, roster.open_spot_count)
    )
    joining_ids = [golfer_id for golfer_id in movable_ids if golfer_id not in target.user_ids]
    return StopPlan(target.flight, False, joining_ids, [roster.flight for roster in others])


def apply_plans(*, tour: Tour, plans: Sequence[StopPlan], leader: User) -> None:
    if not plans:
        return
    joining_ids = {user_id for plan in plans for user_id in plan.joining_ids}
    affected_ids = joining_ids | {plan.flight.creator_id for plan in plans}
    obsolete_ids = [flight.id for plan in plans for flight in plan.obsolete_flights]
    competing_requests = [Q(stop_id=plan.flight.stop_id, user_id__in=plan.joining_ids) for plan in plans]
    withdraw_flight_requests(
        tour=tour,
        condition=match_any([Q(flight_id__in=obsolete_ids), *competing_requests]),
        golfer_ids=affected_ids,
        text=f"A flight request for {tour.title} has ended: {leader.name}'s group now plays together.",
    )
    Flight.objects.filter(id__in=obsolete_ids).delete()
    Flight.objects.bulk_create(plan.flight for plan in plans if plan.is_new_flight)
    FlightMember.objects.bulk_create(
        FlightMember(
            flight=plan.flight,
            tour=tour,
            stop_id=plan.flight.stop_id,
            user_id=user_id,
            status=RequestStatus.ACCEPTED,
            accepted_at=timezone.now(),
        )
        for plan in plans
        for user_id in plan.joining_ids
    )
    text = f"{leader.name} put your group in one flight on {tour.title}."
    if any(plan.flight.tee_time is not None for plan in plans):
        text += " Check your tee times, which may have changed."
    notify_users(
        user_ids=affected_ids - {leader.id},
        text=text,
        notification_type=NotificationType.FLIGHT_CHANGE,
        screen=NotificationScreen.FLIGHTS,
        tour_id=tour.id,
    )
