"""Entry point of the import process; see protocol.py."""

import gc
import gzip
import sys

from app.errors import ErrorBody
from app.layers.importer.normal_form import convert_to_normal_form
from app.layers.importer.protocol import InvalidLayerError
from app.schemas import Schema

# Higher levels take several times as long on coordinates, for a few percent of the size.
COMPRESSION_LEVEL = 5


def write_result(result: Schema, payload: bytes = b"") -> None:
    sys.stdout.buffer.writelines([result.model_dump_json().encode(), b"\n", payload])


def main() -> None:
    # Parsed JSON has no cycles, and scanning millions of position lists dominates the run time.
    gc.disable()
    west, south, east, north = map(float, sys.argv[1:])
    content = sys.stdin.buffer.read()
    try:
        normal_form, metadata = convert_to_normal_form(content, (west, south, east, north))
    except InvalidLayerError as error:
        write_result(ErrorBody(code=error.code, detail=error.detail))
    else:
        write_result(metadata, gzip.compress(normal_form, COMPRESSION_LEVEL))


if __name__ == "__main__":
    main()
