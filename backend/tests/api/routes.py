"""Names each route of the URL configuration, as in `POST /tours/{tour_id}/group`."""

import re

from django.urls import URLResolver, get_resolver

API_PREFIX = "/api/v1"


def walk_patterns(patterns, prefix="/"):
    for pattern in patterns:
        path = prefix + re.sub(r"<\w+:(\w+)>", r"{\1}", str(pattern.pattern))
        if isinstance(pattern, URLResolver):
            yield from walk_patterns(pattern.url_patterns, path)
        else:
            yield path, pattern.callback


def list_api_routes():
    return sorted(
        f"{method} {path.removeprefix(API_PREFIX)}"
        for path, view in walk_patterns(get_resolver("config.urls").url_patterns)
        if path.startswith(API_PREFIX)
        for method in view.view_class().allowed_methods
        if method not in {"HEAD", "OPTIONS"}
    )


def list_page_paths():
    patterns = get_resolver("config.urls").url_patterns
    return sorted(path for path, _ in walk_patterns(patterns) if not path.startswith(API_PREFIX))
