import math
from fractions import Fraction

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from apps.carpools.selectors import calculate_share
from apps.tours.models import TourState
from apps.tours.tests.factories import CaddyCategoryFactory
from apps.workflows.tests.golfer import create_payment


def test_two_rounds_with_caddies_and_a_shared_room_total_29_000(tour, create_golfer, omar):
    golfer = create_golfer(choice={"caddy_category": CaddyCategoryFactory(tour=tour)})
    omar.accept(golfer.request_room(omar))

    assert golfer.get("invoice")["totalAmount"] == 29_000


@pytest.mark.parametrize(
    ("choice", "expected_amount"),
    [
        ({"holes": 9}, 5_000),
        ({"holes": 18}, 8_000),
        ({"equipment": "trolley"}, 8_000),
        ({"equipment": "cart"}, 11_000),
    ],
)
def test_a_stop_line_follows_holes_and_equipment(create_golfer, choice, expected_amount):
    assert create_golfer(choice=choice).get_line("stop")["amount"] == expected_amount


def test_a_stop_line_itemises_its_fees(tour, create_golfer):
    golfer = create_golfer(choice={"caddy_category": CaddyCategoryFactory(tour=tour), "equipment": "cart"})

    assert golfer.get_line("stop")["items"] == [
        {"name": "18 holes", "amount": 8_000},
        {"name": "A class caddy", "amount": 1_500},
        {"name": "Cart", "amount": 3_000},
    ]


def test_a_single_room_costs_the_single_rate(create_golfer):
    assert create_golfer(room_type="single").get_line("room")["amount"] == 18_000


def test_a_shared_room_without_a_partner_costs_the_single_rate_and_names_the_saving(bilal):
    line = bilal.get_line("room")

    assert (line["amount"], line["note"]) == (18_000, "PKR 8,000 less once a room-mate accepts")


def test_a_pending_room_request_does_not_lower_the_rate(bilal, omar):
    bilal.request_room(omar)

    assert bilal.get_line("room")["amount"] == 18_000


@pytest.mark.parametrize(
    ("transport_mode", "expected_line"),
    [("organiser", (6_000, "")), ("ownCar", (0, "")), ("needSeat", (0, "Seat not arranged yet"))],
)
def test_the_transport_line_without_a_carpool_follows_the_mode(create_golfer, transport_mode, expected_line):
    line = create_golfer(transport_mode=transport_mode).get_line("transport")

    assert (line["amount"], line["note"]) == expected_line


def test_a_driver_without_passengers_bears_the_whole_cost(bilal):
    bilal.create_car(totalCost=12_000)

    assert bilal.get_line("transport")["amount"] == 12_000


def test_half_a_rupee_rounds_up():
    assert calculate_share(total_cost=10_001, occupant_count=2) == 5_001


@given(total_cost=st.integers(0, 10_000_000), occupant_count=st.integers(1, 7))
def test_a_share_is_the_exact_quotient_rounded_half_up(total_cost, occupant_count):
    expected_share = math.floor(Fraction(total_cost, occupant_count) + Fraction(1, 2))

    assert calculate_share(total_cost=total_cost, occupant_count=occupant_count) == expected_share


def test_the_invoice_follows_the_current_fees(tour, bilal):
    tour.stops.update(fee18=9_000)

    assert bilal.get_line("stop")["amount"] == 9_000


def test_the_carpool_share_is_due_to_the_driver_and_the_rest_to_the_organiser(bilal, omar):
    bilal.accept(omar.request_seat(bilal.create_car()))

    invoice = omar.get("invoice")

    assert (invoice["carpoolAmount"], invoice["carpoolDriverName"]) == (6_000, "Bilal")
    assert invoice["organiserAmount"] == invoice["balanceAmount"] == 34_000


def test_the_balance_counts_payments_and_refunds_but_no_voided_entry(bilal):
    create_payment(bilal, amount=20_000)
    create_payment(bilal, amount=2_000, kind="refund")
    create_payment(bilal, amount=9_999, voided_at=timezone.now(), voided_by=bilal.user)

    invoice = bilal.get("invoice")

    assert (invoice["paidAmount"], invoice["balanceAmount"]) == (18_000, 16_000)


def test_a_cancelled_registration_shows_its_payment_as_a_refund_due(bilal):
    create_payment(bilal, amount=20_000)
    bilal.post("registration/cancel")

    invoice = bilal.get("invoice")

    assert (invoice["totalAmount"], invoice["balanceAmount"]) == (0, -20_000)


def test_nothing_is_due_for_a_cancelled_tour(tour, bilal):
    tour.state = TourState.CANCELLED
    tour.save()

    assert bilal.get("invoice")["balanceAmount"] == 0


def test_nothing_is_due_from_a_waitlisted_golfer(create_golfer):
    invoice = create_golfer(status="waitlisted").get("invoice")

    assert (invoice["totalAmount"], invoice["balanceAmount"]) == (34_000, 0)
