from uuid import UUID

from django.db import models
from django.db.models import Q

from apps.accounts.models import User
from apps.common.limits import MAX_NAME_LENGTH
from apps.common.match_requests import ACTIVE_STATUSES, MatchRequest, RequestStatus
from apps.common.models import BaseModel
from apps.registrations.models import TransportMode
from apps.tours.models import Tour

MAX_SEAT_COUNT = 6


class Car(BaseModel):
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="cars")
    driver = models.ForeignKey(User, models.PROTECT, related_name="cars")
    # Passenger seats, without the driver's.
    seats_total = models.PositiveSmallIntegerField()
    total_cost = models.PositiveIntegerField()
    departure_city = models.CharField(max_length=MAX_NAME_LENGTH)
    note = models.TextField(blank=True)
    is_cancelled = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(seats_total__range=(1, MAX_SEAT_COUNT)), name="car_seats_in_range"
            ),
            models.UniqueConstraint(
                fields=["tour", "driver"], condition=Q(is_cancelled=False), name="one_listed_car_per_tour"
            ),
        ]


class CarSeat(MatchRequest):
    """The driver holds an accepted seat too, so one constraint covers driving and riding."""

    car = models.ForeignKey(Car, models.CASCADE, related_name="seats")
    # Repeats `car.tour` for the unique constraint.
    tour = models.ForeignKey(Tour, models.CASCADE, related_name="car_seats")
    user = models.ForeignKey(User, models.PROTECT, related_name="car_seats")
    # True when the driver sent the request.
    is_offer = models.BooleanField(default=False)
    # Restored when the accepted seat is cancelled.
    previous_transport_mode = models.CharField(max_length=10, choices=TransportMode, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tour", "user"], condition=Q(status=RequestStatus.ACCEPTED), name="one_car_per_tour"
            ),
            models.UniqueConstraint(
                fields=["car", "user"],
                condition=Q(status__in=ACTIVE_STATUSES),
                name="one_active_seat_per_car",
            ),
        ]

    @property
    def sender_id(self) -> UUID:
        return self.car.driver_id if self.is_offer else self.user_id

    @property
    def recipient_id(self) -> UUID:
        return self.user_id if self.is_offer else self.car.driver_id

    @property
    def is_driver(self) -> bool:
        return self.user_id == self.car.driver_id
