from django.urls import path

from apps.accounts.views import RequestCodeView, SignOutView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
