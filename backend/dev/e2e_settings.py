"""Settings of the server that the end-to-end tests drive."""

from config.base_settings import BASE_DIRECTORY
from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

DATABASES["default"]["NAME"] += "_e2e"

# The sign-in test reads its code from these files.
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = BASE_DIRECTORY.parent / "artifacts" / "e2e-mail"
