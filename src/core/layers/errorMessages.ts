export const LAYER_ERROR_MESSAGES = {
  layer_too_large: 'That layer is too big. Clip it to the project area and try again.',
  layer_not_json: 'That file isn’t GeoJSON. Export the layer as GeoJSON and try again.',
  layer_not_utf8: 'That file isn’t saved as UTF-8. Export it again with UTF-8 encoding.',
  layer_malformed_json: 'That file is damaged or incomplete. Download or export it again.',
  layer_not_geojson: 'That file has no map features. Export the layer as GeoJSON.',
  layer_esri_json: 'That file is Esri JSON. Export the layer as GeoJSON instead.',
  layer_topojson: 'That file is TopoJSON. Export the layer as GeoJSON instead.',
  layer_no_features: 'That file has nothing to draw. Check its filters and export it again.',
  layer_invalid_geometry: 'That file has a damaged shape. Repair it and export it again.',
  layer_missing_crs: 'That file doesn’t name its map projection. Export it in WGS 84.',
  layer_unknown_crs: 'That file uses an unknown map projection. Export it in WGS 84.',
  layer_crs_mismatch: 'That file’s coordinates don’t match its projection. Export it in WGS 84.',
  layer_swapped_coordinates: 'That file has latitude first. Export it with longitude first.',
  layer_coordinates_out_of_range: 'That file has positions off the map. Export it in WGS 84.',
  layer_too_complex: 'That layer is too detailed. Simplify it and try again.',
  layer_unknown_label_property: 'That layer has no such property. Choose another label.',
};

export type LayerErrorCode = keyof typeof LAYER_ERROR_MESSAGES;
