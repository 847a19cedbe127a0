import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../ui';
import { HeaderSurface } from './HeaderSurface';
import { HeaderTitle } from './HeaderTitle';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', accessibilityLabel: 'Go back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  exitKind?: keyof typeof EXIT_BUTTONS;
  /** Defaults to going back one screen. */
  onExit?: () => void;
  action?: ReactNode;
  /** Shown under the title row. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  exitKind = 'back',
  onExit,
  action,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View style={styles.row}>
        <IconButton {...EXIT_BUTTONS[exitKind]} onPress={onExit ?? (() => navigation.goBack())} />
        <HeaderTitle
          variant={subtitle === undefined ? 'section' : 'label'}
          title={title}
          subtitle={subtitle}
        />
        {action}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.md,
  },
});
