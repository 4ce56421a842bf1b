from typing import Any

from asgiref.sync import async_to_sync
from django.core.management import BaseCommand, call_command

from news.services import refresh_news


class Command(BaseCommand):
    help = "Fetch every configured feed now, as the worker does every five minutes."

    def handle(self, *args: Any, **options: Any) -> None:
        async_to_sync(refresh_news)()
        call_command("show_feed_status", stdout=self.stdout)
