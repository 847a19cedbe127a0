import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { LayerIndex } from '../core/layers/layerIndex';
import type { LocalLayer } from '../core/layers/localLayer';
import { useActiveProject } from './useActiveProject';
import { useLocalQuery } from './useLocalQuery';
import { useUserServices } from './useServices';

/** A downloaded copy whose index is in memory. */
export interface OpenCopy {
  layerId: string;
  localPath: string;
  index: LayerIndex;
}

interface OpenCopies {
  openCopies: OpenCopy[];
  /** The downloaded layers whose index is still loading or failed to load. */
  unopenedLayers: { layerId: string; hasFailed: boolean }[];
}

/** The active project's layers, downloaded or not. */
export function useLayers(): UseQueryResult<LocalLayer[]> {
  const { layerService } = useUserServices();
  const projectId = useActiveProject().id;
  return useLocalQuery({
    queryKey: ['localLayers', projectId],
    topics: ['layers'],
    queryFn: () => layerService.listLayers(projectId),
  });
}

/** Opens the downloaded copies of `layers`. The arrays keep their identity until a copy changes. */
export function useOpenCopies(layers: LocalLayer[]): OpenCopies {
  const { layerService } = useUserServices();
  const copies = layers.flatMap(({ id, copy }) => (copy ? { layerId: id, copy } : []));
  return useQueries({
    queries: copies.map(({ layerId, copy }) => ({
      queryKey: ['layerIndex', copy.localPath],
      queryFn: async (): Promise<OpenCopy> => ({
        layerId,
        localPath: copy.localPath,
        index: await layerService.openIndex(layerId, copy),
      }),
      staleTime: Infinity,
      // An index can take many megabytes, and is quick to read again.
      gcTime: 0,
    })),
    combine: (results) => ({
      openCopies: results.flatMap((result) => result.data ?? []),
      unopenedLayers: copies.flatMap(({ layerId }, copyIndex) => {
        const result = results[copyIndex];
        return result?.data ? [] : { layerId, hasFailed: Boolean(result?.isError) };
      }),
    }),
  });
}
