from concurrent.futures import ThreadPoolExecutor

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import MultiPolygon, Polygon, STRtree

from app.layers.importer.projection import DECIMAL_PLACES

Geometries = NDArray[np.object_]

# GEOS repairs a polygon in time proportional to its hole count times its vertex count.
MAX_HOLES_FOR_DIRECT_REPAIR = 20
THREAD_COUNT = 4


def repair_polygons(polygons: Geometries) -> Geometries:
    """Return a valid Polygon or MultiPolygon for each polygon; it is empty if no area is left."""
    is_invalid = ~shapely.is_valid(polygons)
    has_many_holes = shapely.get_num_interior_rings(polygons) > MAX_HOLES_FOR_DIRECT_REPAIR
    repaired = polygons.copy()
    is_direct_repair = is_invalid & ~has_many_holes
    # GEOS releases the interpreter lock.
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        batches = np.array_split(polygons[is_direct_repair], THREAD_COUNT)
        repaired[is_direct_repair] = np.concatenate(list(executor.map(_make_valid, batches)))
    for index in np.flatnonzero(is_invalid & has_many_holes):
        repaired[index] = _repair_around_holes(polygons[index])
    return repaired


def _make_valid(polygons: Geometries) -> Geometries:
    valid = shapely.make_valid(polygons, method="structure", keep_collapsed=False)
    rounded = shapely.transform(valid, lambda coordinates: coordinates.round(DECIMAL_PLACES))
    # Rounding a new intersection vertex can cross an edge. Snapping cannot, but is much slower.
    is_invalid = ~shapely.is_valid(rounded)
    rounded[is_invalid] = shapely.set_precision(valid[is_invalid], 10**-DECIMAL_PLACES)
    return rounded


def _repair_around_holes(polygon: Polygon) -> MultiPolygon:
    """Leave out the valid holes that touch no other ring, and restore them after the repair."""
    shell = polygon.exterior
    hole_rings = shapely.get_rings(polygon)[1:]
    holes = np.asarray(shapely.polygons(hole_rings))
    hole_tree = STRtree(holes)
    intersecting_indexes, _ = hole_tree.query(holes, predicate="intersects")
    intersection_counts = np.bincount(intersecting_indexes, minlength=len(holes))
    # Each hole intersects itself.
    is_isolated = shapely.is_valid(holes) & (intersection_counts == 1)
    is_isolated[hole_tree.query(shell, predicate="intersects")] = False

    remainder = Polygon(shell, hole_rings[~is_isolated].tolist())
    parts = []
    for part in shapely.get_parts(_make_valid(np.array([remainder]))):
        shapely.prepare(part)
        is_in_part = is_isolated & shapely.intersects(part, holes)
        parts.append(Polygon(part.exterior, [*part.interiors, *hole_rings[is_in_part]]))
        is_isolated &= ~is_in_part
    # Some converters list islands as holes. GEOS, too, turns a hole outside the shell into a part.
    return MultiPolygon([*parts, *holes[is_isolated]])
