"""The payment ledger. An entry is voided, never edited or deleted, and stays possible after the tour."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ConflictError, InvalidInputError, NotFoundError
from apps.common.formatting import format_amount
from apps.invoices.selectors import build_invoice
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_users
from apps.payments.models import Payment, PaymentKind
from apps.registrations.selectors import get_registration
from apps.tours.services import lock_tour


@transaction.atomic
def record_payment(*, tour_id: UUID, organiser: User, entry: Mapping[str, Any]) -> Payment:
    """Store `entry`, the validated fields of `PaymentInputSerializer`, once."""
    tour = lock_tour(tour_id=tour_id)
    if stored_payment := Payment.objects.filter(id=entry["id"]).first():
        if any(
            getattr(stored_payment, name) != value for name, value in {**entry, "tour_id": tour_id}.items()
        ):
            raise ConflictError(
                "payment_exists", "This entry was already recorded with other details. Void it to correct it."
            )
        return stored_payment

    registration = get_registration(tour_id=tour_id, user_id=entry["user_id"], include_cancelled=True)
    invoice = build_invoice(registration=registration)
    if entry["kind"] == PaymentKind.REFUND and entry["amount"] > invoice.paid_amount:
        raise InvalidInputError(
            {"amount": f"A refund cannot be more than the {format_amount(invoice.paid_amount)} paid."}
        )
    payment = Payment(tour=tour, recorded_by=organiser, **entry)
    payment.user = registration.user
    if invoice.payments:
        payment.payer_name, payment.payer_phone = (
            invoice.payments[0].payer_name,
            invoice.payments[0].payer_phone,
        )
    payment.save()
    finish_entry(
        payment=payment,
        balance_amount=invoice.balance_amount - payment.net_amount,
        text=f"A {payment.kind} of {format_amount(payment.amount)} was recorded for {tour.title}.",
    )
    return payment


@transaction.atomic
def void_payment(*, payment_id: UUID, organiser: User) -> Payment:
    payments = Payment.objects.filter(id=payment_id)
    tour_id = payments.values_list("tour_id", flat=True).first()
    if tour_id is None:
        raise NotFoundError("payment_not_found", "This entry does not exist.")
    tour = lock_tour(tour_id=tour_id)
    payment = payments.select_related("user", "recorded_by").get()
    if payment.voided_at is not None:
        return payment

    payment.voided_at, payment.voided_by = timezone.now(), organiser
    payment.save(update_fields=["voided_at", "voided_by"])
    registration = get_registration(tour_id=tour_id, user_id=payment.user_id, include_cancelled=True)
    finish_entry(
        payment=payment,
        balance_amount=build_invoice(registration=registration).balance_amount,
        text=f"The {payment.kind} of {format_amount(payment.amount)} for {tour.title} was voided.",
    )
    return payment


def finish_entry(*, payment: Payment, balance_amount: int, text: str) -> None:
    """Notify the golfer of the new balance, or erase a deleted account's details once it is settled."""
    if payment.user.phone:
        notify_users(
            user_ids=[payment.user_id],
            text=f"{text} {describe_balance(balance_amount)}",
            notification_type=NotificationType.PAYMENT,
            screen=NotificationScreen.INVOICE,
            tour_id=payment.tour_id,
            ref_id=payment.id,
        )
    elif balance_amount == 0:
        payment.user.payments.filter(tour_id=payment.tour_id).update(payer_name="", payer_phone="")
        payment.payer_name = payment.payer_phone = ""


def describe_balance(balance_amount: int) -> str:
    if balance_amount > 0:
        return f"{format_amount(balance_amount)} is still to pay."
    if balance_amount < 0:
        return f"You are {format_amount(-balance_amount)} in credit."
    return "Nothing is left to pay."
