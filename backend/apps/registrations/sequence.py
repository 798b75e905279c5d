"""Orders the edits of one session, because a request that timed out can arrive after its successor."""

from dataclasses import dataclass
from uuid import UUID

from apps.common.errors import ConflictError
from apps.registrations.models import Registration


@dataclass(frozen=True)
class EditSequence:
    session_id: UUID
    number: int


def advance_sequence(*, registration: Registration, sequence: EditSequence | None) -> None:
    """Set `sequence` on the locked `registration`, which the caller saves, or refuse an outdated one."""
    if sequence is None:
        return
    session_key = str(sequence.session_id)
    if sequence.number < registration.sequence_numbers.get(session_key, 0):
        raise ConflictError("outdated_edit", "A newer change from this phone is already saved.")
    registration.sequence_numbers[session_key] = sequence.number
