"""The part of a tour that an organiser edits, as a value that can be compared, validated and saved."""

from collections.abc import Mapping, Sequence
from copy import copy
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import uuid5

from django.forms.models import model_to_dict

from apps.tours.models import CaddyCategory, Stop, Tour

Row = TypeVar("Row", Stop, CaddyCategory)


@dataclass(frozen=True)
class TourContent:
    tour: Tour
    stops: list[Stop]
    caddy_categories: list[CaddyCategory]

    def has_same_values(self, other: "TourContent") -> bool:
        return self.list_values() == other.list_values()

    def list_values(self) -> list[dict[str, Any]]:
        rows = [self.tour, *self.stops, *self.caddy_categories]
        return [{"id": row.pk, **model_to_dict(row)} for row in rows]


def load_tour_content(*, tour: Tour) -> TourContent:
    return TourContent(tour, list(tour.stops.all()), list(tour.caddy_categories.all()))


def build_edited_content(*, content: TourContent, changes: Mapping[str, Any]) -> TourContent:
    """Return an unsaved copy of `content` with `changes`. A list in `changes` replaces the whole list."""
    tour = copy(content.tour)
    stops, caddy_categories = content.stops, content.caddy_categories
    for field_name, value in changes.items():
        if field_name == "stops":
            stops = build_rows(Stop, tour=tour, entries=value)
        elif field_name == "caddy_categories":
            caddy_categories = build_rows(CaddyCategory, tour=tour, entries=value)
        else:
            setattr(tour, field_name, value)
    return TourContent(tour, stops, caddy_categories)


def build_rows(model: type[Row], *, tour: Tour, entries: Sequence[Mapping[str, Any]]) -> list[Row]:
    return [model(tour=tour, order=order, **entry) for order, entry in enumerate(entries, start=1)]


def assign_missing_ids(*, tour: Tour, version: int, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Give each entry without an `id` a deterministic one, so that a retried request names the same rows."""
    completed_changes = dict(changes)
    for list_name in changes.keys() & {"stops", "caddy_categories"}:
        completed_changes[list_name] = [
            {"id": uuid5(tour.id, f"{list_name}.{version}.{index}"), **entry}
            for index, entry in enumerate(changes[list_name])
        ]
    return completed_changes


def save_tour_content(*, content: TourContent) -> None:
    content.tour.save()
    replace_rows(Stop, tour=content.tour, rows=content.stops)
    replace_rows(CaddyCategory, tour=content.tour, rows=content.caddy_categories)


def replace_rows(model: type[Row], *, tour: Tour, rows: list[Row]) -> None:
    """Upsert `rows` and delete the tour's other rows, so that references to a remaining row survive."""
    model.objects.filter(tour=tour).exclude(id__in=[row.id for row in rows]).delete()
    model.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if field.editable],
    )
