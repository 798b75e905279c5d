"""Production settings. A variable without a default is required: the server refuses to start without it."""

from config.base_settings import *  # noqa: F403
from config.base_settings import build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
SMS_GATEWAY_ADDRESS = env.str("SMS_GATEWAY_ADDRESS")
