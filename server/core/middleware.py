from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from core.error_handlers import build_error_response
from core.errors import ErrorCode

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_request_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse an oversized body before it is read. Django reads no more than Content-Length."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        max_size = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        content_length = request.META.get("CONTENT_LENGTH", "")
        if content_length.isdecimal() and int(content_length) > max_size:
            message = f"The request body has {content_length} bytes; the limit is {max_size}."
            return build_error_response(ErrorCode.REQUEST_TOO_LARGE, message, status=413)
        return get_response(request)

    return handle_request
