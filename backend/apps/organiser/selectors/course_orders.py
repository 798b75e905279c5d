"""What each course has to provide for the golfers who have a place."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count

from apps.registrations.models import Equipment, Holes, RegistrationStatus, StopChoice
from apps.tours.models import Stop, Tour


@dataclass(frozen=True)
class ItemCount:
    name: str
    count: int


@dataclass(frozen=True)
class CourseOrder:
    stop: Stop
    golfer_count: int
    counts: list[ItemCount]


def list_course_orders(*, tour: Tour) -> list[CourseOrder]:
    combinations = (
        StopChoice.objects.filter(registration__tour=tour, registration__status=RegistrationStatus.SUBMITTED)
        .values_list("stop_id", "holes", "caddy_category_id", "equipment")
        .annotate(count=Count("*"))
    )
    # Holes, caddy category ids and equipment have different types, so one counter holds all three.
    counters: defaultdict[UUID, Counter[object]] = defaultdict(Counter)
    for stop_id, holes, caddy_category_id, equipment, count in combinations:
        counters[stop_id].update({holes: count, caddy_category_id: count, equipment: count})

    caddy_categories = list(tour.caddy_categories.all())
    orders = []
    for stop in tour.stops.all():
        counter = counters[stop.id]
        golfer_count = counter[Holes.EIGHTEEN] + counter[Holes.NINE]
        counts = [
            ItemCount("18 holes", counter[Holes.EIGHTEEN]),
            ItemCount("9 holes", counter[Holes.NINE]),
            *(ItemCount(category.caddy_name, counter[category.id]) for category in caddy_categories),
            ItemCount("Carts", counter[Equipment.CART]),
            ItemCount("Trolleys", counter[Equipment.TROLLEY]),
        ]
        if stop.lunch_included:
            counts.append(ItemCount("Lunches", golfer_count))
        orders.append(CourseOrder(stop, golfer_count, counts))
    return orders
