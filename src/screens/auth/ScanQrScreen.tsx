import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { Screen, ScreenBody, StackHeader } from '../../components/layout';
import { StateMessage } from '../../components/ui';
import { OPEN_SETTINGS_ACTION } from '../../platform/systemSettings';
import { darkTheme } from '../../theme';
import { InviteScanner } from './components/InviteScanner';
import { useCameraPermission } from './hooks/useCameraPermission';

const PERMISSION_TEXT = {
  title: 'Camera permission is off',
  message: 'Banksia needs the camera to scan an invite. You can type the code instead.',
};

export function ScanQrScreen(): ReactElement {
  const navigation = useNavigation();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraState = hasCameraFailed ? 'failed' : permission;

  function handleEnterCode(): void {
    navigation.dispatch(StackActions.replace('InviteCode'));
  }

  if (cameraState === null || cameraState === 'granted') {
    return (
      <ThemeProvider theme={darkTheme}>
        <InviteScanner
          hasPermission={cameraState === 'granted'}
          onCameraError={() => setHasCameraFailed(true)}
          onEnterCode={handleEnterCode}
        />
      </ThemeProvider>
    );
  }

  const messages = {
    denied: {
      ...PERMISSION_TEXT,
      secondaryAction: { label: 'Allow camera', onPress: requestPermission },
    },
    blocked: {
      ...PERMISSION_TEXT,
      secondaryAction: OPEN_SETTINGS_ACTION,
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. You can type the code instead.',
      secondaryAction: { label: 'Try again', onPress: () => setHasCameraFailed(false) },
    },
  };
  return (
    <Screen>
      <StackHeader title="Scan QR" />
      <ScreenBody>
        <StateMessage
          icon="camera-off-outline"
          tone="warning"
          action={{ label: 'Enter invite code', onPress: handleEnterCode }}
          {...messages[cameraState]}
        />
      </ScreenBody>
    </Screen>
  );
}
