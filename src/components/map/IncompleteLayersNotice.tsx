import { uniq } from 'es-toolkit/array/uniq';
import type { ComponentProps, ReactElement } from 'react';

import { MapNotice } from './MapNotice';
import type { IncompleteLayer } from './useLayerOverlays';

// They name no layer, because a long name would cover the map on a small phone.
const NOTICES: Record<IncompleteLayer['reason'], ComponentProps<typeof MapNotice>> = {
  over_budget: {
    tone: 'warning',
    icon: 'magnify-plus-outline',
    message: 'Some features not drawn. Zoom in.',
  },
  loading: { tone: 'info', icon: 'layers-outline', message: 'Loading layers…' },
  failed: { tone: 'error', message: 'A layer didn’t open. Remove it and download it again.' },
};

interface IncompleteLayersNoticeProps {
  layers: IncompleteLayer[];
}

/** Keeps a surveyor from mistaking features that are not drawn for empty ground. */
export function IncompleteLayersNotice({ layers }: IncompleteLayersNoticeProps): ReactElement[] {
  return uniq(layers.map((layer) => layer.reason)).map((reason) => (
    <MapNotice key={reason} {...NOTICES[reason]} />
  ));
}
