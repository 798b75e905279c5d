from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import Exists, OuterRef

from apps.accounts.models import User
from apps.carpools.selectors import list_carpools, select_accepted_seats
from apps.flights.selectors import select_accepted_members
from apps.groups.models import GroupMember
from apps.groups.selectors import list_pending_invitations
from apps.notifications.selectors import count_unread_notifications
from apps.registrations.models import Registration, RegistrationStatus, RoomType, StopChoice, TransportMode
from apps.tours.models import Tour, TourStatus
from apps.workflows.selectors.car_options import list_car_options, list_seat_seekers
from apps.workflows.selectors.flight_options import list_flight_options
from apps.workflows.selectors.pending_requests import RequestReference, list_pending_requests
from apps.workflows.selectors.ranking import MatchOption, TopSuggestions, load_group_mates
from apps.workflows.selectors.room_options import list_room_options
from apps.workflows.selectors.tour_cards import TourCard, list_tour_cards, select_upcoming_tours

SUGGESTIONS_PER_TYPE = 3


@dataclass(frozen=True)
class TourSuggestions:
    tour: Tour
    options: list[MatchOption]


@dataclass(frozen=True)
class Home:
    user: User
    tours: list[TourCard]
    invitations: list[GroupMember]
    suggestions: list[TourSuggestions]
    pending_requests: list[RequestReference]
    unread_notification_count: int

    @property
    def pending_request_count(self) -> int:
        return len(self.pending_requests)


def build_home(*, user: User) -> Home:
    cards = list_tour_cards(tours=select_upcoming_tours(), user=user)
    open_registrations = [
        card.registration
        for card in cards
        if card.registration
        and card.registration.status == RegistrationStatus.SUBMITTED
        and card.tour.status == TourStatus.OPEN
    ]
    tour_ids = [registration.tour_id for registration in open_registrations]
    return Home(
        user=user,
        tours=cards,
        invitations=list_pending_invitations(user=user),
        suggestions=list_suggestions(user=user, registrations=open_registrations),
        pending_requests=list_pending_requests(user_id=user.id, tour_ids=tour_ids, is_outgoing=False),
        unread_notification_count=count_unread_notifications(user=user),
    )


def list_suggestions(*, user: User, registrations: Sequence[Registration]) -> list[TourSuggestions]:
    """Suggest for whatever `user` has not arranged yet, in the same queries for any number of tours."""
    if not registrations:
        return []
    group_mates = load_group_mates(user=user, tour_ids=[each.tour_id for each in registrations])
    sharing_tour_ids = set(user.room_occupancies.values_list("tour_id", flat=True))
    option_lists = [
        list_carpool_suggestions(user=user, registrations=registrations),
        list_room_options(
            registrations=[
                registration
                for registration in registrations
                if registration.room_type == RoomType.SHARED and registration.tour_id not in sharing_tour_ids
            ],
            group_mates=group_mates,
            selection=TopSuggestions(SUGGESTIONS_PER_TYPE),
        ),
        list_flight_options(
            user=user,
            choices=list_choices_without_flight(user=user, registrations=registrations),
            group_mates=group_mates,
            selection=TopSuggestions(1),
        ),
    ]
    suggestions = []
    for registration in registrations:
        options = [
            option
            for options in option_lists
            for option in [each for each in options if each.tour_id == registration.tour_id][
                :SUGGESTIONS_PER_TYPE
            ]
        ]
        if options:
            suggestions.append(TourSuggestions(registration.tour, options))
    return suggestions


def list_carpool_suggestions(*, user: User, registrations: Sequence[Registration]) -> list[MatchOption]:
    car_id_by_tour_id = dict(select_accepted_seats().filter(user=user).values_list("tour_id", "car_id"))
    without_seat = [
        registration
        for registration in registrations
        if registration.transport_mode == TransportMode.NEED_SEAT
        and registration.tour_id not in car_id_by_tour_id
    ]
    driven_car_ids = [
        car_id_by_tour_id[registration.tour_id]
        for registration in registrations
        if registration.transport_mode == TransportMode.OWN_CAR and registration.tour_id in car_id_by_tour_id
    ]
    with_free_seat = {
        carpool.car.tour_id: carpool
        for carpool in list_carpools(car_ids=driven_car_ids)
        if carpool.free_seat_count > 0
    }
    selection = TopSuggestions(SUGGESTIONS_PER_TYPE)
    return [
        *list_car_options(registrations=without_seat, selection=selection),
        *list_seat_seekers(carpool_by_tour_id=with_free_seat, selection=selection),
    ]


def list_choices_without_flight(*, user: User, registrations: Sequence[Registration]) -> list[StopChoice]:
    has_flight = Exists(select_accepted_members().filter(user=user, stop=OuterRef("stop")))
    return list(StopChoice.objects.filter(~has_flight, registration__in=registrations).select_related("stop"))
