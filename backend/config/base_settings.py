"""Settings that production (`config.settings`) and development (`dev.settings`) share."""

from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "apps.common",
    "apps.accounts",
    "apps.notifications",
    "apps.tours",
    "apps.registrations",
    "apps.matches",
    "apps.groups",
    "apps.carpools",
    "apps.flights",
    "apps.rooms",
    "apps.payments",
    "apps.announcements",
    "apps.invoices",
    "apps.tee_sheets",
    "apps.workflows",
    "apps.organiser",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
    "apps.notifications.middleware.invalidate_other_devices",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
REDIS_TIMEOUT_SECONDS = 1

USE_I18N = False
USE_TZ = True
TIME_ZONE = "Asia/Karachi"

SIGN_IN_CODES_PER_NUMBER_PER_DAY = env.int("SIGN_IN_CODES_PER_NUMBER_PER_DAY", 10)
SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = env.int("SIGN_IN_CODES_PER_ADDRESS_PER_HOUR", 300)


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return the `DATABASES` entry for `database_url`, with a connection pool and a lock timeout."""
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        **database.get("OPTIONS", {}),
        "options": "-c lock_timeout=5s",
        "connect_timeout": 5,
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", 10),
            "timeout": 10,
            # The default of 300 s lets the reconnection backoff outlast an outage by minutes.
            "reconnect_timeout": 5,
        },
    }
    return database


REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.renderers.CamelCaseRenderer"],
    "DEFAULT_SCHEMA_CLASS": "apps.common.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "apps.common.error_responses.handle_exception",
    "JSON_UNDERSCOREIZE": {"no_underscore_before_number": True},
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": 0,
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Karwan API",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Equipment": "apps.registrations.models.Equipment",
        "Gender": "apps.accounts.models.Gender",
        "GroupMemberStatus": "apps.groups.models.GroupMemberStatus",
        "Holes": "apps.registrations.models.Holes",
        "InviteRelation": "apps.groups.selectors.InviteRelation",
        "InvoiceLineKind": "apps.invoices.calculation.InvoiceLineKind",
        "MatchType": "apps.workflows.selectors.pending_requests.MatchType",
        "NotificationScreen": "apps.notifications.models.NotificationScreen",
        "NotificationType": "apps.notifications.models.NotificationType",
        "OptionKind": "apps.workflows.selectors.ranking.OptionKind",
        "PaymentKind": "apps.payments.models.PaymentKind",
        "PaymentMethod": "apps.payments.models.PaymentMethod",
        "RegistrationFilter": "apps.organiser.selectors.registration_filters.RegistrationFilter",
        "RegistrationStatus": "apps.registrations.models.RegistrationStatus",
        "RequestStatus": "apps.common.match_requests.RequestStatus",
        "Role": "apps.accounts.models.Role",
        "RoomType": "apps.registrations.models.RoomType",
        "TourStatus": "apps.tours.models.TourStatus",
        "TransportMode": "apps.registrations.models.TransportMode",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}

# Failed invite-code lookups in ten minutes. The address limit applies to signed-out clients only.
INVITE_FAILURE_LIMIT_PER_USER = env.int("INVITE_FAILURE_LIMIT_PER_USER", 10)
INVITE_FAILURE_LIMIT_PER_ADDRESS = env.int("INVITE_FAILURE_LIMIT_PER_ADDRESS", 60)

# What a phone verifies before it opens an invite link in the app, and where the link's page sends the rest.
ANDROID_PACKAGE_NAME = env.str("ANDROID_PACKAGE_NAME", "pk.karwan.app")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
APPLE_APP_IDS = env.list("APPLE_APP_IDS", default=[])
APP_STORE_URL = env.str("APP_STORE_URL", "")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", "")

CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    "send-deadline-reminders": {
        "task": "apps.announcements.tasks.send_deadline_reminders",
        "schedule": crontab(minute=0),
    },
    # Repeated through the day, so that an outage in the morning loses no reminder.
    "send-departure-reminders": {
        "task": "apps.announcements.tasks.send_departure_reminders",
        "schedule": crontab(hour="9-20", minute=0),
    },
    "purge-expired-credentials": {
        "task": "apps.accounts.tasks.purge_expired_credentials",
        "schedule": crontab(hour=3, minute=0),
    },
}
