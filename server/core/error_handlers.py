"""Gives every failure the JSON shape of `ApiErrorSerializer`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError, ErrorCode, ServiceUnavailableError

logger = logging.getLogger(__name__)


def build_error_response(code: ErrorCode, message: str, *, status: int) -> JsonResponse:
    return JsonResponse({"code": code, "message": message}, status=status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.INVALID_REQUEST, "Malformed request.", status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND, "No endpoint has this path.", status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR, "Internal server error.", status=500)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed: %s", exception)
        exception = ServiceUnavailableError("The database is unavailable.")

    response = exception_handler(exception, context)
    if response is not None:
        response.data = _build_error_body(exception)
    return response


def _build_error_body(exception: Exception) -> dict[str, Any]:
    match exception:
        case exceptions.ValidationError(detail=dict(details)):
            message = f"Invalid fields: {', '.join(map(str, details))}."
            return {"code": ErrorCode.INVALID_REQUEST, "message": message, "details": details}
        case ApiError():
            code = exception.error_code
        case exceptions.NotFound():
            code = ErrorCode.NOT_FOUND
        case exceptions.Throttled():
            code = ErrorCode.RATE_LIMITED
        case _:
            code = ErrorCode.INVALID_REQUEST
    return {"code": code, "message": str(exception)}
