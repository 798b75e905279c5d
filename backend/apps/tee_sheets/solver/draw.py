from random import Random

from apps.tee_sheets.solver.packing import pack_stop, pair_lone_golfers
from apps.tee_sheets.solver.problem import DrawProblem, count_meetings
from apps.tee_sheets.solver.search import PairingSearch


def solve_draw(problem: DrawProblem, *, seed: int) -> list[list[list[int]]]:
    """Return the flights of each stop. The result depends on `problem` and `seed` only.

    A stop's existing flights keep their indexes, and one whose only golfer was moved is empty.
    """
    random = Random(seed)
    existing_meeting_counts = count_meetings(
        problem.golfer_count, [flight for stop in problem.stops for flight in stop.existing_flights]
    )
    flights_by_stop = []
    for stop in problem.stops:
        flights = pack_stop(stop, problem.groups, random)
        pair_lone_golfers(flights, stop.movable_golfers.difference(*problem.groups), existing_meeting_counts)
        flights_by_stop.append(flights)
    if any(flights_by_stop):
        PairingSearch(problem.golfer_count, flights_by_stop, random).minimise_repeats()
    return [[flight.golfers for flight in flights] for flights in flights_by_stop]
