import pytest
from django.db import OperationalError, connection

from tests.support import build_failing_query, get_error


def post_raw_body(client, body, content_type="application/json"):
    return client.generic("POST", "/translate", body, content_type=content_type)


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_database_outage_is_reported_as_unavailable(client):
    with connection.execute_wrapper(build_failing_query(OperationalError())):
        response = client.get("/health")

    assert get_error(response) == (503, "unavailable")


def test_unexpected_exception_is_reported_without_its_message(client):
    client.raise_request_exception = False

    with connection.execute_wrapper(build_failing_query(RuntimeError("secret"))):
        response = client.get("/health")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "Internal server error."}


@pytest.mark.parametrize("path", ["/missing", "/news/", "/admin/", "/dev/outcomes"])
def test_unknown_path_is_not_found_and_not_redirected(client, path):
    response = client.get(path)

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(client):
    response = client.delete("/news")

    assert get_error(response) == (405, "invalid_request")


def test_disallowed_host_has_the_error_shape(client):
    response = client.get("/health", headers={"Host": "other.example.com"})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b'"text"', b"\xff\xfe", pytest.param(b"[" * 20_000, id="deeply-nested")],
)
def test_malformed_body_is_an_invalid_request(client, body):
    response = post_raw_body(client, body)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("charset", ["unknown", "hex", "zlib", "rot13"])
def test_charset_that_is_not_a_text_encoding_is_an_invalid_request(client, charset):
    response = post_raw_body(client, b"{}", f"application/json; charset={charset}")

    assert get_error(response) == (400, "invalid_request")


def test_unpaired_surrogate_is_an_invalid_request(client):
    response = post_raw_body(client, rb'{"from": "\ud83d"}')

    assert get_error(response) == (400, "invalid_request")


def test_oversized_body_is_refused(client, settings):
    response = post_raw_body(client, b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1))

    assert get_error(response) == (413, "request_too_large")


def test_cross_origin_requests_are_not_allowed(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
