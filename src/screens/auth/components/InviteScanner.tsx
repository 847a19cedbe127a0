import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ActionBar, Screen, StackHeader } from '../../../components/layout';
import { Button, IconButton, Notice } from '../../../components/ui';
import { useViewAdapters } from '../../../hooks/useServices';
import { contentColumn, spacing } from '../../../theme';
import { useInviteScan } from '../hooks/useInviteScan';

const VIEWFINDER_CORNERS =
  'M2 24V10Q2 2 10 2H24M76 2H90Q98 2 98 10V24M98 76V90Q98 98 90 98H76M24 98H10Q2 98 2 90V76';

interface InviteScannerProps {
  hasPermission: boolean;
  onCameraError: () => void;
  onEnterCode: () => void;
}

export function InviteScanner({
  hasPermission,
  onCameraError,
  onEnterCode,
}: InviteScannerProps): ReactElement {
  const { Camera } = useViewAdapters().qrScanner;
  const isFocused = useIsFocused();
  const { isChecking, errorMessage, handleScan, resetScan } = useInviteScan();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <StackHeader
        title="Scan QR"
        action={
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'warning' : 'text'}
            accessibilityLabel={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        }
      />
      <View style={styles.cameraArea}>
        {hasPermission && isFocused && (
          <Camera isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
        )}
        <View style={styles.viewfinder}>
          <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_CORNERS}
              stroke="white"
              strokeWidth={2}
              strokeLinecap="round"
              fill="none"
            />
          </Svg>
        </View>
        <View style={contentColumn}>
          {errorMessage === null ? (
            <Notice
              tone="info"
              icon="qrcode-scan"
              message={
                isChecking ? 'Checking the invite…' : 'Point the camera at the invite’s QR code.'
              }
            />
          ) : (
            <Notice
              tone="error"
              message={errorMessage}
              action={{ label: 'Scan again', onPress: resetScan }}
            />
          )}
        </View>
      </View>
      <ActionBar
        primary={
          <Button
            variant="outlined"
            icon="form-textbox"
            label="Enter invite code"
            onPress={onEnterCode}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cameraArea: { flex: 1, gap: spacing.lg, padding: spacing.lg, backgroundColor: 'black' },
  viewfinder: { flex: 1, width: '72%', maxWidth: 320, alignSelf: 'center', pointerEvents: 'none' },
});
