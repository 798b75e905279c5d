"""Every price that a golfer sees. These functions run no query."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.db import models

from apps.carpools.selectors import Carpool
from apps.common.formatting import format_amount
from apps.payments.models import Payment
from apps.registrations.models import (
    Equipment,
    Holes,
    Registration,
    RegistrationStatus,
    RoomType,
    StopChoice,
    TransportMode,
)
from apps.rooms.models import RoomOccupant
from apps.tours.models import Stop, Tour, TourState


class InvoiceLineKind(models.TextChoices):
    STOP = "stop"
    ROOM = "room"
    TRANSPORT = "transport"


@dataclass(frozen=True)
class InvoiceItem:
    name: str
    amount: int


@dataclass(frozen=True)
class InvoiceLine:
    kind: InvoiceLineKind
    title: str
    amount: int
    note: str = ""
    stop_id: UUID | None = None
    items: list[InvoiceItem] = field(default_factory=list)


@dataclass(frozen=True)
class Invoice:
    tour_title: str
    lines: list[InvoiceLine]
    carpool_amount: int
    carpool_driver_name: str | None
    is_payable: bool
    payments: Sequence[Payment]
    payment_instructions: str

    @property
    def total_amount(self) -> int:
        return sum(line.amount for line in self.lines)

    @property
    def organiser_amount(self) -> int:
        return self.total_amount - self.carpool_amount

    @property
    def paid_amount(self) -> int:
        return sum(payment.net_amount for payment in self.payments)

    @property
    def balance_amount(self) -> int:
        return (self.organiser_amount if self.is_payable else 0) - self.paid_amount


def calculate_invoice(
    *,
    tour: Tour,
    registration: Registration,
    choices: Sequence[StopChoice],
    carpool: Carpool | None,
    room_occupant: RoomOccupant | None,
    payments: Sequence[Payment],
) -> Invoice:
    """Price a registration at the current fees. A cancellation leaves no lines, only the payments."""
    is_cancelled = registration.status == RegistrationStatus.CANCELLED or tour.state == TourState.CANCELLED
    lines = []
    if is_cancelled:
        carpool = None
    else:
        lines = [calculate_stop_line(choice) for choice in choices]
        if registration.room_type:
            lines.append(
                calculate_room_line(tour=tour, room_type=registration.room_type, occupant=room_occupant)
            )
        if registration.transport_mode:
            lines.append(
                calculate_transport_line(
                    tour=tour, transport_mode=registration.transport_mode, carpool=carpool
                )
            )
    is_passenger = carpool is not None and carpool.car.driver_id != registration.user_id
    return Invoice(
        tour_title=tour.title,
        lines=lines,
        carpool_amount=carpool.share_amount if carpool else 0,
        carpool_driver_name=carpool.car.driver.name if carpool and is_passenger else None,
        is_payable=registration.status == RegistrationStatus.SUBMITTED and not is_cancelled,
        payments=payments,
        payment_instructions=tour.payment_instructions,
    )


def calculate_stop_line(choice: StopChoice) -> InvoiceLine:
    stop = choice.stop
    items = [InvoiceItem(f"{choice.holes} holes", stop.fee9 if choice.holes == Holes.NINE else stop.fee18)]
    if choice.caddy_category is not None:
        items.append(InvoiceItem(choice.caddy_category.caddy_name, choice.caddy_category.fee_per_round))
    if choice.equipment == Equipment.CART:
        items.append(InvoiceItem("Cart", stop.cart_fee))
    amount = sum(item.amount for item in items)
    return InvoiceLine(InvoiceLineKind.STOP, stop.course_name, amount, stop_id=stop.id, items=items)


def calculate_room_line(*, tour: Tour, room_type: str, occupant: RoomOccupant | None) -> InvoiceLine:
    if occupant is not None:
        note = f"With {occupant.room_mate.name}"
        return InvoiceLine(InvoiceLineKind.ROOM, "Shared room", tour.shared_room_fee, note)
    if room_type == RoomType.SHARED:
        saving = tour.single_room_fee - tour.shared_room_fee
        note = f"{format_amount(saving)} less once a room-mate accepts" if saving else "No room-mate yet"
        return InvoiceLine(InvoiceLineKind.ROOM, "Room, single rate", tour.single_room_fee, note)
    return InvoiceLine(InvoiceLineKind.ROOM, "Single room", tour.single_room_fee)


def calculate_transport_line(
    *, tour: Tour, transport_mode: str | None, carpool: Carpool | None
) -> InvoiceLine:
    if carpool is not None:
        total_text = format_amount(carpool.car.total_cost)
        occupant_count = len(carpool.seats)
        note = f"{total_text} split {occupant_count} ways" if occupant_count > 1 else "No passengers yet"
        return InvoiceLine(InvoiceLineKind.TRANSPORT, "Carpool share", carpool.share_amount, note)
    if transport_mode == TransportMode.ORGANISER:
        return InvoiceLine(InvoiceLineKind.TRANSPORT, "Organiser transport", tour.organiser_transport_fee)
    if transport_mode == TransportMode.NEED_SEAT:
        return InvoiceLine(InvoiceLineKind.TRANSPORT, "Carpool share", 0, "Seat not arranged yet")
    return InvoiceLine(InvoiceLineKind.TRANSPORT, "Own car", 0)


def calculate_starting_amount(*, tour: Tour, stops: Sequence[Stop]) -> int:
    """Return the lowest total that a golfer can reach on `tour`."""
    return sum(min(stop.fee9, stop.fee18) for stop in stops) + tour.shared_room_fee
