from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.core.management import CommandError
from django.db import connection


@contextmanager
def connect_to_server() -> Iterator[psycopg.Connection]:
    """Connect with the parameters of `DATABASE_URL` to the database `postgres`, which always exists."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        with psycopg.connect(**parameters, autocommit=True) as server:
            yield server
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"Start PostgreSQL, or set DATABASE_URL in .env to a role that can create databases ({cause})"
        ) from error
