import unicodedata

import phonenumbers

PAKISTAN_CALLING_CODE = 92


def parse_mobile_number(text: str) -> str:
    """Return `text` in E.164, or raise `NumberParseException` or `ValueError`."""
    # Category Cf holds the invisible direction marks that WhatsApp puts around a copied number.
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    number = phonenumbers.parse(visible_text, "PK")
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if number.country_code != PAKISTAN_CALLING_CODE or not is_mobile:
        raise ValueError("text is not a Pakistani mobile number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
