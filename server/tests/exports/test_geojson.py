import pyogrio

from tests.exports.readers import read_records
from tests.support.factories import create_form, create_survey


def test_gdal_reads_the_site_as_a_wgs84_point(client, surveyor, form, export_form):
    create_survey(client, surveyor, form)

    info = pyogrio.read_info(export_form(form, "geojson").content)

    assert (info["geometry_type"], info["crs"]) == ("Point", "EPSG:4326")
    assert info["total_bounds"] == (150.1773, -35.712, 150.1773, -35.712)


def test_answers_keep_their_types_and_are_not_escaped(client, admin, export_form):
    fields = [
        {"id": "notes", "label": "Notes", "type": "text"},
        {"id": "slope", "label": "Slope", "type": "number"},
    ]
    form = create_form(client, admin, fields)
    create_survey(client, admin, form, answers={"notes": "=Łódź", "slope": -2.5})

    [record] = read_records(export_form(form, "geojson").content)

    assert (record["Notes"], record["Slope"]) == ("=Łódź", -2.5)


def test_times_carry_the_offset_of_the_time_zone(client, surveyor, form, export_form):
    create_survey(client, surveyor, form)

    [record] = read_records(export_form(form, "geojson", timeZone="Australia/Perth").content)

    assert record["Submitted"] == "2027-01-08T08:15:00+08:00"


def test_features_stay_in_submission_order_across_batches(
    client, surveyor, form, export_form, monkeypatch
):
    monkeypatch.setattr("app.exports.snapshot.BATCH_SIZE", 2)
    for day in (3, 1, 2):
        create_survey(
            client, surveyor, form, siteLabel=f"Day {day}", submittedAt=f"2027-01-0{day}T00:00:00Z"
        )

    records = read_records(export_form(form, "geojson").content)

    assert [record["Site"] for record in records] == ["Day 1", "Day 2", "Day 3"]


def test_empty_export_is_an_empty_feature_collection(form, export_form):
    assert export_form(form, "geojson").json() == {"type": "FeatureCollection", "features": []}
