import pytest

from apps.accounts.tests.factories import create_client
from apps.groups.tests.factories import GroupFactory, GroupMemberFactory, InvitationFactory
from apps.groups.tests.helpers import (
    INVITE_URL,
    get_refusal,
    list_member_phones,
    list_notification_texts,
    request_join,
)
from apps.tours.tests.factories import expire_deadline

pytestmark = pytest.mark.django_db


class TestInviteMember:
    @pytest.mark.parametrize("phone", ["0300 1234567", "۰۳۰۰۱۲۳۴۵۶۷", "\u202a+92 300 1234567\u202c"])
    def test_accepts_a_typed_or_pasted_number(self, group_url, leader_client, phone):
        response = leader_client.post(f"{group_url}/members", {"phone": phone})

        assert list_member_phones(response)[1] == "+923001234567"

    def test_refuses_a_landline(self, group_url, leader_client):
        response = leader_client.post(f"{group_url}/members", {"phone": "042 35761234"})

        assert get_refusal(response) == (400, "invalid_input")

    def test_does_not_reveal_the_account_of_the_number(self, group_url, leader_client, friend):
        invitee = leader_client.post(f"{group_url}/members", {"phone": friend.phone}).json()["members"][1]

        assert (invitee["golfer"], invitee["registration"]) == (None, None)

    def test_a_retry_reserves_one_slot_and_notifies_once(self, group_url, leader_client, friend):
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})
        response = leader_client.post(f"{group_url}/members", {"phone": friend.phone})

        assert len(response.json()["members"]) == 2
        assert list_notification_texts(friend) == [
            "Ayesha Khan invited you to their group for Margalla Spring Tour."
        ]

    def test_refuses_the_number_of_a_joined_member(self, group, group_url, leader_client):
        response = leader_client.post(f"{group_url}/members", {"phone": group.leader.phone})

        assert get_refusal(response) == (400, "already_member")

    def test_invitations_count_towards_the_capacity(self, group, group_url, leader_client):
        InvitationFactory.create_batch(3, group=group)

        response = leader_client.post(f"{group_url}/members", {"phone": "0300 1234567"})

        assert get_refusal(response) == (409, "group_full")


class TestRemoveMember:
    def test_withdrawing_an_invitation_removes_only_its_notification(
        self, group, group_url, leader_client, friend
    ):
        other_friend = GroupFactory().leader
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})
        leader_client.post(f"{group_url}/members", {"phone": other_friend.phone})

        leader_client.delete(f"{group_url}/members/{group.members.get(invited_phone=friend.phone).id}")

        assert (friend.notifications.count(), other_friend.notifications.count()) == (0, 1)

    def test_a_removed_member_is_notified_once(self, group, group_url, leader_client, friend):
        member_url = f"{group_url}/members/{GroupMemberFactory(group=group, user=friend).id}"

        leader_client.delete(member_url)
        response = leader_client.delete(member_url)

        assert list_member_phones(response) == [group.leader.phone]
        assert list_notification_texts(friend) == [
            "Ayesha Khan removed you from their group for Margalla Spring Tour."
        ]

    def test_a_removed_member_cannot_join_by_the_link(self, group, group_url, leader_client, friend):
        leader_client.delete(f"{group_url}/members/{GroupMemberFactory(group=group, user=friend).id}")

        assert get_refusal(request_join(friend)) == (403, "removed_from_group")

    def test_a_removed_member_can_join_after_a_new_invitation(self, group, group_url, leader_client, friend):
        leader_client.delete(f"{group_url}/members/{GroupMemberFactory(group=group, user=friend).id}")
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})

        assert list_member_phones(request_join(friend)) == [group.leader.phone, friend.phone]

    def test_the_leader_cannot_be_removed(self, group, group_url, leader_client):
        response = leader_client.delete(f"{group_url}/members/{group.members.get().id}")

        assert get_refusal(response) == (409, "cannot_remove_leader")

    def test_a_member_of_another_group_is_not_removed(self, group, group_url, leader_client):
        member = GroupMemberFactory(group=GroupFactory(tour=group.tour))

        leader_client.delete(f"{group_url}/members/{member.id}")

        member.refresh_from_db()
        assert member.status == "joined"


class TestResetInviteCode:
    def test_only_the_new_code_is_valid(self, group_url, leader_client):
        new_code = leader_client.post(f"{group_url}/reset-code").json()["inviteCode"]

        assert create_client().get(INVITE_URL).status_code == 404
        assert create_client().get(f"/api/v1/invites/{new_code}").status_code == 200

    def test_the_notification_of_an_invitee_opens_the_new_code(self, group_url, leader_client, friend):
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})

        new_code = leader_client.post(f"{group_url}/reset-code").json()["inviteCode"]

        assert friend.notifications.get().ref_id == new_code


@pytest.fixture(params=["invite", "remove", "reset"])
def request_leader_action(request, group, group_url):
    invitation = InvitationFactory(group=group)
    return {
        "invite": lambda client: client.post(f"{group_url}/members", {"phone": "0345 7654321"}),
        "remove": lambda client: client.delete(f"{group_url}/members/{invitation.id}"),
        "reset": lambda client: client.post(f"{group_url}/reset-code"),
    }[request.param]


def test_a_member_who_does_not_lead_is_refused(request_leader_action, group, friend):
    GroupMemberFactory(group=group, user=friend)

    assert get_refusal(request_leader_action(create_client(friend))) == (403, "not_group_leader")


def test_a_non_member_is_refused(request_leader_action, friend):
    assert get_refusal(request_leader_action(create_client(friend))) == (404, "group_not_found")


def test_the_leader_is_refused_after_the_deadline(request_leader_action, group, leader_client):
    expire_deadline(group.tour)

    assert get_refusal(request_leader_action(leader_client)) == (409, "registration_closed")
