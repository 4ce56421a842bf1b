from zipfile import ZipFile

import pytest
from django.core.management import CommandError, call_command

from dev.fake_model_archive import ModelShape, write_fake_model_archive
from tests.support import get_error, run_concurrently
from translation.services import get_translation_service
from translation.tests.support import post_translation

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def archive_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("archive") / "model.zip"
    write_fake_model_archive(path, ModelShape())
    return path


@pytest.fixture
def model_directory(settings, tmp_path):
    settings.TRANSLATION_MODEL_DIRECTORY = str(tmp_path / "model")
    return tmp_path / "model"


@pytest.fixture
def installed_directory(archive_path, model_directory):
    call_command("install_translation_model", archive_path)
    return model_directory


@pytest.mark.usefixtures("installed_directory")
def test_translates_through_the_endpoint_with_a_converted_archive():
    response = post_translation()

    assert response.status_code == 200
    assert response.json()["english"].strip() != ""
    assert "▁" not in response.json()["english"]


@pytest.mark.usefixtures("installed_directory")
def test_translates_each_sentence():
    sentence_translation = post_translation(text="سلام۔").json()["english"]

    response = post_translation(text="سلام۔ سلام۔")

    assert response.json()["english"] == f"{sentence_translation} {sentence_translation}"


@pytest.mark.usefixtures("installed_directory")
@pytest.mark.parametrize("text", ["😀", "\ufffd", pytest.param("ﷺ" * 1000, id="ligatures")])
def test_unusual_text_is_not_a_server_error(text):
    assert post_translation(text=text).status_code < 500


@pytest.mark.usefixtures("installed_directory")
def test_concurrent_first_requests_load_one_model():
    assert len(set(run_concurrently(get_translation_service, thread_count=4))) == 1


def test_is_unavailable_without_a_model():
    response = post_translation()

    assert get_error(response) == (503, "unavailable")


@pytest.mark.parametrize("file_name", ["model.bin", "source.spm"])
def test_is_unavailable_with_an_incomplete_model(installed_directory, file_name):
    (installed_directory / file_name).unlink()

    assert post_translation().status_code == 503


def test_installation_keeps_the_license_and_no_temporary_files(installed_directory):
    assert {path.name for path in installed_directory.iterdir()} == {
        "LICENSE",
        "config.json",
        "model.bin",
        "shared_vocabulary.json",
        "source.spm",
        "target.spm",
    }


@pytest.mark.usefixtures("installed_directory")
def test_installation_does_not_overwrite_a_directory(archive_path):
    with pytest.raises(CommandError, match="is not empty"):
        call_command("install_translation_model", archive_path)


def test_installation_requires_the_directory_setting(archive_path):
    with pytest.raises(CommandError, match="TRANSLATION_MODEL_DIRECTORY is not set"):
        call_command("install_translation_model", archive_path)


@pytest.mark.usefixtures("model_directory")
def test_installation_names_the_missing_files(tmp_path):
    with ZipFile(tmp_path / "other.zip", "w") as archive:
        archive.writestr("decoder.yml", "")

    with pytest.raises(CommandError, match=r"does not contain source\.spm, target\.spm"):
        call_command("install_translation_model", tmp_path / "other.zip")


@pytest.mark.usefixtures("model_directory")
def test_installation_rejects_a_truncated_download(archive_path, tmp_path):
    (tmp_path / "truncated.zip").write_bytes(archive_path.read_bytes()[:1000])

    with pytest.raises(CommandError, match="Cannot extract"):
        call_command("install_translation_model", tmp_path / "truncated.zip")
