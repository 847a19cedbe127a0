import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { formatBytes } from '../../../core/formatting/quantities';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import type { StorageUsage } from '../../../services/attachments/storageService';

/** Measures only while its screen has focus, because it lists every stored file. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { storageService } = useUserServices().attachmentServices;
  return useLocalQuery({
    queryKey: ['storageUsage'],
    queryFn: () => storageService.getStorageUsage(),
    enabled: useIsFocused(),
    staleTime: 0,
    topics: ['attachments', 'layers'],
  });
}

export function useFreeUpSpace(): UseMutationResult<number, unknown, void> {
  const { storageService } = useUserServices().attachmentServices;
  const showToast = useToast();
  return useMutation({
    mutationFn: () => storageService.freeUpSpace(),
    onSuccess: (freedBytes) => showToast({ message: `Freed up ${formatBytes(freedBytes)}` }),
    onError: useErrorToast(),
  });
}
