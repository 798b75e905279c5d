from django.urls import path

from apps.groups import views

urlpatterns = [
    path("tours/<uuid:tour_id>/group", views.GroupView.as_view()),
    path("tours/<uuid:tour_id>/group/leave", views.LeaveGroupView.as_view()),
    path("tours/<uuid:tour_id>/group/members", views.GroupMemberListView.as_view()),
    path("tours/<uuid:tour_id>/group/members/<uuid:member_id>", views.GroupMemberView.as_view()),
    path("tours/<uuid:tour_id>/group/reset-code", views.ResetInviteCodeView.as_view()),
    path("invites/<str:code>", views.InviteView.as_view()),
    path("invites/<str:code>/join", views.JoinGroupView.as_view()),
    path("invitations/<uuid:invitation_id>/decline", views.DeclineInvitationView.as_view()),
]
