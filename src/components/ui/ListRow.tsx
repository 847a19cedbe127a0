import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, which may contain nested `AppText`. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. Holds a control only when `onPress` is not set. */
  trailing?: ReactNode;
  /** Shown under the detail, such as a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  detail,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="secondaryText" />,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <AppText variant="label" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
});
