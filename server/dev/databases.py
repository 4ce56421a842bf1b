"""Creates and drops the configured database, through the server's `postgres` database."""

from typing import Any
from urllib.parse import urlsplit

import psycopg
from django.db import connection
from psycopg import sql

DEFAULT_DATABASE_URL = "postgres:///takhti_dev"


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with _connect_to_maintenance_database() as maintenance_connection:
        rows = maintenance_connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        )
        if rows.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            maintenance_connection.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    name = connection.settings_dict["NAME"]
    connection.close()
    with _connect_to_maintenance_database() as maintenance_connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        maintenance_connection.execute(statement.format(sql.Identifier(name)))


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}"


def _connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    return psycopg.connect(**parameters, autocommit=True)
