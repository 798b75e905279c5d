import factory
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.groups.invite_codes import generate_invite_code
from apps.groups.models import Group, GroupMember, GroupMemberStatus
from apps.tours.tests.factories import TourFactory


class GroupFactory(factory.django.DjangoModelFactory):
    """A group whose only member is its leader."""

    class Meta:
        model = Group
        skip_postgeneration_save = True

    tour = factory.SubFactory(TourFactory)
    leader = factory.SubFactory(UserFactory)
    invite_code = factory.LazyFunction(generate_invite_code)

    @factory.post_generation
    def leader_membership(self, create, extracted):
        GroupMemberFactory(group=self, user=self.leader)


class GroupMemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GroupMember

    tour = factory.SelfAttribute("group.tour")
    user = factory.SubFactory(UserFactory)
    status = GroupMemberStatus.JOINED
    joined_at = factory.LazyFunction(timezone.now)


class InvitationFactory(GroupMemberFactory):
    user = None
    invited_phone = factory.Sequence(lambda index: f"+92333{index:07}")
    status = GroupMemberStatus.INVITED
    joined_at = None
