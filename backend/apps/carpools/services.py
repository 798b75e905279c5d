"""Writes to cars and seats. The caller holds the tour lock and has checked the deadline and the actor."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import Q

from apps.accounts.models import User
from apps.carpools.models import Car, CarSeat
from apps.carpools.selectors import Carpool, find_carpool, get_carpool, select_accepted_seats, select_seats
from apps.common.errors import ConflictError, InvalidInputError
from apps.common.formatting import format_amount
from apps.common.match_requests import RequestStatus
from apps.matches.services import set_request_status, withdraw_requests
from apps.notifications.live_updates import publish_invalidation
from apps.notifications.models import NotificationScreen, NotificationType
from apps.notifications.services import notify_each_user, notify_users
from apps.registrations.models import TransportMode
from apps.registrations.services import replace_choice
from apps.tours.models import Tour


def create_car(*, tour: Tour, driver: User, details: Mapping[str, Any]) -> Car:
    carpool = find_carpool(tour_id=tour.id, user_id=driver.id)
    if carpool is not None:
        is_repeated_request = all(getattr(carpool.car, name) == value for name, value in details.items())
        if carpool.car.driver_id == driver.id and is_repeated_request:
            return carpool.car
        raise ConflictError("already_in_car", "You already have a car for this tour. Cancel it first.")
    car = Car.objects.create(tour=tour, driver=driver, **details)
    occupy_seat(tour=tour, seat=CarSeat(car=car, tour=tour, user=driver))
    return car


def update_car(*, tour: Tour, carpool: Carpool, changes: Mapping[str, Any]) -> None:
    car = carpool.car
    passenger_count = len(carpool.passengers)
    if changes.get("seats_total", car.seats_total) < passenger_count:
        raise InvalidInputError({"seats_total": f"{passenger_count} passengers already have a seat."})
    changed_fields = {name for name, value in changes.items() if getattr(car, name) != value}
    for name in changed_fields:
        setattr(car, name, changes[name])
    car.save(update_fields=changed_fields)
    if changed_fields - {"seats_total"}:
        text = (
            f"{car.driver.name} changed the car for {tour.title}. It leaves from {car.departure_city}, "
            f"and each share is {format_amount(carpool.share_amount)}."
        )
        texts = {seat.user_id: text for seat in carpool.seats}
        notify_occupants(
            car=car, texts=texts, actor=car.driver, notification_type=NotificationType.CAR_CHANGE
        )
    elif changed_fields:
        publish_invalidation(user_ids=[passenger.id for passenger in carpool.passengers])
    if changed_fields & {"total_cost", "departure_city"}:
        notify_requesters(tour=tour, carpool=carpool)


def notify_requesters(*, tour: Tour, carpool: Carpool) -> None:
    """Tell the golfers with a pending seat the new terms, on which the driver can now accept them."""
    car = carpool.car
    notify_users(
        user_ids=car.seats.filter(status=RequestStatus.REQUESTED).values_list("user_id", flat=True),
        text=f"{car.driver.name} changed the car for {tour.title}. It leaves from {car.departure_city}, "
        f"and your share would be {format_amount(carpool.next_share_amount)}.",
        notification_type=NotificationType.CAR_CHANGE,
        screen=NotificationScreen.CARPOOL,
        tour_id=tour.id,
        ref_id=car.id,
    )


def cancel_car(*, tour: Tour, carpool: Carpool, actor: User) -> None:
    car = carpool.car
    car.is_cancelled = True
    car.save(update_fields=["is_cancelled"])
    text = f"{car.driver.name}'s car for {tour.title} was cancelled."
    for seat in carpool.seats:
        vacate_seat(seat=seat)
    texts = {seat.user_id: text + describe_restored_fee(tour=tour, seat=seat) for seat in carpool.seats}
    notify_occupants(car=car, texts=texts, actor=actor, notification_type=NotificationType.CANCELLED)
    withdraw_seat_requests(tour=tour, condition=Q(car=car), golfer_id=car.driver_id, text=text)


def require_free_seat(*, carpool: Carpool, passenger: User) -> None:
    if carpool.free_seat_count <= 0:
        raise ConflictError("car_full", "This car is full.")
    if select_accepted_seats().filter(tour_id=carpool.car.tour_id, user=passenger).exists():
        raise ConflictError("already_in_car", f"{passenger.name} already has a car for this tour.")


def accept_seat(*, tour: Tour, seat: CarSeat, actor: User) -> None:
    carpool = get_carpool(car_id=seat.car_id)
    require_free_seat(carpool=carpool, passenger=seat.user)
    occupy_seat(tour=tour, seat=seat)
    details = f"car for {tour.title}. Each share is now {format_amount(carpool.next_share_amount)}."
    car_text = f"{carpool.car.driver.name}'s {details}"
    texts = {other.user_id: f"{seat.user.name} has a seat in {car_text}" for other in carpool.seats}
    texts[carpool.car.driver_id] = f"{seat.user.name} has a seat in your {details}"
    texts[seat.user_id] = f"You have a seat in {car_text}"
    notify_occupants(car=carpool.car, texts=texts, actor=actor, notification_type=NotificationType.ACCEPTED)


def cancel_seat(*, tour: Tour, seat: CarSeat, actor: User) -> None:
    """Cancel an accepted seat. The driver's seat takes the whole car with it."""
    carpool = get_carpool(car_id=seat.car_id)
    if seat.is_driver:
        cancel_car(tour=tour, carpool=carpool, actor=actor)
        seat.status = RequestStatus.CANCELLED
        return
    vacate_seat(seat=seat)
    car_text = f"{carpool.car.driver.name}'s car for {tour.title}"
    share_text = f"Each share is now {format_amount(carpool.calculate_share_after(occupant_change=-1))}."
    texts = {other.user_id: f"{seat.user.name} left {car_text}. {share_text}" for other in carpool.seats}
    texts[carpool.car.driver_id] = f"{seat.user.name} left your car for {tour.title}. {share_text}"
    texts[seat.user_id] = f"{actor.name} cancelled your seat in {car_text}."
    texts[seat.user_id] += describe_restored_fee(tour=tour, seat=seat)
    notify_occupants(car=carpool.car, texts=texts, actor=actor, notification_type=NotificationType.CANCELLED)


