"""Reads exports with GDAL, which shares no code with the writers."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pyogrio.raw


def read_records(source):
    metadata, _, _, columns = pyogrio.raw.read(source, datetime_as_string=True)
    return [
        dict(zip(metadata["fields"], values, strict=True)) for values in zip(*columns, strict=True)
    ]


def read_csv(content):
    with TemporaryDirectory() as directory:
        # GDAL recognises CSV by its extension only.
        path = Path(directory, "export.csv")
        path.write_bytes(content)
        return read_records(path)
