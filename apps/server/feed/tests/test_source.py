import pytest

from feed.errors import FeedError
from feed.source import DirectorySource


@pytest.mark.parametrize("suffix", [".json", ".json.gz"])
def test_opens_a_path_with_either_suffix(tmp_path, suffix):
    (tmp_path / f"Station{suffix}").write_bytes(b"content")

    with DirectorySource(tmp_path).open("/Station") as file:
        assert file.read() == b"content"


def test_missing_file_error_names_the_expected_file(tmp_path):
    with pytest.raises(FeedError, match=f"file is missing .*{tmp_path}/Station.json"):
        DirectorySource(tmp_path).open("/Station")


def test_unreadable_file_error_names_the_cause(tmp_path):
    (tmp_path / "Station.json").mkdir()

    with pytest.raises(FeedError, match=r"cannot open .*Station\.json: Is a directory"):
        DirectorySource(tmp_path).open("/Station")
