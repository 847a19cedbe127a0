import { Mutex } from 'async-mutex';

import { createSession, registerUser, revokeSession } from '../../api/accounts';
import { ApiClient } from '../../api/client';
import type { AuthSession, Credentials, Registration, User } from '../../api/types';
import { AppError, logError } from '../../core/errors';
import { openDatabase } from '../../database/openDatabase';
import { createSessionStore, type Session } from '../../stores/sessionStore';
import { ChangeNotifier } from '../changeNotifier';
import type { DeviceContext } from '../serviceContext';
import { UserServices } from '../userServices';
import { SessionStorage } from './sessionStorage';

/** Signs users in and out. Ending a session never deletes the user's data. */
export class AccountService {
  readonly store = createSessionStore<UserServices>();

  private readonly storage: SessionStorage;
  /** Retained after a session ends, so that work in progress, such as an autosave, completes. */
  private readonly servicesByUserId = new Map<string, UserServices>();
  /** Two sets of services over one database would interleave their transactions. */
  private readonly activationMutex = new Mutex();
  private activeSession: AuthSession | null = null;

  constructor(
    private readonly context: DeviceContext,
    private readonly anonymousApi: ApiClient,
  ) {
    this.storage = new SessionStorage(context.device);
  }

  /** Resumes the stored session without using the network. */
  async restoreSession(): Promise<void> {
    try {
      const user = await this.storage.loadLastUser();
      const token = user && (await this.storage.loadToken(user));
      if (user && token) {
        await this.activationMutex.runExclusive(() => this.activateSession({ user, token }));
      } else {
        this.publishSession({ status: 'signed_out', lastEmail: user?.email ?? null });
      }
    } catch (error) {
      logError(error);
      this.publishSession({ status: 'failed', error });
    }
  }

  async registerAccount(registration: Registration): Promise<void> {
    await this.storage.saveSession(await registerUser(this.anonymousApi, registration));
    await this.restoreSession();
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.storage.saveSession(await createSession(this.anonymousApi, credentials));
    await this.restoreSession();
  }

  async signOut(): Promise<void> {
    const user = await this.storage.loadLastUser();
    if (user) {
      await this.storage.deleteToken(user);
      await this.storage.deleteLastUser();
      const services = this.servicesByUserId.get(user.id);
      // Sign-out works offline, where the deleted token is left to expire on the server.
      void Promise.allSettled([services && revokeSession(services.api)]);
    }
    this.deactivateSession(null);
  }

  private async activateSession(session: AuthSession): Promise<void> {
    const { user } = session;
    const services = this.servicesByUserId.get(user.id) ?? (await this.createUserServices(user));
    this.servicesByUserId.set(user.id, services);
    this.activeSession = session;
    this.publishSession({ status: 'signed_in', services });
  }

  private deactivateSession(lastEmail: string | null): void {
    this.activeSession = null;
    this.publishSession({ status: 'signed_out', lastEmail });
  }

  private async createUserServices(user: User): Promise<UserServices> {
    const { device } = this.context;
    const services = new UserServices({
      ...this.context,
      user,
      userDirectory: `users/${user.id}`,
      database: await openDatabase(await device.openSqlConnection(`user-${user.id}.db`)),
      changes: new ChangeNotifier(),
      api: new ApiClient(device, {
        getToken: () => this.getToken(user),
        onTokenRefused: (token) => this.expireSession(token),
      }),
    });
    await services.restoreState();
    return services;
  }

  /** One user's unfinished sync never receives the token of the next user. */
  private getToken(user: User): string {
    if (this.activeSession?.user.id !== user.id) {
      throw new AppError('unauthenticated', `userId=${user.id} has no active session`);
    }
    return this.activeSession.token;
  }

  private expireSession(refusedToken: string): void {
    // A late response to an earlier session's request does not end the current session.
    if (this.activeSession?.token !== refusedToken) {
      return;
    }
    const { user } = this.activeSession;
    this.deactivateSession(user.email);
    this.storage.deleteToken(user).catch(logError);
  }

  private publishSession(session: Session<UserServices>): void {
    this.store.setState({ session });
  }
}
