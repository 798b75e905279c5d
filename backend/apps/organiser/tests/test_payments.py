import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from apps.organiser.tests.tour_requests import TOURS_URL, create_organiser_client
from apps.payments.models import Payment
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import complete_tour
from apps.workflows.tests.golfer import Golfer, get_refusal


@pytest.fixture
def golfer(db):
    """A golfer who owes the organiser PKR 34,000."""
    registration = RegistrationFactory(user__name="Bilal")
    return Golfer(registration.tour, registration.user)


def record_entry(golfer, **fields):
    entry = {
        "id": uuid.uuid4(),
        "userId": golfer.id,
        "kind": "payment",
        "amount": 20_000,
        "method": "jazzCash",
    }
    body = {**entry, "date": timezone.localdate(), **fields}
    return create_organiser_client().post(f"{TOURS_URL}/{golfer.tour.id}/payments", body)


def void_entry(entry_response):
    return create_organiser_client().post(f"/api/v1/organiser/payments/{entry_response.json()['id']}/void")


def get_ledger(golfer, **query):
    return create_organiser_client().get(f"{TOURS_URL}/{golfer.tour.id}/payments", query).json()


def test_a_payment_lowers_the_balance(golfer):
    record_entry(golfer)

    assert golfer.get("invoice")["balanceAmount"] == 14_000


def test_a_retried_payment_is_recorded_and_notified_once(golfer):
    payment_id = uuid.uuid4()

    assert [record_entry(golfer, id=payment_id).status_code for _ in range(2)] == [201, 201]
    assert golfer.list_notification_texts() == [
        "A payment of PKR 20,000 was recorded for Margalla Spring Tour. PKR 14,000 is still to pay."
    ]


def test_an_entry_cannot_be_changed_by_reusing_its_id(golfer):
    payment_id = record_entry(golfer).json()["id"]

    assert get_refusal(record_entry(golfer, id=payment_id, amount=1)) == (409, "payment_exists")


@pytest.mark.parametrize("fields", [{"amount": 0}, {"amount": 10_000_001}, {"method": "cheque"}])
def test_an_invalid_entry_is_refused_at_its_field(golfer, fields):
    assert [error["field"] for error in record_entry(golfer, **fields).json()["fieldErrors"]] == list(fields)


def test_a_future_date_is_refused(golfer):
    assert record_entry(golfer, date=timezone.localdate() + timedelta(days=1)).status_code == 400


def test_a_refund_cannot_exceed_the_amount_paid(golfer):
    record_entry(golfer)

    response = record_entry(golfer, kind="refund", amount=20_001)

    assert response.json()["message"] == "A refund cannot be more than the PKR 20,000 paid."


def test_a_voided_entry_stays_in_the_ledger_with_both_organisers(golfer):
    void_entry(record_entry(golfer))

    [entry] = get_ledger(golfer)["results"]

    payment = Payment.objects.get()
    assert (entry["recordedByName"], entry["voidedByName"]) == (
        payment.recorded_by.name,
        payment.voided_by.name,
    )


def test_a_retried_void_restores_the_balance_and_notifies_once(golfer):
    entry = record_entry(golfer)

    for _ in range(2):
        void_entry(entry)

    assert golfer.get("invoice")["balanceAmount"] == 34_000
    assert len(golfer.list_notification_texts()) == 2


def test_an_entry_survives_a_cancelled_registration(golfer):
    record_entry(golfer)
    golfer.post("registration/cancel")

    assert get_ledger(golfer, userId=golfer.id)["account"] == {
        "name": "Bilal",
        "paidAmount": 20_000,
        "balanceAmount": -20_000,
    }


def test_a_payment_can_be_recorded_after_the_tour(golfer):
    complete_tour(golfer.tour)

    assert record_entry(golfer).status_code == 201


def test_a_deleted_payer_stays_named_after_a_partial_refund(golfer):
    record_entry(golfer)
    golfer.client.delete("/api/v1/me")

    record_entry(golfer, kind="refund", amount=5_000)

    assert {entry["golferName"] for entry in get_ledger(golfer)["results"]} == {"Bilal"}


def test_a_deleted_payer_is_erased_by_the_refund_that_settles_the_balance(golfer):
    record_entry(golfer)
    golfer.client.delete("/api/v1/me")

    record_entry(golfer, kind="refund")

    assert set(Payment.objects.values_list("payer_name", "payer_phone")) == {("", "")}
