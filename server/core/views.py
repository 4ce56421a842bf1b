from django.db import connection
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import HealthSerializer, describe_errors


@method_decorator(never_cache, name="dispatch")
class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        """Report whether this process can query the database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
