"""Builds and repairs geometry, with one vectorised call per operation for the whole layer."""

from collections.abc import Sequence, Sized
from dataclasses import dataclass
from itertools import chain
from operator import itemgetter

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS

from app.error_codes import ErrorCode
from app.layers.importer.parsing import Positions, SourceFeature
from app.layers.importer.projection import (
    Coordinates,
    convert_to_wgs84,
    parse_crs,
)
from app.layers.importer.protocol import InvalidLayerError
from app.layers.importer.repair import Geometries, repair_polygons

# ArcGIS and spreadsheet converters write a row without a location as a point with these values.
_MISSING_ORDINATES = (None, "", "NaN")


@dataclass(frozen=True)
class Parts:
    """Single-part geometries of one type, each with the index of its source feature."""

    geometries: Geometries
    feature_indexes: NDArray[np.intp]


def build_parts(features: list[SourceFeature]) -> list[Parts]:
    """Return valid WGS 84 polygons, lines and points, omitting each type that has no part."""
    crs = _get_common_crs(features)
    try:
        all_parts = [
            _build_polygons(features, crs),
            _build_lines(features, crs),
            _build_points(features, crs),
        ]
    except (LookupError, OverflowError, TypeError, ValueError) as error:
        raise InvalidLayerError(
            ErrorCode.LAYER_INVALID_GEOMETRY, f"malformed coordinates: {error!s:.200}"
        ) from error
    return [parts for parts in all_parts if parts is not None and len(parts.geometries) > 0]


def _get_common_crs(features: list[SourceFeature]) -> CRS:
    members = {
        repr(feature.crs): feature.crs
        for feature in features
        if feature.points or feature.lines or feature.polygons
    }
    systems = {parse_crs(member) for member in members.values()}
    if len(systems) > 1:
        names = sorted(crs.name for crs in systems)
        raise InvalidLayerError(
            ErrorCode.LAYER_CRS_MISMATCH, f"features use several systems: {names}"
        )
    return systems.pop() if systems else parse_crs(None)


def _build_points(features: list[SourceFeature], crs: CRS) -> Parts | None:
    indexed_points = [
        (index, point)
        for index, feature in enumerate(features)
        for point in feature.points
        if point and point[0] not in _MISSING_ORDINATES and point[1] not in _MISSING_ORDINATES
    ]
    if not indexed_points:
        return None
    feature_indexes, points = zip(*indexed_points, strict=True)
    geometries = np.asarray(shapely.points(_read_coordinates([list(points)], crs)))
    return Parts(geometries, np.array(feature_indexes))


def _build_lines(features: list[SourceFeature], crs: CRS) -> Parts | None:
    indexed_lines = [
        (index, line)
        for index, feature in enumerate(features)
        for line in feature.lines
        if _count_positions(line) >= 2
    ]
    if not indexed_lines:
        return None
    feature_indexes, lines = zip(*indexed_lines, strict=True)
    geometries = np.asarray(
        shapely.linestrings(_read_coordinates(lines, crs), indices=_get_parent_indexes(lines))
    )
    has_length = shapely.length(geometries) > 0
    return Parts(geometries[has_length], np.array(feature_indexes)[has_length])


def _build_polygons(features: list[SourceFeature], crs: CRS) -> Parts | None:
    indexed_polygons = [
        (index, [ring for ring in polygon if _count_positions(ring) >= 3])
        for index, feature in enumerate(features)
        for polygon in feature.polygons
        if polygon and _count_positions(polygon[0]) >= 3
    ]
    if not indexed_polygons:
        return None
    feature_indexes, polygons = zip(*indexed_polygons, strict=True)
    rings = list(chain.from_iterable(polygons))
    closed_rings = shapely.linearrings(
        _read_coordinates(rings, crs), indices=_get_parent_indexes(rings)
    )
    geometries = np.asarray(
        shapely.polygons(np.asarray(closed_rings), indices=_get_parent_indexes(polygons))
    )
    parts, polygon_indexes = shapely.get_parts(repair_polygons(geometries), return_index=True)
    has_area = ~shapely.is_empty(parts)
    return Parts(
        shapely.orient_polygons(parts[has_area]),
        np.array(feature_indexes)[polygon_indexes[has_area]],
    )


def _count_positions(positions: Positions) -> int:
    """Raise TypeError for wrong nesting, which must not pass for a short, skippable part."""
    if positions and (not isinstance(positions[0], list) or isinstance(positions[0][0], list)):
        raise TypeError("the nesting depth does not match the geometry type")
    return len(positions)


def _read_coordinates(sequences: Sequence[Positions], crs: CRS) -> Coordinates:
    positions = list(chain.from_iterable(sequences))
    if set(map(type, positions)) != {list}:
        raise TypeError("a position is not an array")
    coordinates = np.column_stack(
        [np.fromiter(map(itemgetter(axis), positions), np.float64) for axis in (0, 1)]
    )
    if not np.isfinite(coordinates).all():
        raise ValueError("a position has a null or infinite value")
    return convert_to_wgs84(coordinates, crs)


def _get_parent_indexes(parents: Sequence[Sized]) -> NDArray[np.intp]:
    """Return, for each element of the flattened `parents`, the index of its parent."""
    return np.repeat(np.arange(len(parents)), [len(parent) for parent in parents])
