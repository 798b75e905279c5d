from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from apps.accounts.models import User
from apps.tours.models import Tour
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
    database = connection.settings_dict
    try:
        with psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=5,
            autocommit=True,
        ) as server:
            if not server.execute(
                "SELECT 1 FROM pg_database WHERE datname = %s", [database["NAME"]]
            ).fetchone():
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database["NAME"])))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"Start PostgreSQL, or set DATABASE_URL in .env to a role that can create databases ({cause})"
        ) from error
