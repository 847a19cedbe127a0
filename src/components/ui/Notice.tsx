import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, usePalette } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

/** A tinted message inside a screen or card. */
export function Notice({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { tones } = usePalette();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.body}>
        <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {title !== undefined && (
            <AppText variant="action" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? 'detailStrong' : 'detail'} color={tone}>
            {message}
          </AppText>
        </View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color={tone}
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
