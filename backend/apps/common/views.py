from typing import Any

from rest_framework.serializers import Serializer


def parse_input(serializer_class: type[Serializer], data: Any, *, partial: bool = False) -> dict[str, Any]:
    """Validate a request body or query string, and raise `ValidationError` when it is invalid."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
