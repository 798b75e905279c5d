import re
from uuid import uuid4

import pytest
from django.urls import URLResolver, get_resolver

from apps.accounts.tests.factories import UserFactory, create_client

pytestmark = pytest.mark.django_db


def list_routes(patterns, prefix="/"):
    """Yield the method and path template of every route below `patterns`."""
    for pattern in patterns:
        path = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, path)
        elif path.startswith("/api/v1/organiser/"):
            for method in pattern.callback.view_class().allowed_methods:
                yield method, path


ORGANISER_ROUTES = [route for route in list_routes(get_resolver().url_patterns) if route[0] != "OPTIONS"]


def send_request(client, method, path_template):
    return client.generic(method, re.sub("<[^>]+>", str(uuid4()), path_template))


@pytest.mark.parametrize(("method", "path_template"), ORGANISER_ROUTES)
def test_a_golfer_is_forbidden(method, path_template):
    assert send_request(create_client(UserFactory()), method, path_template).status_code == 403


@pytest.mark.parametrize(("method", "path_template"), ORGANISER_ROUTES)
def test_a_signed_out_client_is_unauthorised(method, path_template):
    assert send_request(create_client(), method, path_template).status_code == 401
