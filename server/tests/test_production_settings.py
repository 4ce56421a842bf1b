import re
import secrets

import pytest
from django.conf import settings
from django.core.management import call_command

from tests.support import run_manage_command

PRODUCTION_PACKAGES = ["config", "core", "news", "payments", "translation"]


def build_environment(**overrides):
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "api.example.com",
        "DATABASE_URL": settings.DATABASE_URL,
        **overrides,
    }


def run_deployment_check(**overrides):
    environment = build_environment(**overrides)
    return run_manage_command("check", "--deploy", "--fail-level=WARNING", **environment)


def read_setting(expression, **overrides):
    script = f"from django.conf import settings; print(settings.{expression}, end='')"
    environment = build_environment(**overrides)
    return run_manage_command("shell", "--no-imports", "--command", script, **environment).stdout


def test_production_settings_pass_the_deployment_check():
    result = run_deployment_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "", "SECRET_KEY must not be empty"),
        ("RATE_LIMIT_TRANSLATION", "5/week", "'5/week' must be N/minute"),
        ("REMOVE_ADS_PRICE_PKR", "0", "REMOVE_ADS_PRICE_PKR must be at least 1"),
        ("NEWS_FEEDS", '[{"source": "Example"}]', "NEWS_FEEDS entry"),
    ],
)
def test_deployment_check_names_an_invalid_setting(name, value, expected_message):
    result = run_deployment_check(**{name: value})

    assert result.returncode == 1
    assert expected_message in result.stderr


@pytest.mark.parametrize(
    ("name", "expression"),
    [("SECRET_KEY", "SECRET_KEY"), ("EASYPAISA_PASSWORD", "EASYPAISA_MERCHANT['password']")],
)
def test_keeps_a_secret_that_starts_with_a_dollar_sign(name, expression):
    assert read_setting(expression, **{name: "$ecret"}) == "$ecret"


def test_ignores_spaces_between_allowed_hosts():
    assert read_setting("ALLOWED_HOSTS[1]", ALLOWED_HOSTS="a.example, b.example") == "b.example"


def test_production_code_does_not_refer_to_the_dev_package():
    paths = [
        path
        for package in PRODUCTION_PACKAGES
        for path in (settings.BASE_DIRECTORY / package).rglob("*.py")
        if path.parent.name != "tests"
    ]

    assert [path for path in paths if re.search(r"\bdev\b", path.read_text("utf-8"))] == []


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
