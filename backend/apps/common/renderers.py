from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer


@lru_cache(maxsize=4096)
def convert_to_camel_case(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))


def convert_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {convert_to_camel_case(key): convert_keys(child) for key, child in value.items()}
    if isinstance(value, list | tuple):
        return [convert_keys(child) for child in value]
    return value


class CamelCaseRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regular expression on every key."""

    def render(
        self, data: Any, accepted_media_type: str | None = None, renderer_context: Any = None
    ) -> bytes:
        return super().render(convert_keys(data), accepted_media_type, renderer_context)
