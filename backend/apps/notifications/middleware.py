from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from rest_framework.permissions import SAFE_METHODS

from apps.notifications.live_updates import publish_to_other_devices

# Signing out changes nothing that another device shows.
SIGN_OUT_PATH = "/api/v1/auth/sign-out"

Handler = Callable[[HttpRequest], HttpResponse]


def invalidate_other_devices(get_response: Handler) -> Handler:
    """After a successful write, refresh the open screens on the other devices of its user."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        # DRF copies `auth` to the Django request. A request that reached no API view has none.
        session = getattr(request, "auth", None)
        is_write = request.method not in SAFE_METHODS and request.path != SIGN_OUT_PATH
        if session is not None and is_write and response.status_code < 300:
            publish_to_other_devices(session=session)
        return response

    return handle_request
