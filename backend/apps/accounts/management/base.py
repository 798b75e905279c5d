from argparse import ArgumentParser, ArgumentTypeError

from django.core.management.base import BaseCommand
from phonenumbers import NumberParseException

from apps.common.phones import parse_mobile_number


def parse_phone_argument(text: str) -> str:
    try:
        return parse_mobile_number(text)
    except (NumberParseException, ValueError) as error:
        raise ArgumentTypeError(f"{text!r} is not a Pakistani mobile number") from error


class PhoneCommand(BaseCommand):
    """A command whose one argument, `phone`, arrives in E.164."""

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("phone", type=parse_phone_argument, help="a mobile number, such as 03001234567")
