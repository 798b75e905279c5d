"""The lists for courses, hotels and transport, in one shape that the screen, the text and the sheet share.

They hold no phone numbers, because they are meant to be forwarded.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models.functions import Lower

from apps.carpools.selectors import load_carpools
from apps.common.formatting import format_day
from apps.organiser.selectors.course_orders import ItemCount, list_course_orders
from apps.registrations.models import Registration, RegistrationStatus, RoomType, StopChoice, TransportMode
from apps.registrations.selectors import select_participants
from apps.rooms.models import RoomOccupant
from apps.tours.models import Tour


@dataclass(frozen=True)
class ListRow:
    title: str
    detail: str = ""


@dataclass(frozen=True)
class ListSection:
    title: str
    rows: list[ListRow]


@dataclass(frozen=True)
class SupplierList:
    title: str
    subtitle: str
    counts: list[ItemCount]
    sections: list[ListSection]

    @property
    def share_text(self) -> str:
        """The list for WhatsApp, in which asterisks make a line bold."""
        lines = [
            f"*{self.title}*",
            self.subtitle,
            "",
            *(f"{item.name}: {item.count}" for item in self.counts),
        ]
        for section in self.sections:
            lines += ["", f"*{section.title}*"]
            lines += [
                f"- {row.title}: {row.detail}" if row.detail else f"- {row.title}" for row in section.rows
            ]
        return "\n".join(lines)


@dataclass(frozen=True)
class CourseList(SupplierList):
    city: str


@dataclass(frozen=True)
class SupplierLists:
    tour: Tour
    golfer_count: int
    courses: list[CourseList]
    rooming: SupplierList
    transport: SupplierList


def build_supplier_lists(*, tour: Tour) -> SupplierLists:
    registrations = list(
        select_participants().filter(tour=tour).select_related("user").order_by(Lower("user__name"), "id")
    )
    return SupplierLists(
        tour=tour,
        golfer_count=len(registrations),
        courses=build_course_lists(tour=tour),
        rooming=build_rooming_list(tour=tour, registrations=registrations),
        transport=build_transport_manifest(tour=tour, registrations=registrations),
    )


def build_course_lists(*, tour: Tour) -> list[CourseList]:
    instructions = (
        StopChoice.objects.filter(registration__tour=tour, registration__status=RegistrationStatus.SUBMITTED)
        .exclude(instructions="")
        .order_by(Lower("registration__user__name"))
        .values_list("stop_id", "registration__user__name", "instructions")
    )
    rows_by_stop_id: defaultdict[UUID, list[ListRow]] = defaultdict(list)
    for stop_id, name, text in instructions:
        rows_by_stop_id[stop_id].append(ListRow(name, text))
    return [
        CourseList(
            title=order.stop.course_name,
            city=order.stop.city,
            subtitle=f"{tour.title} · {format_day(order.stop.date)}",
            counts=order.counts,
            sections=build_sections({"Special instructions": rows_by_stop_id[order.stop.id]}),
        )
        for order in list_course_orders(tour=tour)
    ]


def build_rooming_list(*, tour: Tour, registrations: Sequence[Registration]) -> SupplierList:
    room_mate_ids = dict(RoomOccupant.objects.filter(tour=tour).values_list("user_id", "room_mate_id"))
    unlisted_registrations = {registration.user_id: registration for registration in registrations}
    shared_rows, single_rows = [], []
    for registration in registrations:
        if unlisted_registrations.pop(registration.user_id, None) is None:
            continue
        room_mate = unlisted_registrations.pop(
            room_mate_ids.get(registration.user_id, registration.user_id), None
        )
        if room_mate is not None:
            shared_rows.append(ListRow(f"{registration.user.name} and {room_mate.user.name}"))
        else:
            detail = "Would like to share" if registration.room_type == RoomType.SHARED else ""
            single_rows.append(ListRow(registration.user.name, detail))
    return SupplierList(
        title="Rooming list",
        subtitle=describe_tour(tour),
        counts=[ItemCount("Shared rooms", len(shared_rows)), ItemCount("Single rooms", len(single_rows))],
        sections=build_sections({"Shared rooms": shared_rows, "Single rooms": single_rows}),
    )


def build_transport_manifest(*, tour: Tour, registrations: Sequence[Registration]) -> SupplierList:
    """A carpool is listed once, under the city from which its car leaves."""
    carpools = load_carpools(
        tour_id=tour.id, user_ids=[registration.user_id for registration in registrations]
    )
    counts = {**dict.fromkeys(TransportMode.labels, 0), "In a carpool": len(carpools)}
    rows_by_heading: defaultdict[str, list[ListRow]] = defaultdict(list)
    for registration in registrations:
        carpool = carpools.get(registration.user_id)
        if carpool is None:
            mode_label = registration.get_transport_mode_display()
            counts[mode_label] += 1
            rows_by_heading[f"{registration.departure_city} · {mode_label}"].append(
                ListRow(registration.user.name)
            )
        elif carpool.car.driver_id == registration.user_id:
            passenger_names = ", ".join(passenger.name for passenger in carpool.passengers)
            row = ListRow(f"{registration.user.name}'s car", passenger_names or "No passengers yet")
            rows_by_heading[f"{carpool.car.departure_city} · Carpools"].append(row)
    return SupplierList(
        title="Transport manifest",
        subtitle=describe_tour(tour),
        counts=[ItemCount(name, count) for name, count in counts.items()],
        sections=build_sections(dict(sorted(rows_by_heading.items()))),
    )


def build_sections(rows_by_heading: Mapping[str, list[ListRow]]) -> list[ListSection]:
    return [ListSection(heading, rows) for heading, rows in rows_by_heading.items() if rows]


def describe_tour(tour: Tour) -> str:
    return f"{tour.title} · {format_day(tour.start_date)} to {format_day(tour.end_date)}"
