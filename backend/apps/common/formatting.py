"""Values as they appear in messages for users."""

from datetime import date, time
from functools import lru_cache

from django.utils import dateformat


def format_amount(amount: int) -> str:
    return f"PKR {amount:,}"


def format_day(day: date) -> str:
    """Return `day` as `Fri 12 Mar`."""
    return dateformat.format(day, "D j M")


# An export formats the same few tee times thousands of times.
@lru_cache(maxsize=1024)
def format_time(time_of_day: time) -> str:
    """Return `time_of_day` as `7:40 am`."""
    return dateformat.time_format(time_of_day, "g:i A").lower()
