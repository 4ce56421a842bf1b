"""Test settings. No feed or provider is configured until a test starts its own server."""

from config.settings.base import *
from dev.databases import DEFAULT_DATABASE_URL

SECRET_KEY = "test-only"
DATABASE_URL = env.str("DATABASE_URL", default=DEFAULT_DATABASE_URL)
DATABASES = {"default": build_database_settings(DATABASE_URL)}
REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
