"""Who may share a room, and room-mates for a golfer without one."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from apps.accounts.models import Gender, User
from apps.common.conditions import match_any
from apps.registrations.models import Registration, RoomType
from apps.registrations.selectors import select_participants
from apps.rooms.models import RoomOccupant, RoomShare
from apps.workflows.selectors.bill_effects import calculate_sharing_effect
from apps.workflows.selectors.car_options import describe_departure
from apps.workflows.selectors.ranking import (
    MatchOption,
    OptionKind,
    Selection,
    join_reasons,
    match_departure_city,
    order_matches_first,
)


def is_same_gender_pair(first: User, second: User) -> bool:
    """Whether both are female or both male. Only such a pair is listed, suggested or assigned."""
    return first.gender == second.gender != Gender.UNSPECIFIED


def list_room_options(
    *,
    registrations: Sequence[Registration],
    group_mate_ids: Mapping[UUID, Collection[UUID]],
    selection: Selection,
) -> list[MatchOption]:
    """Rank by group, club, then city. `registrations` are one golfer's, on tours without a room-mate."""
    if not registrations or registrations[0].user.gender == Gender.UNSPECIFIED:
        return []
    user = registrations[0].user
    registration_by_tour_id = {registration.tour_id: registration for registration in registrations}
    shares_with_user = RoomShare.objects.filter(
        Q(requester=user, partner=OuterRef("user")) | Q(requester=OuterRef("user"), partner=user),
        tour=OuterRef("tour"),
        status__in=selection.excluded_statuses,
    )
    is_group_mate = match_any(Q(tour_id=tour_id, user_id__in=ids) for tour_id, ids in group_mate_ids.items())
    candidates = (
        select_participants()
        .filter(
            ~Exists(RoomOccupant.objects.filter(tour=OuterRef("tour"), user=OuterRef("user"))),
            ~Exists(shares_with_user),
            tour_id__in=registration_by_tour_id,
            room_type=RoomType.SHARED,
            user__gender=user.gender,
        )
        .exclude(user=user)
        .select_related("user")
        .order_by(
            order_matches_first(is_group_mate),
            order_matches_first(Q(user__is_club_member=True, user__club_name__iexact=user.club_name)),
            order_matches_first(match_departure_city(registrations)),
            "submitted_at",
        )
    )
    options = []
    for candidate in selection.select_rows(candidates, name_path="user__name", partition="tour_id"):
        registration = registration_by_tour_id[candidate.tour_id]
        is_same_club = user.is_club_member and candidate.user.club_name.lower() == user.club_name.lower()
        options.append(
            MatchOption(
                id=candidate.user_id,
                tour_id=candidate.tour_id,
                kind=OptionKind.ROOM_MATE,
                golfer=candidate.user,
                reason=join_reasons(
                    "In your group" if candidate.user_id in group_mate_ids[candidate.tour_id] else None,
                    "Same club" if is_same_club else None,
                    describe_departure(city=candidate.departure_city, own_city=registration.departure_city),
                ),
                bill_effect=calculate_sharing_effect(tour=registration.tour),
            )
        )
    return options
