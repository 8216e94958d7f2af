"""Alembic's entry point. The `alembic` command reads the address from `DATABASE_URL`."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

from namiar.database import CONNECT_TIMEOUT_SECONDS, PydanticJson, get_driver_url
from namiar.metadata import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `PydanticJson` as JSONB, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(
    get_driver_url(database_url),
    poolclass=NullPool,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
