from collections import Counter
from itertools import combinations

import pytest

from apps.tee_sheets.solver.draw import solve_draw
from apps.tee_sheets.solver.problem import DrawProblem, StopProblem


def solve_stop(golfer_count, *, existing=(), groups=(), nine_holes=(), movable=()):
    holes_by_golfer = {golfer: 9 if golfer in nine_holes else 18 for golfer in range(golfer_count)}
    stop = StopProblem(holes_by_golfer, existing, frozenset(movable))
    [flights] = solve_draw(DrawProblem(golfer_count, [stop], groups), seed=0)
    return [set(flight) for flight in flights]


def count_most_meetings(flights_by_stop):
    flights = [flight for flights in flights_by_stop for flight in flights]
    return max(Counter(pair for flight in flights for pair in combinations(sorted(flight), 2)).values())


def build_open_problem(golfer_count, stop_count):
    return DrawProblem(golfer_count, [StopProblem(dict.fromkeys(range(golfer_count), 18))] * stop_count)


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize(("golfer_count", "stop_count"), [(16, 5), (20, 4), (40, 6), (80, 4), (200, 6)])
def test_no_pair_meets_twice(golfer_count, stop_count, seed):
    assert count_most_meetings(solve_draw(build_open_problem(golfer_count, stop_count), seed=seed)) == 1


def test_unavoidable_repeats_are_spread_evenly():
    # Seven rounds of two flights can bring each pair of eight golfers together exactly three times.
    assert count_most_meetings(solve_draw(build_open_problem(8, 7), seed=0)) == 3


def test_another_seed_gives_another_draw():
    problem = build_open_problem(20, 2)

    assert solve_draw(problem, seed=1) != solve_draw(problem, seed=2)


@pytest.mark.parametrize(
    ("golfer_count", "expected_sizes"),
    [(0, []), (1, [1]), (5, [2, 3]), (6, [3, 3]), (7, [3, 4]), (9, [3, 3, 3]), (13, [3, 3, 3, 4])],
)
def test_threes_are_preferred_to_smaller_flights(golfer_count, expected_sizes):
    assert sorted(map(len, solve_stop(golfer_count))) == expected_sizes


def test_open_spots_are_filled_before_a_new_flight():
    assert list(map(len, solve_stop(7, existing=[[0, 1]]))) == [4, 3]


def test_an_open_spot_stays_open_when_filling_it_leaves_someone_alone():
    assert solve_stop(5, existing=[[0, 1, 2]]) == [{0, 1, 2}, {3, 4}]


def test_a_golfer_joins_the_flight_of_a_group_member():
    assert solve_stop(8, existing=[[0, 1, 2], [3, 4, 5]], groups=[[3, 6]]) == [{0, 1, 2, 7}, {3, 4, 5, 6}]


def test_a_group_splits_by_holes():
    assert solve_stop(4, groups=[[0, 1, 2, 3]], nine_holes=[2, 3]) == [{0, 1}, {2, 3}]


def test_a_flight_of_mixed_holes_takes_nobody():
    assert solve_stop(4, existing=[[0, 1]], nine_holes=[1]) == [{0, 1}, {2, 3}]


def test_an_open_spot_goes_to_a_golfer_who_is_new_to_its_members():
    holes_by_golfer = dict.fromkeys(range(7), 18)
    stops = [
        StopProblem(holes_by_golfer, [[0, 1, 6], [2, 3, 4, 5]]),
        StopProblem(holes_by_golfer, [[0, 1, 2], [3, 4, 5]]),
    ]

    assert solve_draw(DrawProblem(7, stops), seed=0)[1] == [[0, 1, 2], [3, 4, 5, 6]]


def test_a_drawn_golfer_left_alone_moves_into_an_open_spot():
    assert solve_stop(4, existing=[[0], [1, 2, 3]], movable=range(4)) == [set(), {0, 1, 2, 3}]


def test_one_drawn_golfer_moves_so_that_a_late_entrant_is_not_alone():
    assert solve_stop(5, existing=[[0, 1, 2, 3]], movable=[3]) == [{0, 1, 2}, {3, 4}]


def test_a_group_is_not_split_for_a_late_entrant():
    flights = solve_stop(5, existing=[[0, 1, 2, 3]], groups=[[0, 1, 2, 3]], movable=range(4))

    assert flights == [{0, 1, 2, 3}, {4}]
