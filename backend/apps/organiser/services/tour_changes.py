"""Describes an edit of a tour to the golfers whom it affects."""

from collections.abc import Iterator

from django.utils import timezone

from apps.common.formatting import format_day, format_time
from apps.organiser.services.tour_content import TourContent
from apps.tours.models import Stop, Tour


def describe_schedule_changes(*, previous: TourContent, edited: TourContent) -> list[str]:
    """Return one sentence for each change of dates or stops."""
    return [
        *describe_date_changes(previous.tour, edited.tour),
        *describe_stop_changes(previous.stops, edited.stops),
    ]


def describe_date_changes(previous: Tour, edited: Tour) -> Iterator[str]:
    if (previous.start_date, previous.end_date) != (edited.start_date, edited.end_date):
        yield f"The tour now runs from {format_day(edited.start_date)} to {format_day(edited.end_date)}."
    if previous.registration_closes_at != edited.registration_closes_at:
        deadline = timezone.localtime(edited.registration_closes_at)
        yield f"The registration deadline is now {format_day(deadline)}, {format_time(deadline.time())}."


def describe_stop_changes(previous_stops: list[Stop], edited_stops: list[Stop]) -> Iterator[str]:
    previous_by_id = {stop.id: stop for stop in previous_stops}
    edited_by_id = {stop.id: stop for stop in edited_stops}
    for stop in previous_stops:
        if stop.id not in edited_by_id:
            yield f"{describe_stop(stop)} was removed, with its flights."
    for stop in edited_stops:
        previous_stop = previous_by_id.get(stop.id)
        if previous_stop is None:
            yield f"{describe_stop(stop)} was added, with 18 holes and no caddy to start with."
        elif describe_stop(previous_stop) != describe_stop(stop):
            yield f"{describe_stop(previous_stop)} is now {describe_stop(stop)}."
    previous_order = [stop_id for stop_id in previous_by_id if stop_id in edited_by_id]
    edited_order = [stop_id for stop_id in edited_by_id if stop_id in previous_by_id]
    if previous_order != edited_order:
        yield "The stops are in a new order."


def describe_stop(stop: Stop) -> str:
    return f"{stop.course_name} ({stop.city}, {format_day(stop.date)})"
