from typing import Any

from django.core.management import BaseCommand, call_command
from django.db import connection
from psycopg import sql

from apps.accounts.models import User
from apps.tours.models import Tour
from dev.postgresql import connect_to_server
from dev.seed.sample_data import GOLFER_PHONE, ORGANISER_PHONE, create_sample_data


class Command(BaseCommand):
    help = "Create the database of DATABASE_URL if it is missing, migrate it, and seed it if it is empty."

    def handle(self, *args: Any, **options: Any) -> None:
        create_missing_database()
        call_command("migrate", verbosity=0)
        if not Tour.objects.exists() and not User.objects.exists():
            create_sample_data()
        self.stdout.write(
            f"Sign in with any mobile number, or as the sample golfer {GOLFER_PHONE} "
            f"or organiser {ORGANISER_PHONE}. The code appears in this log."
        )


def create_missing_database() -> None:
    database_name = connection.settings_dict["NAME"]
    with connect_to_server() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
