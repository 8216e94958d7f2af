"""FastAPI dependencies for the objects that `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.database import SessionFactory
from namiar.services import Services
from namiar.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.app.state.session_factory)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ServicesDependency = Annotated[Services, Depends(get_services)]
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(
    request: Request, session_factory: SessionFactoryDependency
) -> AsyncIterator[AsyncSession]:
    """Yield the request's session, and commit it before the response is sent.

    A handler that awaits slow work (hashing, scoring, an external service) commits first,
    which returns the connection to the pool.
    """
    async with session_factory() as session:
        if request.method == "GET":
            # Reads need no transaction, whose BEGIN and COMMIT are two more round trips.
            await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session
        await session.commit()


SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
