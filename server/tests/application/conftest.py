import secrets

import pytest

from namiar.settings import Settings


@pytest.fixture
def set_environment(monkeypatch):
    """Leave only the required settings in the environment, and return a function to set more."""

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)

    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    set_variables(DATABASE_URL="postgresql://localhost/unused", SECRET_KEY=secrets.token_hex())
    return set_variables
