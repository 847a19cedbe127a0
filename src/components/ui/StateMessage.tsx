import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SHORT_SCREEN_HEIGHT, spacing, type Tone } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { StateIllustration } from './StateIllustration';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** The message shares its screen, so on a short one the illustration gives way to the text. */
  isEmbedded?: boolean;
}

/** An empty, error, offline or permission state: what happened, and the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'info',
  action,
  secondaryAction,
  isEmbedded = false,
}: StateMessageProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      {!(isEmbedded && isShortScreen) && <StateIllustration icon={icon} tone={tone} />}
      <AppText role="heading" variant="section" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  title: { marginTop: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.md },
});
