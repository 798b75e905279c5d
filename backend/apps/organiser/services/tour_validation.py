from collections.abc import Iterator

from django.utils import timezone

from apps.common.errors import InvalidInputError
from apps.common.formatting import format_day
from apps.organiser.services.tour_content import Row, TourContent
from apps.registrations.models import RegistrationStatus, StopChoice
from apps.tours.models import CaddyCategory, Stop, Tour, TourState

NO_STOPS_MESSAGE = "Add at least one stop. Golfers cannot register for a tour without one."

FieldErrors = Iterator[tuple[str, str]]


def validate_tour_content(*, content: TourContent) -> None:
    """Raise `InvalidInputError` with every field of `content` that breaks a rule."""
    tour = content.tour
    field_errors = {
        **dict(find_date_errors(content)),
        **dict(find_stop_errors(content)),
        **dict(find_caddy_category_errors(content)),
        **dict(find_room_fee_errors(tour)),
        **dict(find_capacity_errors(tour)),
    }
    if field_errors:
        raise InvalidInputError(field_errors)


def find_date_errors(content: TourContent) -> FieldErrors:
    tour = content.tour
    if timezone.localdate(tour.registration_closes_at) > tour.start_date:
        yield "registration_closes_at", f"Close registration by the first day, {format_day(tour.start_date)}."
    if tour.end_date < tour.start_date:
        yield "end_date", "The last day cannot be before the first day."
        return
    tour_days = f"{format_day(tour.start_date)} to {format_day(tour.end_date)}"
    for index, stop in enumerate(content.stops):
        if not tour.start_date <= stop.date <= tour.end_date:
            yield f"stops.{index}.date", f"Choose a day of the tour, {tour_days}."


def find_stop_errors(content: TourContent) -> FieldErrors:
    if not content.stops and content.tour.state != TourState.DRAFT:
        yield "stops", NO_STOPS_MESSAGE
    if has_invalid_ids(Stop, tour=content.tour, rows=content.stops):
        yield "stops", "Each stop needs an id of its own."


def find_caddy_category_errors(content: TourContent) -> FieldErrors:
    if has_invalid_ids(CaddyCategory, tour=content.tour, rows=content.caddy_categories):
        yield "caddy_categories", "Each caddy category needs an id of its own."
    active_choices = StopChoice.objects.filter(stop_id__in=[stop.id for stop in content.stops]).exclude(
        registration__status=RegistrationStatus.CANCELLED
    )
    removed_category_in_use = (
        CaddyCategory.objects.filter(tour=content.tour, choices__in=active_choices)
        .exclude(id__in=[category.id for category in content.caddy_categories])
        .first()
    )
    if removed_category_in_use:
        name = removed_category_in_use.name
        yield "caddy_categories", f"Golfers have chosen {name}, so it cannot be removed."


def find_room_fee_errors(tour: Tour) -> FieldErrors:
    if tour.shared_room_fee > tour.single_room_fee:
        yield "shared_room_fee", "The shared rate cannot be above the single rate."


def find_capacity_errors(tour: Tour) -> FieldErrors:
    if tour.capacity is None:
        return
    submitted_count = tour.registrations.filter(status=RegistrationStatus.SUBMITTED).count()
    if tour.capacity < submitted_count:
        yield "capacity", f"{submitted_count} golfers already have a place. Allow at least that many."


def has_invalid_ids(model: type[Row], *, tour: Tour, rows: list[Row]) -> bool:
    """Whether `rows` repeat an id or use the id of another tour's row."""
    ids = {row.id for row in rows}
    return len(ids) < len(rows) or model.objects.filter(id__in=ids).exclude(tour=tour).exists()
