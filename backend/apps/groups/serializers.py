from rest_framework import serializers

from apps.accounts.serializers import GolferSerializer
from apps.common.fields import PhoneField
from apps.groups.links import build_invite_url
from apps.groups.models import GroupMemberStatus
from apps.groups.selectors import GroupDetails, InviteRelation, MemberDetails
from apps.registrations.models import RegistrationStatus
from apps.tours.serializers import TourHeadingSerializer


class InviteMemberInputSerializer(serializers.Serializer):
    phone = PhoneField()


class InviteQuerySerializer(serializers.Serializer):
    tour_id = serializers.UUIDField(required=False, help_text="The tour from which the code was entered.")


class RegistrationProgressSerializer(serializers.Serializer):
    status = serializers.ChoiceField(RegistrationStatus.choices)
    current_step = serializers.IntegerField()


class GroupMemberSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="membership.id")
    status = serializers.ChoiceField(GroupMemberStatus.choices, source="membership.status")
    golfer = GolferSerializer(source="membership.user", allow_null=True, help_text="Null for an invitee.")
    phone = serializers.SerializerMethodField()
    is_leader = serializers.BooleanField()
    registration = RegistrationProgressSerializer(allow_null=True)
    created_at = serializers.DateTimeField(source="membership.created_at")

    def get_phone(self, member: MemberDetails) -> str:
        membership = member.membership
        return membership.user.phone if membership.user else membership.invited_phone


class GroupSerializer(serializers.Serializer):
    """A group as its joined members see it."""

    id = serializers.UUIDField(source="group.id")
    tour = TourHeadingSerializer(source="group.tour")
    leader_id = serializers.UUIDField(source="group.leader_id")
    invite_code = serializers.CharField(source="group.invite_code")
    invite_url = serializers.SerializerMethodField()
    capacity = serializers.IntegerField()
    members = GroupMemberSerializer(many=True)

    def get_invite_url(self, details: GroupDetails) -> str:
        return build_invite_url(request=self.context["request"], code=details.group.invite_code)


class InviteSerializer(serializers.Serializer):
    """A group as anyone with its code sees it."""

    code = serializers.CharField(source="group.invite_code")
    tour = TourHeadingSerializer(source="group.tour")
    leader_name = serializers.CharField(source="group.leader.name")
    member_count = serializers.IntegerField(help_text="Joined and invited members, the leader included.")
    capacity = serializers.IntegerField()
    relation = serializers.ChoiceField(InviteRelation.choices)


class PendingInvitationSerializer(serializers.Serializer):
    """An invitation by phone as its invitee sees it."""

    id = serializers.UUIDField()
    code = serializers.CharField(source="group.invite_code")
    tour = TourHeadingSerializer()
    leader_name = serializers.CharField(source="group.leader.name")
