import pytest

from apps.accounts.models import User
from apps.accounts.tests.factories import create_client
from apps.tours.models import Tour, TourStatus
from dev.seed.sample_data import GOLFER_PHONE, create_sample_data

pytestmark = pytest.mark.django_db


def test_sample_data_has_a_tour_in_each_status():
    create_sample_data()

    assert {tour.status for tour in Tour.objects.all()} == set(TourStatus)


def test_sample_golfer_gets_a_suggestion_of_each_type():
    create_sample_data()

    home = create_client(User.objects.get(phone=GOLFER_PHONE)).get("/api/v1/home").json()

    assert {option["kind"] for option in home["suggestions"][0]["options"]} == {"car", "flight", "roomMate"}
