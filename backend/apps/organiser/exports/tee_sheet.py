"""One row for each golfer at each stop, in the order of play."""

from apps.common.formatting import format_day, format_time
from apps.organiser.exports.registrations_sheet import format_handicap
from apps.organiser.exports.sheet import Cell, Sheet
from apps.organiser.selectors.roster import Roster
from apps.tee_sheets.selectors import load_sheets
from apps.tee_sheets.sheets import Player

HEADERS = ["Course", "Date", "Flight", "Tee time", "Status", "Golfer", "Holes", "Handicap"]


def build_tee_sheet(roster: Roster) -> Sheet:
    rows: list[list[Cell]] = []
    for sheet in load_sheets(tour=roster.tour):
        stop_cells = [sheet.stop.course_name, format_day(sheet.stop.date)]
        for number, flight in enumerate(sheet.flights, start=1):
            tee_time = sheet.compute_tee_time(flight)
            status = "Provisional" if flight.published_tee_time is None else "Published"
            flight_cells: list[Cell] = [number, format_time(tee_time) if tee_time else None, status]
            rows += [[*stop_cells, *flight_cells, *build_player_cells(player)] for player in flight.players]
        rows += [
            [*stop_cells, None, None, "No flight", *build_player_cells(player)]
            for player in sheet.unplaced_players
        ]
    return Sheet("Tee sheet", HEADERS, rows)


def build_player_cells(player: Player) -> list[Cell]:
    return [player.name, player.holes, format_handicap(player.handicap)]
