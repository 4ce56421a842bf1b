import pytest

from translation.segmentation import normalize_text, split_into_segments


def test_straightens_quotes():
    assert normalize_text("”ہاں“ ’نہیں‘") == "\"ہاں\" 'نہیں'"


def test_replaces_control_characters_with_single_spaces():
    assert normalize_text("\u200fایک\r\nدو\x07تین\t") == "ایک دو تین"


@pytest.mark.parametrize(
    ("text", "expected_segments"),
    [
        ("سلام۔ کیا حال ہے؟ بہت خوب! شکریہ", ["سلام۔", "کیا حال ہے؟", "بہت خوب!", "شکریہ"]),
        ("سلام۔کیا حال ہے", ["سلام۔", "کیا حال ہے"]),
        ("اچھا۔۔۔ واقعی؟!", ["اچھا۔۔۔", "واقعی؟!"]),
        ('اس نے کہا "چلو۔" ہم چل پڑے', ['اس نے کہا "چلو۔"', "ہم چل پڑے"]),
        ("وزن 2.5 کلو ہے. example.com دیکھیں", ["وزن 2.5 کلو ہے.", "example.com دیکھیں"]),
    ],
)
def test_splits_at_sentence_ends(text, expected_segments):
    assert split_into_segments(text) == expected_segments


def test_splits_unpunctuated_dictation_into_similar_lengths():
    segments = split_into_segments(" ".join(["لفظ"] * 81))

    assert [len(segment.split()) for segment in segments] == [27, 27, 27]


@pytest.mark.parametrize("word_count", [1, 40, 41, 199])
def test_keeps_every_word_in_order(word_count):
    text = " ".join(map(str, range(word_count)))

    assert " ".join(split_into_segments(text)) == text
