"""Development settings: PostgreSQL is real; Redis, the job queue and the SMS gateway are replaced."""

from pathlib import Path

import environ

# The base settings read the environment on import, so the repository's .env file is loaded first.
environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")

from config.base_settings import *  # noqa: E402, F403
from config.base_settings import INSTALLED_APPS, MIDDLEWARE, build_database_settings, env  # noqa: E402

SECRET_KEY = "development-only"
# A phone reaches the development server by whichever address this computer has on the network.
ALLOWED_HOSTS = ["*"]
# While this is empty, an invite link uses the address by which the phone reached the server.
PUBLIC_URL = env.str("PUBLIC_URL", "")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL", "postgres:///karwan"))}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# The browser build that the end-to-end tests drive is served from another local port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
SMS_GATEWAY_ADDRESS = "{digits}@sms.invalid"
