from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("config.api_urls")),
    path("", include("apps.groups.page_urls")),
]

handler404 = "apps.common.error_responses.handle_unknown_route"
handler500 = "apps.common.error_responses.handle_server_error"
