import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LayerTile } from '../../../../components/map/LayerTile';
import { IconTile, ListCard, ListRow, Notice, SectionTitle } from '../../../../components/ui';
import { formatBytes, formatCount } from '../../../../core/formatting/quantities';
import { useLayers } from '../../../../hooks/useLayers';
import { useFormDraft } from '../hooks/useFormDraft';
import type { ErrorDisplay } from '../hooks/useFormValidation';
import { SwitchRow } from './SwitchRow';

interface LayerLinksProps {
  errorDisplay: ErrorDisplay;
}

export function LayerLinks({ errorDisplay }: LayerLinksProps): ReactElement {
  const { editor, draft } = useFormDraft();
  const layers = useLayers().data;
  const { layerIds } = draft.content;
  const errorMessage = errorDisplay.getMessage('layers');

  return (
    <>
      <SectionTitle title="Linked map layers" />
      {errorMessage !== undefined && (
        <View ref={errorDisplay.getAnchor('layers')}>
          <Notice tone="error" message={errorMessage} />
        </View>
      )}
      <ListCard>
        {layers?.map((layer) => (
          <SwitchRow
            key={layer.id}
            title={layer.name}
            detail={`${formatCount(layer.featureCount, 'feature')} · ${formatBytes(layer.bytes)}`}
            leading={<LayerTile layer={layer} />}
            value={layerIds.includes(layer.id)}
            onChange={() => editor.updateContent({ layerIds: xor(layerIds, [layer.id]) })}
          />
        ))}
        {layers?.length === 0 && (
          <ListRow
            title="No layers yet"
            detail="Upload one under Admin, Layers. Surveyors download the layers linked to a form."
            leading={<IconTile icon="layers-outline" tone="neutral" />}
          />
        )}
      </ListCard>
    </>
  );
}
