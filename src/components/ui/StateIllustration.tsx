import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createStyles, getCardStyle, radius, type Tone, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';

const TREE_PATH = 'M0 0V-22M0-10L-9-22-11-31M-9-22L-16-26M0-16L8-27 7-35M8-27L15-31M0-22L-2-36';

interface StateIllustrationProps {
  icon: IconName;
  tone: Tone;
}

/** A ridge with burnt trees, tinted by `tone`, behind `icon`. */
export function StateIllustration({ icon, tone }: StateIllustrationProps): ReactElement {
  const styles = useStyles();
  const { tones } = usePalette();
  const { fill, accent, text } = tones[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.scene, { backgroundColor: fill }]}>
        <Svg width={176} height={104}>
          <Circle cx={128} cy={40} r={15} fill={tones.warning.accent} />
          <Path d="M0 60Q40 32 84 54T176 48V104H0z" fill={fill} />
          <Path d="M0 60Q40 32 84 54T176 48V104H0z" fill={accent} opacity={0.3} />
          <Path d="M0 82Q56 60 106 78T176 72V104H0z" fill={accent} opacity={0.4} />
          <G stroke={text} strokeWidth={1.8} strokeLinecap="round" fill="none">
            <Path d={TREE_PATH} transform="translate(26 84)" />
            <Path d={TREE_PATH} transform="translate(50 76) scale(-0.7 0.7)" />
            <Path d={TREE_PATH} transform="translate(150 90) scale(-1.1 1.1)" />
          </G>
        </Svg>
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={30} color={tone} />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  illustration: { alignItems: 'center' },
  scene: { borderRadius: radius.sheet, overflow: 'hidden' },
  badge: { ...getCardStyle(palette), marginTop: -36, padding: 15, borderRadius: radius.pill },
}));
