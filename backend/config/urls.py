from django.urls import include, path

from config.health import report_health, report_readiness

urlpatterns = [
    path("health", report_health),
    path("ready", report_readiness),
    path("api/v1/", include("config.api_urls")),
    path("", include("apps.groups.page_urls")),
]

handler400 = "apps.common.error_responses.handle_malformed_request"
handler404 = "apps.common.error_responses.handle_unknown_route"
handler500 = "apps.common.error_responses.handle_server_error"
