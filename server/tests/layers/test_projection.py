import pytest

from tests.layers.builders import (
    POINT,
    build_collection,
    build_feature,
    build_geometry,
    get_refusal_code,
    import_geometry,
)

# The central meridian of MGA zone 55 is 147° E.
MGA_55_POINT = build_geometry("Point", [500_000, 6_000_000])
MGA_55_POINT_DEGREES = [147, -36.144718]


def build_named_crs(name):
    return {"type": "name", "properties": {"name": name}}


@pytest.mark.parametrize(
    "crs",
    [
        build_named_crs("EPSG:28355"),
        build_named_crs("epsg:28355"),
        build_named_crs("urn:ogc:def:crs:EPSG::28355"),
        build_named_crs("urn:x-ogc:def:crs:EPSG:6.18:28355"),
        build_named_crs("urn:ogc:def:crs,crs:EPSG::28355,crs:EPSG::5711"),
        build_named_crs("http://www.opengis.net/def/crs/EPSG/0/28355"),
        build_named_crs("http://www.opengis.net/gml/srs/epsg.xml#28355"),
        {"type": "EPSG", "properties": {"code": 28355}},
        {"properties": {"code": 28355}, "type": "EPSG"},
        {"type": "link", "properties": {"href": "http://example.org/ref/epsg/28355/proj4/"}},
        {"wkid": 28355},
        "EPSG:28355",
    ],
)
def test_every_crs_spelling_is_reprojected(crs):
    assert import_geometry(MGA_55_POINT | {"crs": crs})["coordinates"] == MGA_55_POINT_DEGREES


@pytest.mark.parametrize(
    "name",
    [
        "urn:ogc:def:crs:OGC:1.3:CRS84",
        "WGS 84",
        "urn:ogc:def:crs:EPSG::4326",
        "EPSG:4283",
        "EPSG:7844",
    ],
)
def test_geographic_crs_keeps_longitude_first(name):
    assert import_geometry(POINT | {"crs": build_named_crs(name)}) == POINT


@pytest.mark.parametrize("name", ["EPSG:3857", "EPSG:900913", "EPSG:102100", "ESRI:102100"])
def test_web_mercator_aliases_are_reprojected(name):
    point = build_geometry("Point", [16_697_923.62, -4_163_881.14]) | {"crs": name}

    assert import_geometry(point)["coordinates"] == [150, -35]


def test_crs_on_a_feature_geometry_is_applied():
    document = build_collection(
        build_feature(MGA_55_POINT | {"crs": "EPSG:28355"}), build_feature(None)
    )

    assert import_geometry(document)["coordinates"] == MGA_55_POINT_DEGREES


def test_layer_far_from_the_project_is_accepted():
    point = build_geometry("Point", [-118.5, 34.05])

    assert import_geometry(point) == point


@pytest.mark.parametrize(
    ("document", "expected_code"),
    [
        (MGA_55_POINT, "layer_missing_crs"),
        (MGA_55_POINT | {"crs": "EPSG:4326"}, "layer_missing_crs"),
        (MGA_55_POINT | {"crs": "EPSG:99999"}, "layer_unknown_crs"),
        (MGA_55_POINT | {"crs": "EPSG:5711"}, "layer_unknown_crs"),
        (MGA_55_POINT | {"crs": "GDA 2020 mine grid"}, "layer_unknown_crs"),
        (POINT | {"crs": "EPSG:28355"}, "layer_crs_mismatch"),
        (POINT | {"crs": "EPSG:3857"}, "layer_crs_mismatch"),
        (
            build_geometry("Point", [6_000_000, 500_000]) | {"crs": "EPSG:28355"},
            "layer_crs_mismatch",
        ),
        (build_collection(POINT, MGA_55_POINT | {"crs": "EPSG:28355"}), "layer_crs_mismatch"),
        (build_geometry("Point", [-35.712, 150.177]), "layer_swapped_coordinates"),
        (build_geometry("MultiPoint", [[150, -35], [1501, -35]]), "layer_coordinates_out_of_range"),
    ],
)
def test_refusal_names_its_cause(document, expected_code):
    assert get_refusal_code(document) == expected_code


def test_swap_within_valid_ranges_is_detected_from_the_project_extent():
    swapped_point = build_geometry("Point", [38.05, 23.95])

    assert (
        get_refusal_code(swapped_point, extent=(23.8, 38, 24, 38.2)) == "layer_swapped_coordinates"
    )
