"""Listing a car and starting a flight."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.carpools.models import Car
from apps.carpools.selectors import get_car, get_carpool
from apps.carpools.services import cancel_car, create_car, update_car
from apps.common.errors import ForbiddenError
from apps.flights.models import Flight
from apps.flights.services import create_flight
from apps.registrations.selectors import get_participant
from apps.tours.selectors import get_stop
from apps.tours.services import lock_open_tour, lock_tour, require_active_tour
from apps.workflows.services.group_updates import publish_to_group_mates


@transaction.atomic
def create_own_car(*, tour_id: UUID, driver: User, details: Mapping[str, Any]) -> Car:
    tour = lock_open_tour(tour_id=tour_id)
    get_participant(tour_id=tour_id, user_id=driver.id)
    publish_to_group_mates(tour_id=tour_id, user_ids=[driver.id])
    return create_car(tour=tour, driver=driver, details=details)


@transaction.atomic
def edit_own_car(*, car_id: UUID, driver: User, changes: Mapping[str, Any]) -> Car:
    tour = lock_open_tour(tour_id=get_own_car(car_id=car_id, driver=driver).tour_id)
    carpool = get_carpool(car_id=car_id)
    update_car(tour=tour, carpool=carpool, changes=changes)
    publish_to_group_mates(tour_id=tour.id, user_ids=[driver.id])
    return carpool.car


@transaction.atomic
def cancel_own_car(*, car_id: UUID, driver: User) -> None:
    tour = lock_tour(tour_id=get_own_car(car_id=car_id, driver=driver).tour_id)
    if not get_car(car_id=car_id).is_cancelled:
        require_active_tour(tour=tour)
        cancel_car(tour=tour, carpool=get_carpool(car_id=car_id), actor=driver)
        publish_to_group_mates(tour_id=tour.id, user_ids=[driver.id])


def get_own_car(*, car_id: UUID, driver: User) -> Car:
    car = get_car(car_id=car_id)
    if car.driver_id != driver.id:
        raise ForbiddenError("not_driver", "Only the driver can change this car.")
    return car


@transaction.atomic
def start_flight(*, tour_id: UUID, stop_id: UUID, creator: User) -> Flight:
    tour = lock_open_tour(tour_id=tour_id)
    get_participant(tour_id=tour_id, user_id=creator.id)
    return create_flight(tour=tour, stop=get_stop(tour=tour, stop_id=stop_id), creator=creator)
