import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

/** A query over the API. It reloads when its screen regains focus or the phone reconnects. */
export function useServerQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ refetchOnReconnect: true, subscribed: useIsFocused(), ...options });
}
