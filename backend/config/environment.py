"""Reads the required production variables. An invalid one stops the process with its name and the cause."""

import os
import re
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

MIN_SECRET_KEY_LENGTH = 50


def read_required(name: str) -> str:
    """Return the variable `name`. Empty counts as missing, because Compose passes an unset one as empty."""
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable. See docs/settings.md.")
    return value


def read_secret_key() -> str:
    secret_key = read_required("SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    return secret_key


def read_public_url() -> str:
    public_url = read_required("PUBLIC_URL").removesuffix("/")
    if public_url != f"https://{urlsplit(public_url).netloc}":
        raise ImproperlyConfigured(f"PUBLIC_URL must be https://<host> without a path, not {public_url!r}.")
    return public_url


def read_smtp_url() -> str:
    smtp_url = read_required("SMTP_URL")
    # django-environ also knows schemes, such as consolemail, that would write sign-in codes to the log.
    if urlsplit(smtp_url).scheme not in {"smtp", "smtp+tls", "smtp+ssl"}:
        raise ImproperlyConfigured("SMTP_URL must start with smtp://, smtp+tls:// or smtp+ssl://.")
    return smtp_url


def read_sms_gateway_address() -> str:
    template = read_required("SMS_GATEWAY_ADDRESS")
    if not re.fullmatch(r"[^{}@]*\{(digits|national)\}[^{}@]*@[^{}@]+", template):
        raise ImproperlyConfigured(
            f"SMS_GATEWAY_ADDRESS must be an email address with {{digits}} or {{national}}, not {template!r}."
        )
    return template
