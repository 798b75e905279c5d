import pytest
from django.core.management import CommandError
from django.db import connection

from dev.postgresql import connect_to_server


def test_the_connection_has_the_options_of_the_database_url(monkeypatch):
    monkeypatch.setitem(connection.settings_dict["OPTIONS"], "application_name", "from-url")

    with connect_to_server() as server:
        assert server.execute("SHOW application_name").fetchone() == ("from-url",)


def test_an_unreachable_server_gives_one_line_that_says_what_to_do(monkeypatch, tmp_path):
    monkeypatch.setitem(connection.settings_dict, "HOST", str(tmp_path))

    with pytest.raises(CommandError, match=r"\AStart PostgreSQL, .*\Z"), connect_to_server():
        pass
