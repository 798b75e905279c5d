from typing import Any

from drf_spectacular.openapi import AutoSchema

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
