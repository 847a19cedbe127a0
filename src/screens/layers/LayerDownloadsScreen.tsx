import { Fragment, type ReactElement } from 'react';

import { Screen, ScreenBody, StackHeader, useSyncRefreshControl } from '../../components/layout';
import { ListCard, QueryContent, SectionTitle } from '../../components/ui';
import { groupLayersByForm } from '../../core/layers/layerGroups';
import { useForms } from '../../hooks/useForms';
import { useLayers } from '../../hooks/useLayers';
import { DownloadSummaryCard } from './components/DownloadSummaryCard';
import { LayerDownloadRow } from './components/LayerDownloadRow';
import { NoLayersMessage } from './components/NoLayersMessage';

export function LayerDownloadsScreen(): ReactElement {
  const layersQuery = useLayers();
  const forms = useForms().data ?? [];
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <StackHeader title="Layer downloads" />
      <ScreenBody refreshControl={refreshControl}>
        <QueryContent query={layersQuery}>
          {(layers) => (
            <>
              <DownloadSummaryCard layers={layers} />
              {layers.length === 0 && <NoLayersMessage />}
              {groupLayersByForm(layers, forms).map((group) => (
                <Fragment key={group.form?.id ?? 'other'}>
                  <SectionTitle title={group.form?.name ?? 'Other layers'} />
                  <ListCard>
                    {group.layers.map((layer) => (
                      <LayerDownloadRow key={layer.id} layer={layer} />
                    ))}
                  </ListCard>
                </Fragment>
              ))}
            </>
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
