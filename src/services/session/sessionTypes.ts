import type { StoreApi } from 'zustand/vanilla';

import type { NetworkServices } from '../../api/apiClient';
import type {
  ApiClient,
  PasswordResetBody,
  RegisterBody,
  SignInBody,
  Tokens,
  User,
} from '../../api/apiTypes';
import type { Connectivity } from '../../platform/connectivity/Connectivity';
import type { StorageServices } from '../../storage/accountDatabase';
import type { Account } from './account';

export type DataServices = NetworkServices & StorageServices & { connectivity: Connectivity };

export type Session =
  | { status: 'restoring' }
  /** The phone's storage did not open. `restoreSession` tries again. */
  | { status: 'unavailable' }
  /** `expired` means that the server ended the session; the account's data is kept. */
  | { status: 'signedOut'; reason: 'expired' | null }
  | { status: 'signedIn'; user: User; account: Account };

export type SessionActions = {
  /** Opens the stored session without the network. Does nothing when one is open. */
  restoreSession(): Promise<void>;
  register(body: RegisterBody): Promise<void>;
  signIn(body: SignInBody): Promise<void>;
  /** Sets a new password with an emailed code, and signs in. */
  resetPassword(body: PasswordResetBody): Promise<void>;
  /** Erases the account's data from this phone, unsent items included. Works offline. */
  signOut(): Promise<void>;
  /** Stores the user or tokens that a change of name or password returned. */
  updateSession(update: { user?: User; tokens?: Tokens }): Promise<void>;
  /** `listener` runs after a deliberate or forced sign-out. Returns the unsubscriber. */
  addSignOutListener(listener: () => void): () => void;
};

/** The root of the data layer. A process has one, shared by the UI and background tasks. */
export type DataClient = SessionActions & {
  sessionStore: StoreApi<Session>;
  /** Sends no bearer token. */
  publicApi: ApiClient;
  connectivity: Connectivity;
  /** Restores the session if necessary. Returns null when nobody is signed in. */
  getAccount(): Promise<Account | null>;
};
