from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from apps.payments.models import Payment


def load_payments(*, tour_id: UUID, user_ids: Iterable[UUID]) -> defaultdict[UUID, list[Payment]]:
    payments_by_user_id = defaultdict(list)
    for payment in Payment.objects.filter(tour_id=tour_id, user_id__in=user_ids):
        payments_by_user_id[payment.user_id].append(payment)
    return payments_by_user_id
