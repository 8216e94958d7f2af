import gzip
import json
import os
import socket
import subprocess
import sys
from pathlib import Path

import psycopg

from dev.databases import get_database_url
from dev.notices.drafts import ContractDraft
from dev.notices.records import build_record

SERVER_DIRECTORY = Path(__file__).parents[2]
LISTENER_OPTIONS = ["--host", "127.0.0.1", "--port", "0", "--control-port", "0"]


def start_process(*options, **variables):
    return subprocess.Popen(
        [sys.executable, "-m", "dev", "start", *LISTENER_OPTIONS, *options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"BULLETIN_URL": ""} | variables,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


def list_database_names():
    with psycopg.connect(get_database_url(), dbname="postgres") as connection:
        return [name for (name,) in connection.execute("SELECT datname FROM pg_database")]


def test_unreachable_database_gives_one_line():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{refusing_socket.getsockname()[1]}/namiar"

        output, _ = start_process(DATABASE_URL=database_url).communicate()

    [line] = output.splitlines()
    assert "DATABASE_URL" in line


def test_sigterm_drops_the_temporary_database(tmp_path):
    recording = json.dumps(build_record(ContractDraft())).encode()
    (tmp_path / "ContractNotice.jsonl.gz").write_bytes(gzip.compress(recording))

    with start_process("--temporary-database", DEV_RECORDINGS=str(tmp_path)) as process:
        try:
            line = next(line for line in process.stdout if line.startswith("Database:"))
            database_name = line.split()[-1]
            assert database_name in list_database_names()
        finally:
            process.terminate()
            process.communicate()

    assert database_name not in list_database_names()
