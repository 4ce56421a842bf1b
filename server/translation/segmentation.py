"""Prepares text for a model that was trained on single sentences."""

import math
import re
from itertools import pairwise
from typing import TypeVar

T = TypeVar("T")

# Dictation often has no punctuation, and the model omits clauses from very long input.
MAX_SEGMENT_WORD_COUNT = 40

STRAIGHT_QUOTES = str.maketrans("‘’‚‛“”„‟«»", "''''" + '""""""')
CONTROL_CHARACTERS = re.compile(
    r"[\x00-\x1f\x7f-\x9f\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffd]"
)
SENTENCE_END = re.compile(
    r"""
    [۔؟!?]+["')]*      # Urdu writers often omit the space after these marks.
    | \.["')]*(?=\s)   # A full stop with no space after it is part of a number or a URL.
    """,
    re.VERBOSE,
)


def normalize_text(text: str) -> str:
    printable_text = CONTROL_CHARACTERS.sub(" ", text.translate(STRAIGHT_QUOTES))
    return " ".join(printable_text.split())


def split_into_segments(text: str) -> list[str]:
    """Split `text` into sentences, and long sentences into parts of similar length."""
    boundaries = [0, *(match.end() for match in SENTENCE_END.finditer(text)), len(text)]
    sentences = [text[start:end] for start, end in pairwise(boundaries)]
    return [
        " ".join(words)
        for sentence in sentences
        for words in split_evenly(sentence.split(), max_length=MAX_SEGMENT_WORD_COUNT)
    ]


def split_evenly(items: list[T], *, max_length: int) -> list[list[T]]:
    """Split `items` into the fewest chunks of at most `max_length`, with similar lengths."""
    if not items:
        return []
    chunk_count = math.ceil(len(items) / max_length)
    chunk_length = math.ceil(len(items) / chunk_count)
    return [items[start : start + chunk_length] for start in range(0, len(items), chunk_length)]
