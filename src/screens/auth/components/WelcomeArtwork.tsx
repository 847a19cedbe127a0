import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import appMark from '../../../../assets/app-mark.png';
import welcomeRidge from '../../../../assets/welcome-ridge.png';
import { AppText } from '../../../components/ui';
import { SHORT_SCREEN_HEIGHT, spacing } from '../../../theme';

const RIDGE_ASPECT_RATIO = 390 / 220;

export function WelcomeArtwork(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const markSize = isShortScreen ? 56 : 96;
  const ridgeHeight = Math.min(width / RIDGE_ASPECT_RATIO, height * (isShortScreen ? 0.16 : 0.33));

  return (
    <View style={styles.artwork}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#1a252f" />
            <Stop offset="0.7" stopColor="#34495e" />
            <Stop offset="1" stopColor="#a9714b" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
      </Svg>
      <View style={[styles.brand, { paddingTop: insets.top + spacing.sm }]}>
        <Image alt="" source={appMark} style={{ width: markSize, height: markSize }} />
        <AppText variant={isShortScreen ? 'title' : 'display'} color="onBanner">
          Banksia
        </AppText>
        <AppText color="onBanner">Bushfire site survey</AppText>
      </View>
      <Image alt="" source={welcomeRidge} style={{ height: ridgeHeight }} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, backgroundColor: '#1a252f' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
