import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '../../../hooks/useServices';
import { playErrorHaptic } from '../../../platform/haptics';
import { type VerifiedInvite, verifyInvite } from '../../../services/account/inviteVerification';

/** Checks a code online, and opens the screen that redeems it when it is valid. */
export function useInviteVerification(): UseMutationResult<
  VerifiedInvite,
  Error,
  { code: string }
> {
  const { anonymousApi } = useAppServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: ({ code }) => verifyInvite(anonymousApi, code),
    onSuccess(invite) {
      // A slow request can finish after the user has left.
      if (navigation.isFocused()) {
        navigation.navigate('RedeemInvite', invite);
      }
    },
    onError: playErrorHaptic,
  });
}
