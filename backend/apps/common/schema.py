from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from apps.common.error_responses import ApiErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Declares the shared error format on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            content = {
                "application/json": {"schema": self.resolve_serializer(ApiErrorSerializer, "response").ref}
            }
            operation["responses"]["4XX"] = {"description": "The request was refused.", "content": content}
            operation["responses"]["503"] = {"description": "Retry later.", "content": content}
        return operation


class LocalTimeExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]  # Library hook.
    """A tee time is a local time, but OpenAPI's `format: time` requires a UTC offset."""

    target_class = "rest_framework.fields.TimeField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        return {"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$"}
