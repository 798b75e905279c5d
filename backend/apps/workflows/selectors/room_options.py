"""Who may share a room, and room-mates for a golfer without one."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from apps.accounts.models import Gender, User
from apps.registrations.models import Registration, RoomType
from apps.registrations.selectors import select_participants
from apps.rooms.models import RoomOccupant, RoomShare
from apps.workflows.selectors.bill_effects import calculate_sharing_effect
from apps.workflows.selectors.ranking import (
    MatchOption,
    OptionKind,
    Selection,
    describe_departure,
    join_reasons,
    list_candidates,
)


def is_same_gender_pair(first: User, second: User) -> bool:
    """Whether both are female or both male. Only such a pair is listed, suggested or assigned."""
    return first.gender == second.gender != Gender.UNSPECIFIED


def list_room_options(
    *, registrations: Sequence[Registration], group_mates: Collection[tuple[UUID, UUID]], selection: Selection
) -> list[MatchOption]:
    """Rank by group, club, then city. `registrations` are one golfer's, on tours without a room-mate."""
    if not registrations or registrations[0].user.gender == Gender.UNSPECIFIED:
        return []
    user = registrations[0].user
    own = {registration.tour_id: registration for registration in registrations}
    candidate = OuterRef("user")
    occupants = RoomOccupant.objects.filter(tour=OuterRef("tour"), user=candidate)
    shares_with_user = RoomShare.objects.filter(
        Q(requester=user, partner=candidate) | Q(requester=candidate, partner=user),
        tour=OuterRef("tour"),
        status__in=selection.excluded_statuses,
    )
    available_registrations = select_participants().filter(
        ~Exists(occupants),
        ~Exists(shares_with_user),
        ~Q(user=user),
        tour_id__in=own,
        room_type=RoomType.SHARED,
        user__gender=user.gender,
    )
    candidates = list_candidates(registrations=available_registrations, search=selection.search)

    def is_own_club(club_name: str) -> bool:
        return user.is_club_member and club_name.casefold() == user.club_name.casefold()

    ranked_candidates = sorted(
        candidates,
        key=lambda row: (
            (row.tour_id, row.user_id) not in group_mates,
            not is_own_club(row.club_name),
            row.departure_city != own[row.tour_id].departure_city,
        ),
    )
    return [
        MatchOption(
            id=row.user_id,
            tour_id=row.tour_id,
            kind=OptionKind.ROOM_MATE,
            golfer=row.profile,
            reason=join_reasons(
                "Same group" if (row.tour_id, row.user_id) in group_mates else None,
                "Same club" if is_own_club(row.club_name) else None,
                describe_departure(city=row.departure_city, own_city=own[row.tour_id].departure_city),
            ),
            bill_effect=calculate_sharing_effect(tour=own[row.tour_id].tour),
        )
        for row in selection.select_rows(ranked_candidates, get_partition=lambda row: row.tour_id)
    ]
