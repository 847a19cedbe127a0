"""Reads the features out of an uploaded file, or names the format that it has instead."""

import json
from dataclasses import dataclass, field
from typing import Any

from app.error_codes import ErrorCode
from app.layers.importer.protocol import InvalidLayerError

JsonObject = dict[str, Any]
Positions = list[Any]


@dataclass(slots=True)
class SourceFeature:
    """A feature whose geometry is flattened into single parts, with unchecked positions."""

    id: object
    properties: JsonObject
    crs: object
    points: Positions = field(default_factory=list)
    lines: list[Positions] = field(default_factory=list)
    polygons: list[list[Positions]] = field(default_factory=list)


def parse_features(content: bytes) -> list[SourceFeature]:
    document = _parse_document(content)
    features = []
    for index, member in enumerate(_get_feature_members(document)):
        try:
            features.append(_parse_feature(member or {}, document.get("crs")))
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            raise InvalidLayerError(
                ErrorCode.LAYER_INVALID_GEOMETRY, f"feature index={index} is malformed: {error}"
            ) from error
    return features


def _parse_document(content: bytes) -> JsonObject:
    try:
        document = json.loads(content, strict=False, parse_constant=lambda _: None)
    except (ValueError, RecursionError) as error:
        raise InvalidLayerError(
            _classify_syntax_error(content, error), f"invalid JSON: {error}"
        ) from error
    if not isinstance(document, dict):
        raise InvalidLayerError(ErrorCode.LAYER_NOT_GEOJSON, "the JSON root is not an object")
    return document


def _classify_syntax_error(content: bytes, error: Exception) -> ErrorCode:
    # The first four bytes leave room for a byte-order mark before the brace.
    if b"{" not in content.lstrip()[:4]:
        return ErrorCode.LAYER_NOT_JSON
    if isinstance(error, UnicodeDecodeError):
        return ErrorCode.LAYER_NOT_UTF8
    return ErrorCode.LAYER_MALFORMED_JSON


def _get_feature_members(document: JsonObject) -> list[Any]:
    root_type = _get_type(document)
    if root_type == "topology":
        raise InvalidLayerError(ErrorCode.LAYER_TOPOJSON, "root type=Topology is TopoJSON")
    members = document.get("features")
    first_member = members[0] if isinstance(members, list) and members else None
    if root_type != "featurecollection" and any(map(_has_esri_members, [document, first_member])):
        raise InvalidLayerError(ErrorCode.LAYER_ESRI_JSON, "the file has Esri JSON members")
    if root_type == "featurecollection" and isinstance(members, list):
        return members
    if root_type == "feature" or _is_geometry(document):
        return [document]
    raise InvalidLayerError(
        ErrorCode.LAYER_NOT_GEOJSON, "the root is not a FeatureCollection, Feature or geometry"
    )


def _get_type(member: JsonObject) -> str:
    """Return the type in lower case. GDAL ignores its case, so such files are in circulation."""
    return str(member.get("type")).strip().lower()


def _has_esri_members(value: object) -> bool:
    esri_names = {"attributes", "geometryType", "spatialReference"}
    return isinstance(value, dict) and not esri_names.isdisjoint(value)


def _is_geometry(member: JsonObject) -> bool:
    return "type" in member and ("coordinates" in member or "geometries" in member)


def _parse_feature(member: JsonObject, document_crs: object) -> SourceFeature:
    properties = member.get("properties")
    feature = SourceFeature(
        id=member.get("id"),
        properties=properties if isinstance(properties, dict) else {},
        crs=member.get("crs") or document_crs,
    )
    _add_parts(feature, member.get("geometry", member if _is_geometry(member) else None))
    return feature


def _add_parts(feature: SourceFeature, geometry: JsonObject | None) -> None:
    if not geometry:
        return
    # PostGIS writes the crs member on each geometry instead of the root.
    feature.crs = geometry.get("crs") or feature.crs
    coordinates = geometry.get("coordinates") or []
    match _get_type(geometry):
        case "geometrycollection":
            for member in geometry.get("geometries") or []:
                _add_parts(feature, member)
        case "point":
            feature.points.append(coordinates)
        case "multipoint":
            feature.points.extend(coordinates)
        case "linestring":
            feature.lines.append(coordinates)
        case "multilinestring":
            feature.lines.extend(coordinates)
        case "polygon":
            feature.polygons.append(coordinates)
        case "multipolygon":
            feature.polygons.extend(coordinates)
        case unknown_type:
            raise ValueError(f"unknown geometry type={unknown_type!r:.80}")
