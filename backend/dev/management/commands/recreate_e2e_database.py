from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

from dev.postgresql import connect_to_server


class Command(BaseCommand):
    help = "Replace the database of the end-to-end tests with an empty, migrated one."

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        if not database_name.endswith("_e2e"):
            raise CommandError(f"Refusing to drop {database_name}. Pass --settings dev.e2e_settings.")

        with connect_to_server() as server:
            identifier = sql.Identifier(database_name)
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        call_command("migrate", verbosity=0)
