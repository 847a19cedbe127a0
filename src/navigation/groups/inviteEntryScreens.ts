import { InviteCodeScreen } from '../../screens/auth/InviteCodeScreen';
import { ScanQrScreen } from '../../screens/auth/ScanQrScreen';

/** Both lead to the stack's `RedeemInvite` screen, which registers or joins. */
export const inviteEntryScreens = { InviteCode: InviteCodeScreen, ScanQr: ScanQrScreen };
