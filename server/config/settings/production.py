"""The default settings: read from the environment, then from server/.env."""

import os

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from news.default_feeds import DEFAULT_FEEDS

env.read_env(BASE_DIRECTORY / ".env")


def read_secret(name: str) -> str:
    """Bypass `env.str`, which reads a value that starts with "$" as another variable's name."""
    return os.environ.get(name, "")


SECRET_KEY = read_secret("SECRET_KEY")
# Django rejects an empty key only when it is first used, which /health never does.
if not SECRET_KEY:
    raise ImproperlyConfigured("SECRET_KEY must not be empty.")

ALLOWED_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS")]
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}

REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=0)
if REST_FRAMEWORK["NUM_PROXIES"] > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# W003 asks for CSRF middleware. The API has no cookies or sessions for a forged request to use.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

RATE_LIMITS = {
    scope: env.list(f"RATE_LIMIT_{scope.upper()}", default=rates)
    for scope, rates in RATE_LIMITS.items()
}

NEWS_FEEDS = env.json("NEWS_FEEDS", default=DEFAULT_FEEDS)

TRANSLATION_MODEL_DIRECTORY = env.str("TRANSLATION_MODEL_DIRECTORY", default="")
TRANSLATION_MAX_CONCURRENCY = env.int(
    "TRANSLATION_MAX_CONCURRENCY", default=TRANSLATION_MAX_CONCURRENCY
)

REMOVE_ADS_PRICE_PKR = env.int("REMOVE_ADS_PRICE_PKR", default=REMOVE_ADS_PRICE_PKR)
if REMOVE_ADS_PRICE_PKR < 1:
    raise ImproperlyConfigured("REMOVE_ADS_PRICE_PKR must be at least 1.")

EASYPAISA_ENABLED = env.bool("EASYPAISA_ENABLED", default=EASYPAISA_ENABLED)
EASYPAISA_MERCHANT = {
    "base_url": env.str(
        "EASYPAISA_BASE_URL", default="https://easypay.easypaisa.com.pk/easypay-service/rest/v4/"
    ),
    "username": env.str("EASYPAISA_USERNAME", default=""),
    "password": read_secret("EASYPAISA_PASSWORD"),
    "store_id": env.str("EASYPAISA_STORE_ID", default=""),
    "account_number": env.str("EASYPAISA_ACCOUNT_NUMBER", default=""),
    "email_address": env.str("EASYPAISA_EMAIL_ADDRESS", default=""),
}
