import type { Form } from '../../api/types';
import type { LocalLayer } from './localLayer';

interface LayerGroup {
  /** Null for the layers that no published form uses. */
  form: Form | null;
  layers: LocalLayer[];
}

/** Returns the non-empty groups. A layer appears under each published form that it is linked to. */
export function groupLayersByForm(layers: LocalLayer[], forms: Form[]): LayerGroup[] {
  const formGroups = forms
    .filter((form) => form.published)
    .map((form) => ({ form, layers: layers.filter((layer) => layer.formIds.includes(form.id)) }));
  const otherLayers = layers.filter(
    (layer) => !formGroups.some((group) => group.layers.includes(layer)),
  );
  return [...formGroups, { form: null, layers: otherLayers }].filter(
    (group) => group.layers.length > 0,
  );
}
