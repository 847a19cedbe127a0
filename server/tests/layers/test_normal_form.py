import hashlib
import json

import pytest
from shapely.geometry import shape

from tests.layers.builders import (
    LINE,
    POINT,
    POLYGON,
    build_collection,
    build_feature,
    build_geometry,
    build_square,
    get_refusal_code,
    import_content,
    import_document,
    import_features,
    import_geometry,
)

BOW_TIE = [[150, -36], [152, -34], [152, -36], [150, -34], [150, -36]]


def test_output_has_one_compact_feature_per_line():
    document = build_collection(build_feature(lot=1), build_feature(lot=2))

    prefix = b'{"type":"Feature","geometry":{"type":"Point","coordinates":[150.177,-35.712]}'
    assert import_content(document).splitlines() == [
        b'{"type":"FeatureCollection","features":[',
        prefix + b',"properties":{"lot":1}},',
        prefix + b',"properties":{"lot":2}}',
        b"]}",
    ]


def test_output_escapes_line_breaks_and_non_ascii_text():
    content = import_content(build_feature(name="Whangārei\n\u2028🔥"))

    assert len(content.decode("ascii").splitlines()) == 3


def test_size_and_hash_describe_the_uncompressed_output():
    content = import_content(POINT)

    metadata = import_document(POINT).metadata

    assert metadata.byte_count == len(content)
    assert metadata.sha256 == hashlib.sha256(content).hexdigest()


@pytest.mark.parametrize(
    "document", [POINT, build_feature(), build_collection(build_feature()), build_collection(POINT)]
)
def test_every_root_type_becomes_a_feature_collection(document):
    assert json.loads(import_content(document)) == build_collection(build_feature())


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_encodings_give_the_same_text(encoding):
    feature = build_feature(name="Łódź")

    assert import_features(json.dumps(feature, ensure_ascii=False).encode(encoding)) == [feature]


@pytest.mark.parametrize(
    "geometry",
    [
        POINT,
        LINE,
        POLYGON,
        build_geometry("MultiPoint", [[150, -36], [151, -35]]),
        build_geometry("MultiLineString", [[[150, -36], [151, -35]], [[152, -36], [153, -35]]]),
        build_geometry("MultiPolygon", [[build_square(150, -36, 1)], [build_square(152, -36, 1)]]),
        build_geometry("Polygon", [build_square(150, -36, 3), build_square(151, -35, 1)[::-1]]),
    ],
)
def test_valid_geometry_is_unchanged(geometry):
    assert import_geometry(geometry) == geometry


def test_nested_collection_becomes_one_feature_per_geometry_kind():
    inner = {"type": "GeometryCollection", "geometries": [POLYGON, LINE]}
    outer = {"type": "GeometryCollection", "geometries": [POINT, inner]}

    features = import_features(build_feature(outer, name="Fire"))

    assert features == [build_feature(geometry, name="Fire") for geometry in (POLYGON, LINE, POINT)]


def test_coordinates_are_rounded_to_six_decimals():
    point = build_geometry("Point", [150.12345678, -35.98765432])

    assert import_geometry(point)["coordinates"] == [150.123457, -35.987654]


def test_z_and_m_values_are_dropped():
    assert import_geometry(build_geometry("LineString", [[150, -36, 12, None], [151, -35]])) == LINE


def test_quoted_numbers_are_read_as_coordinates():
    assert import_geometry(build_geometry("Point", ["150.177", "-35.712"])) == POINT


def test_type_names_are_read_in_any_case():
    assert import_geometry({"type": "feature", "geometry": POINT | {"type": "POINT"}}) == POINT


def test_unclosed_ring_is_closed():
    assert import_geometry(build_geometry("Polygon", [build_square(150, -36, 1)[:-1]])) == POLYGON


def test_clockwise_shell_is_reversed():
    assert import_geometry(build_geometry("Polygon", [build_square(150, -36, 1)[::-1]])) == POLYGON


def test_self_intersecting_ring_keeps_both_lobes():
    repaired = shape(import_geometry(build_geometry("Polygon", [BOW_TIE])))

    assert repaired.is_valid
    assert [part.area for part in repaired.geoms] == [1, 1]


@pytest.mark.parametrize("isolated_hole_count", [2, 30])
def test_repair_keeps_isolated_overlapping_and_edge_holes(isolated_hole_count):
    isolated = [
        build_square(150.1, -35.5 + index / 50, 0.01) for index in range(isolated_hole_count)
    ]
    overlapping = [build_square(151.7, -35, 0.1), build_square(151.75, -35, 0.1)]
    across_edge = build_square(151.95, -35.5, 0.1)
    polygon = build_geometry("Polygon", [BOW_TIE, *isolated, *overlapping, across_edge])

    repaired = shape(import_geometry(polygon))

    assert repaired.is_valid
    assert repaired.area == pytest.approx(2 - isolated_hole_count * 0.0001 - 0.015 - 0.005)


