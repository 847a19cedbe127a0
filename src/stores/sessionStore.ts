import { createStore, type StoreApi } from 'zustand/vanilla';

export type Session<Services> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  /** `lastEmail` is set when the last session expired, and null after a sign-out. */
  | { status: 'signed_out'; lastEmail: string | null }
  | { status: 'signed_in'; services: Services };

type SessionStore<Services> = StoreApi<{ session: Session<Services> }>;

export function createSessionStore<Services>(): SessionStore<Services> {
  return createStore<{ session: Session<Services> }>(() => ({ session: { status: 'loading' } }));
}
