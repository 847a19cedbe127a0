import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui';
import { getErrorCode } from '../../../core/errors';
import { formatDayAndTime } from '../../../core/formatting/dates';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';

const OFFLINE_APPEARANCE = { tone: 'info', icon: 'wifi-off', title: 'You’re offline' } as const;
const FAILURE_APPEARANCE = { tone: 'warning', title: 'This didn’t refresh' } as const;

interface StaleDataNoticeProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isRefetchError'>;
  /** Adds the gap that a list leaves out below its header. */
  isListHeader?: boolean;
}

/** Dates the data on screen while it cannot be reloaded. */
export function StaleDataNotice({
  query,
  isListHeader,
}: StaleDataNoticeProps): ReactElement | null {
  const now = useCurrentTime();
  const isOnline = useIsOnline();

  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) {
    return null;
  }
  const isOffline = !isOnline || getErrorCode(query.error) === 'no_connection';
  const updateTime = formatDayAndTime(new Date(query.dataUpdatedAt).toISOString(), now);
  return (
    <View style={isListHeader && styles.listHeader}>
      <Notice
        {...(isOffline ? OFFLINE_APPEARANCE : FAILURE_APPEARANCE)}
        message={`Last updated ${updateTime}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
});