@pytest.mark.parametrize("island_count", [2, 30])
def test_islands_listed_as_holes_become_polygons(island_count):
    islands = [build_square(152 + index / 2, -36, 0.1) for index in range(island_count)]
    polygon = build_geometry("Polygon", [build_square(150, -36, 1), *islands])

    assert len(shape(import_geometry(polygon)).geoms) == 1 + island_count


@pytest.mark.parametrize(
    "geometry",
    [
        None,
        {"type": "GeometryCollection", "geometries": []},
        build_geometry("Point", []),
        build_geometry("Point", [None, None]),
        build_geometry("LineString", [[150, -36]]),
        build_geometry("LineString", [[150, -36], [150, -36]]),
        build_geometry("Polygon", [[]]),
        build_geometry("Polygon", [[[150, -36], [151, -36], [150, -36]]]),
        build_geometry("MultiPolygon", []),
    ],
)
def test_feature_without_drawable_geometry_is_skipped_and_counted(geometry):
    metadata = import_document(build_collection(build_feature(geometry), build_feature())).metadata

    assert (metadata.feature_count, metadata.skipped_feature_count) == (1, 1)


def test_properties_stay_with_their_geometry_after_a_skipped_feature():
    drawable = [build_feature(POINT, lot=2), build_feature(POLYGON, lot=3)]

    assert import_features(build_collection(build_feature(None, lot=1), *drawable)) == drawable


def test_id_and_property_values_are_kept():
    feature = build_feature(code="007", large=2**70, nested={"a": [1.5, None]}) | {"id": "lot.7"}

    assert import_features(feature) == [feature]


def test_nan_property_becomes_null():
    assert import_features(build_feature(area=float("nan"))) == [build_feature(area=None)]


def test_null_properties_become_an_empty_object():
    assert import_features(build_feature() | {"properties": None}) == [build_feature()]


def test_property_names_are_listed_in_order_of_first_use():
    document = build_collection(build_feature(lot=1, zone="R5"), build_feature(address="", lot=2))

    assert import_document(document).metadata.property_names == ["lot", "zone", "address"]


def test_bbox_covers_every_geometry_kind():
    document = build_collection(POLYGON, build_geometry("Point", [153, -37]))

    assert import_document(document).metadata.bbox == (150, -37, 153, -35)


@pytest.mark.parametrize(
    ("document", "expected_kind"),
    [
        (POINT, "point"),
        (LINE, "line"),
        (POLYGON, "polygon"),
        (build_collection(POINT, LINE), "mixed"),
    ],
)
def test_geometry_kind_is_reported(document, expected_kind):
    assert import_document(document).metadata.geometry_kind == expected_kind


@pytest.mark.parametrize(
    ("document", "expected_code"),
    [
        pytest.param(b"", "layer_not_json", id="empty file"),
        pytest.param(b"\x00\x00\x27\x0a\xff\xe8\x03", "layer_not_json", id="shapefile"),
        pytest.param(b"PK\x03\x04\x14\x00\x9c", "layer_not_json", id="ZIP"),
        pytest.param(b'<?xml version="1.0"?><kml/>', "layer_not_json", id="KML"),
        pytest.param(b'{"type":"FeatureCollection","fe', "layer_malformed_json", id="truncated"),
        pytest.param(b'{"a":' * 100_000, "layer_malformed_json", id="excessive nesting"),
        pytest.param('{"name":"Café"}'.encode("cp1252"), "layer_not_utf8", id="Windows-1252"),
        ([POINT], "layer_not_geojson"),
        ({"error": {"code": 499}}, "layer_not_geojson"),
        ({"geometryType": "esriGeometryPoint", "features": []}, "layer_esri_json"),
        ({"features": [{"attributes": {}, "geometry": {"x": 1, "y": 2}}]}, "layer_esri_json"),
        ({"type": "Topology", "objects": {}, "arcs": []}, "layer_topojson"),
        (build_collection(), "layer_no_features"),
        (build_feature(None), "layer_no_features"),
        (build_geometry("CircularString", [[150, -36]]), "layer_invalid_geometry"),
        (build_geometry("Point", "150.1,-35.7"), "layer_invalid_geometry"),
        (build_geometry("Point", [150]), "layer_invalid_geometry"),
        (build_geometry("LineString", [[150, -36], [None, -35]]), "layer_invalid_geometry"),
        (build_geometry("Polygon", build_square(150, -36, 1)), "layer_invalid_geometry"),
        (build_geometry("Polygon", [[build_square(150, -36, 1)]]), "layer_invalid_geometry"),
        (build_feature("POINT (150 -36)"), "layer_invalid_geometry"),
    ],
)
def test_refusal_names_its_cause(document, expected_code):
    assert get_refusal_code(document) == expected_code
