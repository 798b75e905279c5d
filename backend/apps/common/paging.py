"""Pages of a list. A golfer's routes address a page by offset, and an organiser's by number."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from django.db.models import Model, QuerySet
from rest_framework import serializers

NUMBERED_PAGE_SIZE = 50

Row = TypeVar("Row", bound=Model)


@dataclass(frozen=True)
class Page:
    offset: int
    limit: int

    @property
    def window(self) -> slice:
        """One row more than `limit`, which shows without a count query whether a next page exists."""
        return slice(self.offset, self.offset + self.limit + 1)

    def get_next_offset(self, *, row_count: int) -> int | None:
        """`row_count` is the number of rows that `window` selected."""
        return self.offset + self.limit if row_count > self.limit else None

    def build_result(self, rows: Sequence[object]) -> dict[str, object]:
        """Return the response body for the `rows` that `window` selected."""
        return {"results": rows[: self.limit], "next_offset": self.get_next_offset(row_count=len(rows))}


@dataclass(frozen=True)
class NumberedPage(Generic[Row]):
    results: list[Row]
    next_page: int | None


def load_page(*, queryset: QuerySet[Row], page_number: int) -> NumberedPage[Row]:
    page = Page(offset=(page_number - 1) * NUMBERED_PAGE_SIZE, limit=NUMBERED_PAGE_SIZE)
    rows = list(queryset[page.window])
    is_last_page = page.get_next_offset(row_count=len(rows)) is None
    return NumberedPage(rows[: page.limit], None if is_last_page else page_number + 1)


class OffsetQuerySerializer(serializers.Serializer):
    offset = serializers.IntegerField(min_value=0, max_value=100_000, default=0)
    limit = serializers.IntegerField(min_value=1, max_value=200, default=20)


class PageNumberQuerySerializer(serializers.Serializer):
    page = serializers.IntegerField(min_value=1, max_value=10_000, default=1)


class NumberedPageSerializer(serializers.Serializer):
    next_page = serializers.IntegerField(allow_null=True, help_text="Null on the last page.")
