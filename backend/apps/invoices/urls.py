from django.urls import path

from apps.invoices.views import InvoiceView

urlpatterns = [path("tours/<uuid:tour_id>/invoice", InvoiceView.as_view())]
