"""Writes the difference between two versions of a tour's sheets with a constant number of queries."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from apps.common.match_requests import RequestStatus
from apps.flights.models import Flight, FlightMember
from apps.flights.selectors import select_accepted_members
from apps.matches.services import withdraw_requests
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_each_user
from apps.tee_sheets.messages import build_change_texts
from apps.tee_sheets.models import TeeSchedule, TeeSlot
from apps.tee_sheets.sheets import TeeSheet, refresh_published_times
from apps.tours.models import Tour

# A stop id, a flight id and a user id.
Membership = tuple[UUID, UUID, UUID]


def save_sheets(
    *, tour: Tour, sheets: Sequence[TeeSheet], edited_sheets: Sequence[TeeSheet]
) -> list[TeeSheet]:
    """Store `edited_sheets`, send each affected golfer one notification, and return all the tour's sheets.

    The caller holds the tour lock, and loaded `sheets` after taking it.
    """
    edited_by_stop_id = {sheet.stop.id: refresh_published_times(sheet) for sheet in edited_sheets}
    old_sheets = [sheet for sheet in sheets if sheet.stop.id in edited_by_stop_id]
    new_sheets = [edited_by_stop_id[sheet.stop.id] for sheet in old_sheets]
    texts = build_change_texts(tour=tour, old_sheets=old_sheets, new_sheets=new_sheets)

    withdraw_outdated_requests(tour, old_sheets, new_sheets, notified_user_ids=texts)
    save_flights(tour, old_sheets, new_sheets)
    save_members(tour, old_sheets, new_sheets)
    save_schedules(new_sheets)
    notify_each_user(
        text_by_user_id=texts,
        notification_type=NotificationType.FLIGHT_CHANGE,
        screen=NotificationScreen.SUMMARY,
        tour_id=tour.id,
    )
    return [edited_by_stop_id.get(sheet.stop.id, sheet) for sheet in sheets]


def list_memberships(sheets: Sequence[TeeSheet]) -> list[Membership]:
    return [
        (sheet.stop.id, flight.id, player.user_id)
        for sheet in sheets
        for flight in sheet.flights
        for player in flight.players
    ]


def index_creator_ids(sheets: Sequence[TeeSheet]) -> dict[UUID, UUID]:
    return {flight.id: flight.creator_id for sheet in sheets for flight in sheet.flights}


def withdraw_outdated_requests(
    tour: Tour,
    old_sheets: Sequence[TeeSheet],
    new_sheets: Sequence[TeeSheet],
    *,
    notified_user_ids: Collection[UUID],
) -> None:
    """Cancel the pending requests of golfers who now have a flight, and of creators who left theirs."""
    placements = {(stop_id, user_id) for stop_id, _, user_id in list_memberships(new_sheets)}
    creator_ids = index_creator_ids(new_sheets)
    pending_members = FlightMember.objects.filter(
        flight_id__in=index_creator_ids(old_sheets), status=RequestStatus.REQUESTED
    ).select_related("flight")
    withdraw_requests(
        requests=[
            member
            for member in pending_members
            if (member.stop_id, member.user_id) in placements
            or member.flight.creator_id != creator_ids.get(member.flight_id)
        ],
        golfer_ids=notified_user_ids,
        text=f"The organiser arranged flights for {tour.title}, so a flight request of yours has ended.",
        screen=NotificationScreen.FLIGHTS,
        tour_id=tour.id,
    )


def save_flights(tour: Tour, old_sheets: Sequence[TeeSheet], new_sheets: Sequence[TeeSheet]) -> None:
    emptied_flight_ids = index_creator_ids(old_sheets).keys() - index_creator_ids(new_sheets).keys()
    Flight.objects.filter(id__in=emptied_flight_ids).delete()
    old_flights = {flight for sheet in old_sheets for flight in sheet.flights}
    Flight.objects.bulk_create(
        (
            Flight(
                id=flight.id,
                tour=tour,
                stop=sheet.stop,
                creator_id=flight.creator_id,
                tee_time=flight.published_tee_time,
            )
            for sheet in new_sheets
            for flight in sheet.flights
            if flight not in old_flights
        ),
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["creator", "tee_time"],
    )


def save_members(tour: Tour, old_sheets: Sequence[TeeSheet], new_sheets: Sequence[TeeSheet]) -> None:
    old_memberships = set(list_memberships(old_sheets))
    new_memberships = list_memberships(new_sheets)
    ended_memberships = old_memberships.difference(new_memberships)
    members = select_accepted_members().filter(
        flight_id__in={flight_id for _, flight_id, _ in ended_memberships}
    )
    FlightMember.objects.filter(
        id__in=[
            member.id
            for member in members
            if (member.stop_id, member.flight_id, member.user_id) in ended_memberships
        ]
    ).update(status=RequestStatus.CANCELLED)

    now = timezone.now()
    FlightMember.objects.bulk_create(
        FlightMember(
            tour=tour,
            stop_id=stop_id,
            flight_id=flight_id,
            user_id=user_id,
            status=RequestStatus.ACCEPTED,
            is_drawn=True,
            # Members are listed by this time, so distinct values keep the order of the preview.
            accepted_at=now + timedelta(microseconds=index),
        )
        for index, (stop_id, flight_id, user_id) in enumerate(new_memberships)
        if (stop_id, flight_id, user_id) not in old_memberships
    )


def save_schedules(sheets: Sequence[TeeSheet]) -> None:
    TeeSchedule.objects.bulk_create(
        (
            TeeSchedule(
                stop_id=sheet.stop.id,
                first_tee_time=sheet.first_tee_time,
                interval_minutes=sheet.interval_minutes,
                is_published=sheet.is_published,
            )
            for sheet in sheets
        ),
        update_conflicts=True,
        unique_fields=["stop"],
        update_fields=["first_tee_time", "interval_minutes", "is_published"],
    )
    TeeSlot.objects.filter(stop__in=[sheet.stop for sheet in sheets]).delete()
    TeeSlot.objects.bulk_create(
        TeeSlot(flight_id=flight.id, stop_id=sheet.stop.id, index=flight.slot_index)
        for sheet in sheets
        for flight in sheet.flights
        if flight.slot_index is not None
    )
