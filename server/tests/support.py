import os
import subprocess
import sys
import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.conf import settings
from django.db import connection

MANAGE_COMMAND = [sys.executable, str(settings.BASE_DIRECTORY / "manage.py")]


def run_manage_command(*arguments, **environment):
    return subprocess.run(
        [*MANAGE_COMMAND, *arguments],
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
        timeout=120,
    )


def get_error(response):
    return response.status_code, response.json()["code"]


def build_failing_query(error):
    def execute_query(*args):
        raise error

    return execute_query


def run_concurrently(function, *, thread_count):
    """Call `function` at the same moment on `thread_count` database connections."""
    barrier = threading.Barrier(thread_count)

    def run_thread(_):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_thread, range(thread_count)))


def wait_until(predicate, *, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} seconds"
        time.sleep(0.05)
