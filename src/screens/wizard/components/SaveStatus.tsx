import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../components/ui';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../../theme';

interface SaveStatusProps {
  isSaved: boolean;
}

export function SaveStatus({ isSaved }: SaveStatusProps): ReactElement {
  const color = isSaved ? 'secondaryText' : 'error';
  return (
    <View style={styles.status}>
      <Icon name={isSaved ? 'check' : 'alert-circle'} size={16} color={color} />
      <AppText
        variant={isSaved ? 'caption' : 'captionStrong'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {isSaved ? 'Saved' : 'Not saved'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm },
});
