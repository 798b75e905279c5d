"""Serializer fields for input as people type it."""

from datetime import date
from decimal import Decimal
from typing import Any

import phonenumbers
from rest_framework import serializers

from apps.common.limits import MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_YEAR, MIN_YEAR
from apps.common.phones import parse_mobile_number


class TextField(serializers.CharField):
    default_error_messages = {"max_length": "Use at most {max_length} characters."}


class NameField(TextField):
    """A one-line text. Runs of white space become one space."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class CityField(NameField):
    """A city in title case, so that differently typed names compare equal."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).title()


class NoteField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_length": MAX_NOTE_LENGTH, "allow_blank": True, **kwargs})


class AmountField(serializers.IntegerField):
    """Whole PKR."""

    default_error_messages = {
        "invalid": "Enter whole rupees, without paisa.",
        "min_value": "The amount cannot be below PKR {min_value:,}.",
        "max_value": "The amount can be at most PKR {max_value:,}.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_AMOUNT, **kwargs})


class HandicapField(serializers.DecimalField):
    """A plus handicap is negative: +2.0 is -2.0."""

    default_error_messages = {
        "min_value": "A handicap runs from +10 to 54.",
        "max_value": "A handicap runs from +10 to 54.",
        "max_decimal_places": "A handicap has at most one decimal place.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=None,
            decimal_places=1,
            min_value=Decimal(-10),
            max_value=Decimal(54),
            allow_null=True,
            **kwargs,
        )


class PhoneField(serializers.CharField):
    """A Pakistani mobile number in any common notation, converted to E.164."""

    default_error_messages = {"not_mobile": "Enter a Pakistani mobile number, such as 0300 1234567."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=40, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        try:
            return parse_mobile_number(super().to_internal_value(data))
        except (phonenumbers.NumberParseException, ValueError):
            self.fail("not_mobile")


def validate_year(value: date) -> None:
    """Refuse a mistyped year. Date arithmetic and time zone conversion also fail near years 1 and 9999."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")
