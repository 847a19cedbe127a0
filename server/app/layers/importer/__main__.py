"""Entry point of the import process.

Reads the upload from standard input and the project's extent from the arguments, and writes a
pickled `LayerFile` or `InvalidLayerError`.
"""

import gc
import pickle
import sys

from app.layers.importer.normal_form import convert_to_normal_form
from app.layers.importer.protocol import InvalidLayerError


def main() -> None:
    # Parsed JSON has no cycles, and scanning millions of position lists dominates the run time.
    gc.disable()
    west, south, east, north = map(float, sys.argv[1:])
    try:
        layer_file = convert_to_normal_form(sys.stdin.buffer.read(), (west, south, east, north))
    except InvalidLayerError as error:
        pickle.dump(error, sys.stdout.buffer)
    else:
        pickle.dump(layer_file, sys.stdout.buffer)


if __name__ == "__main__":
    main()
