"""Installs the server outside the checkout and runs its commands there.

The sources are a wheel built from the work tree and a git URL of the current commit.
Run it in `server/`: `python -m tests.packaging.check_installation`.
"""

import asyncio
import secrets
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from dev.databases import create_database_if_missing, create_temporary_database, drop_database
from dev.notices.drafts import ContractDraft
from dev.notices.records import build_contract_record
from dev.stand_ins.bulletin import BulletinStandIn
from tests.accounts.requests import build_headers, sign_up
from tests.packaging.wheels import SERVER_DIRECTORY, build_wheel, get_pip_environment, run_command
from tests.processes import open_process, wait_for_base_url
from tests.servers import serve_app

GIT_URL = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
REQUEST_TIMEOUT_SECONDS = 60


def main():
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        for source_name, source in {"wheel": build_wheel(directory), "git": GIT_URL}.items():
            executable = install_server(source, environment_directory=directory / source_name)
            with create_temporary_database("namiar_installation") as database_url:
                # The installed `migrate` must start from an empty database.
                drop_database(database_url)
                create_database_if_missing(database_url)
                asyncio.run(check_commands(executable, database_url=database_url))
            print(f"{source_name}: migrate, run-daily-job and serve passed", flush=True)


def install_server(source, *, environment_directory):
    """Install `source` at the locked versions, and return the path of the `namiar` command."""
    run_command(sys.executable, "-m", "venv", environment_directory)
    pip_arguments = ["install", "--constraint", SERVER_DIRECTORY / "requirements.txt", source]
    run_command(environment_directory / "bin/pip", *pip_arguments, env=get_pip_environment())
    return environment_directory / "bin/namiar"


async def check_commands(executable, *, database_url):
    bulletin = BulletinStandIn()
    bulletin.publish_records([build_contract_record(ContractDraft())])
    async with serve_app(bulletin.app) as bulletin_url:
        environment = {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_hex(),
            "BULLETIN_URL": bulletin_url,
            "BULLETIN_REQUEST_INTERVAL_SECONDS": "0",
        }
        options = {"cwd": executable.parent, "env": environment}
        for command_name in ("migrate", "run-daily-job"):
            await asyncio.to_thread(run_command, executable, command_name, **options)
        async with open_process(executable, "serve", "--port", "0", **options) as process:
            await check_api(await wait_for_base_url(process))


async def check_api(base_url):
    """Use the routes that need the templates, the data files and the imported notice."""
    async with httpx.AsyncClient(
        base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
    ) as client:
        health = await client.get("/health")
        assert health.json()["lastImportAt"] is not None, health.text

        landing_page = await client.get("/auth/magic/open")
        assert "namiar://magic-link" in landing_page.text, landing_page.text

        client.headers.update(build_headers((await sign_up(client)).raise_for_status().json()))
        criteria = {"keywords": ["przebudowa drogi"], "cpvCodes": ["45233120"]}
        preview = await client.post("/profile/preview", json=criteria)
        assert preview.json() == {"matchingTenderCount": 1, "openTenderCount": 1}, preview.text


if __name__ == "__main__":
    main()
