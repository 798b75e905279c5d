import pytest

from apps.accounts.tests.factories import create_client
from apps.common.tests.queries import count_queries
from apps.groups.models import Group
from apps.groups.services import release_group_membership
from apps.groups.tests.factories import GroupMemberFactory, InvitationFactory
from apps.groups.tests.helpers import (
    INVITE_URL,
    get_refusal,
    list_member_phones,
    list_notification_texts,
    request_join,
)
from apps.registrations.models import RegistrationStatus
from apps.registrations.tests.factories import DraftFactory, RegistrationFactory
from apps.tours.tests.factories import complete_tour, expire_deadline

pytestmark = pytest.mark.django_db


def request_new_group(registration):
    return create_client(registration.user).post(f"/api/v1/tours/{registration.tour_id}/group")


class TestCreateGroup:
    def test_the_creator_is_the_leader_and_only_member(self):
        registration = DraftFactory()

        members = request_new_group(registration).json()["members"]

        assert [(member["golfer"]["id"], member["isLeader"]) for member in members] == [
            (str(registration.user_id), True)
        ]

    def test_a_retry_returns_the_same_group(self):
        registration = DraftFactory()

        assert request_new_group(registration).json() == request_new_group(registration).json()

    def test_needs_a_registration_that_is_not_cancelled(self):
        registration = RegistrationFactory(status=RegistrationStatus.CANCELLED)

        assert get_refusal(request_new_group(registration)) == (409, "registration_required")

    def test_is_refused_after_the_deadline(self):
        registration = DraftFactory()
        expire_deadline(registration.tour)

        assert get_refusal(request_new_group(registration)) == (409, "registration_closed")


class TestGetGroup:
    def test_shows_the_registration_progress_of_each_member(self, group, group_url, leader_client):
        RegistrationFactory(tour=group.tour, user=group.leader)
        DraftFactory(tour=group.tour, user=GroupMemberFactory(group=group).user, current_step=2)
        GroupMemberFactory(group=group)

        members = leader_client.get(group_url).json()["members"]

        assert [member["registration"] for member in members] == [
            {"status": "submitted", "currentStep": 5},
            {"status": "draft", "currentStep": 2},
            None,
        ]

    def test_members_see_the_numbers_of_each_other(self, group, group_url, friend):
        GroupMemberFactory(group=group, user=friend)

        assert list_member_phones(create_client(friend).get(group_url)) == [group.leader.phone, friend.phone]

    def test_an_invitee_cannot_read_the_group(self, group, group_url, friend):
        InvitationFactory(group=group, invited_phone=friend.phone)

        assert get_refusal(create_client(friend).get(group_url)) == (404, "group_not_found")

    def test_the_link_starts_with_the_public_url(self, group_url, leader_client):
        assert leader_client.get(group_url).json()["inviteUrl"] == "https://karwan.example/join/K7QM4TXD"

    def test_without_a_public_url_the_link_uses_the_request_host(self, group_url, leader_client, settings):
        settings.PUBLIC_URL = ""

        response = leader_client.get(group_url, HTTP_HOST="laptop.example:8000")

        assert response.json()["inviteUrl"] == "http://laptop.example:8000/join/K7QM4TXD"

    def test_the_query_count_does_not_grow_with_the_members(self, group, group_url, leader_client):
        initial_query_count = count_queries(leader_client, group_url)
        for member in GroupMemberFactory.create_batch(3, group=group):
            RegistrationFactory(tour=group.tour, user=member.user)

        assert count_queries(leader_client, group_url) == initial_query_count == 4


class TestLeaveGroup:
    def test_notifies_the_remaining_members_once(self, group, group_url, friend):
        GroupMemberFactory(group=group, user=friend)
        client = create_client(friend)

        status_codes = [client.post(f"{group_url}/leave").status_code for _ in range(2)]

        assert status_codes == [204, 204]
        assert list_notification_texts(group.leader) == [
            "Sana Malik left your group for Margalla Spring Tour."
        ]

    def test_a_member_who_left_can_join_again_by_the_link(self, group, group_url, friend):
        GroupMemberFactory(group=group, user=friend)
        create_client(friend).post(f"{group_url}/leave")

        assert friend.phone in list_member_phones(request_join(friend))

    def test_the_earliest_member_becomes_the_leader(self, group, group_url, leader_client, friend):
        GroupMemberFactory(group=group, user=friend)
        later_member = GroupMemberFactory(group=group).user

        leader_client.post(f"{group_url}/leave")

        assert create_client(later_member).get(group_url).json()["leaderId"] == str(friend.id)

    def test_members_are_told_who_leads_now(self, group, group_url, leader_client, friend):
        GroupMemberFactory(group=group, user=friend)
        later_member = GroupMemberFactory(group=group).user

        leader_client.post(f"{group_url}/leave")

        departure = "Ayesha Khan left your group for Margalla Spring Tour."
        assert list_notification_texts(friend) == [f"{departure} You now lead it."]
        assert list_notification_texts(later_member) == [f"{departure} Sana Malik now leads it."]

    def test_a_group_with_only_invitees_left_is_dissolved(self, group, group_url, leader_client):
        InvitationFactory(group=group)

        leader_client.post(f"{group_url}/leave")

        assert get_refusal(create_client().get(INVITE_URL)) == (404, "invite_invalid")

    def test_dissolving_removes_the_notification_of_an_invitee(self, group_url, leader_client, friend):
        leader_client.post(f"{group_url}/members", {"phone": friend.phone})

        leader_client.post(f"{group_url}/leave")

        assert list_notification_texts(friend) == []

    def test_is_allowed_after_the_deadline(self, group, group_url, leader_client):
        expire_deadline(group.tour)

        leader_client.post(f"{group_url}/leave")

        assert not Group.objects.exists()

    def test_is_refused_after_the_tour(self, group, group_url, leader_client):
        complete_tour(group.tour)

        assert get_refusal(leader_client.post(f"{group_url}/leave")) == (409, "tour_completed")

    def test_releasing_a_non_member_changes_nothing(self, group, friend):
        release_group_membership(tour=group.tour, user=friend)

        assert group.members.count() == 1
        assert list_notification_texts(group.leader) == []
