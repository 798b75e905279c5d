from dataclasses import dataclass
from typing import Generic, TypeVar

from django.db.models import Model, QuerySet
from rest_framework import serializers

PAGE_SIZE = 50
MAX_PAGE_NUMBER = 10_000

Row = TypeVar("Row", bound=Model)


@dataclass(frozen=True)
class Page(Generic[Row]):
    results: list[Row]
    next_page: int | None


class PageQuerySerializer(serializers.Serializer):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class PageSerializer(serializers.Serializer):
    next_page = serializers.IntegerField(allow_null=True, help_text="Null on the last page.")


def load_page(*, queryset: QuerySet[Row], page_number: int) -> Page[Row]:
    """Return one page of `queryset`. One extra row tells whether another follows, which saves a count."""
    offset = (page_number - 1) * PAGE_SIZE
    rows = list(queryset[offset : offset + PAGE_SIZE + 1])
    return Page(rows[:PAGE_SIZE], page_number + 1 if len(rows) > PAGE_SIZE else None)
