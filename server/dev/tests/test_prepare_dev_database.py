import psycopg
import pytest
from django.db import connection
from psycopg import sql

from dev.databases import replace_database_name
from tests.support import run_manage_command


@pytest.fixture
def database_url(settings, transactional_db):
    name = f"{connection.settings_dict['NAME']}_prepared"
    yield replace_database_name(settings.DATABASE_URL, name)
    with connection.cursor() as cursor:
        cursor.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
        )


def prepare_database(database_url, *arguments):
    return run_manage_command(
        "prepare_dev_database",
        *arguments,
        DJANGO_SETTINGS_MODULE="dev.settings",
        DATABASE_URL=database_url,
    )


def execute_statement(database_url, statement):
    with psycopg.connect(database_url) as database:
        return database.execute(statement).rowcount


@pytest.mark.parametrize(("arguments", "expected_row_count"), [([], 1), (["--reset"], 0)])
def test_keeps_existing_rows_unless_reset(database_url, arguments, expected_row_count):
    prepare_database(database_url)
    execute_statement(database_url, "INSERT INTO core_ratelimitcounter VALUES ('key', 1, now())")

    prepare_database(database_url, *arguments)

    assert (
        execute_statement(database_url, "SELECT * FROM core_ratelimitcounter") == expected_row_count
    )


def test_prints_one_line_when_postgresql_is_unreachable(tmp_path):
    result = prepare_database(f"postgres:///takhti_dev?host={tmp_path}")

    [message] = result.stderr.splitlines()
    assert "Start PostgreSQL" in message
    assert result.returncode == 1
