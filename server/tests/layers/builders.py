import gzip
import json

import pytest

from app.layers.importer.normal_form import convert_to_normal_form
from app.layers.importer.protocol import InvalidLayerError
from tests.support.factories import EXTENT


def build_geometry(geometry_type, coordinates):
    return {"type": geometry_type, "coordinates": coordinates}


def build_square(west, south, size):
    """Build a closed, counterclockwise ring."""
    east, north = west + size, south + size
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


POINT = build_geometry("Point", [150.177, -35.712])
LINE = build_geometry("LineString", [[150, -36], [151, -35]])
POLYGON = build_geometry("Polygon", [build_square(150, -36, 1)])


def build_feature(geometry=POINT, **properties):
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_collection(*features):
    return {"type": "FeatureCollection", "features": list(features)}


def encode_document(document):
    return document if isinstance(document, bytes) else json.dumps(document).encode()


def import_document(document, extent=EXTENT):
    return convert_to_normal_form(encode_document(document), extent)


def import_content(document):
    return gzip.decompress(import_document(document).gzipped_content)


def import_features(document):
    return json.loads(import_content(document))["features"]


def import_geometry(document):
    [feature] = import_features(document)
    return feature["geometry"]


def get_refusal_code(document, extent=EXTENT):
    with pytest.raises(InvalidLayerError) as raised:
        import_document(document, extent)
    return raised.value.code