def release_carpool(*, tour: Tour, user: User, actor: User) -> None:
    """Cancel the car or seat of `user`, and their pending seat requests."""
    seat = select_seats().filter(tour=tour, user=user, status=RequestStatus.ACCEPTED).first()
    if seat is not None:
        cancel_seat(tour=tour, seat=seat, actor=actor)
    withdraw_own_seat_requests(tour=tour, user=user)


def occupy_seat(*, tour: Tour, seat: CarSeat) -> None:
    transport_mode = TransportMode.OWN_CAR if seat.is_driver else TransportMode.NEED_SEAT
    seat.previous_transport_mode = replace_choice(
        tour_id=tour.id, user_id=seat.user_id, field_name="transport_mode", value=transport_mode
    )
    set_request_status(request=seat, status=RequestStatus.ACCEPTED)
    withdraw_own_seat_requests(tour=tour, user=seat.user)


def vacate_seat(*, seat: CarSeat) -> None:
    set_request_status(request=seat, status=RequestStatus.CANCELLED)
    replace_choice(
        tour_id=seat.tour_id,
        user_id=seat.user_id,
        field_name="transport_mode",
        value=seat.previous_transport_mode,
    )


def describe_restored_fee(*, tour: Tour, seat: CarSeat) -> str:
    """Return a sentence to append when `vacate_seat` puts a fee back on the invoice, and otherwise ""."""
    if seat.previous_transport_mode != TransportMode.ORGANISER:
        return ""
    return f" You are back on organiser transport, at {format_amount(tour.organiser_transport_fee)}."


def withdraw_own_seat_requests(*, tour: Tour, user: User) -> None:
    text = f"{user.name} no longer needs a seat for {tour.title}."
    withdraw_seat_requests(tour=tour, condition=Q(user=user), golfer_id=user.id, text=text)


def withdraw_seat_requests(*, tour: Tour, condition: Q, golfer_id: UUID, text: str) -> None:
    withdraw_requests(
        requests=CarSeat.objects.filter(condition, tour=tour, status=RequestStatus.REQUESTED).select_related(
            "car"
        ),
        golfer_ids=[golfer_id],
        text=text,
        screen=NotificationScreen.CARPOOL,
        tour_id=tour.id,
    )


def notify_occupants(
    *, car: Car, texts: Mapping[UUID, str], actor: User, notification_type: NotificationType
) -> None:
    notify_each_user(
        text_by_user_id={user_id: text for user_id, text in texts.items() if user_id != actor.id},
        notification_type=notification_type,
        screen=NotificationScreen.CARPOOL,
        tour_id=car.tour_id,
        ref_id=car.id,
    )
