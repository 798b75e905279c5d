from typing import Any

from apps.accounts.management.base import PhoneCommand
from apps.accounts.services import grant_organiser_role


class Command(PhoneCommand):
    help = "Makes a phone number an organiser. The number needs no account yet."

    def handle(self, *, phone: str, **options: Any) -> None:
        grant_organiser_role(phone=phone)
        self.stdout.write(f"{phone} is an organiser.")
