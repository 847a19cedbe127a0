import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Invite, InviteState } from '../../../api/types';
import { AppText, Button, Card, StatusChip } from '../../../components/ui';
import { StateIllustration } from '../../../components/ui/StateIllustration';
import { createInviteQrPayload, formatInviteCode } from '../../../core/inviteCode';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import { radius, spacing } from '../../../theme';
import { INVITE_STATE_APPEARANCE } from './inviteAppearance';

// Scanners need dark modules inside a light margin four modules wide, in either colour scheme.
const QR_APPEARANCE = { size: 248, quietZone: 40, color: '#141d26', backgroundColor: '#ffffff' };

const CAPTIONS: Record<InviteState, string> = {
  active: 'Scan in Banksia, or type the code',
  used_up: 'This code has no uses left.',
  expired: 'This code has passed its expiry date.',
  revoked: 'An admin has turned this code off.',
};

interface InviteCodeCardProps {
  invite: Invite;
}

export function InviteCodeCard({ invite: { code, state } }: InviteCodeCardProps): ReactElement {
  const showToast = useToast();
  const showError = useErrorToast();
  const appearance = INVITE_STATE_APPEARANCE[state];
  const isActive = state === 'active';

  function handleCopy(): void {
    setStringAsync(code)
      .then(() => showToast({ message: 'Code copied.' }))
      .catch(showError);
  }

  return (
    <Card style={styles.card}>
      <StatusChip {...appearance} />
      {isActive ? (
        <View accessible role="img" aria-label="Invite QR code" style={styles.picture}>
          <QRCode value={createInviteQrPayload(code)} {...QR_APPEARANCE} />
        </View>
      ) : (
        <View style={styles.picture}>
          <StateIllustration icon={appearance.icon} tone={appearance.tone} />
        </View>
      )}
      <AppText
        variant="display"
        color={isActive ? 'text' : 'secondaryText'}
        style={[styles.centered, styles.code, !isActive && styles.inactiveCode]}
      >
        {formatInviteCode(code)}
      </AppText>
      <AppText variant="detail" color="secondaryText" style={styles.centered}>
        {CAPTIONS[state]}
      </AppText>
      {isActive && (
        <Button
          variant="text"
          icon="content-copy"
          label="Copy code"
          onPress={handleCopy}
          style={styles.copyButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0 },
  picture: { marginVertical: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  centered: { textAlign: 'center' },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 3 },
  inactiveCode: { textDecorationLine: 'line-through' },
  copyButton: { marginBottom: -spacing.md },
});
