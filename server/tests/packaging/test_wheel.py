import re
from zipfile import ZipFile

import pytest

from dev.seed.definitions import SEED_ACCOUNTS, SEED_PASSWORD
from tests.packaging.wheels import SERVER_DIRECTORY, build_wheel


@pytest.fixture(scope="module")
def texts_by_path(tmp_path_factory):
    with ZipFile(build_wheel(tmp_path_factory.mktemp("wheel"))) as wheel:
        return {path: wheel.read(path).decode(errors="replace") for path in wheel.namelist()}


def find_paths(texts_by_path, pattern):
    return [path for path, text in texts_by_path.items() if re.search(pattern, text)]


def test_wheel_has_every_module_migration_template_and_data_file(texts_by_path):
    source_paths = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "namiar").rglob("[!.]*.*")
        if "__pycache__" not in path.parts
    }

    assert source_paths - texts_by_path.keys() == set()


def test_wheel_has_only_the_namiar_package(texts_by_path):
    directories = {path.partition("/")[0] for path in texts_by_path if ".dist-info/" not in path}

    assert directories == {"namiar"}


def test_wheel_imports_no_development_code(texts_by_path):
    assert find_paths(texts_by_path, r"(?m)^\s*(from|import) (dev|tests|benchmarks)\b") == []


def test_wheel_defines_no_stand_in(texts_by_path):
    assert find_paths(texts_by_path, r"class (Fake|Printing|Recording|\w+StandIn)") == []


def test_wheel_has_no_dev_route(texts_by_path):
    assert find_paths(texts_by_path, r"""["']/(dev|debug|test|control)\b""") == []


def test_wheel_has_no_test_login(texts_by_path):
    credentials = [SEED_PASSWORD, *(account.email for account in SEED_ACCOUNTS)]

    assert find_paths(texts_by_path, "|".join(map(re.escape, credentials))) == []
