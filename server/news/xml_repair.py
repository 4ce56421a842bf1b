"""Corrects the escaping errors that make feedparser raise an exception or change the text."""

import re
import sys

# feedparser reads "S&P" as "S&P;", and "?p=5&copy=1" as "?p=5©=1".
BARE_AMPERSAND = re.compile(r"&(?!#|\w+;)")
# feedparser discards the text between escaped CDATA markers.
ESCAPED_CDATA_MARKER = re.compile(r"&lt;!\[CDATA\[|\]\]&gt;")
NUMERIC_REFERENCE = re.compile(
    r"&(amp;)*#((?P<decimal>[0-9]+)|x(?P<hexadecimal>[0-9a-f]+));?", re.IGNORECASE
)
SURROGATES = range(0xD800, 0xE000)


def repair_xml(text: str) -> str:
    text = ESCAPED_CDATA_MARKER.sub("", text)
    text = BARE_AMPERSAND.sub("&amp;", text)
    text = NUMERIC_REFERENCE.sub(_replace_invalid_reference, text)
    # The round trip joins each surrogate pair into one character and removes unpaired surrogates.
    return text.encode("utf-16", errors="surrogatepass").decode("utf-16", errors="ignore")


def _replace_invalid_reference(reference: re.Match[str]) -> str:
    """Decode a reference to half of a UTF-16 pair, as in "&#55357;&#56832;" for an emoji."""
    decimal, hexadecimal = reference.group("decimal", "hexadecimal")
    code_point = int(decimal) if decimal else int(hexadecimal, 16)
    if code_point in SURROGATES:
        return chr(code_point)
    return reference[0] if code_point <= sys.maxunicode else ""
