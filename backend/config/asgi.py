import gc
import os
from importlib import import_module
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which needs the app registry that `get_asgi_application` has loaded.
from apps.notifications.consumers import LiveUpdateConsumer  # noqa: E402

# Channels routes with Django's `path`, whose stubs accept HTTP views only.
websocket_route: Any = path("ws", cast(Any, LiveUpdateConsumer.as_asgi()))

application = ProtocolTypeRouter(
    {
        "http": http_application,
        # No origin check: the socket authenticates by a token in its first message, never by a cookie.
        "websocket": URLRouter([websocket_route]),
    }
)

# Import every view now, then exempt the loaded code from garbage collection: a full collection would
# otherwise scan it in the middle of a request.
import_module(settings.ROOT_URLCONF)
gc.freeze()
