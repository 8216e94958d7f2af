import pytest

from namiar.settings import SettingsError, load_settings


def get_problems():
    with pytest.raises(SettingsError) as error:
        load_settings()
    return str(error.value).splitlines()


def test_each_missing_setting_has_one_line(set_environment):
    set_environment(DATABASE_URL="", SECRET_KEY="")

    assert get_problems() == ["DATABASE_URL: is not set", "SECRET_KEY: is not set"]


@pytest.mark.parametrize(
    "secret_key", ["k3J9x-short", "ab" * 32, "please-change-me-before-production-2027"]
)
def test_weak_secret_key_is_refused(set_environment, secret_key):
    set_environment(SECRET_KEY=secret_key)

    assert get_problems() == [
        "SECRET_KEY: must be at least 32 random characters; "
        "generate one with `openssl rand -hex 32`"
    ]


@pytest.mark.parametrize(
    ("name", "value", "missing_names"),
    [
        ("AI_BASE_URL", "https://ai.example/v1", ["AI_MODEL", "AI_API_KEY"]),
        ("AI_API_KEY", "key", ["AI_BASE_URL", "AI_MODEL"]),
        ("SMTP_URL", "smtp://mail.example", ["MAIL_FROM", "PUBLIC_URL"]),
        ("MAIL_FROM", "Namiar <konto@namiar.example>", ["SMTP_URL"]),
        ("ENTITLEMENT_TOKEN", "token", ["ENTITLEMENT_URL"]),
    ],
)
def test_partial_configuration_names_what_is_missing(set_environment, name, value, missing_names):
    set_environment(**{name: value})

    assert get_problems() == [
        f"{missing_name}: is required when {name} is set" for missing_name in missing_names
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://namiar:hunter2@localhost/namiar"),
        ("DATABASE_URL", "postgresql://namiar:hunter2/namiar"),
        ("DATABASE_URL", "postgresql://namiar:p@hunter2@localhost/namiar"),
        ("DATABASE_POOL_SIZE", "many"),
        ("SMTP_URL", "mail.example:587"),
        ("SMTP_URL", "smtp://konto:hunter2/x@mail.example"),
        ("SMTP_URL", "smtp+plain://konto:hunter2@mail.example"),
        ("MAIL_FROM", "Namiar"),
        ("PUBLIC_URL", "api.example.com"),
        ("APP_LINK_BASE", "exp://192.168.0.2:8081/--"),
        ("TRUSTED_PROXIES", "*"),
        ("TRUSTED_PROXIES", "10.0.0.0/8, nginx"),
    ],
)
def test_malformed_value_has_one_line_without_its_password(set_environment, name, value):
    set_environment(**{name: value})

    [problem] = get_problems()

    assert problem.startswith(f"{name}: ")
    assert "hunter2" not in problem


def test_surrounding_whitespace_is_ignored(set_environment):
    set_environment(PUBLIC_URL=" https://api.example.com\r")

    assert load_settings().public_url == "https://api.example.com"
