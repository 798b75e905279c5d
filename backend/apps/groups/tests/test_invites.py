import pytest

from apps.accounts.tests.factories import UserFactory, create_client
from apps.groups.invite_codes import generate_invite_code
from apps.groups.models import GroupMember
from apps.groups.selectors import list_pending_invitations
from apps.groups.serializers import PendingInvitationSerializer
from apps.groups.services import remove_invitations
from apps.groups.tests.factories import GroupFactory, GroupMemberFactory, InvitationFactory
from apps.groups.tests.helpers import (
    INVITE_URL,
    get_refusal,
    list_member_phones,
    list_notification_texts,
    request_join,
)
from apps.registrations.models import Registration
from apps.registrations.tests.factories import RegistrationFactory
from apps.tours.tests.factories import TourFactory, expire_deadline

pytestmark = pytest.mark.django_db


def test_codes_have_eight_characters_and_no_look_alikes():
    codes = [generate_invite_code() for _ in range(200)]

    assert {len(code) for code in codes} == {8}
    assert set("".join(codes)).isdisjoint("0O1IL")


class TestGetInvite:
    def test_reveals_only_the_tour_the_leader_and_the_count(self, group):
        GroupMemberFactory(group=group)

        invite = create_client().get(INVITE_URL).json()

        assert invite.pop("tour")["id"] == str(group.tour_id)
        assert invite == {
            "code": "K7QM4TXD",
            "leaderName": "Ayesha Khan",
            "memberCount": 2,
            "capacity": 4,
            "relation": "none",
        }

    @pytest.mark.parametrize("code", ["k7qm 4txd", "K7QM-4TXD", " k7qm4txd ", "\u200eK7QM4TXD"])
    def test_ignores_case_spaces_and_hyphens(self, group, code):
        assert create_client().get(f"/api/v1/invites/{code}").json()["code"] == "K7QM4TXD"

    @pytest.mark.parametrize("code", ["ZZZZZZZZ", "%00", "محمد"])
    def test_an_unknown_code_is_no_longer_valid(self, group, code):
        response = create_client().get(f"/api/v1/invites/{code}")

        assert (response.status_code, response.json()["message"]) == (404, "Invite no longer valid")

    def test_is_invalid_after_the_deadline(self, group):
        expire_deadline(group.tour)

        assert get_refusal(create_client().get(INVITE_URL)) == (404, "invite_invalid")

    @pytest.mark.parametrize(("is_same_tour", "expected_status_code"), [(True, 200), (False, 404)])
    def test_is_valid_only_from_its_own_tour(self, group, is_same_tour, expected_status_code):
        tour = group.tour if is_same_tour else TourFactory()

        assert create_client().get(INVITE_URL, {"tourId": tour.id}).status_code == expected_status_code

    def test_a_fifth_golfer_is_told_that_the_group_is_full(self, group, friend):
        GroupMemberFactory.create_batch(3, group=group)

        response = create_client(friend).get(INVITE_URL)

        assert (response.status_code, response.json()["message"]) == (409, "This group is full")

    def test_a_member_can_open_the_invite_of_a_full_group(self, group, leader_client):
        GroupMemberFactory.create_batch(3, group=group)

        assert leader_client.get(INVITE_URL).json()["relation"] == "joined"


class TestJoinGroup:
    def test_a_retry_adds_one_member_and_notifies_the_leader_once(self, group, friend):
        request_join(friend)
        response = request_join(friend)

        assert list_member_phones(response) == [group.leader.phone, friend.phone]
        assert list_notification_texts(group.leader) == [
            "Sana Malik joined your group for Margalla Spring Tour."
        ]

    def test_needs_sign_in(self, group):
        assert request_join(None).status_code == 401

    def test_creates_no_registration(self, group, friend):
        request_join(friend)

        assert not Registration.objects.exists()

    def test_keeps_an_existing_registration(self, group, friend):
        RegistrationFactory(tour=group.tour, user=friend)
        previous_rows = list(Registration.objects.values())

        request_join(friend)

        assert list(Registration.objects.values()) == previous_rows

    def test_a_reserved_slot_is_not_given_to_another_number(self, group, friend):
        InvitationFactory.create_batch(3, group=group)

        assert get_refusal(request_join(friend)) == (409, "group_full")

    def test_an_invited_number_joins_a_group_that_counts_four(self, group, friend):
        GroupMemberFactory.create_batch(2, group=group)
        InvitationFactory(group=group, invited_phone=friend.phone)

        members = request_join(friend).json()["members"]

        assert [member["status"] for member in members] == ["joined"] * 4

    def test_removes_the_notification_of_the_invitation(self, group_url, leader_client, friend):
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})

        request_join(friend)

        assert list_notification_texts(friend) == []

    def test_a_member_of_another_group_must_leave_it_first(self, group, friend):
        GroupFactory(tour=group.tour, leader=friend)

        assert get_refusal(request_join(friend)) == (409, "in_other_group")

    def test_a_group_on_another_tour_is_no_obstacle(self, group, friend):
        GroupFactory(leader=friend)

        assert friend.phone in list_member_phones(request_join(friend))

    def test_is_refused_after_the_deadline(self, group, friend):
        expire_deadline(group.tour)

        assert get_refusal(request_join(friend)) == (404, "invite_invalid")


class TestPendingInvitations:
    def test_a_number_finds_its_invitation_after_sign_up(self, group):
        invitation = InvitationFactory(group=group)

        assert list_pending_invitations(user=UserFactory(phone=invitation.invited_phone)) == [invitation]

    def test_omits_a_closed_tour(self, group, friend):
        InvitationFactory(group=group, invited_phone=friend.phone)
        expire_deadline(group.tour)

        assert list_pending_invitations(user=friend) == []

    def test_are_serialized_with_one_query(self, friend, django_assert_num_queries):
        for group in GroupFactory.create_batch(3):
            InvitationFactory(group=group, invited_phone=friend.phone)

        with django_assert_num_queries(1):
            assert (
                len(PendingInvitationSerializer(list_pending_invitations(user=friend), many=True).data) == 3
            )

    def test_declining_frees_the_slot_and_notifies_once(self, group, friend):
        invitation = InvitationFactory(group=group, invited_phone=friend.phone)

        for _ in range(2):
            create_client(friend).post(f"/api/v1/invitations/{invitation.id}/decline")

        assert group.members.count() == 1
        assert list_notification_texts(group.leader) == [
            "The number ending in 4567 declined to join your group for Margalla Spring Tour."
        ]

    def test_another_number_cannot_decline(self, group, friend):
        invitation = InvitationFactory(group=group)

        create_client(friend).post(f"/api/v1/invitations/{invitation.id}/decline")

        assert group.members.count() == 2

    def test_no_row_holds_the_number_after_remove_invitations(self, group, friend):
        InvitationFactory(group=group, invited_phone=friend.phone)
        request_join(friend)
        InvitationFactory(group=GroupFactory(), invited_phone=friend.phone)

        remove_invitations(user=friend)

        assert not GroupMember.objects.filter(invited_phone=friend.phone).exists()


def test_an_account_without_a_profile_cannot_join(group):
    response = request_join(UserFactory(name="", profile_completed_at=None))

    assert get_refusal(response) == (409, "profile_incomplete")
