from dataclasses import dataclass
from uuid import UUID

from apps.common.paging import load_page
from apps.invoices.calculation import Invoice
from apps.invoices.selectors import build_invoice
from apps.payments.models import Payment
from apps.registrations.selectors import get_registration
from apps.tours.models import Tour


@dataclass(frozen=True)
class GolferAccount:
    name: str
    invoice: Invoice


@dataclass(frozen=True)
class Ledger:
    tour: Tour
    account: GolferAccount | None
    results: list[Payment]
    next_page: int | None


def load_ledger(*, tour: Tour, user_id: UUID | None, page_number: int) -> Ledger:
    """Return the entries of `tour`, newest first. With `user_id`, return that golfer's, and their invoice."""
    payments = tour.payments.select_related("user", "recorded_by", "voided_by").order_by("-created_at")
    if user_id is None:
        page = load_page(queryset=payments, page_number=page_number)
        return Ledger(tour, None, page.results, page.next_page)

    page = load_page(queryset=payments.filter(user_id=user_id), page_number=page_number)
    registration = get_registration(tour_id=tour.id, user_id=user_id, include_cancelled=True)
    name = page.results[0].golfer_name if page.results else registration.user.name
    return Ledger(
        tour, GolferAccount(name, build_invoice(registration=registration)), page.results, page.next_page
    )
