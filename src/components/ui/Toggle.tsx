import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, radius, sizes } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a 48-point touch target, which the system switch lacks. */
export function Toggle({ accessibilityLabel, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  activeTrack: { backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.onPrimary },
}));
