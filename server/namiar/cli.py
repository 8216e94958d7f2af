"""The `namiar` command: the production entry point."""

import asyncio
import signal
import sys
from contextlib import suppress
from datetime import date
from typing import Annotated, Protocol

import typer
import uvicorn
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress, TextColumn

from namiar.ai.client import AiError
from namiar.bulletin import importer
from namiar.bulletin.page_import import ImportSummary
from namiar.bulletin.records import BulletinError
from namiar.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory, open_database
from namiar.database_check import (
    DatabaseCheckError,
    check_schema_is_current,
    describe_connection_error,
    has_pending_migrations,
)
from namiar.date_range import DateRangeError, parse_date_range
from namiar.jobs import daily, worker
from namiar.logging_config import configure_logging
from namiar.migrations import upgrade_database
from namiar.production import log_unconfigured_services, open_services
from namiar.services import Services
from namiar.settings import Settings, SettingsError, load_settings

WEBSOCKET_MESSAGE_MAX_BYTES = 4096
# Longer than the slowest request, which waits 20 seconds for the language model.
GRACEFUL_SHUTDOWN_SECONDS = 25

cli = typer.Typer(
    help="The Namiar server. It reads its settings from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)


def main() -> None:
    """Run a command. An expected failure prints its message and exits with status 1."""
    configure_logging()
    try:
        cli()
    except (AiError, BulletinError, DatabaseCheckError, DateRangeError, SettingsError) as error:
        sys.exit(str(error))
    except DATABASE_UNAVAILABLE_ERRORS as error:
        sys.exit(describe_connection_error(error))


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the API."""
    log_unconfigured_services(_load_checked_settings())
    uvicorn.run(
        "namiar.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # The app itself logs requests and applies `TRUSTED_PROXIES`.
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        ws_max_size=WEBSOCKET_MESSAGE_MAX_BYTES,
        # Events are a few bytes long, and compression allocates buffers for each socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the 06:00 daily job and the profile checks."""
    settings = _load_checked_settings()
    log_unconfigured_services(settings)
    asyncio.run(_run_worker_until_signal(settings))


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    database_url = load_settings().database_url
    if has_pending_migrations(database_url):
        upgrade_database(database_url)
    typer.echo("The database schema is current.")


@cli.command("run-daily-job")
def run_daily_job() -> None:
    """Import new notices, match them and send the pushes, once."""
    settings = _load_checked_settings()
    log_unconfigured_services(settings)
    asyncio.run(_run_with_services(daily.run_daily_job, settings))


@cli.command("import-notices")
def import_notices(
    from_text: Annotated[
        str, typer.Option("--from", metavar="DATE", help="First publication day.")
    ],
    to_text: Annotated[str, typer.Option("--to", metavar="DATE", help="Last publication day.")],
) -> None:
    """Import the notices published in a range of days.

    Write a DATE as YYYY-MM-DD or DD.MM.YYYY. Repeat the command to resume an interrupted import.
    """
    first_date, last_date = parse_date_range(from_text=from_text, to_text=to_text)
    settings = _load_checked_settings()
    summary = asyncio.run(
        _import_with_progress_bar(settings, first_date=first_date, last_date=last_date)
    )
    typer.echo(
        f"Notices read: {summary.notice_count}, unparsable: {summary.failed_notice_count}. "
        f"Tenders created: {summary.created_tender_count}, updates: {summary.tender_update_count}."
    )


def _load_checked_settings() -> Settings:
    settings = load_settings()
    check_schema_is_current(settings.database_url)
    return settings


class _Job(Protocol):
    async def __call__(
        self, *, session_factory: SessionFactory, services: Services, settings: Settings
    ) -> None: ...


async def _run_with_services(run_job: _Job, settings: Settings) -> None:
    async with (
        open_database(settings) as session_factory,
        open_services(settings, session_factory) as services,
    ):
        await run_job(session_factory=session_factory, services=services, settings=settings)


async def _run_worker_until_signal(settings: Settings) -> None:
    task = asyncio.create_task(_run_with_services(worker.run_worker, settings))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
    with suppress(asyncio.CancelledError):
        await task


async def _import_with_progress_bar(
    settings: Settings, *, first_date: date, last_date: date
) -> ImportSummary:
    progress_bar = Progress(
        *Progress.get_default_columns(),
        MofNCompleteColumn(),
        TextColumn("days, {task.fields[notice_count]} notices"),
        console=Console(stderr=True),
    )
    task_id = progress_bar.add_task("Importing", total=None, notice_count=0)

    def show_progress(progress: importer.ImportProgress) -> None:
        progress_bar.update(
            task_id,
            completed=progress.completed_day_count,
            total=progress.total_day_count,
            notice_count=progress.notice_count,
        )

    async with (
        open_database(settings) as session_factory,
        open_services(settings, session_factory) as services,
    ):
        with progress_bar:
            # Rich has replaced `sys.stderr` with a stream that prints above the bar.
            configure_logging()
            return await importer.import_notices(
                session_factory=session_factory,
                bulletin_client=services.bulletin_client,
                first_date=first_date,
                last_date=last_date,
                on_progress=show_progress,
            )
