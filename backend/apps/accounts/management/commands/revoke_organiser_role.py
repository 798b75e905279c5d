from typing import Any

from django.core.management.base import CommandError

from apps.accounts.management.base import PhoneCommand
from apps.accounts.services import revoke_organiser_role


class Command(PhoneCommand):
    help = "Makes an organiser a golfer again. The account and its registrations remain."

    def handle(self, *, phone: str, **options: Any) -> None:
        if not revoke_organiser_role(phone=phone):
            raise CommandError(f"No organiser has the phone number {phone}.")
        self.stdout.write(f"{phone} is no longer an organiser.")
