import re
import secrets
import unicodedata

# Omits 0, O, 1, I and L, which are confused when a code is read aloud or typed.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Return `text` in upper case, without white space, hyphens or control characters."""
    visible_text = "".join(character for character in text if unicodedata.category(character)[0] != "C")
    return re.sub(r"[\s-]", "", visible_text).upper()
