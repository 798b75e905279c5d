import operator
from collections.abc import Iterable
from functools import reduce

from django.db.models import Q


def match_any(conditions: Iterable[Q]) -> Q:
    """Combine one or more `conditions` with OR."""
    return reduce(operator.or_, conditions)
