from django.conf import settings
from django.http import HttpRequest
from django.urls import reverse


def build_public_url(*, request: HttpRequest, path: str) -> str:
    """Prefix `path` with `PUBLIC_URL`, or with the origin of `request` when that setting is empty."""
    return request.build_absolute_uri(settings.PUBLIC_URL.rstrip("/") + path)


def build_invite_url(*, request: HttpRequest, code: str) -> str:
    return build_public_url(request=request, path=reverse("join-page", kwargs={"code": code}))
