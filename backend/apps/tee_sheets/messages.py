"""What golfers are told when tee sheets change."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.utils.text import get_text_list

from apps.common.formatting import format_day, format_time
from apps.tee_sheets.sheets import SheetFlight, TeeSheet
from apps.tours.models import Tour


def build_change_texts(
    *, tour: Tour, old_sheets: Sequence[TeeSheet], new_sheets: Sequence[TeeSheet]
) -> dict[UUID, str]:
    """Return one text for each golfer whose flightmates or tee time differ at any stop."""
    texts_by_user_id = defaultdict(list)
    for old_sheet, new_sheet in zip(old_sheets, new_sheets, strict=True):
        old_flights = old_sheet.index_flights_by_user_id()
        new_flights = new_sheet.index_flights_by_user_id()
        for player in new_sheet.players:
            new_flight = new_flights.get(player.user_id)
            if get_visible_state(old_flights.get(player.user_id)) != get_visible_state(new_flight):
                texts_by_user_id[player.user_id].append(
                    describe_flight(new_sheet, new_flight, player.user_id)
                )
    return {user_id: combine_texts(tour, texts) for user_id, texts in texts_by_user_id.items()}


def get_visible_state(flight: SheetFlight | None) -> object:
    return flight and (flight.published_tee_time, {player.user_id for player in flight.players})


def describe_flight(sheet: TeeSheet, flight: SheetFlight | None, user_id: UUID) -> str:
    location = f"at {sheet.stop.course_name} on {format_day(sheet.stop.date)}"
    if flight is None:
        return f"The organiser took you out of your flight {location}."
    names = get_text_list([player.name for player in flight.players if player.user_id != user_id], "and")
    company = f"with {names}" if names else "on your own for now"
    if flight.published_tee_time is None:
        return f"You play {location} {company}."
    return f"You tee off at {format_time(flight.published_tee_time)} {location} {company}."


def combine_texts(tour: Tour, texts: list[str]) -> str:
    if len(texts) == 1:
        return texts[0]
    return (
        f"{tour.title} has news of your flights at {len(texts)} stops. {texts[0]} Your summary has the rest."
    )
