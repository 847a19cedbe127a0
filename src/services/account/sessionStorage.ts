import type { AuthSession, User } from '../../api/types';
import { logError } from '../../core/errors';
import type { DeviceAdapters } from '../../platform/adapters';

const LAST_USER_KEY = 'lastUser';

function getTokenKey(user: User): string {
  return `sessionToken.${user.id}`;
}

/**
 * The token is in secure storage, and the last user in device storage. A last user without a token
 * is the session hint. A token that outlived an uninstall in the iOS keychain is never read,
 * because the uninstall removed the user that names its key.
 */
export class SessionStorage {
  constructor(private readonly device: DeviceAdapters) {}

  async loadLastUser(): Promise<User | null> {
    const json = await this.device.deviceStorage.getItem(LAST_USER_KEY);
    // Only saveSession writes this key.
    return json === null ? null : (JSON.parse(json) as User);
  }

  /** A token that the keystore cannot decrypt counts as absent, so that signing in replaces it. */
  async loadToken(user: User): Promise<string | null> {
    try {
      return await this.device.secureStorage.getItem(getTokenKey(user));
    } catch (error) {
      logError(error);
      return null;
    }
  }

  async saveSession({ user, token }: AuthSession): Promise<void> {
    await this.device.secureStorage.setItem(getTokenKey(user), token);
    await this.device.deviceStorage.setItem(LAST_USER_KEY, JSON.stringify(user));
  }

  deleteToken(user: User): Promise<void> {
    return this.device.secureStorage.removeItem(getTokenKey(user));
  }

  deleteLastUser(): Promise<void> {
    return this.device.deviceStorage.removeItem(LAST_USER_KEY);
  }
}
