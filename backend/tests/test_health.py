from unittest import mock

import pytest
from django.db import OperationalError, connection


def test_health_needs_no_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.django_db
def test_readiness_reports_both_dependencies(client):
    assert client.get("/ready").json() == {"database": "up", "redis": "up"}


def test_readiness_fails_without_the_database(client):
    with mock.patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/ready")

    assert (response.status_code, response.json()["database"]) == (503, "down")
