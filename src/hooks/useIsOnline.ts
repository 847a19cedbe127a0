import { useStore } from 'zustand';

import { useAppServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useAppServices().connectivityStore, (state) => state.networkStatus === 'online');
}
