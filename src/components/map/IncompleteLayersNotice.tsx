import type { ReactElement } from 'react';

import { MapNotice } from './MapNotice';
import type { IncompleteLayer } from './useLayerOverlays';

const MAX_NAMED_LAYERS = 2;

const MESSAGE_BUILDERS: Record<IncompleteLayer['reason'], (names: string) => string> = {
  failed: (names) => `Couldn’t open ${names}. Hide and show to try again.`,
  over_budget: (names) => `Some features of ${names} aren’t drawn. Zoom in to see them.`,
  loading: (names) => `Loading ${names}…`,
};

function describeLayers(layers: IncompleteLayer[]): string {
  return layers.length > MAX_NAMED_LAYERS
    ? `${layers.length} layers`
    : layers.map(({ name }) => name).join(' and ');
}

interface IncompleteLayersNoticeProps {
  layers: IncompleteLayer[];
}

/** Keeps a surveyor from mistaking features that are not drawn for empty ground. */
export function IncompleteLayersNotice({ layers }: IncompleteLayersNoticeProps): ReactElement[] {
  return Object.entries(MESSAGE_BUILDERS).flatMap(([reason, buildMessage]) => {
    const affectedLayers = layers.filter((layer) => layer.reason === reason);
    if (affectedLayers.length === 0) {
      return [];
    }
    return (
      <MapNotice
        key={reason}
        tone={reason === 'loading' ? 'info' : 'warning'}
        icon={reason === 'over_budget' ? 'magnify-plus-outline' : 'layers-outline'}
        message={buildMessage(describeLayers(affectedLayers))}
      />
    );
  });
}
