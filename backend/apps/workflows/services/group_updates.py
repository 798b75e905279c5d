from collections.abc import Collection
from uuid import UUID

from apps.groups.selectors import select_joined_members
from apps.notifications.live_updates import publish_invalidation


def publish_to_group_mates(*, tour_id: UUID, user_ids: Collection[UUID]) -> None:
    """Refresh the Group screen, which shows each member's progress, car and room, for mates of `user_ids`."""
    group_ids = select_joined_members().filter(tour_id=tour_id, user_id__in=user_ids).values("group_id")
    group_mates = select_joined_members().filter(group_id__in=group_ids).exclude(user_id__in=user_ids)
    publish_invalidation(user_ids=group_mates.values_list("user__id", flat=True))
