"""Start-up checks of the database at `DATABASE_URL`."""

from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from namiar.database import CONNECTION_PARAMETERS, get_driver_url


class DatabaseCheckError(Exception):
    """The message is one line that names `DATABASE_URL`."""


def check_schema_is_current(database_url: str) -> None:
    if has_pending_migrations(database_url):
        raise DatabaseCheckError("DATABASE_URL: the schema is not current; run `namiar migrate`")


def has_pending_migrations(database_url: str) -> bool:
    """Raise `DatabaseCheckError` for an unreachable database, or one from a later release."""
    config = Config()
    config.set_main_option("script_location", "namiar:migrations")
    scripts = ScriptDirectory.from_config(config)
    revision = _fetch_revision(database_url)
    if revision not in {None, *(script.revision for script in scripts.walk_revisions())}:
        raise DatabaseCheckError(
            f"DATABASE_URL: schema revision {revision} is from a later release; upgrade namiar"
        )
    return revision != scripts.get_current_head()


def describe_connection_error(error: Exception) -> str:
    reason = str(error.__cause__ or error).partition("\n")[0]
    return f"DATABASE_URL: the database is unavailable: {reason}"


def _fetch_revision(database_url: str) -> str | None:
    engine = create_engine(
        get_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_PARAMETERS
    )
    try:
        with engine.connect() as connection:
            return MigrationContext.configure(connection).get_current_revision()
    except DBAPIError as error:
        raise DatabaseCheckError(describe_connection_error(error)) from error
