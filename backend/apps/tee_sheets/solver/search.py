"""A tabu search that exchanges parties between the flights of a stop to remove repeated pairings.

A pair that meets n times costs n * (n - 1) / 2, so two pairs meeting twice beat one meeting three times.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import combinations
from operator import add
from random import Random

from apps.tee_sheets.solver.problem import DraftFlight, Party, count_meetings

# The limits count evaluated exchanges instead of seconds, so that a result never depends on the machine.
MAX_EVALUATIONS = 1_500_000
MAX_EVALUATIONS_WITHOUT_IMPROVEMENT = 100_000
# The number of parties with a repeated pairing that one iteration examines at most.
SAMPLE_SIZE = 12
# A party stays where it was moved for a random number of iterations in this range.
TABU_TENURE_RANGE = (2, 6)

# Some parties of one flight, and their golfers.
PartySubset = tuple[tuple[Party, ...], Party]


@dataclass(frozen=True)
class Exchange:
    cost_change: int
    stop_index: int
    source: DraftFlight
    target: DraftFlight
    outgoing_party: Party
    incoming_parties: tuple[Party, ...]


class PairingSearch:
    """Changes `flights_by_stop` in place. Fixed golfers, holes and the set of flight sizes are kept."""

    def __init__(self, golfer_count: int, flights_by_stop: list[list[DraftFlight]], random: Random) -> None:
        self.flights_by_stop = flights_by_stop
        self.random = random
        self.golfers_by_flight = {flight: flight.golfers for flights in flights_by_stop for flight in flights}
        self.subsets_by_flight = {
            flight: index_subsets_by_size(flight.parties) for flight in self.golfers_by_flight
        }
        self.meeting_counts = count_meetings(golfer_count, list(self.golfers_by_flight.values()))
        self.stop_flights = [
            (stop_index, flight) for stop_index, flights in enumerate(flights_by_stop) for flight in flights
        ]
        self.tabu_expiries: list[dict[Party, int]] = [{} for _ in flights_by_stop]
        self.iteration = 0
        self.evaluation_count = 0

    def minimise_repeats(self) -> None:
        cost = best_cost = evaluations_at_best = 0
        best_parties = self.copy_parties()
        while self.evaluation_count < min(
            MAX_EVALUATIONS, evaluations_at_best + MAX_EVALUATIONS_WITHOUT_IMPROVEMENT
        ):
            self.iteration += 1
            conflicts = self.sample_conflicts()
            if not conflicts:
                break
            exchange = self.find_best_exchange(conflicts, aspiration=best_cost - cost)
            if exchange is None:
                continue
            self.apply_exchange(exchange)
            cost += exchange.cost_change
            if cost < best_cost:
                best_cost, best_parties = cost, self.copy_parties()
                evaluations_at_best = self.evaluation_count
        for flight, parties in best_parties.items():
            flight.parties = parties

    def copy_parties(self) -> dict[DraftFlight, list[Party]]:
        # `apply_exchange` replaces these lists instead of changing them.
        return {flight: flight.parties for flight in self.golfers_by_flight}

    def sample_conflicts(self) -> list[tuple[int, DraftFlight, Party]]:
        """Return up to `SAMPLE_SIZE` parties that meet a flightmate at another stop too."""
        conflicts = []
        start_index = self.random.randrange(len(self.stop_flights))
        for stop_index, flight in self.stop_flights[start_index:] + self.stop_flights[:start_index]:
            for party in flight.parties:
                self.evaluation_count += 1
                if self.count_repeats(party, self.golfers_by_flight[flight]):
                    conflicts.append((stop_index, flight, party))
            if len(conflicts) >= SAMPLE_SIZE:
                break
        self.random.shuffle(conflicts)
        return conflicts

    def count_repeats(self, golfers: Party, flight_golfers: list[int]) -> int:
        """Count the meetings at other stops between `golfers` and the rest of their flight."""
        repeat_count = 0
        for golfer in golfers:
            counts = self.meeting_counts[golfer]
            for other in flight_golfers:
                if other not in golfers:
                    repeat_count += counts[other] - 1
        return repeat_count

    def find_best_exchange(
        self, conflicts: list[tuple[int, DraftFlight, Party]], aspiration: int
    ) -> Exchange | None:
        """Return the cheapest allowed exchange. A tabu one is allowed if it costs less than `aspiration`."""
        best_exchanges: list[Exchange] = []
        for stop_index, source, party in conflicts:
            expiries = self.tabu_expiries[stop_index]
            for cost_change, target, incoming in self.evaluate_exchanges(stop_index, source, party):
                if best_exchanges and cost_change > best_exchanges[0].cost_change:
                    continue
                is_tabu = any(expiries.get(moved, 0) > self.iteration for moved in (party, *incoming))
                if is_tabu and cost_change >= aspiration:
                    continue
                if best_exchanges and cost_change < best_exchanges[0].cost_change:
                    best_exchanges.clear()
                best_exchanges.append(Exchange(cost_change, stop_index, source, target, party, incoming))
            if best_exchanges and best_exchanges[0].cost_change < min(aspiration, -1):
                break
        return self.random.choice(best_exchanges) if best_exchanges else None

    def evaluate_exchanges(
        self, stop_index: int, source: DraftFlight, party: Party
    ) -> Iterator[tuple[int, DraftFlight, tuple[Party, ...]]]:
        """Yield the cost change, target flight and incoming parties of each way to move `party`."""
        source_golfers = self.golfers_by_flight[source]
        remaining_golfers = [golfer for golfer in source_golfers if golfer not in party]
        removed_cost = self.count_repeats(party, source_golfers)
        party_counts = self.sum_meeting_counts(party)
        remaining_counts = self.sum_meeting_counts(remaining_golfers)
        for target in self.flights_by_stop[stop_index]:
            if target is source or target.holes != source.holes:
                continue
            target_golfers = self.golfers_by_flight[target]
            base_cost = sum([party_counts[golfer] for golfer in target_golfers]) - removed_cost
            for incoming, incoming_golfers in self.list_incoming_parties(source, target, party):
                self.evaluation_count += 1
                cost_change = base_cost - self.count_repeats(incoming_golfers, target_golfers)
                for golfer in incoming_golfers:
                    cost_change += remaining_counts[golfer] - party_counts[golfer]
                yield cost_change, target, incoming

    def sum_meeting_counts(self, golfers: Party | list[int]) -> list[int]:
        """Return, for every golfer of the tour, the number of meetings with any of `golfers`."""
        totals = [0] * len(self.meeting_counts)
        for golfer in golfers:
            totals = list(map(add, totals, self.meeting_counts[golfer]))
        return totals

    def list_incoming_parties(
        self, source: DraftFlight, target: DraftFlight, party: Party
    ) -> list[PartySubset]:
        """List the sets of parties of `target` that can replace `party`, each with its golfers."""
        size_difference = len(self.golfers_by_flight[target]) - len(self.golfers_by_flight[source])
        # Two flights may trade sizes, unless an existing flight could lose a golfer to a new one.
        other_size = len(party) + size_difference if source.is_new == target.is_new else len(party)
        subsets = self.subsets_by_flight[target]
        if other_size == len(party):
            return subsets.get(other_size, [])
        return subsets.get(len(party), []) + subsets.get(other_size, [])

    def apply_exchange(self, exchange: Exchange) -> None:
        outgoing, incoming = (exchange.outgoing_party,), exchange.incoming_parties
        self.replace_parties(exchange.source, outgoing, incoming)
        self.replace_parties(exchange.target, incoming, outgoing)
        for party in outgoing + incoming:
            tenure = self.random.randint(*TABU_TENURE_RANGE)
            self.tabu_expiries[exchange.stop_index][party] = self.iteration + tenure

    def replace_parties(
        self, flight: DraftFlight, removed: tuple[Party, ...], added: tuple[Party, ...]
    ) -> None:
        self.add_meetings(flight, -1)
        flight.parties = [party for party in flight.parties if party not in removed] + list(added)
        self.golfers_by_flight[flight] = flight.golfers
        self.subsets_by_flight[flight] = index_subsets_by_size(flight.parties)
        self.add_meetings(flight, 1)

    def add_meetings(self, flight: DraftFlight, amount: int) -> None:
        for first, second in combinations(self.golfers_by_flight[flight], 2):
            self.meeting_counts[first][second] += amount
            self.meeting_counts[second][first] += amount


def index_subsets_by_size(parties: list[Party]) -> dict[int, list[PartySubset]]:
    """Return every subset of `parties`, the empty one included, by its number of golfers."""
    subsets_by_size: dict[int, list[PartySubset]] = {}
    for party_count in range(len(parties) + 1):
        for subset in combinations(parties, party_count):
            golfers = tuple(golfer for party in subset for golfer in party)
            subsets_by_size.setdefault(len(golfers), []).append((subset, golfers))
    return subsets_by_size
