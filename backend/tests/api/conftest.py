import pytest

from apps.tours.tests.factories import TourFactory
from tests.api.examples import build_examples
from tests.api.scenario import Scenario
from tests.api.transactions import roll_back_changes


@pytest.fixture(scope="module")
def scenario(django_db_setup, django_db_blocker):
    """Built once for a module, in a transaction that encloses the transaction of each test."""
    with django_db_blocker.unblock(), roll_back_changes():
        yield Scenario(TourFactory())


@pytest.fixture(scope="module")
def examples(scenario):
    return build_examples(scenario)
