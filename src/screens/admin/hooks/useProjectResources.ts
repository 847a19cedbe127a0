import type { UseQueryResult } from '@tanstack/react-query';

import { fetchForms } from '../../../api/forms';
import { fetchInvites } from '../../../api/invites';
import { fetchMembers } from '../../../api/members';
import type { Form, Invite, Member } from '../../../api/types';
import { LIVE_REFETCH_INTERVAL_MS, useAdminQuery } from './useAdminQuery';

export function useMembers(): UseQueryResult<Member[]> {
  return useAdminQuery({ queryKey: ['members'], fetchData: fetchMembers });
}

export function useInvites(): UseQueryResult<Invite[]> {
  return useAdminQuery({
    queryKey: ['invites'],
    fetchData: fetchInvites,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** Unlike the downloaded forms, these include any that were created since the last sync. */
export function useServerForms(): UseQueryResult<Form[]> {
  return useAdminQuery({ queryKey: ['forms'], fetchData: fetchForms });
}
