from datetime import timedelta

import factory
from django.utils import timezone

from apps.tours.models import CaddyCategory, Stop, Tour, TourState


class TourFactory(factory.django.DjangoModelFactory):
    """An open tour with `stop_count` stops."""

    class Meta:
        model = Tour
        skip_postgeneration_save = True

    title = "Margalla Spring Tour"
    state = TourState.PUBLISHED
    start_date = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))
    end_date = factory.LazyAttribute(lambda tour: tour.start_date + timedelta(days=3))
    registration_closes_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=20))
    single_room_fee = 18_000
    shared_room_fee = 10_000
    organiser_transport_fee = 6_000

    @factory.post_generation
    def stop_count(self, create, stop_count):
        for order in range(1, (2 if stop_count is None else stop_count) + 1):
            StopFactory(tour=self, order=order)


class StopFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Stop

    order = factory.LazyAttribute(lambda stop: stop.tour.stops.count() + 1)
    course_name = factory.LazyAttribute(lambda stop: f"Course {stop.order}")
    city = "Islamabad"
    date = factory.SelfAttribute("tour.start_date")
    fee9 = 5_000
    fee18 = 8_000
    cart_fee = 3_000


class CaddyCategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CaddyCategory

    order = factory.Sequence(int)
    name = "A class"
    fee_per_round = 1_500


def expire_deadline(tour):
    tour.registration_closes_at = timezone.now() - timedelta(minutes=1)
    tour.save()


def complete_tour(tour):
    tour.start_date = tour.end_date = timezone.localdate() - timedelta(days=1)
    expire_deadline(tour)
