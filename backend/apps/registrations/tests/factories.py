import factory
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.registrations.models import Registration, RegistrationStatus, RoomType, StopChoice, TransportMode
from apps.tours.tests.factories import TourFactory


class RegistrationFactory(factory.django.DjangoModelFactory):
    """A submitted registration. `choice={...}` overrides the default choice at every stop."""

    class Meta:
        model = Registration
        skip_postgeneration_save = True

    tour = factory.SubFactory(TourFactory)
    user = factory.SubFactory(UserFactory)
    status = RegistrationStatus.SUBMITTED
    current_step = 5
    departure_city = "Lahore"
    transport_mode = TransportMode.NEED_SEAT
    room_type = RoomType.SHARED
    notes_accepted_at = factory.LazyFunction(timezone.now)
    submitted_at = factory.LazyFunction(timezone.now)

    @factory.post_generation
    def choice(self, create, choice):
        StopChoice.objects.bulk_create(
            StopChoice(registration=self, stop=stop, **(choice or {})) for stop in self.tour.stops.all()
        )


class DraftFactory(RegistrationFactory):
    status = RegistrationStatus.DRAFT
    current_step = 1
    submitted_at = None
