"""Builds an archive in the OPUS-MT format with seeded random weights. Its output is meaningless."""

import io
import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from zipfile import ZipFile

import numpy as np
from sentencepiece import SentencePieceProcessor, SentencePieceTrainer

from dev.fake_feeds import HEADLINES_DIRECTORY


@dataclass(frozen=True)
class ModelShape:
    layer_count: int = 1
    head_count: int = 2
    embedding_size: int = 16
    feed_forward_size: int = 32
    vocabulary_size: int = 400


def write_fake_model_archive(archive_path: Path, shape: ModelShape) -> None:
    tokenizer_model = _train_tokenizer()
    with ZipFile(archive_path, "w") as archive:
        # JSON is valid YAML.
        decoder_config = {"models": ["model.npz"], "vocabs": ["vocab.yml", "vocab.yml"]}
        archive.writestr("decoder.yml", json.dumps(decoder_config))
        archive.writestr("model.npz", _build_weights(shape))
        archive.writestr("vocab.yml", _build_vocabulary(tokenizer_model, shape.vocabulary_size))
        archive.writestr("source.spm", tokenizer_model)
        archive.writestr("target.spm", tokenizer_model)
        archive.writestr("LICENSE", "Random weights.")


def _train_tokenizer() -> bytes:
    model = io.BytesIO()
    SentencePieceTrainer.train(
        input=sorted(map(str, HEADLINES_DIRECTORY.glob("*.txt"))),
        model_writer=model,
        model_type="bpe",
        vocab_size=ModelShape.vocabulary_size,
        minloglevel=2,
    )
    return model.getvalue()


def _build_vocabulary(tokenizer_model: bytes, vocabulary_size: int) -> str:
    tokenizer = SentencePieceProcessor(model_proto=tokenizer_model)
    tokens = [tokenizer.id_to_piece(index) for index in range(len(tokenizer))]
    tokens += [f"▁word{index}" for index in range(len(tokens), vocabulary_size)]
    return "".join(f'"{token}": {index}\n' for index, token in enumerate(tokens))


def _build_weights(shape: ModelShape) -> bytes:
    config = {
        "type": "transformer",
        "enc-depth": shape.layer_count,
        "dec-depth": shape.layer_count,
        "transformer-heads": shape.head_count,
        "transformer-decoder-autoreg": "self-attention",
        "transformer-ffn-activation": "relu",
        "transformer-guided-alignment-layer": "last",
        "transformer-no-projection": False,
        "transformer-preprocess": "",
        "transformer-postprocess": "dan",
        "transformer-postprocess-emb": "d",
    }
    generator = np.random.default_rng(seed=1)
    arrays: dict[str, Any] = {
        name: generator.standard_normal(dimensions, dtype=np.float32)
        for name, dimensions in _list_matrices(shape).items()
    }
    arrays["special:model.yml"] = np.frombuffer(json.dumps(config).encode() + b"\0", dtype=np.int8)
    weights = io.BytesIO()
    np.savez(weights, **arrays)
    return weights.getvalue()


def _list_matrices(shape: ModelShape) -> dict[str, tuple[int, int]]:
    """Return the Marian name and the dimensions of each matrix that the converter reads."""
    size, hidden_size = shape.embedding_size, shape.feed_forward_size
    matrices = {"Wemb": (shape.vocabulary_size, size)}
    for layer_number in range(1, shape.layer_count + 1):
        encoder, decoder = f"encoder_l{layer_number}", f"decoder_l{layer_number}"
        for block in [f"{encoder}_self", f"{decoder}_self", f"{decoder}_context"]:
            matrices |= {f"{block}_W{projection}": (size, size) for projection in "qkvo"}
            matrices |= {f"{block}_b{projection}": (1, size) for projection in "qkvo"}
            matrices |= {f"{block}_Wo_ln_scale": (1, size), f"{block}_Wo_ln_bias": (1, size)}
        for block in [f"{encoder}_ffn", f"{decoder}_ffn"]:
            matrices |= {f"{block}_W1": (size, hidden_size), f"{block}_b1": (1, hidden_size)}
            matrices |= {f"{block}_W2": (hidden_size, size), f"{block}_b2": (1, size)}
            matrices |= {f"{block}_ffn_ln_scale": (1, size), f"{block}_ffn_ln_bias": (1, size)}
    return matrices
