import re
import unicodedata

from django.db.models import Q

# The country code or trunk zero that may precede a mobile number's leading 3.
DIALLING_PREFIX = re.compile(r"^(?:0092|92)?0?(?=3|$)")


def build_search_condition(search: str) -> Q:
    """Match every word of `search` in the name or, when it has no letter, its digits in the phone."""
    digits = "".join(str(unicodedata.decimal(character)) for character in search if character.isdecimal())
    if digits and not any(character.isalpha() for character in search):
        return Q(user__phone__contains=digits) | Q(
            user__phone__startswith=f"+92{DIALLING_PREFIX.sub('', digits)}"
        )
    return Q(*(Q(user__name__icontains=word) for word in search.split()))
