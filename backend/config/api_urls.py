"""The routes under `/api/v1`, from which `openapi.yaml` is generated."""

from django.urls import URLResolver

urlpatterns: list[URLResolver] = []
