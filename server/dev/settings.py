"""Development settings: every outside service is replaced by a fake on this machine."""

import os
from datetime import timedelta

from corsheaders.defaults import default_headers

from config.settings.base import *
from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_easypaisa import build_merchant_settings
from dev.fake_feeds import build_feed_settings

# Hides runserver's banner about production use.
os.environ.setdefault("DJANGO_RUNSERVER_HIDE_WARNING", "true")

# DEBUG stays off, so errors have their production JSON shape.
SECRET_KEY = "development-only"
# A phone on the same network connects by this machine's address.
ALLOWED_HOSTS = ["*"]
DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default=DEFAULT_DATABASE_URL))
}

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "cache-control", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]

if log_path := env.str("SERVER_LOG_PATH", default=""):
    LOGGING["handlers"]["file"] = {
        "class": "logging.FileHandler",
        "filename": log_path,
        "formatter": "plain",
    }
    LOGGING["root"]["handlers"] = ["file"]

RATE_LIMITS = {scope: ["6000/minute"] for scope in RATE_LIMITS}

FAKE_SERVICES_PORT = env.int("FAKE_SERVICES_PORT", default=8001)
FAKE_SERVICES_URL = f"http://127.0.0.1:{FAKE_SERVICES_PORT}"

NEWS_FEEDS = build_feed_settings(FAKE_SERVICES_URL)

TRANSLATOR_FACTORY = "dev.fake_translator.get_fake_translator"
TRANSLATION_MAX_CONCURRENCY = 16

EASYPAISA_MERCHANT = build_merchant_settings(FAKE_SERVICES_URL)
PAYMENT_RECONCILE_INTERVAL_SECONDS = 1
PAYMENT_MAX_CHECK_INTERVAL = timedelta(seconds=1.5)

# Ctrl-C must not wait for a provider call that never answers.
PROCRASTINATE_WORKER_DEFAULTS = {**PROCRASTINATE_WORKER_DEFAULTS, "shutdown_graceful_timeout": 1}
