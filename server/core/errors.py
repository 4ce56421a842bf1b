from django.db import models
from rest_framework import status
from rest_framework.exceptions import APIException


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    PRICE_MISMATCH = "price_mismatch"
    NOT_FOUND = "not_found"
    IDEMPOTENCY_CONFLICT = "idempotency_conflict"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    SERVER_ERROR = "server_error"
    UNAVAILABLE = "unavailable"


class ApiError(APIException):
    """An exception that carries its own code for the error response."""

    error_code: ErrorCode


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    error_code = ErrorCode.UNAVAILABLE
