"""The engine, sessions, the declarative base and shared column types."""

import select
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar

from pydantic import TypeAdapter
from sqlalchemy import (
    URL,
    AdaptedConnection,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Numeric,
    Text,
    event,
    exc,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.types import TypeDecorator

from namiar.settings import Settings

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "options": "-c timezone=UTC",
    # TCP keepalives detect within a minute a server that vanished without closing its sockets.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}

# What SQLAlchemy raises for a lost or refused connection, and for an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def get_driver_url(database_url: str) -> URL:
    """Return the plain `postgresql://` address with psycopg as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Do the job of `pool_pre_ping` without its round trip.

    The socket of an idle connection is readable only after the server has closed it.
    """
    poller = select.poll()
    poller.register(connection.driver_connection, select.POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError("the server closed the pooled connection")


@asynccontextmanager
async def open_database(settings: Settings) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        # An overflow connection is closed after one use. Opening them makes a load peak worse.
        max_overflow=0,
        # The most recently used connection already has its statements prepared.
        pool_use_lifo=True,
        # Statement parameters include notes and hashes, and exception messages are logged.
        hide_parameters=True,
        # A task cancelled during the first connection's hstore lookup gets a `ProgrammingError`
        # instead of its `CancelledError`.
        use_native_hstore=False,
        connect_args=CONNECTION_PARAMETERS,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(16, 2),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column whose Python value is an instance of `value_type`."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: object) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)
