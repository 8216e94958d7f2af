"""Runs the seeded dev server in the test process, on a database of its own."""

import secrets
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

from dev.control import BULLETIN_PATH, create_control_app
from dev.databases import create_temporary_database
from dev.environment import DevEnvironment, open_environment
from dev.seed.database import seed_database
from dev.seed.definitions import SEED_PASSWORD
from dev.serving import create_listener, get_listener_url, serve_api_with_worker, serve_app
from dev.stand_ins.bulletin import BulletinStandIn
from namiar.settings import Settings

FREE_EMAIL = "drobex@example.com"
STANDARD_EMAIL = "klarowni@example.com"
REQUEST_TIMEOUT_SECONDS = 60


@dataclass
class SeededServer:
    environment: DevEnvironment
    api_client: httpx.AsyncClient
    control_url: str

    async def fetch_json(self, email, path):
        credentials = {"email": email, "password": SEED_PASSWORD}
        grant = (await self.api_client.post("/auth/signin", json=credentials)).json()
        headers = {"Authorization": f"Bearer {grant['token']}"}
        return (await self.api_client.get(path, headers=headers)).raise_for_status().json()

    async def fetch_matches(self, email):
        return (await self.fetch_json(email, "/matches"))["matches"]

    async def send_command(self, path, **body):
        return await self.api_client.post(self.control_url + path, json=body)


@asynccontextmanager
async def run_seeded_server():
    with (
        create_temporary_database("namiar_test") as database_url,
        create_listener() as api_listener,
        create_listener() as control_listener,
    ):
        control_url = get_listener_url(control_listener)
        settings = Settings(
            database_url=database_url,
            secret_key=secrets.token_urlsafe(),
            password_hash_rounds=4,
            bulletin_url=control_url + BULLETIN_PATH,
            bulletin_request_interval_seconds=0,
        )
        async with (
            open_environment(settings, bulletin=BulletinStandIn()) as environment,
            serve_app(create_control_app(environment), control_listener),
            httpx.AsyncClient(
                base_url=get_listener_url(api_listener), timeout=REQUEST_TIMEOUT_SECONDS
            ) as api_client,
        ):
            await seed_database(environment)
            async with serve_api_with_worker(environment, api_listener):
                yield SeededServer(environment, api_client, control_url)
