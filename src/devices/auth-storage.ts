import type {Persistence} from 'firebase/auth';

/** Where Firebase keeps sign-in sessions. Each Firebase build has its own. */
export interface AuthStorage {
  /** Prefixes Firebase app names, which are global to a JavaScript runtime. */
  namespace: string;
  /** Asynchronous, so that Firebase is not evaluated at start-up. */
  loadPersistence(): Promise<Persistence>;
}
