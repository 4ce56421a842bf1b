import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from zipfile import BadZipFile, ZipFile

from ctranslate2.converters import OpusMTConverter
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser

from translation.opus_mt import SOURCE_TOKENIZER_FILE, TARGET_TOKENIZER_FILE

TOKENIZER_FILES = [SOURCE_TOKENIZER_FILE, TARGET_TOKENIZER_FILE]
REQUIRED_FILES = ["decoder.yml", *TOKENIZER_FILES]


class Command(BaseCommand):
    help = "Convert a downloaded OPUS-MT archive into TRANSLATION_MODEL_DIRECTORY."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("archive_path", type=Path, help="Path of the OPUS-MT .zip file.")

    def handle(self, *args: Any, archive_path: Path, **options: Any) -> None:
        output_directory = get_output_directory()
        output_directory.mkdir(parents=True, exist_ok=True)
        # The unpacked weights take about 1 GB, which the system's temporary directory may lack.
        with TemporaryDirectory(dir=output_directory) as temporary_directory:
            source_directory = Path(temporary_directory, "source")
            converted_directory = Path(temporary_directory, "converted")
            extract_archive(archive_path, source_directory)
            convert_model(source_directory, converted_directory)
            for path in converted_directory.iterdir():
                path.rename(output_directory / path.name)
        self.stdout.write(f"Installed the model in {output_directory}.")


def get_output_directory() -> Path:
    if not settings.TRANSLATION_MODEL_DIRECTORY:
        raise CommandError("TRANSLATION_MODEL_DIRECTORY is not set.")
    output_directory = Path(settings.TRANSLATION_MODEL_DIRECTORY)
    if any(output_directory.glob("*")):
        raise CommandError(f"TRANSLATION_MODEL_DIRECTORY={output_directory} is not empty.")
    return output_directory


def extract_archive(archive_path: Path, output_directory: Path) -> None:
    try:
        with ZipFile(archive_path) as archive:
            missing_files = [name for name in REQUIRED_FILES if name not in archive.namelist()]
            if missing_files:
                raise CommandError(f"{archive_path} does not contain {', '.join(missing_files)}.")
            archive.extractall(output_directory)
    except (OSError, BadZipFile) as error:
        raise CommandError(f"Cannot extract {archive_path}: {error}") from error


def convert_model(source_directory: Path, output_directory: Path) -> None:
    OpusMTConverter(str(source_directory)).convert(str(output_directory), quantization="int8")
    for pattern in [*TOKENIZER_FILES, "LICENSE*", "README*"]:
        for path in source_directory.glob(pattern):
            shutil.copy(path, output_directory)
