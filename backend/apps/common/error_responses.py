"""Renders every failure in the one format of `ApiErrorSerializer`."""

import logging
import math
from collections.abc import Iterator
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, serializers
from rest_framework.response import Response

from apps.common.errors import (
    ApplicationError,
    BodyTooLargeError,
    InvalidInputError,
    RateLimitError,
    UnavailableError,
)
from apps.common.renderers import convert_to_camel_case

logger = logging.getLogger(__name__)


class FieldErrorSerializer(serializers.Serializer):
    field = serializers.CharField(help_text="Dotted path in the request body, such as `stops.0.date`.")
    message = serializers.CharField()


class ArrangementConflictSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    message = serializers.CharField()


class ApiErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = FieldErrorSerializer(many=True)
    conflicts = ArrangementConflictSerializer(many=True, required=False)
    retry_after_seconds = serializers.IntegerField(required=False)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """DRF's `EXCEPTION_HANDLER`. Returning None leaves `exception` to `handle_server_error`."""
    error = convert_exception(exception)
    if error is None:
        return None
    body: dict[str, Any] = {
        "code": error.code,
        "message": error.message,
        "field_errors": [
            {"field": convert_to_camel_case(path), "message": message}
            for path, message in error.field_errors.items()
        ],
    }
    headers = {}
    if error.conflicts:
        body["conflicts"] = error.conflicts
    if error.retry_after_seconds is not None:
        body["retry_after_seconds"] = error.retry_after_seconds
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    return Response(ApiErrorSerializer(body).data, status=error.status_code, headers=headers)


def convert_exception(exception: Exception) -> ApplicationError | None:
    match exception:
        case ApplicationError():
            return exception
        case exceptions.ValidationError():
            return InvalidInputError(dict(flatten_field_errors(exception.detail)))
        case exceptions.Throttled():
            wait_seconds = math.ceil(getattr(exception, "wait", None) or 1)
            return RateLimitError(
                "rate_limited", "Too many tries. Please wait a little.", retry_after_seconds=wait_seconds
            )
        case exceptions.APIException():
            error = ApplicationError(str(exception.get_codes()), str(exception.detail))
            error.status_code = exception.status_code
            return error
        case RequestDataTooBig():
            limit_kilobytes = (settings.DATA_UPLOAD_MAX_MEMORY_SIZE or 0) // 1024
            return BodyTooLargeError("body_too_large", f"A request can be at most {limit_kilobytes} KB.")
        case OperationalError() | InterfaceError():
            logger.error("Database operation failed", exc_info=exception)
            return UnavailableError("unavailable", "Karwan is busy. Please try again in a moment.")
    return None


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and first message of each invalid field in DRF's nested `detail`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from flatten_field_errors(child, path if key == "non_field_errors" else (*path, str(key)))
    elif detail and isinstance(detail[0], str):
        # A message can quote the input, and a lone surrogate in it cannot be encoded in the response.
        yield ".".join(path), detail[0].encode(errors="replace").decode()
    else:
        for index, child in enumerate(detail):
            yield from flatten_field_errors(child, (*path, str(index)))


def handle_malformed_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request could not be read."
    return JsonResponse({"code": "bad_request", "message": message, "fieldErrors": []}, status=400)


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found.", "fieldErrors": []}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = "Something went wrong on our side. Please try again."
    return JsonResponse({"code": "server_error", "message": message, "fieldErrors": []}, status=500)
