from django.urls import path

from core.views import HealthView
from news.views import NewsView
from payments.views import PaymentStatusView, PaymentsView, PriceView
from translation.views import TranslationView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("news", NewsView.as_view()),
    path("translate", TranslationView.as_view()),
    path("pay/price", PriceView.as_view()),
    path("pay/easypaisa", PaymentsView.as_view()),
    path("pay/easypaisa/<str:ref>", PaymentStatusView.as_view()),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
