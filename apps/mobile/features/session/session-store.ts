import type { AxiosInstance } from 'axios';
import { restoreQueryCache, type PersistedQueryCache } from '@/features/offline/query-cache';
import { createApiClient } from '@/lib/api/api-client';
import { getProblem } from '@/lib/api/problem';
import type { Schemas } from '@/lib/api/schemas';
import {
  deleteAccountDatabase,
  hasAccountDatabase,
  openAccountDatabase,
  type AccountDatabase,
} from '@/lib/database/account-database';
import { Emitter } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services } from '@/services/context';
import { profileQueryKey } from './profile';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './stored-session';

export interface SignInResult {
  token: string;
  profile: Schemas['Profile'];
}

/** Everything that belongs to one sign-in. Two sessions share none of it. */
export interface Session extends StoredSession, PersistedQueryCache {
  apiClient: AxiosInstance;
  database: AccountDatabase;
}

/** Describes a session that the server ended. */
interface SessionExpiry {
  role: Schemas['Profile']['role'] | undefined;
  isAccountDeleted: boolean;
}

export interface SessionState {
  session: Session | null;
  expiry: SessionExpiry | null;
}

/** Opens and closes sessions, one transition at a time. */
export class SessionStore {
  private state: SessionState = { session: null, expiry: null };
  private readonly changes = new Emitter();
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly services: Services) {}

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): SessionState => this.state;

  /** Resumes the session of the previous launch, without a request to the server. */
  restoreSession(): Promise<void> {
    return this.enqueueTask(async () => {
      const storedSession = await readStoredSession(this.services.secureStore);
      if (!storedSession) {
        return;
      }
      // The iOS keychain outlives an uninstall but the database does not: this is a fresh install.
      if (!hasAccountDatabase(this.services, storedSession.accountId)) {
        await this.deleteAccountData(storedSession);
        return;
      }
      this.setState({ session: await this.openSession(storedSession), expiry: null });
    });
  }

  /** Releases the database and keeps the stored session for the next `restoreSession`. */
  suspendSession(): Promise<void> {
    return this.enqueueTask(() => this.closeSession(null));
  }

  readonly signIn = ({ token, profile }: SignInResult): Promise<void> =>
    this.enqueueTask(async () => {
      await this.closeSession(null);

      const storedSession = { token, accountId: profile.id };
      await writeStoredSession(this.services.secureStore, storedSession);
      const session = await this.openSession(storedSession);
      session.queryClient.setQueryData(profileQueryKey, profile);
      await session.saveCache();
      this.setState({ session, expiry: null });
    });

  /** Deletes the account's database, unsent scans included. Works offline. */
  readonly signOut = (): Promise<void> =>
    this.enqueueTask(async () => {
      const { session } = this.state;
      if (!session) {
        return;
      }
      // Offline both fail, and the server's session ends at its expiry instead.
      void Promise.allSettled([
        session.apiClient.post('/auth/sign-out'),
        this.services.notifications.revokePushToken(),
      ]);
      await this.closeSession(null);
      await this.deleteAccountData(session);
    });

  private expireSession(token: string, isAccountDeleted: boolean): Promise<void> {
    return this.enqueueTask(async () => {
      const { session } = this.state;
      // A late 401 for an earlier session must not end the current one.
      if (session?.token !== token) {
        return;
      }
      const profile = session.queryClient.getQueryData<Schemas['Profile']>(profileQueryKey);
      await this.closeSession({ role: profile?.role, isAccountDeleted });

      if (isAccountDeleted) {
        await this.deleteAccountData(session);
      } else {
        // The database stays, so that unsent scans resume when this account signs in again.
        await deleteStoredSession(this.services.secureStore);
      }
    });
  }

  private async openSession({ token, accountId }: StoredSession): Promise<Session> {
    const database = await openAccountDatabase(this.services, accountId);
    const apiClient = createApiClient(this.services, {
      token,
      onUnauthorized: (error) =>
        void this.expireSession(token, getProblem(error)?.code === 'account_deleted'),
    });
    return { token, accountId, apiClient, database, ...(await restoreQueryCache(database)) };
  }

  private async closeSession(expiry: SessionExpiry | null): Promise<void> {
    const { session } = this.state;
    if (!session) {
      return;
    }
    this.setState({ session: null, expiry });
    session.stopPersisting();
    await session.saveCache();
    await session.database.close();
  }

  private async deleteAccountData({ accountId }: StoredSession): Promise<void> {
    await deleteStoredSession(this.services.secureStore);
    await deleteAccountDatabase(this.services, accountId);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}
