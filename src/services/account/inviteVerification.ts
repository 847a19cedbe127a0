import type { ApiClient } from '../../api/client';
import { checkInvite } from '../../api/invites';
import type { Role } from '../../api/types';
import { AppError } from '../../core/errors';

export type VerifiedInvite = {
  code: string;
  projectName: string;
  role: Role;
};

/** Throws `invite_invalid`, `invite_expired` or `invite_used_up` unless `code` is valid. */
export async function verifyInvite(api: ApiClient, code: string): Promise<VerifiedInvite> {
  const { status, projectName, role } = await checkInvite(api, code);
  if (status === 'expired' || status === 'used_up') {
    throw new AppError(`invite_${status}`, `invite check returned status=${status}`);
  }
  if (status !== 'valid' || projectName === null || role === null) {
    throw new AppError('invite_invalid', `invite check returned status=${status}`);
  }
  return { code, projectName, role };
}
