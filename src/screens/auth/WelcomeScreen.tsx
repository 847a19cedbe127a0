import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button } from '../../components/ui';
import { contentColumn, createStyles, radius, spacing } from '../../theme';
import { WelcomeArtwork } from './components/WelcomeArtwork';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <WelcomeArtwork />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.content}>
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              Join your project
            </AppText>
            <AppText color="secondaryText">
              Use the invite from your coordinator. After that, you can work with no signal.
            </AppText>
          </View>
          <Button
            icon="form-textbox"
            label="Enter invite code"
            onPress={() => navigation.navigate('InviteCode')}
          />
          <Button
            variant="outlined"
            icon="qrcode-scan"
            label="Scan QR"
            onPress={() => navigation.navigate('ScanQr')}
          />
          <View style={styles.signInRow}>
            <AppText variant="detail" color="secondaryText">
              Already have an account?
            </AppText>
            <Button variant="text" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flexGrow: 1 },
  panel: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
  },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  signInRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
}));
