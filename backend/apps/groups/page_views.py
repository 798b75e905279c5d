"""The web page behind an invite link, and the files that let a phone open that link in the app."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from apps.common.errors import NotFoundError, RateLimitError
from apps.groups.links import build_invite_url
from apps.groups.lookup_limits import limit_invite_lookups
from apps.groups.selectors import get_invite

APP_SCHEME = "karwan"


@require_safe
@never_cache
def render_join_page(request: HttpRequest, code: str) -> HttpResponse:
    context: dict[str, Any] = {
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    try:
        with limit_invite_lookups(request=request, user=None):
            invite = get_invite(code=code, user=None)
    except (NotFoundError, RateLimitError) as error:
        return render(
            request, "groups/join_error.html", {**context, "error": error}, status=error.status_code
        )

    invite_code = invite.group.invite_code
    context |= {
        "invite": invite,
        "tour": invite.group.tour,
        "invite_url": build_invite_url(request=request, code=invite_code),
        "app_url": f"{APP_SCHEME}://join/{invite_code}",
    }
    return render(request, "groups/join.html", context)


@require_safe
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)


@require_safe
def serve_apple_site_association(request: HttpRequest) -> JsonResponse:
    details = {"appIDs": settings.APPLE_APP_IDS, "components": [{"/": "/join/*"}]}
    return JsonResponse({"applinks": {"details": [details]}})
