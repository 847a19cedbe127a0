"""GeoJSON files of the kinds that a fire agency and a council supply."""

import json
from dataclasses import dataclass

from shapely import Point
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.seed.geography import (
    FIRE_TRAILS,
    ROADS,
    build_irregular_area,
    build_parcels,
    convert_to_degrees,
    locate_beside_road,
)

Feature = tuple[BaseGeometry, dict[str, object]]

SQUARE_METERS_PER_HECTARE = 10_000
SEALED_ROAD_NAMES = {"Ridge Road", "Creek Street"}


@dataclass(frozen=True)
class DemoLayer:
    name: str
    color: str
    label_property: str
    features: list[Feature]

    def serialize_geojson(self) -> bytes:
        features = [
            {
                "type": "Feature",
                "geometry": mapping(convert_to_degrees(geometry)),
                "properties": properties,
            }
            for geometry, properties in self.features
        ]
        return json.dumps({"type": "FeatureCollection", "features": features}).encode()


def build_demo_layers() -> list[DemoLayer]:
    return [
        DemoLayer("Fire extent", "#d9480f", "Name", _build_fire_features()),
        DemoLayer("Property parcels", "#8e44ad", "Address", _build_parcel_features()),
        DemoLayer("Roads and fire trails", "#8a5300", "Name", _build_road_features()),
        DemoLayer("Water points", "#0b7285", "Name", _build_water_features()),
    ]


def _get_hectares(geometry: BaseGeometry) -> float:
    return round(geometry.area / SQUARE_METERS_PER_HECTARE, 1)


def _build_fire_features() -> list[Feature]:
    unburnt_area = build_irregular_area(Point(-1400, 250), radius_m=210, seed=2)
    areas = {
        "Wattle Creek fire": build_irregular_area(Point(-600, 200), 1400, seed=11) - unburnt_area,
        "Creek Street spot fire": build_irregular_area(Point(1250, -850), 130, seed=5),
    }
    return [
        (area, {"Name": name, "Status": "Contained", "Area (ha)": _get_hectares(area)})
        for name, area in areas.items()
    ]


def _build_parcel_features() -> list[Feature]:
    return [
        (
            parcel.boundary,
            {
                "Address": parcel.address,
                "Lot": lot_number,
                "Zone": parcel.zone,
                "Area (ha)": _get_hectares(parcel.boundary),
            },
        )
        for lot_number, parcel in enumerate(build_parcels(), start=1)
    ]


def _build_road_features() -> list[Feature]:
    return [
        (
            line,
            {
                "Name": name,
                "Class": "Public road" if name in ROADS else "Fire trail",
                "Surface": "Sealed" if name in SEALED_ROAD_NAMES else "Gravel",
                "Length (km)": round(line.length / 1000, 1),
            },
        )
        for name, line in (ROADS | FIRE_TRAILS).items()
    ]


def _build_water_features() -> list[Feature]:
    hydrants: list[Feature] = [
        (
            locate_beside_road(ROADS[road_name], distance_m, left_offset_m=7),
            {"Name": f"{road_name} hydrant {number}", "Type": "Hydrant"},
        )
        for road_name, distances_m in [
            ("Ridge Road", (2750, 3250, 3520)),
            ("Creek Street", (200, 420, 640)),
        ]
        for number, distance_m in enumerate(distances_m, start=1)
    ]
    static_supplies: list[Feature] = [
        (position, {"Name": name, "Type": supply_type, "Capacity (L)": capacity_liters})
        for name, supply_type, capacity_liters, position in [
            ("Brigade shed tank", "Tank", 45_000, Point(820, 250)),
            ("Mill Lane dam", "Dam", 900_000, Point(-450, 760)),
            ("Old quarry", "Dam", 2_500_000, Point(-1360, -1440)),
            ("Spotted Gum tank", "Tank", 22_500, Point(-1740, 1560)),
            ("Powerline dam", "Dam", 400_000, Point(20, -1340)),
        ]
    ]
    return hydrants + static_supplies
