const EXPORT_IN_WGS84 = 'Export it again with the coordinate system set to WGS 84 (EPSG:4326).';

/** Each refusal of an uploaded file names the cause, then the cure. */
export const LAYER_ERROR_MESSAGES = {
  layer_too_large:
    'That file is too big. Layers can be up to 20 MB. Clip it to the project area or simplify it, then try again.',
  layer_not_json:
    'That file isn’t GeoJSON. If it’s a shapefile, KML or ZIP, open it in QGIS or ArcGIS and export it as GeoJSON.',
  layer_not_utf8: 'That file isn’t saved as UTF-8. Export it again with the encoding set to UTF-8.',
  layer_malformed_json: 'That file is damaged or cut short. Download or export it again.',
  layer_not_geojson: 'That file is JSON, but has no map features. Export the layer as GeoJSON.',
  layer_esri_json:
    'That file is Esri JSON, not GeoJSON. Export it as GeoJSON, or use f=geojson in the ArcGIS query.',
  layer_topojson: 'That file is TopoJSON, not GeoJSON. Open it in QGIS and export it as GeoJSON.',
  layer_no_features: 'That file has nothing to draw. Check its filters and export it again.',
  layer_invalid_geometry:
    'That file has a damaged shape. Run Fix Geometries in QGIS, then export it again.',
  layer_missing_crs: `That file’s coordinates are projected, and it doesn’t say how. ${EXPORT_IN_WGS84}`,
  layer_unknown_crs: `That file names a coordinate system that Banksia doesn’t know. ${EXPORT_IN_WGS84}`,
  layer_crs_mismatch: `That file’s coordinates don’t fit the coordinate system it names. ${EXPORT_IN_WGS84}`,
  layer_swapped_coordinates:
    'That file has latitude and longitude swapped. Export it again with longitude first.',
  layer_coordinates_out_of_range: `That file has positions that are off the map. ${EXPORT_IN_WGS84}`,
  layer_too_complex: 'That layer is too detailed to import. Simplify it and try again.',
  layer_unknown_label_property: 'That layer has no such property. Choose another label.',

  layer_storage_low: 'Not enough storage on this phone. Free up some space and try again.',
  layer_download_corrupt: 'The layer didn’t arrive intact. Try again.',
  layer_copy_damaged: 'This phone’s copy was damaged. Download it again.',
};

export type LayerErrorCode = keyof typeof LAYER_ERROR_MESSAGES;
