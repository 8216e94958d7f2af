"""The commands of `python -m dev`."""

import asyncio
import logging
import socket
from pathlib import Path
from typing import Annotated

import httpx
import psycopg
import typer

from dev.recordings import read_recordings
from dev.serving import (
    LOOPBACK_HOST,
    create_listener,
    create_shutdown_event,
    get_listener_url,
    serve_app,
)
from dev.stand_ins.bulletin import BulletinStandIn
from dev.startup import run_dev_server
from namiar.bulletin.notices import LotOutcome
from namiar.bulletin.records import NoticeRecord
from namiar.database_check import describe_connection_error
from namiar.logging_config import configure_logging
from namiar.plans.interfaces import PlanName
from namiar.settings import SettingsError

DEFAULT_API_PORT = 8000
DEFAULT_CONTROL_PORT = 8001
DEFAULT_BULLETIN_PORT = 8002
# A command runs the daily job, which can wait for a language model.
COMMAND_TIMEOUT_SECONDS = 600

RECORDINGS_HELP = "A directory of <NoticeType>.jsonl.gz files."

ControlPort = Annotated[
    int,
    typer.Option(envvar="DEV_CONTROL_PORT", min=0, max=65535, help="The control API's port."),
]
TenderNumber = Annotated[
    str | None,
    typer.Argument(help="A tender id or notice number. Default: a staged tender of each account."),
]

app = typer.Typer(
    help="Runs Namiar with stand-ins and sample data.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("start")
def start_server(
    host: Annotated[str, typer.Option(envvar="DEV_HOST", help="The API's interface.")] = "0.0.0.0",
    port: Annotated[
        int, typer.Option(envvar="DEV_PORT", min=0, max=65535, help="0 selects a free port.")
    ] = DEFAULT_API_PORT,
    control_port: ControlPort = DEFAULT_CONTROL_PORT,
    recordings: Annotated[
        Path | None, typer.Option(envvar="DEV_RECORDINGS", help=RECORDINGS_HELP)
    ] = None,
    temporary_database: Annotated[
        bool,
        typer.Option(envvar="DEV_TEMPORARY_DATABASE", help="Use a new database, dropped at exit."),
    ] = False,
) -> None:
    """Migrate and seed the database, then run the API, the worker and the stand-ins."""
    configure_logging(level=logging.WARNING)
    server = run_dev_server(
        recordings=None if recordings is None else _read_recordings_or_exit(recordings),
        api_listener=_create_listener_or_exit(host, port),
        control_listener=_create_listener_or_exit(LOOPBACK_HOST, control_port),
        is_database_temporary=temporary_database,
    )
    try:
        asyncio.run(server)
    except SettingsError as error:
        raise SystemExit(str(error)) from None
    except psycopg.Error as error:
        raise SystemExit(describe_connection_error(error)) from None


@app.command()
def serve_bulletin(
    recordings: Annotated[Path, typer.Option(help=RECORDINGS_HELP)],
    port: Annotated[int, typer.Option(min=0, max=65535)] = DEFAULT_BULLETIN_PORT,
) -> None:
    """Serve recordings with their original dates, for `namiar import-notices`."""
    bulletin = BulletinStandIn()
    bulletin.publish_records(_read_recordings_or_exit(recordings))
    asyncio.run(_serve_until_shutdown(bulletin, _create_listener_or_exit(LOOPBACK_HOST, port)))


@app.command()
def publish_notices(control_port: ControlPort = DEFAULT_CONTROL_PORT) -> None:
    """Publish new sample notices and run the daily job."""
    _send_command(control_port, "/notices")


@app.command()
def move_deadline(
    tender: TenderNumber = None,
    working_days: Annotated[
        int, typer.Option(min=-100, max=100, help="A negative count moves it earlier.")
    ] = 5,
    control_port: ControlPort = DEFAULT_CONTROL_PORT,
) -> None:
    """Publish and import a correction that moves an offer deadline."""
    _send_command(control_port, "/corrections", tender_id=tender, working_day_count=working_days)


@app.command()
def cancel_tender(
    tender: TenderNumber = None, control_port: ControlPort = DEFAULT_CONTROL_PORT
) -> None:
    """Publish and import a result that cancels a procedure."""
    _send_command(control_port, "/results", tender_id=tender, outcome=LotOutcome.CANCELLED)


@app.command()
def publish_result(
    tender: TenderNumber = None, control_port: ControlPort = DEFAULT_CONTROL_PORT
) -> None:
    """Publish and import a result that awards a contract."""
    _send_command(control_port, "/results", tender_id=tender, outcome=LotOutcome.AWARDED)


@app.command()
def set_plan(
    email: str,
    plan: Annotated[PlanName, typer.Argument(case_sensitive=False)],
    control_port: ControlPort = DEFAULT_CONTROL_PORT,
) -> None:
    """Set an account's plan, as the website would."""
    _send_command(control_port, "/plans", email=email, plan=plan)


async def _serve_until_shutdown(bulletin: BulletinStandIn, listener: socket.socket) -> None:
    shutdown_event = create_shutdown_event()
    async with serve_app(bulletin.app, listener):
        typer.echo(f"BULLETIN_URL={get_listener_url(listener)} BULLETIN_REQUEST_INTERVAL_SECONDS=0")
        await shutdown_event.wait()


def _read_recordings_or_exit(directory: Path) -> list[NoticeRecord]:
    records = read_recordings(directory)
    if not records:
        raise SystemExit(f"{directory.resolve()} has no <NoticeType>.jsonl.gz file with records")
    return records


def _create_listener_or_exit(host: str, port: int) -> socket.socket:
    try:
        return create_listener(host=host, port=port)
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {port}: {error.strerror}") from None


def _send_command(control_port: int, path: str, **body: object) -> None:
    url = f"http://{LOOPBACK_HOST}:{control_port}{path}"
    try:
        response = httpx.post(url, json=body, timeout=COMMAND_TIMEOUT_SECONDS)
    except httpx.TransportError:
        raise SystemExit(f"No reply from {url}; run `npm run dev` first") from None
    if response.is_error:
        raise SystemExit(response.json()["message"] if response.is_client_error else response.text)
    typer.echo("\n".join(response.json()))
