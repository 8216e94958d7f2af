"""Composes the dev server: database, settings, stand-ins, seed, API and worker."""

import os
import socket
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import make_url

from dev.control import BULLETIN_PATH, create_control_app
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.environment import DevEnvironment, open_environment
from dev.seed.database import seed_database
from dev.seed.definitions import SEED_ACCOUNTS, SEED_PASSWORD
from dev.serving import create_shutdown_event, get_listener_url, serve_api_with_worker, serve_app
from dev.stand_ins.bulletin import BulletinStandIn
from namiar.bulletin.records import NoticeRecord
from namiar.migrations import upgrade_database
from namiar.plans.interfaces import FREE_ENTITLEMENT
from namiar.settings import Settings, SettingsError, load_settings

# A constant, so that sessions survive a restart.
DEV_SECRET_KEY = "namiar-local-development-key-0123456789"


async def run_dev_server(
    *,
    api_listener: socket.socket,
    control_listener: socket.socket,
    recordings: list[NoticeRecord] | None,
    is_database_temporary: bool,
) -> None:
    """Run until a termination signal.

    A signal during start-up takes effect after the seed, so that no partial seed is left behind.
    """
    shutdown_event = create_shutdown_event()
    api_url, control_url = get_listener_url(api_listener), get_listener_url(control_listener)
    bulletin = None if os.environ.get("BULLETIN_URL") else BulletinStandIn()
    default_variables = {"SECRET_KEY": DEV_SECRET_KEY, "PUBLIC_URL": api_url}
    if bulletin is not None:
        default_variables["BULLETIN_URL"] = control_url + BULLETIN_PATH
        default_variables["BULLETIN_REQUEST_INTERVAL_SECONDS"] = "0"
    elif recordings is not None:
        raise SettingsError("BULLETIN_URL: must not be set together with --recordings")

    settings = _load_settings_with_defaults(default_variables)
    with _prepare_database(is_temporary=is_database_temporary) as database_url:
        settings = settings.model_copy(update={"database_url": database_url})
        async with (
            open_environment(settings, bulletin=bulletin) as environment,
            serve_app(create_control_app(environment), control_listener),
        ):
            await seed_database(environment, recordings=recordings)
            async with serve_api_with_worker(environment, api_listener):
                _print_summary(environment, api_url=api_url, control_url=control_url)
                await shutdown_event.wait()


def _load_settings_with_defaults(default_variables: dict[str, str]) -> Settings:
    for name, value in {"DATABASE_URL": get_database_url(), **default_variables}.items():
        os.environ[name] = os.environ.get(name) or value
    return load_settings()


@contextmanager
def _prepare_database(*, is_temporary: bool) -> Iterator[str]:
    if is_temporary:
        with create_temporary_database("namiar_temporary") as database_url:
            yield database_url
    else:
        create_database_if_missing(get_database_url())
        upgrade_database(get_database_url())
        yield get_database_url()


def _print_summary(environment: DevEnvironment, *, api_url: str, control_url: str) -> None:
    lines = [
        f"Namiar API:  {api_url}",
        f"Control API: {control_url}",
        f"Database:    {make_url(environment.settings.database_url).database}",
        f"Bulletin:    {environment.settings.bulletin_url}",
    ]
    for account in SEED_ACCOUNTS:
        entitlements = environment.entitlement_service.entitlements_by_email
        plan = entitlements.get(account.email, FREE_ENTITLEMENT).plan
        lines.append(f"Login:       {account.email} / {SEED_PASSWORD} ({plan} plan)")
    print("\n".join(lines), flush=True)
