import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '../../../core/errorMessages';
import { parseInviteQrPayload } from '../../../core/inviteCode';
import { playCaptureHaptic } from '../../../platform/haptics';
import { useInviteVerification } from './useInviteVerification';

const OTHER_CODE_MESSAGE =
  'That QR code isn’t a Banksia invite. Scan the one from your coordinator.';

interface InviteScan {
  isChecking: boolean;
  errorMessage: string | null;
  handleScan: (payload: string) => void;
  resetScan: () => void;
}

export function useInviteScan(): InviteScan {
  const verification = useInviteVerification();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The camera reports a code many times a second, faster than state updates.
  const lastPayloadRef = useRef<string | null>(null);

  const resetScan = useCallback(() => {
    lastPayloadRef.current = null;
    setErrorMessage(null);
  }, []);
  useFocusEffect(resetScan);

  function handleScan(payload: string): void {
    if (payload === lastPayloadRef.current || verification.isPending) {
      return;
    }
    lastPayloadRef.current = payload;
    const code = parseInviteQrPayload(payload);
    if (code === null) {
      setErrorMessage(OTHER_CODE_MESSAGE);
      return;
    }
    setErrorMessage(null);
    playCaptureHaptic();
    verification.mutate({ code }, { onError: (error) => setErrorMessage(getErrorMessage(error)) });
  }

  return { isChecking: verification.isPending, errorMessage, handleScan, resetScan };
}
