from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection

from dev.databases import create_database_if_missing, drop_database
from dev.fake_feeds import SOURCES
from news.models import NewsItem


class Command(BaseCommand):
    help = "Create the development database if it is missing, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        try:
            if reset:
                drop_database()
            create_database_if_missing()
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f"Cannot prepare database {name}. Start PostgreSQL, or set DATABASE_URL to a "
                f"server and role that can create it ({cause})."
            ) from error

        call_command("migrate", verbosity=0)
        # A stored story keeps its date, so the fixture stories are fetched anew on every start.
        NewsItem.objects.filter(source__in=SOURCES).delete()
        self.stdout.write(f"Database {name} is ready.")
