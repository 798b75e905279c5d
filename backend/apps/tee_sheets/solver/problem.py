"""The input and working state of the solver. A golfer is an index from 0 to `golfer_count - 1`."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from itertools import combinations

FLIGHT_SIZE = 4

# Golfers who move as one: the members of a group who play the same holes, or a single golfer.
Party = tuple[int, ...]


@dataclass(frozen=True)
class StopProblem:
    # Every golfer to be in a flight at this stop, including those who already are.
    holes_by_golfer: Mapping[int, int]
    existing_flights: Sequence[Sequence[int]] = ()
    # Members of `existing_flights` who may be moved, but only so that nobody plays alone.
    movable_golfers: frozenset[int] = frozenset()


@dataclass(frozen=True)
class DrawProblem:
    golfer_count: int
    stops: Sequence[StopProblem]
    groups: Sequence[Sequence[int]] = ()


@dataclass(eq=False)
class DraftFlight:
    # None when the members play different holes, in which case the flight takes nobody else.
    holes: int | None
    fixed_golfers: list[int] = field(default_factory=list)
    # The golfers whom the search may exchange.
    parties: list[Party] = field(default_factory=list)
    is_new: bool = False

    @property
    def golfers(self) -> list[int]:
        return self.fixed_golfers + [golfer for party in self.parties for golfer in party]

    @property
    def size(self) -> int:
        return len(self.fixed_golfers) + sum(map(len, self.parties))


def count_meetings(golfer_count: int, flights: Sequence[Sequence[int]]) -> list[list[int]]:
    """Return the symmetric matrix of how many of `flights` each pair of golfers shares."""
    meeting_counts = [[0] * golfer_count for _ in range(golfer_count)]
    for flight in flights:
        for first, second in combinations(flight, 2):
            meeting_counts[first][second] += 1
            meeting_counts[second][first] += 1
    return meeting_counts
