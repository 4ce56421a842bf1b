from django.urls import path

from config import urls as production_urls
from dev.views import OutcomesView

urlpatterns = [*production_urls.urlpatterns, path("dev/outcomes", OutcomesView.as_view())]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
