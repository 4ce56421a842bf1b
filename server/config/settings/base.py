"""Settings shared by every environment. No default here refers to an outside service."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parents[2]


def build_database_settings(url: str) -> dict[str, Any]:
    database = env.db_url_config(url)
    options = {
        "connect_timeout": 5,
        # PostgreSQL logs the text of a failed statement, which must not hold an account number.
        "server_side_binding": True,
        **database.get("OPTIONS", {}),
    }
    return {**database, "OPTIONS": options, "CONN_MAX_AGE": 60, "CONN_HEALTH_CHECKS": True}


INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "procrastinate.contrib.django",
    "core",
    "news",
    "payments",
    "translation",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.http.ConditionalGetMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.limit_request_size",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 32 * 1024

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "UNAUTHENTICATED_USER": None,
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    # An error message can quote an unpaired surrogate, which UTF-8 cannot encode unescaped.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": 0,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Takhti API",
    "DESCRIPTION": "Urdu news, Urdu to English translation and Easy Paisa payments.",
    "VERSION": "1.0.0",
    "ENUM_NAME_OVERRIDES": {
        "Currency": "payments.models.Currency",
        "ErrorCode": "core.errors.ErrorCode",
        "FailureReason": "payments.models.FailureReason",
        "PaymentStatus": "payments.models.PaymentStatus",
        "SourceLanguage": "translation.serializers.SOURCE_LANGUAGES",
        "TargetLanguage": "translation.serializers.TARGET_LANGUAGES",
    },
}

PROCRASTINATE_WORKER_DEFAULTS = {
    # Every task that waits on the network is a coroutine, so a slot costs a socket, not a thread.
    "concurrency": 500,
    "delete_jobs": "always",
    "shutdown_graceful_timeout": 20,
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": []},
        # A 4xx response is routine, and its path can hold a receipt code.
        "django.request": {"level": "ERROR"},
        "payments": {"level": "INFO"},
    },
}

# Limits per client address are high because a mobile carrier puts many phones behind one address.
RATE_LIMITS = {
    "translation": ["300/minute"],
    "payment_client": ["30/minute", "300/hour"],
    "payment_account": ["5/hour", "10/day"],
    "payment_status": ["1200/minute"],
}

NEWS_FEEDS: list[dict[str, str]] = []
NEWS_FEED_TIMEOUT_SECONDS = 20.0

TRANSLATOR_FACTORY = "translation.opus_mt.load_translator"
TRANSLATION_MODEL_DIRECTORY = ""
TRANSLATION_MAX_CONCURRENCY = 2

REMOVE_ADS_PRICE_PKR = 300
EASYPAISA_ENABLED = True
EASYPAISA_MERCHANT: dict[str, str] = {}
EASYPAISA_INITIATE_TIMEOUT_SECONDS = 180.0
EASYPAISA_INQUIRY_TIMEOUT_SECONDS = 10.0
PAYMENT_RECONCILE_INTERVAL_SECONDS = 5
PAYMENT_MAX_CHECK_INTERVAL = timedelta(days=1)
