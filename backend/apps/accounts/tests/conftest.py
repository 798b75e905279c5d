import pytest
import time_machine
from django.utils import timezone


@pytest.fixture
def clock():
    """A stopped clock that `shift(seconds)` moves."""
    with time_machine.travel(timezone.now(), tick=False) as traveller:
        yield traveller
