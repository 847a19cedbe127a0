"""Converts coordinates to WGS 84, and refuses those that would be drawn at a wrong position."""

import json
import re

import numpy as np
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError

from app.error_codes import ErrorCode
from app.layers.importer.protocol import InvalidLayerError

Coordinates = NDArray[np.float64]

DECIMAL_PLACES = 6
WGS84 = "OGC:CRS84"
# State-wide data is often published in a single MGA zone, well beyond that zone's area of use.
AREA_OF_USE_MARGIN_DEGREES = 15
FIRST_ESRI_CODE = 100_000
LEGACY_WEB_MERCATOR_CODE = 900_913

_WGS84_NAME_PATTERN = re.compile(r'CRS:?84|"WGS[ _]?(19)?84"', re.IGNORECASE)
# Matches EPSG:28355, OGC URNs and URLs, {"code": 28355} and {"wkid": 28355}.
_AUTHORITY_CODE_PATTERN = re.compile(
    r'(?:EPSG|ESRI|WKID|"code").{0,12}?\b(\d{4,6})\b', re.IGNORECASE
)


def parse_crs(crs_member: object) -> CRS:
    """Return the system that a GeoJSON `crs` member names; an absent member means WGS 84."""
    text = json.dumps(crs_member)
    if not crs_member or _WGS84_NAME_PATTERN.search(text):
        return CRS(WGS84)
    unknown_crs_error = InvalidLayerError(
        ErrorCode.LAYER_UNKNOWN_CRS, f"unsupported crs={text:.200}"
    )
    code_match = _AUTHORITY_CODE_PATTERN.search(text)
    if code_match is None:
        raise unknown_crs_error
    code = int(code_match[1])
    is_esri_code = FIRST_ESRI_CODE <= code < LEGACY_WEB_MERCATOR_CODE
    try:
        crs = CRS.from_authority("ESRI" if is_esri_code else "EPSG", code)
    except ProjError as error:
        raise unknown_crs_error from error
    if not crs.is_geographic and not crs.is_projected:
        raise unknown_crs_error
    return crs


def convert_to_wgs84(coordinates: Coordinates, crs: CRS) -> Coordinates:
    """Return longitude and latitude columns, rounded to DECIMAL_PLACES."""
    if len(coordinates) == 0:
        return coordinates
    if crs.is_geographic:
        _check_degrees(coordinates.round(DECIMAL_PLACES))
    transformer = Transformer.from_crs(crs, WGS84, always_xy=True)
    converted = np.column_stack(transformer.transform(coordinates[:, 0], coordinates[:, 1]))
    if crs.is_projected and (_are_degrees(coordinates) or not _is_near_area_of_use(converted, crs)):
        raise InvalidLayerError(
            ErrorCode.LAYER_CRS_MISMATCH,
            f"coordinates such as {coordinates[0].tolist()} do not fit crs={crs.name!r}",
        )
    return converted.round(DECIMAL_PLACES)


def _find_out_of_range(coordinates: Coordinates) -> Coordinates:
    return coordinates.compress((np.abs(coordinates) > (180, 90)).any(axis=1), axis=0)


def _are_degrees(coordinates: Coordinates) -> bool:
    return len(_find_out_of_range(coordinates)) == 0


def _check_degrees(coordinates: Coordinates) -> None:
    out_of_range = _find_out_of_range(coordinates)
    if len(out_of_range) == 0:
        return
    detail = f"position={out_of_range[0].tolist()} is not a longitude and a latitude"
    if _are_degrees(out_of_range[:, ::-1]):
        raise InvalidLayerError(ErrorCode.LAYER_SWAPPED_COORDINATES, detail)
    if np.median(np.abs(coordinates)) > 360:
        raise InvalidLayerError(ErrorCode.LAYER_MISSING_CRS, detail)
    raise InvalidLayerError(ErrorCode.LAYER_COORDINATES_OUT_OF_RANGE, detail)


def _is_near_area_of_use(converted: Coordinates, crs: CRS) -> bool:
    if not np.isfinite(converted).all():
        return False
    area = crs.area_of_use
    if area is None:
        return True
    margin = AREA_OF_USE_MARGIN_DEGREES
    longitude, latitude = np.median(converted, axis=0)
    # An area that crosses the antimeridian has west > east.
    area_width = (area.east - area.west) % 360 or 360
    return bool(
        area.south - margin <= latitude <= area.north + margin
        and (longitude - area.west + margin) % 360 <= area_width + 2 * margin
    )
