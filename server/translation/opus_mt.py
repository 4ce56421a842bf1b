import logging
from pathlib import Path

import ctranslate2
from django.conf import settings
from sentencepiece import SentencePieceProcessor

from core.errors import ServiceUnavailableError
from translation.segmentation import split_evenly, split_into_segments

logger = logging.getLogger(__name__)

SOURCE_TOKENIZER_FILE = "source.spm"
TARGET_TOKENIZER_FILE = "target.spm"

BEAM_SIZE = 2
THREADS_PER_TRANSLATION = 2
MAX_SEGMENT_TOKEN_COUNT = 128


class OpusMtTranslator:
    """Runs an OPUS-MT model converted by `manage.py install_translation_model`."""

    def __init__(self, model_directory: Path, *, max_concurrency: int) -> None:
        self._source_tokenizer = _load_tokenizer(model_directory / SOURCE_TOKENIZER_FILE)
        self._target_tokenizer = _load_tokenizer(model_directory / TARGET_TOKENIZER_FILE)
        self._model = ctranslate2.Translator(
            str(model_directory),
            inter_threads=max_concurrency,
            intra_threads=THREADS_PER_TRANSLATION,
        )

    def translate_text(self, text: str) -> str:
        batch = self._tokenize_text(text)
        results = self._model.translate_batch(
            batch,
            beam_size=BEAM_SIZE,
            # Bounds the time spent when the model repeats itself instead of ending the sentence.
            max_decoding_length=2 * max(map(len, batch), default=0) + 10,
            disable_unk=True,
        )
        return " ".join(self._target_tokenizer.decode(result.hypotheses[0]) for result in results)

    def _tokenize_text(self, text: str) -> list[list[str]]:
        """Return the tokens of each segment. The converted model appends `</s>` itself."""
        batch: list[list[str]] = []
        for segment in split_into_segments(text):
            tokens = self._source_tokenizer.encode(segment, out_type=str)
            batch.extend(split_evenly(tokens, max_length=MAX_SEGMENT_TOKEN_COUNT))
        return batch


def load_translator() -> OpusMtTranslator:
    model_directory = settings.TRANSLATION_MODEL_DIRECTORY
    if not model_directory:
        raise ServiceUnavailableError("No translation model is installed.")
    try:
        return OpusMtTranslator(
            Path(model_directory), max_concurrency=settings.TRANSLATION_MAX_CONCURRENCY
        )
    except (OSError, RuntimeError) as error:
        logger.error("Cannot load TRANSLATION_MODEL_DIRECTORY=%s: %s", model_directory, error)
        raise ServiceUnavailableError("The translation model cannot be loaded.") from error


def _load_tokenizer(path: Path) -> SentencePieceProcessor:
    return SentencePieceProcessor(model_file=str(path))
