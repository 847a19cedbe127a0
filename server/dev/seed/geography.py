"""The fictional township of Wattle Creek, laid out in metres east and north of its centre."""

import math
from dataclasses import dataclass
from itertools import pairwise
from random import Random
from typing import TypeVar

from shapely import LineString, Point, Polygon, affinity
from shapely.geometry.base import BaseGeometry

GeometryT = TypeVar("GeometryT", bound=BaseGeometry)

CENTER_LAT = -35.712
CENTER_LON = 150.177
METERS_PER_DEGREE = 111_195
ROAD_HALF_WIDTH_M = 10


@dataclass(frozen=True)
class Subdivision:
    """Parcels of one size on both sides of a road, from `start_m` along it."""

    road_name: str
    zone: str
    start_m: float
    frontage_m: float
    depth_m: float
    street_numbers: range


@dataclass(frozen=True)
class Parcel:
    address: str
    zone: str
    boundary: Polygon


def convert_to_degrees(geometry: GeometryT) -> GeometryT:
    lon_per_meter = 1 / (METERS_PER_DEGREE * math.cos(math.radians(CENTER_LAT)))
    matrix = [lon_per_meter, 0, 0, 1 / METERS_PER_DEGREE, CENTER_LON, CENTER_LAT]
    return affinity.affine_transform(geometry, matrix)


def _build_curve(*control_points: tuple[float, float]) -> LineString:
    """Rounds the corners of a polyline with Chaikin's algorithm."""
    points = list(control_points)
    for _ in range(3):
        cut_points = [
            (x0 + (x1 - x0) * ratio, y0 + (y1 - y0) * ratio)
            for (x0, y0), (x1, y1) in pairwise(points)
            for ratio in (0.25, 0.75)
        ]
        points = [points[0], *cut_points, points[-1]]
    return LineString(points)


ROADS = {
    "Ridge Road": _build_curve(
        (-2900, -1050), (-2100, -525), (-1200, -300), (1000, 250), (1700, 425), (2500, 250)
    ),
    "Mill Lane": _build_curve((-640, -160), (-660, 300), (-700, 900), (-900, 1500), (-1350, 2200)),
    "Creek Street": _build_curve((560, 140), (640, -180), (700, -600), (1000, -1150)),
    "Quarry Track": _build_curve((-800, -200), (-760, -600), (-880, -1050), (-1300, -1500)),
}

FIRE_TRAILS = {
    "Spotted Gum Trail": _build_curve(
        (-1600, -400), (-1800, 100), (-1500, 600), (-1950, 1200), (-1700, 1800), (-1350, 2200)
    ),
    "Lyrebird Trail": _build_curve(
        (680, 170), (620, 600), (200, 800), (300, 1350), (-400, 1900), (-1350, 2200)
    ),
    "Powerline Trail": _build_curve(
        (-1300, -1500), (-600, -1650), (-100, -1200), (500, -1400), (1000, -1150)
    ),
}

SUBDIVISIONS = [
    Subdivision("Ridge Road", "Rural residential", 2690, 65, 130, range(1, 27)),
    Subdivision("Creek Street", "Village", 170, 40, 75, range(1, 25)),
    Subdivision("Mill Lane", "Primary production", 280, 210, 340, range(211, 223)),
    Subdivision("Quarry Track", "Environmental living", 130, 140, 220, range(1, 11)),
]


def build_parcels() -> list[Parcel]:
    return [
        _build_parcel(subdivision, index)
        for subdivision in SUBDIVISIONS
        for index in range(len(subdivision.street_numbers))
    ]


def _build_parcel(subdivision: Subdivision, index: int) -> Parcel:
    pair_index, side_index = divmod(index, 2)
    side = 1 if side_index else -1
    start_m = subdivision.start_m + pair_index * subdivision.frontage_m
    end_m = start_m + subdivision.frontage_m
    front_m = side * ROAD_HALF_WIDTH_M
    rear_m = front_m + side * subdivision.depth_m
    corners = [(start_m, front_m), (end_m, front_m), (end_m, rear_m), (start_m, rear_m)]
    road = ROADS[subdivision.road_name]
    return Parcel(
        address=f"{subdivision.street_numbers[index]} {subdivision.road_name}",
        zone=subdivision.zone,
        boundary=Polygon([locate_beside_road(road, *corner) for corner in corners]),
    )


def locate_beside_road(road: LineString, distance_m: float, left_offset_m: float) -> Point:
    origin, ahead = road.interpolate(distance_m), road.interpolate(distance_m + 1)
    return Point(
        origin.x - (ahead.y - origin.y) * left_offset_m,
        origin.y + (ahead.x - origin.x) * left_offset_m,
    )


def build_irregular_area(center: Point, radius_m: float, seed: int) -> Polygon:
    """Returns a ragged outline: a circle perturbed by harmonics of falling amplitude."""
    random = Random(seed)
    phases = {frequency: random.uniform(0, math.tau) for frequency in range(2, 90)}
    vertices = []
    for degree in range(360):
        angle = math.radians(degree)
        noise = sum(
            0.24 * math.sin(frequency * angle + phase) / frequency**1.2
            for frequency, phase in phases.items()
        )
        distance_m = radius_m * (1 + noise)
        vertices.append(
            (center.x + distance_m * math.cos(angle), center.y + distance_m * math.sin(angle))
        )
    return Polygon(vertices)
