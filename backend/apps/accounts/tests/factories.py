import factory
from django.utils import timezone
from rest_framework.test import APIClient

from apps.accounts.models import Gender, Role, User
from apps.accounts.sessions import create_session_token


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+92321{index:07}")
    name = factory.Sequence(lambda index: f"Golfer {index}")
    gender = Gender.MALE
    profile_completed_at = factory.LazyFunction(timezone.now)


class OrganiserFactory(UserFactory):
    role = Role.ORGANISER


def create_client(user=None):
    """Return a JSON client that is signed in as `user`, or anonymous."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user=user)}")
    return client
