"""Delivers sign-in codes through the email-to-SMS gateway."""

import logging
from datetime import datetime

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.utils import timezone

logger = logging.getLogger(__name__)


def build_gateway_address(phone: str) -> str:
    """Fill `SMS_GATEWAY_ADDRESS`: for +923001234567, `{digits}` is 923001234567, `{national}` 03001234567."""
    template: str = settings.SMS_GATEWAY_ADDRESS
    return template.format(digits=phone.removeprefix("+"), national=phone.replace("+92", "0", 1))


# SMTPException is an OSError. The code's expiry ends the retries.
@shared_task(autoretry_for=(OSError,), max_retries=None, retry_backoff=True, retry_backoff_max=30)
def send_sign_in_code(phone: str, code: str, expires_at: datetime) -> None:
    if timezone.now() >= expires_at:
        logger.warning("Dropped a sign-in code that expired before the gateway accepted it")
        return
    send_mail(
        subject="Karwan",
        message=f"Your Karwan sign-in code is {code}. Do not share it.",
        from_email=None,
        recipient_list=[build_gateway_address(phone)],
    )
