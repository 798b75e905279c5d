from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from apps.accounts.models import SessionToken, User
from apps.accounts.sessions import authenticate_token


class AuthenticatedRequest(Request):
    """The type of `request` in a view that requires sign-in."""

    user: User  # type: ignore[assignment]  # The stubs assume django.contrib.auth.
    auth: SessionToken


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = authenticate_token(token=key)
        if session is None:
            raise AuthenticationFailed("Your session has ended. Please sign in again.")
        return session.user, session
