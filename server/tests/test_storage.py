import os

import pytest

from app.storage import Storage


@pytest.fixture
def storage(tmp_path):
    storage = Storage(tmp_path / "media")
    storage.prepare_directories()
    return storage


def test_file_appears_only_when_complete(storage):
    with storage.open_for_write("photos/a") as file:
        file.write(b"content")
        existed_early = storage.get_path("photos/a").exists()

    assert not existed_early
    assert storage.get_path("photos/a").read_bytes() == b"content"


def test_file_and_each_new_directory_entry_are_fsynced(monkeypatch, storage):
    fsynced_inodes = set()
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: fsynced_inodes.add(os.fstat(descriptor).st_ino)
    )

    with storage.open_for_write("photos/a") as file:
        file.write(b"content")

    assert fsynced_inodes == {
        storage.get_path(key).stat().st_ino for key in ("photos/a", "photos", "")
    }


def test_initialize_deletes_only_old_partial_files(storage):
    storage.get_path("partial/recent").touch()
    storage.get_path("partial/old").touch()
    os.utime(storage.get_path("partial/old"), (0, 0))

    storage.prepare_directories()

    assert [path.name for path in storage.get_path("partial").iterdir()] == ["recent"]
