"""The routes outside `/api/v1`, which browsers and the phone's operating system request."""

from django.urls import path

from apps.groups import page_views

urlpatterns = [
    path("join/<str:code>", page_views.render_join_page, name="join-page"),
    path("join-assets/<str:file_name>", page_views.serve_join_page_asset, name="join-page-asset"),
    path(".well-known/assetlinks.json", page_views.serve_android_asset_links),
    path(".well-known/apple-app-site-association", page_views.serve_apple_site_association),
]
