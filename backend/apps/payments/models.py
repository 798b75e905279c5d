from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel
from apps.tours.models import Tour


class PaymentKind(models.TextChoices):
    PAYMENT = "payment"
    REFUND = "refund"


class PaymentMethod(models.TextChoices):
    BANK = "bank", "Bank transfer"
    CASH = "cash", "Cash"
    JAZZCASH = "jazzCash", "JazzCash"
    EASYPAISA = "easypaisa", "Easypaisa"


class Payment(BaseModel):
    """A ledger entry. It refers to the tour and the golfer, so it outlives a cancelled registration."""

    tour = models.ForeignKey(Tour, models.PROTECT, related_name="payments")
    user = models.ForeignKey(User, models.PROTECT, related_name="payments")
    kind = models.CharField(max_length=10, choices=PaymentKind)
    amount = models.PositiveIntegerField()
    date = models.DateField()
    method = models.CharField(max_length=10, choices=PaymentMethod)
    reference = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    recorded_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    voided_at = models.DateTimeField(null=True)
    voided_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    # Filled only for a deleted account, and only while its balance on this tour is not zero.
    payer_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    payer_phone = models.CharField(max_length=16, blank=True)

    class Meta:
        ordering = ["date", "created_at"]
        constraints = [models.CheckConstraint(condition=Q(amount__gt=0), name="payment_amount_is_positive")]

    @property
    def net_amount(self) -> int:
        """The entry's contribution to the amount paid."""
        if self.voided_at is not None:
            return 0
        return -self.amount if self.kind == PaymentKind.REFUND else self.amount

    @property
    def golfer_name(self) -> str:
        return self.payer_name or self.user.name

    @property
    def golfer_phone(self) -> str:
        return self.payer_phone or self.user.phone
