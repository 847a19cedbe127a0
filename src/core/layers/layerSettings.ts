import { minBy } from 'es-toolkit/array/minBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { z } from 'zod/v3';

import type { Layer } from '../../api/types';
import { MAX_NAME_LENGTH, MEGABYTE } from '../limits';

export const MAX_LAYER_BYTES = 20 * MEGABYTE;

export const LAYER_COLORS = [
  { name: 'Orange', hex: '#d9480f' },
  { name: 'Purple', hex: '#8e44ad' },
  { name: 'Teal', hex: '#0b7285' },
  { name: 'Brown', hex: '#8a5300' },
  { name: 'Pink', hex: '#d6336c' },
  { name: 'Blue', hex: '#3b5bdb' },
  { name: 'Green', hex: '#2b8a3e' },
  { name: 'Red', hex: '#c92a2a' },
  { name: 'Gold', hex: '#b58900' },
  { name: 'Slate', hex: '#5d6d7e' },
] as const;

export const layerSettingsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for this layer')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  color: z.string(),
  labelProperty: z.string().nullable(),
  formIds: z.array(z.string()),
});

export type LayerSettings = z.infer<typeof layerSettingsSchema>;

/** "fire_extent.geojson" is named "Fire extent", in the colour that the fewest layers have. */
export function getDefaultLayerSettings(
  fileName: string,
  existingLayers: Layer[],
): Pick<LayerSettings, 'name' | 'color'> {
  const baseName = fileName
    .replace(/(\.geo)?\.[a-z]+$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  const color = minBy(
    LAYER_COLORS,
    ({ hex }) => existingLayers.filter((layer) => layer.style.color === hex).length,
  );
  return {
    name: upperFirst(baseName).slice(0, MAX_NAME_LENGTH) || 'New layer',
    color: (color ?? LAYER_COLORS[0]).hex,
  };
}

export function getLayerSettings({ name, style, labelProperty, formIds }: Layer): LayerSettings {
  return { name, color: style.color, labelProperty, formIds };
}

/** Sending only what changed keeps another admin's changes to the other settings. */
export function getChangedSettings(
  initial: LayerSettings,
  edited: LayerSettings,
): Partial<LayerSettings> {
  return pickBy(edited, (value, key) => !isEqual(value, initial[key]));
}
