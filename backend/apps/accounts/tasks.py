from celery import shared_task

from apps.accounts.sessions import purge_expired_sessions
from apps.accounts.sign_in import purge_expired_codes
from apps.accounts.sms import send_sign_in_code

# The worker discovers tasks through this module.
__all__ = ["purge_expired_credentials", "send_sign_in_code"]


@shared_task
def purge_expired_credentials() -> None:
    purge_expired_codes()
    purge_expired_sessions()
