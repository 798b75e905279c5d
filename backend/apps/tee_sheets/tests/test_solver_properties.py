from itertools import product
from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from apps.tee_sheets.solver import search
from apps.tee_sheets.solver.draw import solve_draw
from apps.tee_sheets.solver.problem import FLIGHT_SIZE, DrawProblem, StopProblem

seeds = st.integers(0, 1000)


@pytest.fixture(autouse=True, scope="module")
def shorten_search():
    """The invariants hold after any number of iterations, and small tours rarely reach zero repeats."""
    with patch.object(search, "MAX_EVALUATIONS", 2000):
        yield


@st.composite
def disjoint_subsets(draw, golfers):
    remaining = draw(st.permutations(golfers))
    subsets = []
    for size in draw(st.lists(st.integers(1, FLIGHT_SIZE), max_size=4)):
        subsets.append(remaining[:size])
        remaining = remaining[size:]
    return [subset for subset in subsets if subset]


@st.composite
def problems(draw):
    golfers = list(range(draw(st.integers(0, 30))))
    stops = []
    for _ in range(draw(st.integers(1, 4))):
        holes_by_golfer = {golfer: draw(st.sampled_from([18, 18, 18, 9])) for golfer in golfers}
        existing_flights = draw(disjoint_subsets(golfers))
        placed = [golfer for flight in existing_flights for golfer in flight]
        movable = [golfer for golfer in placed if draw(st.booleans())]
        stops.append(StopProblem(holes_by_golfer, existing_flights, frozenset(movable)))
    return DrawProblem(len(golfers), stops, draw(disjoint_subsets(golfers)))


def solve_by_stop(problem, seed):
    return zip(problem.stops, solve_draw(problem, seed=seed), strict=True)


def select_unplaced(stop, golfers, holes):
    placed = {golfer for flight in stop.existing_flights for golfer in flight}
    return {golfer for golfer in golfers if golfer not in placed and stop.holes_by_golfer[golfer] == holes}


@given(problems(), seeds)
def test_every_golfer_is_in_exactly_one_flight(problem, seed):
    for stop, flights in solve_by_stop(problem, seed):
        assert sorted(golfer for flight in flights for golfer in flight) == sorted(stop.holes_by_golfer)


@given(problems(), seeds)
def test_no_flight_exceeds_four(problem, seed):
    for _, flights in solve_by_stop(problem, seed):
        assert all(len(flight) <= FLIGHT_SIZE for flight in flights)


@given(problems(), seeds)
def test_golfers_who_chose_their_flight_stay_in_it(problem, seed):
    for stop, flights in solve_by_stop(problem, seed):
        for index, existing_flight in enumerate(stop.existing_flights):
            assert set(existing_flight) - stop.movable_golfers <= set(flights[index])


@given(problems(), seeds)
def test_a_flight_that_gains_a_golfer_plays_one_length(problem, seed):
    for stop, flights in solve_by_stop(problem, seed):
        for flight in flights:
            if flight and flight not in stop.existing_flights:
                assert len({stop.holes_by_golfer[golfer] for golfer in flight}) == 1


@given(problems(), seeds)
def test_unplaced_group_members_with_the_same_holes_play_together(problem, seed):
    for stop, flights in solve_by_stop(problem, seed):
        for group, holes in product(problem.groups, [9, 18]):
            party = select_unplaced(stop, group, holes)
            assert sum(not party.isdisjoint(flight) for flight in flights) <= 1


@given(problems(), seeds)
def test_the_same_seed_gives_the_same_draw(problem, seed):
    assert solve_draw(problem, seed=seed) == solve_draw(problem, seed=seed)


@given(problems(), seeds)
def test_drawing_a_complete_draw_again_changes_nothing(problem, seed):
    stops = [
        StopProblem(stop.holes_by_golfer, [flight for flight in flights if flight], stop.movable_golfers)
        for stop, flights in solve_by_stop(problem, seed)
    ]

    redrawn = solve_draw(DrawProblem(problem.golfer_count, stops, problem.groups), seed=seed + 1)

    assert redrawn == [stop.existing_flights for stop in stops]


@given(st.integers(6, 40), st.data())
def test_a_redraw_after_a_withdrawal_moves_nobody(golfer_count, data):
    holes_by_golfer = dict.fromkeys(range(golfer_count), 18)
    [flights] = solve_draw(DrawProblem(golfer_count, [StopProblem(holes_by_golfer)]), seed=0)
    withdrawn = data.draw(st.integers(0, golfer_count - 1))
    del holes_by_golfer[withdrawn]
    remaining_flights = [[golfer for golfer in flight if golfer != withdrawn] for flight in flights]
    stop = StopProblem(holes_by_golfer, remaining_flights, frozenset(holes_by_golfer))

    assert solve_draw(DrawProblem(golfer_count, [stop]), seed=1) == [remaining_flights]


def count_fewest_lone_golfers(existing_sizes, party_sizes):
    """Try every placement of the parties into the existing flights and new ones."""
    placements = {tuple(existing_sizes)}
    for party_size in party_sizes:
        placements = {
            tuple(sorted([*sizes[:index], size + party_size, *sizes[index + 1 :]]))
            for sizes in placements
            for index, size in enumerate([*sizes, 0])
            if size + party_size <= FLIGHT_SIZE
        }
    return min(sizes.count(1) for sizes in placements)


@settings(max_examples=300)
@given(st.lists(st.integers(1, 4), max_size=4), st.lists(st.integers(1, 4), max_size=6), seeds)
def test_no_placement_leaves_fewer_golfers_alone(existing_sizes, party_sizes, seed):
    golfer_count = sum(existing_sizes) + sum(party_sizes)
    golfers = iter(range(golfer_count))
    existing_flights = [[next(golfers) for _ in range(size)] for size in existing_sizes]
    groups = [[next(golfers) for _ in range(size)] for size in party_sizes]
    stop = StopProblem(dict.fromkeys(range(golfer_count), 18), existing_flights)

    [flights] = solve_draw(DrawProblem(golfer_count, [stop], groups), seed=seed)

    assert list(map(len, flights)).count(1) == count_fewest_lone_golfers(existing_sizes, party_sizes)
