"""Delivers sign-in codes through the email-to-SMS gateway."""

import logging
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import OperationalError
from django.utils import timezone

from apps.accounts.models import SignInCode

logger = logging.getLogger(__name__)


def build_gateway_address(phone: str) -> str:
    """Fill `SMS_GATEWAY_ADDRESS`: for +923001234567, `{digits}` is 923001234567, `{national}` 03001234567."""
    template: str = settings.SMS_GATEWAY_ADDRESS
    return template.format(digits=phone.removeprefix("+"), national=phone.replace("+92", "0", 1))


# SMTPException is an OSError. The code's expiry ends the retries.
@shared_task(
    autoretry_for=(OSError, OperationalError), max_retries=None, retry_backoff=True, retry_backoff_max=30
)
def send_sign_in_code(code_id: UUID, code: str) -> None:
    # The row is also missing when queueing timed out, but Redis stored the job after all.
    unexpired_codes = SignInCode.objects.filter(id=code_id, expires_at__gt=timezone.now())
    phone = unexpired_codes.values_list("state__phone", flat=True).first()
    if phone is None:
        logger.warning("Dropped a sign-in code that is no longer valid")
        return
    send_mail(
        subject="Karwan",
        message=f"Your Karwan sign-in code is {code}. Do not share it.",
        from_email=None,
        recipient_list=[build_gateway_address(phone)],
    )
