from django.db import transaction
from django.db.models import Q

from apps.accounts.models import SignInState, User
from apps.accounts.services import lock_account
from apps.accounts.sessions import revoke_sessions
from apps.groups.selectors import select_invitations
from apps.groups.services import release_group_membership, remove_invitations
from apps.invoices.selectors import build_invoice
from apps.registrations.models import StopChoice
from apps.registrations.selectors import get_registration
from apps.tours.models import Tour
from apps.tours.services import lock_tour
from apps.workflows.services.registration import cancel_registration

DELETED_NAME = "Deleted golfer"


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Cancel what `user` has on unfinished tours, and erase their personal data.

    The row stays without it, because past tours and the payment ledger refer to it.
    """
    user = lock_account(user=user)
    for tour in lock_related_tours(user=user):
        if tour.is_active:
            release_group_membership(tour=tour, user=user)
            if tour.registrations.filter(user=user).exists():
                cancel_registration(tour_id=tour.id, user=user)
    remove_invitations(user=user)
    keep_payer_of_open_balances(user=user)
    erase_personal_data(user=user)


def lock_related_tours(*, user: User) -> list[Tour]:
    """Lock each tour with a row of `user`. A cancelled registration counts, because it can get a payment."""
    tours = Tour.objects.filter(
        Q(id__in=user.registrations.values("tour_id"))
        | Q(id__in=user.group_memberships.values("tour_id"))
        | Q(id__in=select_invitations().filter(invited_phone=user.phone).values("tour_id"))
    )
    # Taking the locks in one order keeps two deletions from deadlocking.
    return [lock_tour(tour_id=tour_id) for tour_id in tours.order_by("id").values_list("id", flat=True)]


def keep_payer_of_open_balances(*, user: User) -> None:
    for tour_id in set(user.payments.values_list("tour_id", flat=True)):
        registration = get_registration(tour_id=tour_id, user_id=user.id, include_cancelled=True)
        if build_invoice(registration=registration).balance_amount != 0:
            user.payments.filter(tour_id=tour_id).update(payer_name=user.name, payer_phone=user.phone)


def erase_personal_data(*, user: User) -> None:
    StopChoice.objects.filter(registration__user=user).update(instructions="")
    user.cars.update(note="")
    user.notifications.all().delete()
    SignInState.objects.filter(phone=user.phone).delete()
    revoke_sessions(session_ids=list(user.session_tokens.values_list("id", flat=True)))
    # Saving a blank account under the same id resets every field, including any that is added later.
    User(id=user.id, created_at=user.created_at, name=DELETED_NAME).save(force_update=True)
