"""Decides how many flights a stop has and how large each one is."""

from collections.abc import Sequence
from random import Random

from apps.tee_sheets.solver.problem import FLIGHT_SIZE, DraftFlight, Party, StopProblem

# Two threes cost less than a four and a two, and any sizes cost less than a golfer alone.
PENALTY_BY_SIZE = {1: 100, 2: 3, 3: 1, 4: 0}


def pack_stop(stop: StopProblem, groups: Sequence[Sequence[int]], random: Random) -> list[DraftFlight]:
    """Place every golfer of `stop`. The existing flights come first, in their given order."""
    flights = [
        DraftFlight(holes=get_common_holes(stop, golfers), fixed_golfers=list(golfers))
        for golfers in stop.existing_flights
    ]
    placed_golfers = {golfer for golfers in stop.existing_flights for golfer in golfers}
    for holes in sorted(set(stop.holes_by_golfer.values()), reverse=True):
        unplaced_golfers = {
            golfer
            for golfer, golfer_holes in stop.holes_by_golfer.items()
            if golfer_holes == holes and golfer not in placed_golfers
        }
        existing_flights = [flight for flight in flights if flight.holes == holes]
        parties = form_parties(unplaced_golfers, groups, existing_flights)
        random.shuffle(parties)
        new_flights = place_parties(parties, existing_flights, holes)
        balance_sizes(existing_flights + new_flights)
        flights += new_flights
    return flights


def get_common_holes(stop: StopProblem, golfers: Sequence[int]) -> int | None:
    holes = {stop.holes_by_golfer[golfer] for golfer in golfers}
    return holes.pop() if len(holes) == 1 else None


def form_parties(
    golfers: set[int], groups: Sequence[Sequence[int]], existing_flights: list[DraftFlight]
) -> list[Party]:
    """Split `golfers` into parties. A party that fits into a group member's flight joins it instead."""
    parties: list[Party] = [(golfer,) for golfer in sorted(golfers.difference(*groups))]
    for group in groups:
        party = tuple(golfer for golfer in group if golfer in golfers)
        if not party:
            continue
        group_flights = [
            flight
            for flight in select_flights_with_room(existing_flights, party)
            if not set(group).isdisjoint(flight.fixed_golfers)
        ]
        if group_flights:
            group_flights[0].fixed_golfers += party
        else:
            parties.append(party)
    return parties


def select_flights_with_room(flights: list[DraftFlight], party: Party) -> list[DraftFlight]:
    return [flight for flight in flights if flight.size + len(party) <= FLIGHT_SIZE]


def place_parties(parties: list[Party], existing_flights: list[DraftFlight], holes: int) -> list[DraftFlight]:
    """Place `parties` by best-fit decreasing, and return the flights that this opens."""
    flights = list(existing_flights)
    for party in sorted(parties, key=len, reverse=True):
        open_flights = select_flights_with_room(flights, party)
        if open_flights:
            max(open_flights, key=lambda flight: flight.size).parties.append(party)
        else:
            flights.append(DraftFlight(holes=holes, parties=[party], is_new=True))
    return flights[len(existing_flights) :]


def balance_sizes(flights: list[DraftFlight]) -> None:
    """Enlarge the smallest flights until no transfer lowers the sum of `PENALTY_BY_SIZE`."""
    # New flights give first, so that existing flights stay full.
    donors = flights[::-1]
    while any(
        transfer_party(donor, recipient)
        for recipient in sorted(flights, key=lambda flight: flight.size)
        for donor in donors
        if donor.size > recipient.size + 1
    ):
        pass


def transfer_party(donor: DraftFlight, recipient: DraftFlight) -> bool:
    """Move a party, or exchange it for a smaller one, if that lowers the penalty. Return whether it did."""
    penalty = PENALTY_BY_SIZE[donor.size] + PENALTY_BY_SIZE[recipient.size]
    for party in sorted(donor.parties, key=len):
        for returned_party in [(), *recipient.parties]:
            difference = len(party) - len(returned_party)
            new_sizes = (donor.size - difference, recipient.size + difference)
            if max(new_sizes) > FLIGHT_SIZE or min(new_sizes) < 1:
                continue
            if sum(PENALTY_BY_SIZE[size] for size in new_sizes) < penalty:
                donor.parties.remove(party)
                recipient.parties.append(party)
                if returned_party:
                    recipient.parties.remove(returned_party)
                    donor.parties.append(returned_party)
                return True
    return False


def pair_lone_golfers(
    flights: list[DraftFlight], movable_golfers: frozenset[int], meeting_counts: list[list[int]]
) -> None:
    """Give each golfer who is still alone a flightmate, by moving one of `movable_golfers`."""
    for lone_flight in flights:
        if lone_flight.size != 1:
            continue
        others = [
            flight
            for flight in flights
            if flight is not lone_flight and flight.holes == lone_flight.holes and flight.size > 0
        ]
        # Moving the lone golfer into an open spot is preferred to breaking up another flight.
        moves = [
            (golfer, lone_flight, flight)
            for golfer in lone_flight.fixed_golfers
            if golfer in movable_golfers
            for flight in select_flights_with_room(others, (golfer,))
        ] or [
            (golfer, flight, lone_flight)
            for flight in others
            if flight.size > 2
            for golfer in flight.fixed_golfers
            if golfer in movable_golfers
        ]
        if moves:
            golfer, source, target = min(moves, key=lambda move: rank_move(move, meeting_counts))
            source.fixed_golfers.remove(golfer)
            target.fixed_golfers.append(golfer)


def rank_move(move: tuple[int, DraftFlight, DraftFlight], meeting_counts: list[list[int]]) -> tuple[int, int]:
    """Return a sort key that prefers a large source and a small target, then the fewest repeats."""
    golfer, source, target = move
    return target.size - source.size, sum(meeting_counts[golfer][other] for other in target.golfers)
