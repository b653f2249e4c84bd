import type {AuthStorage} from '../../src/devices/auth-storage';
import type {Backend} from '../../src/sync/backend';

/** What a headless phone connects to: the in-memory server or the emulators. */
export interface TestServer {
  createBackend(authStorage: AuthStorage): Backend;
  /** The last code that was sent to `email`. */
  getSignInCode(email: string): Promise<string>;
}
