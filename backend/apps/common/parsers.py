from typing import Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

MAX_JSON_DEPTH = 20
TOO_DEEP_MESSAGE = f"A request can be nested at most {MAX_JSON_DEPTH} levels deep."


class BoundedJSONParser(CamelCaseJSONParser):  # type: ignore[misc]  # The library has no type hints.
    """Refuses nesting that would overflow the stack, in the parser or in later validation."""

    def parse(self, stream: Any, media_type: str | None = None, parser_context: Any = None) -> Any:
        try:
            # JSON is always UTF-8, so the context, which carries the client's charset, is not passed on.
            data = super().parse(stream, media_type)
        except RecursionError as error:
            raise ParseError(TOO_DEEP_MESSAGE) from error
        if exceeds_depth(data, MAX_JSON_DEPTH):
            raise ParseError(TOO_DEEP_MESSAGE)
        return data


def exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)
