import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { formatBytes, formatCount } from '../../../core/formatting/quantities';
import { groupLayersByForm } from '../../../core/layers/layerGroups';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useForms } from '../../../hooks/useForms';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLayers } from '../../../hooks/useLayers';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { usePendingDownloads } from '../hooks/usePendingDownloads';

/** Offers the linked layers that are missing or out of date. A new file brings it back. */
export function LayerDownloadPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const projectId = useActiveProject().id;
  const { layerService } = useUserServices();
  const dismissedHashes = useLocalQuery({
    queryKey: ['dismissedLayerHashes', projectId],
    topics: ['preferences'],
    queryFn: () => layerService.listDismissedHashes(projectId),
  }).data;

  const groups = groupLayersByForm(useLayers().data ?? [], useForms().data ?? []);
  const linkedLayers = uniq(groups.flatMap((group) => (group.form ? group.layers : [])));
  const { pendingLayers, pendingBytes, areAllStarted, downloadAll } =
    usePendingDownloads(linkedLayers);
  const pendingHashes = pendingLayers.map((layer) => layer.sha256);
  const isDismissed = pendingHashes.every((hash) => dismissedHashes?.includes(hash) ?? true);

  if (!isOnline || areAllStarted || isDismissed) {
    return null;
  }

  function handleDownload(): void {
    downloadAll();
    navigation.navigate('LayerDownloads');
  }

  const verb = pendingLayers.every((layer) => layer.copy) ? 'Update' : 'Download';
  return (
    <Notice
      tone="info"
      icon="layers-outline"
      message={`${verb} ${formatCount(pendingLayers.length, 'map layer')} while you have signal.`}
      action={{ label: `${verb} now · ${formatBytes(pendingBytes)}`, onPress: handleDownload }}
      onDismiss={() => void layerService.dismissPrompt(projectId, pendingHashes).catch(showError)}
    />
  );
}
