"""Converts an uploaded file to the one GeoJSON form that phones read (see docs/layers.md)."""

import gzip
import hashlib
from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise
from typing import Any

import numpy as np
import orjson
import shapely
from pydantic_core import PydanticSerializationError, to_json

from app.error_codes import ErrorCode
from app.layers.importer.geometry import Parts, build_parts
from app.layers.importer.parsing import JsonObject, SourceFeature, parse_features
from app.layers.importer.projection import DECIMAL_PLACES, Coordinates
from app.layers.importer.protocol import (
    BoundingBox,
    GeometryKind,
    InvalidLayerError,
    LayerFile,
    LayerFileMetadata,
)

# Higher levels take several times as long on coordinates, for a few percent of the size.
COMPRESSION_LEVEL = 4
HEADER = b'{"type":"FeatureCollection","features":[\n'
FEATURE_SEPARATOR = b",\n"
FOOTER = b"\n]}\n"

_GEOMETRY_KINDS = {
    "Polygon": GeometryKind.POLYGON,
    "LineString": GeometryKind.LINE,
    "Point": GeometryKind.POINT,
}


def convert_to_normal_form(content: bytes, project_extent: BoundingBox) -> LayerFile:
    features = parse_features(content)
    all_parts = build_parts(features)
    if not all_parts:
        raise InvalidLayerError(
            ErrorCode.LAYER_NO_FEATURES,
            f"none of feature_count={len(features)} has a drawable geometry",
        )
    bbox = _get_bbox(all_parts)
    _check_axis_order(bbox, project_extent)

    geometries_by_feature: defaultdict[int, list[JsonObject]] = defaultdict(list)
    for parts in all_parts:
        for index, geometry in _build_geometries(parts).items():
            geometries_by_feature[index].append(geometry)
    drawable_indexes = sorted(geometries_by_feature)
    normal_form = _join_lines(
        _serialize_feature(features[index], geometry)
        for index in drawable_indexes
        for geometry in geometries_by_feature[index]
    )
    metadata = LayerFileMetadata(
        byte_count=len(normal_form),
        sha256=hashlib.sha256(normal_form).hexdigest(),
        bbox=bbox,
        property_names=list(
            dict.fromkeys(name for index in drawable_indexes for name in features[index].properties)
        ),
        geometry_kind=_get_geometry_kind(all_parts),
        feature_count=sum(map(len, geometries_by_feature.values())),
        skipped_feature_count=len(features) - len(drawable_indexes),
    )
    return LayerFile(metadata, gzip.compress(normal_form, COMPRESSION_LEVEL))


def _get_bbox(all_parts: list[Parts]) -> BoundingBox:
    geometries = np.concatenate([parts.geometries for parts in all_parts])
    west, south, east, north = shapely.total_bounds(geometries).round(DECIMAL_PLACES).tolist()
    return west, south, east, north


def _get_geometry_kind(all_parts: list[Parts]) -> GeometryKind:
    if len(all_parts) > 1:
        return GeometryKind.MIXED
    return _GEOMETRY_KINDS[all_parts[0].geometries[0].geom_type]


def _check_axis_order(bbox: BoundingBox, project_extent: BoundingBox) -> None:
    """Detect a swap between 90° W and 90° E, where both orders give valid degrees."""
    west, south, east, north = bbox
    project_area = shapely.box(*project_extent)
    swapped_area = shapely.box(south, west, north, east)
    if project_area.intersects(swapped_area) and not project_area.intersects(shapely.box(*bbox)):
        raise InvalidLayerError(
            ErrorCode.LAYER_SWAPPED_COORDINATES,
            f"bbox={bbox} overlaps extent={project_extent} only with its axes swapped",
        )


def _build_geometries(parts: Parts) -> dict[int, JsonObject]:
    """Return one GeoJSON geometry per source feature index."""
    _, coordinates, offset_levels = shapely.to_ragged_array(parts.geometries)
    nested_coordinates: Coordinates | list[Any] = coordinates.round(DECIMAL_PLACES)
    for offsets in offset_levels:
        nested_coordinates = [
            nested_coordinates[start:end] for start, end in pairwise(offsets.tolist())
        ]

    members_by_feature: defaultdict[int, list[Any]] = defaultdict(list)
    for index, member in zip(parts.feature_indexes.tolist(), nested_coordinates, strict=True):
        members_by_feature[index].append(member)
    part_type = parts.geometries[0].geom_type
    return {
        index: _build_geometry(part_type, members) for index, members in members_by_feature.items()
    }


def _build_geometry(part_type: str, members: list[Any]) -> JsonObject:
    if len(members) == 1:
        return {"type": part_type, "coordinates": members[0]}
    return {"type": f"Multi{part_type}", "coordinates": members}


def _join_lines(lines: Iterator[bytes]) -> bytearray:
    """Append line by line, because each result of orjson keeps a buffer of several kilobytes."""
    content = bytearray(HEADER + next(lines))
    for line in lines:
        content += FEATURE_SEPARATOR + line
    content += FOOTER
    return content


def _serialize_feature(source: SourceFeature, geometry: JsonObject) -> bytes:
    properties = _serialize_source_value(source.properties)
    feature = {"type": "Feature", "geometry": geometry, "properties": properties}
    if isinstance(source.id, str | int | float):
        feature["id"] = _serialize_source_value(source.id)
    return orjson.dumps(feature, option=orjson.OPT_SERIALIZE_NUMPY)


def _serialize_source_value(value: object) -> orjson.Fragment:
    """orjson can write neither ASCII escapes nor integers of more than 64 bits."""
    try:
        return orjson.Fragment(to_json(value, ensure_ascii=True, inf_nan_mode="null"))
    except PydanticSerializationError as error:
        raise InvalidLayerError(
            ErrorCode.LAYER_MALFORMED_JSON, f"invalid properties: {error}"
        ) from error
