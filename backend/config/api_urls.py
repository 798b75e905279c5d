"""The routes under `/api/v1`, from which `openapi.yaml` is generated."""

from django.urls import include, path

urlpatterns = [
    path("", include("apps.accounts.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.groups.urls")),
    path("", include("apps.invoices.urls")),
    path("", include("apps.workflows.urls")),
    path("organiser/", include("apps.organiser.urls")),
]
