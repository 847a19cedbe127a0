import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '../../../components/ui';
import { type ColorName, spacing } from '../../../theme';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color: ColorName;
}

export function IconCaption({ icon, text, color }: IconCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  text: { flex: 1 },
});
