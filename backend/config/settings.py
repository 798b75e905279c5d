"""Production settings. docs/settings.md describes each variable."""

from urllib.parse import urlsplit

import redis
from django_guid.integrations import CeleryIntegration

from config import environment
from config.base_settings import *  # noqa: F403
from config.base_settings import (
    INSTALLED_APPS,
    MIDDLEWARE,
    REDIS_TIMEOUT_SECONDS,
    REST_FRAMEWORK,
    build_database_settings,
    env,
)

SECRET_KEY = environment.read_secret_key()
PUBLIC_URL = environment.read_public_url()
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
DATABASES = {"default": build_database_settings(environment.read_required("DATABASE_URL"))}

INSTALLED_APPS = [*INSTALLED_APPS, "django_guid"]
MIDDLEWARE = [
    "django_guid.middleware.guid_middleware",
    "config.logs.log_requests",
    *MIDDLEWARE,
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

# A reverse proxy terminates TLS and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", 1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^(health|ready)$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

REDIS_URL = environment.read_required("REDIS_URL")
REDIS_OPTIONS = {"socket_timeout": REDIS_TIMEOUT_SECONDS, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
CACHES = {
    "default": {
        "BACKEND": "apps.common.redis_circuit.FailOpenRedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_OPTIONS,
    },
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        # The retry replaces a connection that was idle while Redis restarted.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "retry_on_error": [redis.ConnectionError]}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
# A request that queues a job fails after one timeout. The worker reconnects without limit.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_OPTIONS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

SMS_GATEWAY_ADDRESS = environment.read_sms_gateway_address()
DEFAULT_FROM_EMAIL = environment.read_required("SMS_SENDER_ADDRESS")
EMAIL_TIMEOUT = 10
# Sets EMAIL_BACKEND, EMAIL_HOST, EMAIL_PORT, the credentials and the TLS mode.
vars().update(env.email_url_config(environment.read_smtp_url()))

DJANGO_GUID = {
    "GUID_HEADER_NAME": "X-Request-ID",
    "EXPOSE_HEADER": False,
    "INTEGRATIONS": [CeleryIntegration()],
}
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "django_guid.log_filters.CorrelationId"}},
    "formatters": {
        "redacting": {
            "class": "config.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s request_id=%(correlation_id)s %(message)s",
            "datefmt": "%Y-%m-%dT%H:%M:%S%z",
        },
    },
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "filters": ["request_id"], "formatter": "redacting"},
    },
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", "INFO")},
    "loggers": {
        # `log_requests` already records each refusal.
        "django.request": {"level": "ERROR"},
        # These log several lines for every request at INFO.
        "django_guid": {"level": "WARNING"},
        "psycopg.pool": {"level": "WARNING"},
        # At DEBUG these log socket frames, which hold tokens, and job arguments, which hold sign-in codes.
        "uvicorn": {"level": "INFO"},
        "celery.pool": {"level": "INFO"},
    },
}
