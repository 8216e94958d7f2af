"""One test's API, worker, stand-ins and control API, on empty tables and with its own clock."""

import secrets
from contextlib import asynccontextmanager

import time_machine
from sqlalchemy import delete

from dev.control import BULLETIN_PATH, create_control_app
from dev.environment import open_environment
from dev.serving import create_listener, get_listener_url, serve_api_with_worker, serve_app
from dev.stand_ins.bulletin import BulletinStandIn
from namiar.bulletin.progress import save_daily_checkpoint
from namiar.clock import get_current_date
from namiar.database import open_database
from namiar.jobs.runs import finish_run, start_or_resume_run
from namiar.metadata import metadata
from namiar.settings import Settings
from tests.acceptance_server.ai_client import SwitchableAiClient
from tests.acceptance_server.control import router


class IsolatedSettings(Settings):
    """Ignores environment variables, so that no setting can name a real service."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **other_sources):
        return (init_settings,)


@asynccontextmanager
async def run_instance(database_url, *, start_time):
    with (
        time_machine.travel(start_time.timestamp()) as clock,
        create_listener() as api_listener,
        create_listener() as control_listener,
    ):
        api_url, control_url = get_listener_url(api_listener), get_listener_url(control_listener)
        settings = IsolatedSettings(
            database_url=database_url,
            secret_key=secrets.token_hex(),
            public_url=api_url,
            password_hash_rounds=4,
            bulletin_url=control_url + BULLETIN_PATH,
            bulletin_request_interval_seconds=0,
        )
        await _reset_database(settings)
        async with open_environment(settings, bulletin=BulletinStandIn()) as dev_environment:
            environment = dev_environment.replace_ai_client(SwitchableAiClient())
            control_app = create_control_app(environment)
            control_app.state.clock = clock
            control_app.include_router(router)
            async with (
                serve_app(control_app, control_listener),
                serve_api_with_worker(environment, api_listener),
            ):
                yield {"apiUrl": api_url, "controlUrl": control_url}


async def _reset_database(settings):
    """Leave only the record of today's daily run, so that the worker starts none of its own."""
    async with open_database(settings) as session_factory, session_factory.begin() as session:
        for table in reversed(metadata.sorted_tables):
            await session.execute(delete(table))
        await save_daily_checkpoint(session, last_read_date=get_current_date())
        run = await start_or_resume_run(session)
        await finish_run(session, run_id=run.id)
