import pytest

from apps.accounts.tests.factories import OrganiserFactory, UserFactory
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory
from apps.workflows.tests.golfer import Golfer


@pytest.fixture
def tour(db):
    return TourFactory()


@pytest.fixture
def create_golfer(tour):
    """Return a function that creates a golfer with a submitted registration for `tour`."""

    def create(name=None, **fields):
        registration = RegistrationFactory(tour=tour, **({"user__name": name} if name else {}), **fields)
        return Golfer(tour, registration.user)

    return create


@pytest.fixture
def newcomer(tour):
    """A golfer without a registration."""
    return Golfer(tour, UserFactory())


@pytest.fixture
def ayesha(create_golfer):
    return create_golfer("Ayesha", user__gender="female")


@pytest.fixture
def bilal(create_golfer):
    return create_golfer("Bilal")


@pytest.fixture
def omar(create_golfer):
    return create_golfer("Omar")


@pytest.fixture
def hamza(create_golfer):
    return create_golfer("Hamza")


@pytest.fixture
def organiser(tour):
    return Golfer(tour, OrganiserFactory(name="Farhan"))
