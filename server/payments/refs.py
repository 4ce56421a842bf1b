"""A ref identifies a payment. It is also the provider's order id and the user's receipt code."""

import re

from django.utils.crypto import get_random_string

# Crockford's Base32 has no look-alike characters. 20 characters hold 100 random bits, and are the
# longest order id that the provider accepts.
REF_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
REF_LENGTH = 20

EQUIVALENT_CHARACTERS = str.maketrans("OIL" + "۰۱۲۳۴۵۶۷۸۹", "011" + "0123456789")


def generate_ref() -> str:
    return get_random_string(REF_LENGTH, REF_ALPHABET)


def normalize_ref(text: str) -> str:
    """Accept a receipt code as a person retypes it: in lower case, in groups, or with O for 0."""
    return re.sub(r"[\W_]", "", text).upper().translate(EQUIVALENT_CHARACTERS)
