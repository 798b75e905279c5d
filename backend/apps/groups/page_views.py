"""The web page behind an invite link, and the files that let a phone open that link in the app."""

from pathlib import Path
from typing import Any

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.urls import reverse
from django.views.decorators.cache import cache_control, never_cache
from django.views.decorators.http import require_safe

from apps.common.errors import NotFoundError, RateLimitError
from apps.common.formatting import format_day
from apps.groups.links import build_invite_url, build_public_url
from apps.groups.lookup_limits import limit_invite_lookups
from apps.groups.selectors import get_invite

APP_SCHEME = "karwan"

# The page's few files are served by a view, so that a deployment needs no static file server.
ASSET_PATHS = {path.name: path for path in (Path(__file__).parent / "assets").iterdir()}
ASSET_CONTENT_TYPES = {".css": "text/css", ".jpg": "image/jpeg", ".png": "image/png", ".woff2": "font/woff2"}
ASSET_MAX_AGE_SECONDS = 24 * 60 * 60


@require_safe
@never_cache
def render_join_page(request: HttpRequest, code: str) -> HttpResponse:
    context: dict[str, Any] = {
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "preview_image_url": build_public_url(
            request=request, path=reverse("join-page-asset", args=["preview.jpg"])
        ),
    }
    try:
        with limit_invite_lookups(request=request, user=None):
            invite = get_invite(code=code, user=None)
    except (NotFoundError, RateLimitError) as error:
        return render(
            request, "groups/join_error.html", {**context, "error": error}, status=error.status_code
        )

    invite_code = invite.group.invite_code
    tour = invite.group.tour
    context |= {
        "invite": invite,
        "code": invite_code,
        "leader_name": invite.group.leader.name,
        "tour": tour,
        "dates": " to ".join(format_day(day) for day in sorted({tour.start_date, tour.end_date})),
        "invite_url": build_invite_url(request=request, code=invite_code),
        "app_url": f"{APP_SCHEME}://join/{invite_code}",
    }
    return render(request, "groups/join.html", context)


@require_safe
@cache_control(public=True, max_age=ASSET_MAX_AGE_SECONDS)
def serve_join_page_asset(request: HttpRequest, file_name: str) -> HttpResponse:
    path = ASSET_PATHS.get(file_name)
    if path is None:
        raise Http404
    return HttpResponse(path.read_bytes(), content_type=ASSET_CONTENT_TYPES[path.suffix])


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
