import socket

import pytest

from dev.__main__ import create_database, open_listener
from dev.settings import DevSettings


def test_unreachable_postgresql_gives_one_line_without_the_password():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://mia:secret@127.0.0.1:{refusing_socket.getsockname()[1]}/gridoodle"

        with pytest.raises(
            SystemExit, match=r"^Cannot use PostgreSQL at postgresql://mia:\*\*\*@.*set DATABASE_URL\.$"
        ):
            create_database(database_url)


def test_occupied_port_gives_one_line():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings = DevSettings(api_host="127.0.0.1", api_port=listener.getsockname()[1])

        with pytest.raises(SystemExit, match=r"^Cannot listen on 127\.0\.0\.1:\d+: .*Set another API_PORT\.$"):
            open_listener(settings)


def test_dev_entry_listens_on_loopback_by_default(monkeypatch):
    monkeypatch.delenv("API_HOST", raising=False)

    with open_listener(DevSettings(api_port=0)) as listener:
        assert listener.getsockname()[0] == "127.0.0.1"
