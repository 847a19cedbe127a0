"""Durable files under MEDIA_DIRECTORY. Writes block, so callers run them in a thread."""

import os
import time
from collections.abc import Iterator
from contextlib import contextmanager
from gzip import GzipFile
from pathlib import Path
from typing import IO, Annotated, BinaryIO
from uuid import uuid4

from fastapi import Depends, Request

CHUNK_BYTES = 262_144
# A more recent partial file may belong to another worker that is still writing it.
PARTIAL_FILE_MAX_AGE_SECONDS = 3600


class Storage:
    """Keys are relative paths that the server builds from ids, never from users' text."""

    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        self._partial_directory = media_directory / "partial"

    def prepare_directories(self) -> None:
        """Create the directories, and delete partial files left by a killed process."""
        _create_directory(self._partial_directory)
        oldest_time = time.time() - PARTIAL_FILE_MAX_AGE_SECONDS
        for path in self._partial_directory.iterdir():
            try:
                if path.stat().st_mtime < oldest_time:
                    path.unlink()
            except FileNotFoundError:
                continue  # Another worker renamed or deleted it first.

    def get_path(self, key: str) -> Path:
        return self._media_directory / key

    @contextmanager
    def open_for_write(self, key: str) -> Iterator[BinaryIO]:
        """Yield a file that appears at `key`, complete and fsynced, only if the block succeeds."""
        path = self.get_path(key)
        partial_path = self._partial_directory / uuid4().hex
        try:
            with partial_path.open("xb") as file:
                yield file
                file.flush()
                os.fsync(file.fileno())
            _create_directory(path.parent)
            partial_path.replace(path)
        except BaseException:
            partial_path.unlink(missing_ok=True)
            raise
        _fsync_directory(path.parent)


def _create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    _create_directory(directory.parent)
    directory.mkdir(exist_ok=True)
    _fsync_directory(directory.parent)


def _fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def read_chunks(file: IO[bytes] | GzipFile) -> Iterator[bytes]:
    """Yield the rest of `file`, then close it."""
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


async def get_storage(request: Request) -> Storage:
    storage: Storage = request.app.state.storage
    return storage


StorageDep = Annotated[Storage, Depends(get_storage)]
