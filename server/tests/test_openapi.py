import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from news.tests.support import create_news_items

SCHEMA_PATH = settings.BASE_DIRECTORY / "openapi.yaml"

schema = schemathesis.openapi.from_path(SCHEMA_PATH, config=schemathesis.Config(seed=1))
schema.app = get_wsgi_application()


def test_openapi_file_matches_the_code(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated_path)

    assert SCHEMA_PATH.read_text() == generated_path.read_text(), "Run `npm run generate:api`."


@pytest.fixture
def news_items(transactional_db):
    return create_news_items(3)


@schema.parametrize()
@hypothesis_settings(
    max_examples=100,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@pytest.mark.usefixtures("news_items", "fake_easypaisa", "fake_translator")
def test_generated_requests_get_documented_responses_and_no_server_error(case):
    case.call_and_validate(
        base_url="http://testserver",
        # Schemathesis's WSGI transport does not decompress responses.
        headers={"Accept-Encoding": "identity"},
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
