"""Tells a database that is unreachable or overloaded, which a client should retry, from a faulty statement."""

from sqlalchemy import exc
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

from gridoodle.errors import ApiError

# Connection exception, insufficient resources, shutdown or startup, and a former primary that is now read-only.
OUTAGE_SQLSTATE_PREFIXES = ("08", "53", "57P", "25006")


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


def is_database_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES)
    # asyncpg raises socket errors unwrapped, whereas every other backend translates its own.
    return isinstance(error, OSError | exc.TimeoutError)


def reject_closed_connection(_: DBAPIConnection, __: ConnectionPoolEntry, connection: PoolProxiedConnection) -> None:
    """Have the pool replace a connection that the server has closed. Unlike a ping, this costs no round trip."""
    if connection.driver_connection is None or connection.driver_connection.is_closed():
        raise exc.DisconnectionError("The server closed this pooled connection")
