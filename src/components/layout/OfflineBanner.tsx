import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../core/formatting/quantities';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueuedSurveys } from '../../hooks/useQueuedSurveys';
import { contentColumn, createStyles, sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const waitingCount = useQueuedSurveys().length;

  if (useIsOnline()) {
    return null;
  }
  const detail =
    waitingCount > 0
      ? `${formatCount(waitingCount, 'survey')} waiting to upload`
      : 'Nothing waiting to upload';

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
      style={styles.banner}
    >
      <View style={styles.content}>
        <Icon name="wifi-off" size={20} color="onBanner" />
        <AppText variant="detailStrong" color="onBanner" style={styles.text}>
          Offline · {detail}
        </AppText>
        <Icon name="chevron-right" size={20} color="onBanner" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  banner: { backgroundColor: palette.banner },
  content: {
    ...contentColumn,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
}));
