"""The cars and room-mates from which an organiser chooses for a golfer, ranked as for that golfer."""

from dataclasses import dataclass
from uuid import UUID

from apps.common.match_requests import RequestStatus
from apps.registrations.selectors import get_participant
from apps.workflows.selectors.car_options import list_car_options
from apps.workflows.selectors.ranking import ListPage, MatchOption, load_group_mates
from apps.workflows.selectors.room_options import list_room_options


@dataclass(frozen=True)
class AssignmentPage(ListPage):
    """Includes the options with a pending request, which after the deadline only an organiser can settle."""

    excluded_statuses = (RequestStatus.ACCEPTED,)


def list_assignable_cars(*, tour_id: UUID, user_id: UUID, page: AssignmentPage) -> list[MatchOption]:
    return list_car_options(registrations=[get_participant(tour_id=tour_id, user_id=user_id)], selection=page)


def list_assignable_room_mates(*, tour_id: UUID, user_id: UUID, page: AssignmentPage) -> list[MatchOption]:
    registration = get_participant(tour_id=tour_id, user_id=user_id)
    group_mates = load_group_mates(user=registration.user, tour_ids=[tour_id])
    return list_room_options(registrations=[registration], group_mates=group_mates, selection=page)
